import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/theme';

interface ScreenProps {
  /** An open sheet. While there is one, screen readers cannot reach the content behind it. */
  sheet?: ReactNode;
  children: ReactNode;
}

export function Screen({ sheet, children }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.fill}>
      <LinearGradient
        colors={palette.background}
        locations={[0.04, 0.54, 0.98]}
        start={{ x: 0.23, y: 0 }}
        end={{ x: 0.77, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        aria-hidden={Boolean(sheet)}
        collapsable={false}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
