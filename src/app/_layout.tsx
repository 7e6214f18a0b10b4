import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Toasts } from '@/components/toasts';
import { launchSnug, type Snug } from '@/core/snug';
import { useIsDark, usePalette } from '@/hooks/use-palette';
import { SnugContext } from '@/hooks/use-snug';
import { services } from '@/platform/services';

/** Home lies under any screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { page } = usePalette();
  const theme = useIsDark() ? DarkTheme : DefaultTheme;
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const [snug, setSnug] = useState<Snug | null>(null);
  const isReady = snug !== null && (fontsLoaded || fontError !== null);

  useEffect(() => void launchSnug(services).then(setSnug), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SnugContext value={snug}>
        <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: page } }}>
          {/* From iOS 26 a swipe anywhere would go back, which fights every slider. */}
          <Stack
            screenOptions={{ headerShown: false, title: 'Snug', fullScreenGestureEnabled: false }}>
            <Stack.Screen name="index" />
            {/* Nor must an edge swipe throw away a long encode, or fight the split's handle. */}
            <Stack.Screen name="progress" options={{ gestureEnabled: false }} />
            <Stack.Screen name="compare/[itemId]" options={{ gestureEnabled: false }} />
          </Stack>
        </ThemeProvider>
      </SnugContext>
      <Toasts />
      <StatusBar />
    </GestureHandlerRootView>
  );
}
