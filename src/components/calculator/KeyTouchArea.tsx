import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, RADII, usePalette } from '@/theme';

const PRESS_TIMING = { duration: DURATIONS_MS.keyPress };
/** A tap gesture otherwise ends after 500 ms, which would release a key that is still held. */
const MAX_HOLD_DURATION_MS = 60_000;

interface KeyTouchAreaProps {
  testID: string;
  label: string;
  width: number;
  height: number;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** A screen reader's click bypasses gestures, and each platform reports it in its own way. */
function getActivationProps(onActivate: () => void): ViewProps {
  return Platform.OS === 'ios'
    ? { onAccessibilityTap: onActivate }
    : { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onActivate };
}

/**
 * Calls `onPress` on touch down. It uses a gesture because `Pressable` has a single responder,
 * and so loses a second thumb that lands before the first one lifts.
 */
export function KeyTouchArea({
  testID,
  label,
  width,
  height,
  onPress,
  onLongPress,
  children,
}: KeyTouchAreaProps): ReactNode {
  const { backdrop } = usePalette();
  const pressProgress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.92]) }],
  }));
  const shadeStyle = useAnimatedStyle(() => ({ opacity: pressProgress.get() * 0.35 }));

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId(testID)
      .maxDuration(MAX_HOLD_DURATION_MS)
      .onBegin(() => {
        pressProgress.set(withTiming(1, PRESS_TIMING));
        scheduleOnRN(onPress);
      })
      .onFinalize(() => pressProgress.set(withTiming(0, PRESS_TIMING)));
    if (onLongPress === undefined) return tap;

    const longPress = Gesture.LongPress()
      .withTestId(`${testID}-long-press`)
      .onStart(() => scheduleOnRN(onLongPress));
    return Gesture.Simultaneous(tap, longPress);
  }, [onLongPress, onPress, pressProgress, testID]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        testID={testID}
        style={[styles.cell, { width, height }]}
        {...getActivationProps(onPress)}
      >
        <Animated.View style={scaleStyle}>
          {children}
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.shade,
              { backgroundColor: backdrop },
              shadeStyle,
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  shade: { borderRadius: RADII.pill, opacity: 0 },
});
