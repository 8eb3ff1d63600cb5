import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HelperMode } from '@/domain/calculator';
import { useCalculatorStore } from '@/state/hooks';
import { RADII, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Icon, MODE_ICONS } from '../Icon';
import { SelectionFill } from '../SelectionFill';
import { Touchable } from '../Touchable';

interface ModeChipProps {
  mode: HelperMode;
  showsIcon: boolean;
}

export function ModeChip({ mode, showsIcon }: ModeChipProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSelected = useCalculatorStore((state) => state.mode === mode);
  const toggleMode = useCalculatorStore((state) => state.toggleMode);
  const modeColor = palette.modes[mode].strong;

  return (
    <Touchable
      testID={`mode-${mode.toLowerCase()}`}
      aria-label={t(`modes.${mode}`)}
      aria-selected={isSelected}
      accessibilityHint={t(`hints.${mode}`)}
      hitSlop={4}
      onPress={() => toggleMode(mode)}
      style={[styles.chip, { backgroundColor: palette.surface, boxShadow: palette.shadow }]}
    >
      <SelectionFill isSelected={isSelected} color={modeColor} />
      {/* Short labels get equal chips through `minWidth`; a long one takes what it needs. */}
      <View style={[styles.content, { minWidth: showsIcon ? 72 : 48 }]}>
        {showsIcon && (
          <Icon
            name={MODE_ICONS[mode]}
            size={18}
            color={isSelected ? palette.onStrong : modeColor}
          />
        )}
        <AppText
          variant="chip"
          color={isSelected ? palette.onStrong : palette.text}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {t(`modes.${mode}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
