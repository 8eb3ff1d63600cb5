import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme';

import { Surface } from './Surface';

/** Rows with a divider between each pair. */
export function DividedList({ children, ...viewProps }: ViewProps): ReactNode {
  const { divider } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: divider }}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** Divided rows on a card. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Surface style={styles.card}>
      <DividedList>{children}</DividedList>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16 },
});
