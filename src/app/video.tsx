import { WithDraft } from '@/components/with-draft';
import { VideoSettingsScreen } from '@/features/video-settings/video-settings-screen';

export default function VideoRoute() {
  return <WithDraft kind="video">{(draft) => <VideoSettingsScreen draft={draft} />}</WithDraft>;
}
