import { Redirect, useLocalSearchParams } from 'expo-router';

import { PermissionScreen } from '@/features/pick-media/permission-screen';
import { useSnug } from '@/hooks/use-snug';

export default function PermissionRoute() {
  const { to } = useLocalSearchParams();
  const { saver } = useSnug().services;
  const isKnown = to === 'video' || to === 'photo' || to === 'save';
  if (saver.type !== 'gallery' || !isKnown) return <Redirect href="/" />;
  return <PermissionScreen gallery={saver} purpose={to} />;
}
