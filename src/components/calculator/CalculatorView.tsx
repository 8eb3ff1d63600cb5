import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdStore, useWelcomeStore } from '@/state/hooks';
import { SCREEN_MARGIN } from '@/theme';

import { Screen } from '../Screen';
import { StorageFaultBar } from '../StorageFaultBar';
import { TouchGuard } from '../TouchGuard';
import { AdBanner } from './AdBanner';
import { CalculatorHeader, NavigationButtons } from './CalculatorHeader';
import { Display } from './Display';
import { COMPACT_GAP, computeGeometry } from './geometry';
import { HelperStrip } from './HelperStrip';
import { Keypad } from './Keypad';
import { PasteSheet } from './PasteSheet';

export function CalculatorView(): ReactNode {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const wasOpenedByFinish = useWelcomeStore((state) => state.step === 'finish');
  const hasBanner = useAdStore((state) => state.banner !== null);
  const [isPasteOpen, setIsPasteOpen] = useState(false);

  const sideInset = Math.max(left, right);
  const area = { width: window.width - 2 * sideInset, height: window.height - top - bottom };
  const { layout, paneWidth, display, keypad, canFitBanner } = computeGeometry(area, hasBanner);
  const isCompact = layout === 'compact';

  return (
    <Screen sheet={isPasteOpen && <PasteSheet onClose={() => setIsPasteOpen(false)} />}>
      {layout === 'unfolded' && (
        <View style={{ paddingHorizontal: sideInset + SCREEN_MARGIN }}>
          <CalculatorHeader />
        </View>
      )}
      <View style={[styles.body, styles[layout], { paddingBottom: bottom }]}>
        <View style={{ width: paneWidth }}>
          {(layout === 'stacked' || layout === 'landscape') && <CalculatorHeader />}
          <View style={styles.displayRow}>
            {isCompact && <NavigationButtons />}
            <Display size={display} onRequestPaste={() => setIsPasteOpen(true)} />
          </View>
          <HelperStrip width={paneWidth} isCompact={isCompact} />
        </View>
        <TouchGuard guardsOnMount={wasOpenedByFinish} isCovered={isPasteOpen || !isFocused}>
          <Keypad {...keypad} />
        </TouchGuard>
      </View>
      {canFitBanner && <AdBanner />}
      <StorageFaultBar />
    </Screen>
  );
}

const SIDE_BY_SIDE = {
  flexDirection: 'row',
  justifyContent: 'center',
  gap: SCREEN_MARGIN,
} as const;

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center' },
  stacked: { justifyContent: 'flex-start' },
  compact: { justifyContent: 'center' },
  landscape: SIDE_BY_SIDE,
  unfolded: SIDE_BY_SIDE,
  displayRow: { flexDirection: 'row', alignItems: 'center', gap: COMPACT_GAP },
});
