import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog, type Question } from '@/components/dialog';
import { Label } from '@/components/label';
import { Screen } from '@/components/screen';
import { space } from '@/constants/space';
import type { Run } from '@/core/state';
import { goBack, goHome } from '@/hooks/navigation';
import { useJustAppeared } from '@/hooks/use-just-appeared';
import { useRows } from '@/hooks/use-rows';
import { useSnug } from '@/hooks/use-snug';
import { formatTimeLeft } from '@/utils/format';
import { mean } from '@/utils/statistics';

import { ItemProgress } from './item-progress';
import { Ring } from './ring';

export function ProgressScreen({ run }: { run: Run }) {
  const { jobs } = useSnug();
  const { jobId, status, sources, fractions, attempt, remainingMs } = run;
  const [question, setQuestion] = useState<Question | null>(null);
  const justAppeared = useJustAppeared();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (status === 'cancelled') goBack();
    if (status !== 'done' && status !== 'failed') return;
    goHome();
    router.push({ pathname: '/result/[jobId]', params: { jobId } });
  }, [status, jobId]);

  // A browser's Back cannot be held up, so leaving by any way cancels.
  useEffect(() => jobs.cancel, [jobs]);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setQuestion({
        title: 'Stop compressing?',
        text: 'The work so far is thrown away. Your original is not touched.',
        yes: 'Stop',
        no: 'Keep going',
        onYes: jobs.cancel,
      });
      return true;
    });
    return () => listener.remove();
  }, [jobs]);

  const isBatch = sources.length > 1;
  const rows = useRows(sources);
  const finished = fractions.filter((fraction) => fraction === 1).length;

  return (
    <Screen
      ruled={isBatch}
      footer={<Button label="Cancel" disabled={justAppeared} onPress={jobs.cancel} />}>
      <View style={[styles.summary, !isBatch && styles.alone]}>
        <Ring fraction={mean(fractions)} />
        <Label role="heading" variant="figure" centred>
          {attempt > 1 ? 'Making it fit…' : 'Compressing…'}
        </Label>
        {isBatch && (
          <Label variant="strong" tabular centred>
            {finished} of {sources.length} photos
          </Label>
        )}
        <Label variant="detail" tone="quiet" tabular centred>
          {attempt > 1 && 'The last try was over the target. '}
          {remainingMs !== null && `${formatTimeLeft(remainingMs)} `}Keep Snug open.
        </Label>
      </View>
      <View style={[styles.items, !isBatch && styles.single]}>
        {rows.map((source, index) => (
          <ItemProgress
            key={source.sourceUri}
            source={source}
            fraction={fractions[index] ?? 0}
            pictured={!isBatch}
          />
        ))}
      </View>
      <Dialog question={status === 'running' ? question : null} onClose={() => setQuestion(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  alone: { marginTop: 'auto' },
  items: { gap: space.sm },
  single: { marginBottom: 'auto' },
});
