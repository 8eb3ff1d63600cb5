import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeypadGeometry } from './geometry';
import { KeypadKey } from './KeypadKey';

export function Keypad({ grid, ...keyGeometry }: KeypadGeometry): ReactNode {
  return (
    <View testID="keypad" style={{ direction: 'ltr' }}>
      {grid.rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((value) => (
            <KeypadKey key={value} value={value} {...keyGeometry} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
