import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Label } from '@/components/label';
import { MediaRow } from '@/components/media-row';
import { Notice } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { Tappable } from '@/components/tappable';
import { Thumbnail } from '@/components/thumbnail';
import { radius, space } from '@/constants/space';
import type { Entry } from '@/core/history';
import { badgeOf, changeOf, sizesOf } from '@/core/job-summary';
import { isSaveable, isShareable, type Deliverable } from '@/core/outputs';
import { usePalette } from '@/hooks/use-palette';

import { Badge } from './badge';
import type { ResultActions } from './use-result-actions';

type Props = { entry: Entry; targetBytes: number | null; actions: ResultActions };

export function BatchItem({ entry, targetBytes, actions }: Props) {
  const { item, output } = entry;
  return (
    <Card testID="result-item" style={styles.card}>
      {isShareable(entry) ? (
        <Present entry={entry} targetBytes={targetBytes} actions={actions} />
      ) : (
        <MediaRow picture={<Thumbnail source={item} />} name={item.fileName}>
          {output?.error ? (
            <Notice kind="problem" text={`Failed. ${output.error}`} />
          ) : (
            <Label variant="detail" tone="quiet">
              Output deleted
            </Label>
          )}
        </MediaRow>
      )}
    </Card>
  );
}

function Present({ entry, targetBytes, actions }: Props & { entry: Deliverable }) {
  const palette = usePalette();
  const { item, output } = entry;
  const isGone = actions.isGone(entry);
  const problem = isGone
    ? 'The system removed this file to free up space.'
    : actions.saveProblems[item.id];

  return (
    <>
      <Tappable
        accessibilityHint="Compares it with the original"
        disabled={isGone}
        onPress={() =>
          router.navigate({ pathname: '/compare/[itemId]', params: { itemId: item.id } })
        }
        style={styles.opener}>
        <MediaRow
          picture={<Thumbnail source={item} outputUri={output.outputUri} />}
          name={item.fileName}
          trailing={<ChevronRight color={palette.quiet} size={18} />}>
          <Label variant="detail" tabular>
            {sizesOf([entry], targetBytes).text}
          </Label>
          <Label variant="caption" tone="quiet">
            {changeOf(entry)}
          </Label>
        </MediaRow>
      </Tappable>
      {output.note && <Notice kind="info" text={output.note} />}
      {problem && <Notice kind="problem" text={problem} />}
      <View style={styles.last}>
        <View style={styles.badge}>
          <Badge kind={badgeOf(output)} />
        </View>
        {!isGone && isSaveable(entry) && (
          <RoundButton
            label={actions.saveLabel}
            icon={output.savedAssetId ? Check : Download}
            onPress={() => actions.save([entry])}
          />
        )}
        {!isGone && (actions.canShare || !isSaveable(entry)) && (
          <RoundButton
            label={actions.canShare ? 'Share' : 'Download original'}
            icon={actions.canShare ? Share : Download}
            onPress={() => actions.share([entry])}
          />
        )}
        <RoundButton label="Delete output" icon={Trash} onPress={() => actions.remove([entry])} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: space.xs },
  opener: { borderRadius: radius.thumbnail },
  last: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs },
  badge: { flex: 1, paddingLeft: space.xs },
});
