import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { size, space } from '@/constants/space';
import { typeScale } from '@/constants/type-scale';
import { usePalette } from '@/hooks/use-palette';

/** A passing word that something went well. Problems stay on screen, as a `Notice`. */
export function announce(text: string, action?: { label: string; onClick(): void }): void {
  toast.success(text, { id: 'announcement', action });
}

/** For a problem whose screen has been closed. It stays until it is dismissed. */
export function announceLateProblem(text: string): void {
  toast.error(text, { id: 'announcement', duration: Infinity, closeButton: true });
}

export function Toasts() {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      // Under the top bar, whose button has to stay within reach.
      offset={top + size.touch + space.sm}
      duration={3000}
      // The default animations do not run in a browser.
      animation={{ enter: FadeIn, exit: FadeOut }}
      positionerStyle={{ maxWidth: size.column, alignSelf: 'center' }}
      toastOptions={{
        style: { backgroundColor: palette.raised },
        titleStyle: { ...typeScale.detailStrong, color: palette.text },
      }}
    />
  );
}
