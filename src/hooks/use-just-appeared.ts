import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/**
 * True for a moment after the screen comes to the front. Compress and Cancel lie in the same
 * place, so the second half of a double tap on one would land on the other.
 */
export function useJustAppeared(): boolean {
  const [justAppeared, setJustAppeared] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setJustAppeared(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setJustAppeared(true);
      };
    }, []),
  );
  return justAppeared;
}
