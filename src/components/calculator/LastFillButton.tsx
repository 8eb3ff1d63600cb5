import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { findLastFill } from '@/domain/history';
import { useCalculatorStore, useHistoryStore } from '@/state/hooks';
import { MIN_TOUCH_SIZE, RADII, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Icon, MODE_ICONS } from '../Icon';
import { Touchable } from '../Touchable';

interface LastFillButtonProps extends Pick<ViewProps, 'onLayout'> {
  showsLabel: boolean;
}

export function LastFillButton({ showsLabel, onLayout }: LastFillButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasFill = useHistoryStore((state) => findLastFill(state.entries) !== undefined);
  const insertLastFill = useCalculatorStore((state) => state.insertLastFill);
  const color = palette.modes.Cost.strong;

  return (
    <Touchable
      aria-label={t('calculator.useLastFill')}
      disabled={!hasFill}
      hitSlop={5}
      onPress={insertLastFill}
      onLayout={onLayout}
      style={[styles.button, { backgroundColor: palette.surface, boxShadow: palette.shadow }]}
    >
      <Icon name={MODE_ICONS.Fill} size={16} color={color} />
      {showsLabel && (
        <AppText variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t('calculator.useLastFill')}
        </AppText>
      )}
    </Touchable>
  );
}

/** Takes the width that the hint leaves, and drops the button's label when that is too little. */
export function FittedLastFillButton(): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [labelledWidth, setLabelledWidth] = useState(0);

  return (
    <View
      testID="last-fill-slot"
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      style={styles.slot}
    >
      <View style={styles.measuringFrame}>
        <LastFillButton
          showsLabel={labelledWidth <= availableWidth}
          onLayout={({ nativeEvent }) =>
            setLabelledWidth(Math.max(labelledWidth, nativeEvent.layout.width))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
  // Wider than any label, so that the button is measured at its natural width.
  measuringFrame: {
    width: 320,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: 34,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
});
