import { Appearance } from 'react-native';
import { create } from 'zustand';

import { palettes, type Palette } from '@/constants/palette';

// One listener for the whole app. In a browser, `useColorScheme` asks again on every render, and a
// change that falls in the same frame as a render is then never reported.
const useScheme = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  useScheme.setState({ isDark: colorScheme === 'dark' }),
);

export const useIsDark = (): boolean => useScheme(({ isDark }) => isDark);

export const usePalette = (): Palette => palettes[useIsDark() ? 'dark' : 'light'];
