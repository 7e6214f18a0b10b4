import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { TopBar } from '@/components/top-bar';
import { space } from '@/constants/space';
import type { JobRecord } from '@/core/history';
import { sizesOf, titleOf, totalTargetOf, type Badge as BadgeText } from '@/core/job-summary';
import { goHome } from '@/hooks/navigation';

import { Badge } from './badge';
import { BatchItem } from './batch-item';
import { Headline } from './headline';
import { ResultFooter } from './result-footer';
import type { ResultActions } from './use-result-actions';

function overallBadge({ job, settings, entries }: JobRecord): BadgeText {
  if (job.status === 'failed') return 'Failed';
  if (settings.targetBytes !== null) {
    const missed = entries.some(({ output }) => output?.targetMet === false);
    return missed ? 'Closest reachable' : 'Target met';
  }
  const gained = entries.some(({ output }) => output?.outcome === 'smaller');
  return gained ? 'Compressed' : 'Already optimised';
}

export function BatchResult({ record, actions }: { record: JobRecord; actions: ResultActions }) {
  const { job, entries, settings } = record;
  const sizes = sizesOf(entries, totalTargetOf(record));
  const failed = entries.filter(({ output }) => output?.outcome === 'failed').length;
  const summary = [
    titleOf(record),
    `${sizes.percentSaved}% saved`,
    ...(failed > 0 ? [`${failed} failed`] : []),
  ];
  const retry =
    job.status === 'failed' ? (
      <Button label="Retry" look="primary" icon={RotateCw} onPress={actions.retry} />
    ) : undefined;

  return (
    <Screen
      ruled
      header={
        <TopBar
          leave="Close"
          onLeave={goHome}
          title={<Badge large text={overallBadge(record)} />}
        />
      }
      footer={<ResultFooter record={record} actions={actions} main={retry} />}>
      {job.status === 'done' && <Headline sizes={sizes.text} lines={[summary.join(' · ')]} />}
      <View style={styles.items}>
        {entries.map((entry) => (
          <BatchItem
            key={entry.item.id}
            entry={entry}
            targetBytes={settings.targetScope === 'each' ? settings.targetBytes : null}
            actions={actions}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ items: { gap: space.sm } });
