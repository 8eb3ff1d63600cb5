import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

import { useLocale } from '../hooks/useLocale';
import { TouchGuard } from '../TouchGuard';

interface StepTransitionProps {
  isForward: boolean;
  children: ReactNode;
}

export function StepTransition({ isForward, children }: StepTransitionProps): ReactNode {
  const entersFromRight = isForward === (useLocale().direction === 'ltr');

  return (
    <Animated.View
      entering={(entersFromRight ? FadeInRight : FadeInLeft).duration(DURATIONS_MS.transition)}
      style={styles.fill}
    >
      <TouchGuard guardsOnMount style={styles.fill}>
        {children}
      </TouchGuard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
