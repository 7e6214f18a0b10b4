import { useLocalSearchParams } from 'expo-router';

import { MissingScreen } from '@/components/missing-screen';
import { findEntry, recordWithItem } from '@/core/history';
import { itemTargetOf } from '@/core/job-summary';
import { CompareScreen } from '@/features/compare/compare-screen';
import { goBack } from '@/hooks/navigation';
import { useSnugState } from '@/hooks/use-snug';

export default function CompareRoute() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const entry = useSnugState(({ history }) => findEntry(history, itemId));
  const record = useSnugState(({ history }) => recordWithItem(history, itemId));
  if (!record || !entry?.output?.outputUri || entry.item.kind === 'unreadable') {
    return <MissingScreen text="This file is not in your history." />;
  }
  return (
    <CompareScreen
      item={entry.item}
      output={entry.output}
      targetBytes={itemTargetOf(record)}
      onClose={goBack}
    />
  );
}
