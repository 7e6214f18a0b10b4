import { toast, Toaster } from 'sonner-native';

import { typeScale } from '@/constants/type-scale';
import { usePalette } from '@/hooks/use-palette';

/** A passing word that something went well. Problems stay on screen, as a `Notice`. */
export function announce(text: string, action?: { label: string; onClick(): void }): void {
  toast.success(text, { id: 'announcement', action });
}

export function Toasts() {
  const palette = usePalette();
  return (
    <Toaster
      position="top-center"
      duration={3000}
      toastOptions={{
        style: { backgroundColor: palette.raised },
        titleStyle: { ...typeScale.detailStrong, color: palette.text },
      }}
    />
  );
}
