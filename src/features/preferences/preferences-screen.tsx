import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { QualitySlider } from '@/components/quality-slider';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { ToggleRow } from '@/components/toggle-row';
import { TopBar } from '@/components/top-bar';
import { levels, videoModes } from '@/constants/levels';
import type { Preferences } from '@/core/preferences';
import { goBack } from '@/hooks/navigation';
import { useSnug, useSnugState } from '@/hooks/use-snug';

import { AlbumField } from './album-field';
import { ClearHistory } from './clear-history';

export function PreferencesScreen() {
  const { setPreferences, services } = useSnug();
  const preferences = useSnugState((state) => state.preferences);
  const [failed, setFailed] = useState(false);

  const set = (change: Partial<Preferences>) =>
    setPreferences(change).then(
      () => setFailed(false),
      () => setFailed(true),
    );

  return (
    <Screen
      header={<TopBar title="Settings" leave="Back" onLeave={goBack} />}
      footer={
        failed && (
          <Notice
            kind="problem"
            text="That could not be stored. Free up some space and try again."
          />
        )
      }>
      <Section title="Default mode">
        <Segmented
          label="Default mode"
          segments={videoModes}
          value={preferences.defaultMode}
          onChange={(defaultMode) => set({ defaultMode })}
        />
      </Section>
      <Section title="Default video level">
        <Segmented
          label="Default video level"
          segments={levels}
          value={preferences.defaultVideoLevel}
          onChange={(defaultVideoLevel) => set({ defaultVideoLevel })}
        />
      </Section>
      <Section title="Default photo quality">
        <QualitySlider
          value={preferences.defaultPhotoQuality}
          onChange={(defaultPhotoQuality) => set({ defaultPhotoQuality })}
        />
      </Section>
      {services.saver.type === 'gallery' && (
        <Section title="Saving">
          <AlbumField
            gallery={services.saver}
            stored={preferences.albumName}
            onChange={(albumName) => set({ albumName })}
          />
          <ToggleRow
            label="Replace original after save"
            detail="Snug asks before it deletes anything."
            value={preferences.replaceOriginal}
            onChange={(replaceOriginal) => set({ replaceOriginal })}
          />
        </Section>
      )}
      <Section title="Storage">
        <ClearHistory />
      </Section>
      <Button label="About" icon={Info} onPress={() => router.navigate('/about')} />
    </Screen>
  );
}
