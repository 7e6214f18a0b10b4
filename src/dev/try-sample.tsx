import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import { Button } from '@/components/button';
import { useSnug } from '@/hooks/use-snug';

/** Opens the clip that `scripts/make-sample.sh` generates, so that a newcomer needs no file. */
export function TrySample() {
  const { drafts } = useSnug();

  async function open() {
    const clip = require('@/assets/dev/sample.mp4');
    if (await drafts.pickBundledVideo(clip, 'Sample.mp4')) router.navigate('/video');
  }

  return <Button pill label="Try a sample" icon={Clapperboard} onPress={open} />;
}
