import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, usePalette } from '@/theme';

import { CHANGE_TIMING } from './motion';

interface SelectionFillProps {
  isSelected: boolean;
  color: string;
}

/** The pill that fades in behind a selected chip or segment. */
export function SelectionFill({ isSelected, color }: SelectionFillProps): ReactNode {
  const { shadow } = usePalette();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, CHANGE_TIMING),
  }));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: color, borderRadius: RADII.pill, boxShadow: shadow },
        fadeStyle,
      ]}
    />
  );
}
