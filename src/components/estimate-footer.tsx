import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';

import { Bar } from './bar';
import { Button } from './button';
import { Label } from './label';
import { Notice, type NoticeProps } from './notice';

type Props = {
  notices: NoticeProps[];
  figure: string;
  caption: string;
  /** The figure belongs to earlier choices, or there is none. */
  stale: boolean;
  /** Sizes for the bar, which spans the original. */
  bytes: { original: number; estimate: number; target: number | null };
  /** Null disables Compress. */
  onCompress: (() => void) | null;
};

/** The estimate and Compress, always in view. Notices grow upwards, so neither moves. */
export function EstimateFooter({ notices, figure, caption, stale, bytes, onCompress }: Props) {
  return (
    <>
      {notices.map((notice) => (
        <Notice key={notice.text} {...notice} />
      ))}
      <View testID="estimate" accessible aria-live="polite" aria-busy={stale} style={styles.line}>
        <Label variant="figure" tone={stale ? 'quiet' : 'text'} tabular>
          {figure}
        </Label>
        <Label variant="detail" tone="quiet" tabular style={styles.caption}>
          {caption}
        </Label>
      </View>
      <Bar
        aria-hidden
        fraction={bytes.estimate / bytes.original}
        marker={bytes.target === null ? null : bytes.target / bytes.original}
      />
      <Button
        label="Compress"
        look="primary"
        disabled={!onCompress}
        onPress={() => onCompress?.()}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 40 },
  caption: { flex: 1, textAlign: 'right' },
  button: { marginTop: space.xs },
});
