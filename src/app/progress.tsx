import { Redirect } from 'expo-router';

import { ProgressScreen } from '@/features/progress/progress-screen';
import { useSnugState } from '@/hooks/use-snug';

export default function ProgressRoute() {
  const run = useSnugState((state) => state.run);
  return run ? <ProgressScreen run={run} /> : <Redirect href="/" />;
}
