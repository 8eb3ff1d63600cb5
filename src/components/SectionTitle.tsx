import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactNode {
  const palette = usePalette();

  return (
    <AppText variant="section" role="heading" color={palette.secondaryText} style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 6, paddingTop: 16, paddingBottom: 8 },
});
