import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TopBar } from '@/components/top-bar';
import type { Entry, JobRecord } from '@/core/history';
import { badgeOf, changeOf, sizesOf } from '@/core/job-summary';
import type { Output, PhotoSource, VideoSource } from '@/core/model';
import { isShareable } from '@/core/outputs';
import { goHome } from '@/hooks/navigation';
import { formatBytes } from '@/utils/format';

import { Badge } from './badge';
import { Headline } from './headline';
import { ResultFooter } from './result-footer';
import type { ResultActions } from './use-result-actions';

export type PreviewProps = { item: VideoSource | PhotoSource; output: Output; onExpand(): void };

type Props = {
  record: JobRecord;
  entry: Entry;
  actions: ResultActions;
  Preview: ComponentType<PreviewProps>;
};

export function SingleResult({ record, entry, actions, Preview }: Props) {
  const { item, output } = entry;
  const { targetBytes } = record.settings;
  const badge = output && <Badge large kind={badgeOf(output)} />;
  const header = <TopBar leave="Close" onLeave={goHome} title={badge} />;

  if (!isShareable(entry) || item.kind === 'unreadable') {
    return (
      <View testID="result-item" style={styles.fill}>
        <Screen header={header} footer={<ResultFooter record={record} actions={actions} />}>
          <EmptyState problem icon={CircleAlert} title={item.fileName} text={output?.error ?? ''} />
        </Screen>
      </View>
    );
  }

  const { outcome, targetMet, note } = entry.output;
  const expand = () =>
    router.navigate({ pathname: '/compare/[itemId]', params: { itemId: item.id } });
  return (
    <View testID="result-item" style={styles.fill}>
      <Screen header={header} footer={<ResultFooter record={record} actions={actions} />}>
        <Headline
          sizes={sizesOf([entry], targetBytes).text}
          lines={[changeOf(entry), item.fileName]}
        />
        {outcome === 'no-gain' && (
          <Notice
            kind="info"
            text="These settings cannot make it smaller. Send it as it is, or try others."
          />
        )}
        {targetMet === false && targetBytes !== null && (
          <Notice kind="warning" text={`It is still over ${formatBytes(targetBytes, 6)}.`} />
        )}
        {note && <Notice kind="info" text={note} />}
        {actions.isGone(entry) ? (
          <EmptyState
            problem
            icon={FileX}
            text="The system removed this file to free up space. Anything that you saved is safe. Try other settings makes it again."
          />
        ) : (
          <View style={styles.preview}>
            <Preview item={item} output={entry.output} onExpand={expand} />
          </View>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, preview: { flex: 1, minHeight: 240 } });
