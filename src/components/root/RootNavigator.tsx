import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useSettingsStore } from '@/state/hooks';
import { isFirstRun } from '@/state/settingsStore';
import { usePalette } from '@/theme';

import { SystemBars } from './SystemBars';
import { Toast } from './Toast';
import { useAfterCallConfiguration } from './useAfterCallConfiguration';
import { useAppLifecycle } from './useAppLifecycle';
import { useLocale } from '../hooks/useLocale';

export function RootNavigator(): ReactNode {
  const { isDark, background } = usePalette();
  const { direction } = useLocale();
  const showsWelcome = useSettingsStore(isFirstRun);
  const { isReady } = useAppLifecycle();
  useAfterCallConfiguration();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: background[0] } };
  }, [isDark, background]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={direction}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={showsWelcome}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={!showsWelcome}>
            <Stack.Screen name="index" />
            <Stack.Screen name="calculator" options={{ animation: 'none' }} />
            <Stack.Screen name="history" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="+not-found" />
          </Stack.Protected>
          <Stack.Screen name="privacy" />
        </Stack>
      </LocaleProvider>
      <Toast />
      <SystemBars />
    </ThemeProvider>
  );
}
