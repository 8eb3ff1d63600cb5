import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back while this screen is focused. Null leaves it to the navigator. */
export function useAndroidBackButton(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || onBack === null) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
