import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';
import { typeScale } from '@/constants/type-scale';
import { formatBytes } from '@/utils/format';

import { Bar } from './bar';
import { Button } from './button';
import { Label } from './label';
import { Notice, type NoticeProps } from './notice';

type Props = {
  notices: NoticeProps[];
  /** Stands where the size would, while there is none. */
  placeholder: string;
  caption: string;
  /** The figure belongs to earlier choices, or there is none. */
  stale: boolean;
  /** Sizes for the bar, which spans the original. */
  bytes: { original: number; estimate: number | null; target: number | null };
  /** Null disables Compress. */
  onCompress: (() => void) | null;
};

/** The estimate and Compress, always in view. Notices grow upwards, so neither moves. */
export function EstimateFooter({ notices, placeholder, caption, stale, bytes, onCompress }: Props) {
  const tone = stale ? 'quiet' : 'text';
  return (
    <>
      {notices.map((notice) => (
        <Notice key={notice.text} {...notice} />
      ))}
      <View testID="estimate" accessible aria-live="polite" aria-busy={stale} style={styles.line}>
        <Label variant="strong" tone={tone} numberOfLines={1} style={styles.figure}>
          {bytes.estimate === null ? (
            placeholder
          ) : (
            <>
              About{' '}
              <Label variant="figure" tone={tone} tabular>
                {formatBytes(bytes.estimate)}
              </Label>
            </>
          )}
        </Label>
        <Label variant="detail" tone="quiet" tabular numberOfLines={2} style={styles.caption}>
          {caption}
        </Label>
      </View>
      <Bar
        aria-hidden
        fraction={(bytes.estimate ?? 0) / bytes.original}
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
  figure: { flexShrink: 0, lineHeight: typeScale.figure.lineHeight },
  caption: { flex: 1, textAlign: 'right' },
  button: { marginTop: space.xs },
});
