import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Card } from '@/components/card';
import { Label } from '@/components/label';
import { Notice } from '@/components/notice';
import { size, space } from '@/constants/space';
import { typeScale } from '@/constants/type-scale';
import type { Gallery } from '@/core/ports';
import { albumNameProblem, tidyAlbumName } from '@/core/preferences';
import { usePalette } from '@/hooks/use-palette';

type Props = { gallery: Gallery; stored: string; onChange(name: string): void };

/** Stores a usable name as it is typed. While the name is not, the one from before stands. */
export function AlbumField({ gallery, stored, onChange }: Props) {
  const palette = usePalette();
  const [text, setText] = useState(stored);
  const [before, setBefore] = useState(stored);
  const problemWith = (name: string) => albumNameProblem(name) ?? gallery.albumNameProblem(name);
  const problem = problemWith(tidyAlbumName(text));

  function change(typed: string) {
    const name = tidyAlbumName(typed);
    setText(typed);
    // Not the last usable one, which while deleting would be the first letter alone.
    onChange(problemWith(name) ? before : name);
  }

  return (
    <Card style={styles.card}>
      <Label variant="caption" tone="quiet">
        Album name
      </Label>
      <TextInput
        aria-label="Album name"
        value={text}
        onChangeText={change}
        onBlur={() => setBefore(stored)}
        returnKeyType="done"
        style={[styles.input, { color: palette.text }]}
      />
      {problem && <Notice kind="problem" text={`${problem} Snug still saves to “${stored}”.`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    minHeight: size.touch,
    padding: 0,
  },
});
