import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

import { useLocale } from '../hooks/useLocale';

/** The platforms' double-tap timeout. */
const TOUCH_GUARD_MS = 300;

interface StepTransitionProps {
  isForward: boolean;
  children: ReactNode;
}

/**
 * Slides a step in, and ignores touches at first: buttons keep their position from step to step,
 * so the second half of a double tap would answer a question that the user has not seen.
 */
export function StepTransition({ isForward, children }: StepTransitionProps): ReactNode {
  const entersFromRight = isForward === (useLocale().direction === 'ltr');
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), TOUCH_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      entering={(entersFromRight ? FadeInRight : FadeInLeft).duration(DURATIONS_MS.transition)}
      style={styles.fill}
    >
      <View style={[styles.fill, !acceptsTouches && styles.untouchable]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
