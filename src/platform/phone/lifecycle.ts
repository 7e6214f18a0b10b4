import { AppState } from 'react-native';

import type { Lifecycle } from '@/core/ports';

export const lifecycle: Lifecycle = {
  onBackground(listener) {
    // iOS is only `inactive` under a call banner or Control Centre, and keeps encoding there.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') listener();
    });
    return () => subscription.remove();
  },
  isAlone: async () => true,
};
