import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bar } from '@/components/bar';
import { Card } from '@/components/card';
import { Label } from '@/components/label';
import { MediaRow } from '@/components/media-row';
import { Thumbnail } from '@/components/thumbnail';
import { space } from '@/constants/space';
import type { Source } from '@/core/model';

type Props = {
  source: Source;
  fraction: number;
  /** A batch goes without: fifty thumbnails would take decoding time from the job. */
  pictured: boolean;
};

export const ItemProgress = memo(function ItemProgress({ source, fraction, pictured }: Props) {
  const skipped = source.kind === 'unreadable';
  const percent = Math.round(fraction * 100);
  return (
    <Card style={[styles.card, !pictured && styles.plain]}>
      <MediaRow
        picture={pictured && <Thumbnail source={source} />}
        name={source.fileName}
        trailing={
          <Label variant="detail" tone="quiet" tabular>
            {skipped ? 'Left out' : `${percent}%`}
          </Label>
        }>
        <View style={styles.bar}>
          <Bar
            accessible
            role="progressbar"
            aria-label={source.fileName}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            fraction={skipped ? 0 : fraction}
          />
        </View>
      </MediaRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.sm },
  plain: { paddingLeft: space.md },
  bar: { paddingVertical: space.xs },
});
