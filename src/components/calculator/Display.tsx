import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useCalculatorStore, useStores } from '@/state/hooks';
import { DURATIONS_MS, usePalette } from '@/theme';

import { MODE_ICONS } from '../Icon';
import { TintedPanel } from '../TintedPanel';
import { computeDisplayMetrics } from './displayMetrics';
import { ExpressionEditor } from './ExpressionEditor';
import type { Size } from './geometry';
import { PreviewLine } from './PreviewLine';
import { SavedResult } from './SavedResult';

const SHAKE_OFFSETS = [-6, 6, -6, 6, 0];
const SHAKE_STEP_TIMING = { duration: DURATIONS_MS.shake / SHAKE_OFFSETS.length };

interface DisplayProps {
  size: Size;
  onRequestPaste: () => void;
}

export function Display({ size, onRequestPaste }: DisplayProps): ReactNode {
  const palette = usePalette();
  const { calculator } = useStores();
  const mode = useCalculatorStore((state) => state.mode);
  const result = useCalculatorStore((state) => state.lastResult);
  // The accent's own tint is too close to the screen's background to set the display apart.
  const tone =
    mode === 'Plain' ? { ...palette.accent, tint: palette.neutral.tint } : palette.modes[mode];
  const metrics = computeDisplayMetrics(size);
  const { radius, paddingHorizontal, paddingVertical, watermarkSize } = metrics;

  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  useEffect(
    () =>
      calculator.subscribe((state, previous) => {
        if (state.failureCount === previous.failureCount) return;
        shakeOffset.set(
          withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, SHAKE_STEP_TIMING))),
        );
      }),
    [calculator, shakeOffset],
  );

  return (
    <Animated.View testID="display" style={[{ direction: 'ltr' }, shakeStyle]}>
      <TintedPanel
        tone={tone}
        radius={radius}
        watermark={
          result === null
            ? { icon: MODE_ICONS[mode], size: watermarkSize, alignment: 'flex-start' }
            : null
        }
        style={{ ...size, paddingHorizontal, paddingVertical, justifyContent: 'center' }}
      >
        {result === null ? (
          <>
            <ExpressionEditor metrics={metrics} onRequestPaste={onRequestPaste} />
            <PreviewLine metrics={metrics} />
          </>
        ) : (
          <SavedResult result={result} metrics={metrics} onRequestPaste={onRequestPaste} />
        )}
      </TintedPanel>
    </Animated.View>
  );
}
