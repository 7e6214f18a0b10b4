import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Label } from '@/components/label';
import { Tappable } from '@/components/tappable';
import { levels } from '@/constants/levels';
import { radius, space } from '@/constants/space';
import type { VideoLevel } from '@/core/model';
import { usePalette } from '@/hooks/use-palette';
import { formatBytes } from '@/utils/format';

type Props = {
  value: VideoLevel;
  onChange(level: VideoLevel): void;
  bytesAt(level: VideoLevel): number;
};

/** The three levels, each with what it would come to. */
export function LevelList({ value, onChange, bytesAt }: Props) {
  const palette = usePalette();
  return (
    <Card role="radiogroup" aria-label="Level" style={styles.list}>
      {levels.map((level) => {
        const checked = level.value === value;
        const Mark = checked ? CircleCheck : Circle;
        const estimate = formatBytes(bytesAt(level.value));
        return (
          <Tappable
            key={level.value}
            role="radio"
            aria-label={level.label}
            aria-checked={checked}
            accessibilityHint={`${level.detail}, about ${estimate}`}
            onPress={() => onChange(level.value)}
            style={styles.row}>
            <Mark color={checked ? palette.accentText : palette.off} size={24} />
            <View style={styles.words}>
              <Label variant={checked ? 'strong' : 'body'}>{level.label}</Label>
              <Label variant="caption" tone="quiet">
                {level.detail}
              </Label>
            </View>
            <Label variant="detail" tone={checked ? 'text' : 'quiet'} tabular>
              {estimate}
            </Label>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 0, paddingHorizontal: 0, paddingVertical: space.xs },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md - space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
