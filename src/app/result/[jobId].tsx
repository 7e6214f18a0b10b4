import { useLocalSearchParams } from 'expo-router';

import { MissingScreen } from '@/components/missing-screen';
import { findRecord, hasResult } from '@/core/history';
import { ComparePreview } from '@/features/compare/compare-preview';
import { ResultScreen } from '@/features/result/result-screen';
import { useSnugState } from '@/hooks/use-snug';

export default function ResultRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const record = useSnugState(({ history }) => findRecord(history, jobId));
  if (!record || !hasResult(record))
    return <MissingScreen text="This job is not in your history." />;
  return <ResultScreen record={record} Preview={ComparePreview} />;
}
