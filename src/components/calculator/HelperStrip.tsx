import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSingleDivision } from '@/calc';
import { HELPER_MODES, type Mode } from '@/domain/calculator';
import type { CalculatorState } from '@/state/calculatorStore';
import { useCalculatorStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { STRIP_METRICS } from './geometry';
import { FittedLastFillButton, LastFillButton } from './LastFillButton';
import { ModeChip } from './ModeChip';

/** With icons, the three chips need this width plus that of their labels. */
const CHIP_CHROME_WIDTH = 160;
const AVERAGE_CHARACTER_WIDTH = 8;
const MIN_WIDTH_WITH_ICONS = 280;

function selectHint({
  mode,
  expression,
  lastResult,
  savedTag,
  reusedFill,
}: CalculatorState): Mode | 'tankReach' | 'reusedFill' {
  const hasRangeResult = lastResult !== null && savedTag === 'Range';
  if (mode === 'Range' && hasRangeResult && isSingleDivision(expression)) return 'tankReach';
  if (mode === 'Cost' && reusedFill !== null) return 'reusedFill';
  return mode;
}

function shouldOfferLastFill({ mode, lastResult, reusedFill }: CalculatorState): boolean {
  return mode === 'Cost' && (reusedFill === null || lastResult !== null);
}

interface HelperStripProps {
  width: number;
  isCompact: boolean;
}

export function HelperStrip({ width, isCompact }: HelperStripProps): ReactNode {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const hint = useCalculatorStore(selectHint);
  const offersLastFill = useCalculatorStore(shouldOfferLastFill);
  const { gap, chipHeight, hintHeight } = STRIP_METRICS[isCompact ? 'compact' : 'regular'];

  // The compact hint row is too low for a button, so there it joins the chips.
  const hasFourthChip = offersLastFill && isCompact;
  const labelLength = HELPER_MODES.map((mode) => t(`modes.${mode}`)).join('').length;
  const showsIcons =
    !hasFourthChip &&
    width >=
      Math.max(MIN_WIDTH_WITH_ICONS, CHIP_CHROME_WIDTH + labelLength * AVERAGE_CHARACTER_WIDTH);

  return (
    <View style={{ paddingTop: gap }}>
      <View style={[styles.row, { height: chipHeight }]}>
        {HELPER_MODES.map((mode) => (
          <ModeChip key={mode} mode={mode} showsIcon={showsIcons} />
        ))}
        {hasFourthChip && <LastFillButton showsLabel={false} />}
      </View>
      <View style={[styles.row, { height: hintHeight }]}>
        <AppText
          variant={isCompact ? 'caption' : 'note'}
          color={palette.secondaryText}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isCompact ? 1 : 1.4}
          style={styles.hint}
        >
          {t(`hints.${hint}`)}
        </AppText>
        {/* The key discards the measured widths when they no longer apply. */}
        {offersLastFill && !isCompact && <FittedLastFillButton key={`${i18n.language}-${width}`} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  hint: { flexShrink: 1, alignSelf: 'center', marginHorizontal: 6 },
});
