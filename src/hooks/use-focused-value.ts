import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Reads something that can change outside the app (free space, a permission) whenever the screen
 * or the app comes to the front. Undefined until it is known. `read` must be stable.
 */
export function useFocusedValue<Value>(read: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      const refresh = () =>
        read().then(
          (next) => isCurrent && setValue(next),
          () => isCurrent && setValue(undefined),
        );
      refresh();
      const listener = AppState.addEventListener('change', (now) => now === 'active' && refresh());
      return () => {
        isCurrent = false;
        listener.remove();
      };
    }, [read]),
  );

  return value;
}
