import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/label';
import { MediaRow } from '@/components/media-row';
import { Tappable } from '@/components/tappable';
import { Thumbnail } from '@/components/thumbnail';
import { radius, space } from '@/constants/space';
import { standardMessages } from '@/core/errors';
import type { JobRecord } from '@/core/history';
import { sizesOf, titleOf, totalTargetOf } from '@/core/job-summary';
import { usePalette } from '@/hooks/use-palette';
import { formatDay } from '@/utils/format';

export function RecentJob({ record }: { record: JobRecord }) {
  const palette = usePalette();
  const { job, entries } = record;
  const cover = entries.find(({ item }) => item.kind !== 'unreadable');
  const sizes = sizesOf(entries, totalTargetOf(record));
  const failure = cover?.output?.error === standardMessages.Interrupted ? 'Interrupted' : 'Failed';
  const outcome = job.status === 'failed' ? failure : sizes.text;

  return (
    <Tappable
      testID="recent-job"
      onPress={() => router.navigate({ pathname: '/result/[jobId]', params: { jobId: job.id } })}
      style={[styles.row, { backgroundColor: palette.card }]}>
      <MediaRow
        picture={cover && <Thumbnail source={cover.item} outputUri={cover.output?.outputUri} />}
        name={titleOf(record)}
        trailing={
          sizes.percentSaved > 0 && (
            <Label variant="detailStrong" tone="success" tabular>
              −{sizes.percentSaved}%
            </Label>
          )
        }>
        <Label variant="detail" tone="quiet">
          {outcome} · {formatDay(new Date(job.createdAt))}
        </Label>
      </MediaRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { padding: space.sm, borderRadius: radius.card } });
