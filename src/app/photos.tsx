import { WithDraft } from '@/components/with-draft';
import { PhotoSettingsScreen } from '@/features/photo-settings/photo-settings-screen';

export default function PhotosRoute() {
  return <WithDraft kind="photo">{(draft) => <PhotoSettingsScreen draft={draft} />}</WithDraft>;
}
