import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { space } from '@/constants/space';
import type { JobRecord } from '@/core/history';
import { isSaveable, isShareable } from '@/core/outputs';
import { useSnugState } from '@/hooks/use-snug';

import type { ResultActions } from './use-result-actions';

type Props = {
  record: JobRecord;
  actions: ResultActions;
};

/** The actions for a whole job. */
export function ResultFooter({ record, actions }: Props) {
  const historyProblem = useSnugState((state) => state.historyProblem);
  // Without their icons the two pills share a row on the narrowest phones.
  const roomy = useWindowDimensions().width >= 370;
  const isBatch = record.entries.length > 1;
  const outputs = record.entries.filter(isShareable);
  const present = outputs.filter((entry) => !actions.isGone(entry));
  const saveable = present.filter(isSaveable);
  const canShare = actions.canShare && present.length > 0;
  const shareLabel = saveable.length > 0 ? 'Share' : 'Share original';
  const deleteLabel = isBatch ? 'Delete all' : 'Delete output';

  return (
    <>
      {historyProblem && <Notice kind="problem" text={historyProblem} />}
      {actions.notice && <Notice {...actions.notice} />}
      <View style={styles.row}>
        <Button
          pill
          label="Try other settings"
          icon={roomy ? SlidersHorizontal : undefined}
          onPress={actions.reopen}
        />
        <Button
          pill
          label={outputs.length > 0 ? deleteLabel : 'Remove'}
          icon={roomy ? Trash : undefined}
          onPress={() => actions.remove(outputs)}
        />
      </View>
      {record.job.status === 'failed' ? (
        <Button label="Retry" look="primary" icon={RotateCw} onPress={actions.retry} />
      ) : (
        <View style={styles.row}>
          {saveable.length > 0 && (
            <Button
              label={isBatch ? 'Save all' : actions.saveLabel}
              look={canShare ? 'secondary' : 'primary'}
              icon={saveable.every(({ output }) => output.savedAssetId) ? Check : Download}
              busy={actions.isSaving}
              onPress={() => actions.save(saveable)}
              style={styles.main}
            />
          )}
          {!actions.canShare && saveable.length === 0 && present.length > 0 && (
            <Button
              label={isBatch ? 'Download originals' : 'Download original'}
              icon={Download}
              onPress={() => actions.share(present)}
              style={styles.main}
            />
          )}
          {canShare && (
            <Button
              label={isBatch ? 'Share all' : shareLabel}
              look="primary"
              icon={Share}
              onPress={() => actions.share(present)}
              style={styles.main}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  main: { flexGrow: 1, minWidth: '34%' },
});
