import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { TopBar } from '@/components/top-bar';
import type { MediaKind } from '@/core/model';
import type { Gallery, LibraryAccess } from '@/core/ports';
import { goBack, settingsRouteFor } from '@/hooks/navigation';
import { useFocusedValue } from '@/hooks/use-focused-value';
import { useSnug, useSnugState } from '@/hooks/use-snug';

/** What the user was about to do. */
export type Purpose = MediaKind | 'save';

const isGranted = (access?: LibraryAccess) => access === 'full' || access === 'limited';

export function PermissionScreen({ gallery, purpose }: { gallery: Gallery; purpose: Purpose }) {
  const { drafts } = useSnug();
  const picking = useSnugState((state) => state.picking !== null);
  const [answer, setAnswer] = useState<LibraryAccess>();
  const current = useFocusedValue(
    useCallback(
      async () => (purpose === 'save' && (await gallery.canSave()) ? 'limited' : gallery.access()),
      [gallery, purpose],
    ),
  );
  const granted = isGranted(current) || isGranted(answer);
  const denied = !granted && (current === 'denied' || answer === 'denied');

  const leaving = useRef(false);
  async function carryOn() {
    if (leaving.current) return;
    leaving.current = true;
    if (purpose !== 'save' && (await drafts.pick(purpose)))
      router.replace(settingsRouteFor(purpose));
    else goBack();
  }

  const onGranted = useEffectEvent(carryOn);
  useEffect(() => {
    if (granted) onGranted();
  }, [granted]);

  return (
    <Screen
      header={<TopBar leave="Close" onLeave={goBack} />}
      footer={
        <>
          {denied ? (
            <Button label="Open settings" look="primary" onPress={gallery.openSettings} />
          ) : (
            <Button
              label="Allow access"
              look="primary"
              busy={picking}
              disabled={current === undefined}
              onPress={() => gallery.requestAccess().then(setAnswer)}
            />
          )}
          {purpose !== 'save' && <Button label="Choose without library access" onPress={carryOn} />}
        </>
      }>
      <EmptyState
        problem={denied}
        icon={Images}
        title={denied ? 'Photo access is off' : 'Allow access to your photos'}
        text={`Snug uses your library to open what you choose and to save the smaller copies${
          denied ? ', so turn access on in Settings' : ''
        }. Nothing is uploaded.`}
      />
    </Screen>
  );
}
