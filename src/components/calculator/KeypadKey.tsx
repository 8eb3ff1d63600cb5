import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Key } from '@/domain/calculator';
import { useCalculatorStore } from '@/state/hooks';
import { RADII, usePalette } from '@/theme';

import { Icon } from '../Icon';
import { NumberText } from '../NumberText';
import type { KeypadGeometry } from './geometry';
import { KeyTouchArea } from './KeyTouchArea';
import { useKeyAppearance } from './useKeyAppearance';

/** Onest draws these symbols smaller than its digits. */
const ENLARGED_KEYS: readonly Key[] = ['+', '-', '*', '/', '='];

interface KeypadKeyProps extends Omit<KeypadGeometry, 'grid'> {
  value: Key;
}

export const KeypadKey = memo(function KeypadKey({
  value,
  cellWidth,
  cellHeight,
  keyDiameter,
}: KeypadKeyProps): ReactNode {
  const palette = usePalette();
  const { testID, label, symbol, openCount, color, backgroundColor, boxShadow } =
    useKeyAppearance(value);
  const pressKey = useCalculatorStore((state) => state.pressKey);
  const handlePress = useCallback(() => pressKey(value), [pressKey, value]);
  const clearExpression = useCallback(() => pressKey('clear'), [pressKey]);
  const symbolSize = Math.round(keyDiameter * (ENLARGED_KEYS.includes(value) ? 0.48 : 0.4));

  return (
    <KeyTouchArea
      testID={testID}
      label={label}
      width={cellWidth}
      height={cellHeight}
      onPress={handlePress}
      onLongPress={value === 'backspace' ? clearExpression : undefined}
    >
      <View
        style={[
          styles.circle,
          { width: keyDiameter, height: keyDiameter, backgroundColor, boxShadow },
        ]}
      >
        {value === 'backspace' ? (
          <Icon name="backspace-outline" size={Math.round(symbolSize * 0.9)} color={color} />
        ) : (
          <NumberText size={symbolSize} weight={500} color={color} allowFontScaling={false}>
            {symbol}
          </NumberText>
        )}
        {openCount > 0 && (
          <View style={[styles.circle, styles.counter, { backgroundColor: color }]}>
            <NumberText size={12} weight={600} color={palette.onStrong} allowFontScaling={false}>
              {openCount}
            </NumberText>
          </View>
        )}
      </View>
    </KeyTouchArea>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  counter: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
  },
});
