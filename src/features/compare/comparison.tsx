import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/notice';
import { Segmented } from '@/components/segmented';
import { size, space } from '@/constants/space';
import type { Output, PhotoSource, VideoSource } from '@/core/model';

import type { Mode } from './arrangement';
import { Stage } from './stage';
import type { OpenSide } from './use-side';

export type ComparisonProps<Item = VideoSource | PhotoSource> = {
  item: Item;
  output: Output;
  /** Given for a preview, and left out for the full screen. */
  onExpand?: () => void;
};

type Shown = Pick<OpenSide, 'trouble'> & { picture: ReactNode; label?: string; note?: string };
type Props = Omit<ComparisonProps, 'output'> & {
  before: Shown;
  after: Shown;
  controls?: ReactNode;
};

const MODES = [
  { value: 'split', label: 'Split' },
  { value: 'pair', label: 'Side by side' },
] as const;

const REASONS = {
  before: {
    gone: 'Snug no longer has its copy of the original, so only the result shows.',
    unreadable: 'The original’s format cannot be shown here, so only the result shows.',
  },
  after: {
    gone: 'The compressed file is no longer here.',
    unreadable: 'The compressed file cannot be shown here. You can still save it.',
  },
};

/** What videos and photos share: the choice of mode, the stage, and why a side is missing. */
export function Comparison({ item, onExpand, before, after, controls }: Props) {
  const [mode, setMode] = useState<Mode>(onExpand && item.kind === 'video' ? 'pair' : 'split');
  const inset = !onExpand && styles.column;
  const note = before.trouble ? REASONS.before[before.trouble] : before.note;

  if (after.trouble) {
    return (
      <View style={[styles.empty, styles.column]}>
        <Notice kind="info" text={REASONS.after[after.trouble]} />
      </View>
    );
  }
  return (
    <View style={styles.whole}>
      {!onExpand && !before.trouble && (
        <View style={inset}>
          <Segmented<Mode> label="View" segments={MODES} value={mode} onChange={setMode} />
        </View>
      )}
      <Stage
        pixels={{ width: item.width, height: item.height }}
        mode={before.trouble ? 'single' : mode}
        before={before.picture}
        beforeLabel={before.label ?? 'Original'}
        after={after.picture}
        onExpand={onExpand}
      />
      {(controls || note) && (
        <View style={inset}>
          {controls}
          {note && <Notice kind="info" text={note} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  empty: { flex: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
});
