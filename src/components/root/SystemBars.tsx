import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { usePalette } from '@/theme';

/** Makes the status bar, Android's navigation bar and the window behind the app follow the theme. */
export function SystemBars(): ReactNode {
  const { isDark, background } = usePalette();

  useEffect(() => {
    void setBackgroundColorAsync(background[0]);
  }, [background]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* As for the status bar, `style` is the colour of the buttons, not of the bar. */}
      <NavigationBar style={isDark ? 'light' : 'dark'} />
    </>
  );
}
