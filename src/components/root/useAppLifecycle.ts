import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLifecycleStore } from '@/state/hooks';

import { ICON_FONT } from '../Icon';

const FONTS = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, ...ICON_FONT };

/** Follows launch and each return to the foreground. The app is ready once fonts and data settle. */
export function useAppLifecycle(): { isReady: boolean } {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStarted = useLifecycleStore((state) => state.isStarted);
  const resumeApp = useLifecycleStore((state) => state.resumeApp);
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resumeApp();
    });
    return () => subscription.remove();
  }, [resumeApp]);

  return { isReady };
}
