import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { TopBar } from '@/components/top-bar';
import { space } from '@/constants/space';
import type { JobRecord } from '@/core/history';
import {
  itemTargetOf,
  sizesOf,
  titleOf,
  totalTargetOf,
  type Badge as BadgeText,
} from '@/core/job-summary';
import { isSaveable, isShareable } from '@/core/outputs';
import { goHome } from '@/hooks/navigation';
import { useRows } from '@/hooks/use-rows';

import { Badge } from './badge';
import { BatchItem } from './batch-item';
import { Headline } from './headline';
import { ResultFooter } from './result-footer';
import type { ResultActions } from './use-result-actions';

function overallBadge({ settings, entries }: JobRecord): BadgeText {
  if (settings.targetBytes !== null) {
    // By what is left: deleting a photo is one way to get a batch under its limit.
    const missed =
      settings.targetScope === 'together'
        ? sizesOf(entries, null).afterBytes > settings.targetBytes
        : entries.some((entry) => isShareable(entry) && !entry.output.targetMet);
    return missed ? 'Closest reachable' : 'Target met';
  }
  const gained = entries.some(({ output }) => output?.outcome === 'smaller');
  return gained ? 'Compressed' : 'Already optimised';
}

export function BatchResult({ record, actions }: { record: JobRecord; actions: ResultActions }) {
  const { job, entries } = record;
  const sizes = sizesOf(entries, totalTargetOf(record));
  const failed = entries.filter(({ output }) => output?.outcome === 'failed').length;
  const unchanged = entries.filter((entry) => isShareable(entry) && !isSaveable(entry)).length;
  const lines = [`${titleOf(record)} · ${sizes.percentSaved}% saved`];
  if (unchanged > 0 && entries.some(isSaveable)) {
    lines.push(`Save all leaves out ${unchanged} that did not get smaller.`);
  }
  const badge =
    failed > 0 ? (
      <Badge large kind="Failed" text={`${failed} of ${entries.length} failed`} />
    ) : (
      <Badge large kind={overallBadge(record)} />
    );
  const rows = useRows(entries);

  return (
    <Screen
      ruled
      header={<TopBar leave="Close" onLeave={goHome} title={badge} />}
      footer={<ResultFooter record={record} actions={actions} />}>
      {job.status === 'done' && <Headline sizes={sizes.text} lines={lines} />}
      <View style={styles.items}>
        {rows.map((entry) => (
          <BatchItem
            key={entry.item.id}
            entry={entry}
            targetBytes={itemTargetOf(record)}
            actions={actions}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ items: { gap: space.sm } });
