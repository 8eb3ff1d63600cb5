import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScalingContext } from './fontScalingContext';
import { useIsShortScreen } from './hooks/useIsShortScreen';

/** Stacks buttons. On a short screen they share a row and keep their text size, so all stay in view. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.group, isShortScreen && styles.row]}>
      <FontScalingContext value={!isShortScreen}>{children}</FontScalingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
});
