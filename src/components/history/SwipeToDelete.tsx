import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/theme';

import { useLocale } from '../hooks/useLocale';
import { IconBox } from '../IconBox';
import { CHANGE_TIMING } from '../motion';

const ROW_GAP = 6;
/** A drag becomes a swipe or a scroll according to which axis first moves this far. */
const ACTIVATION_DISTANCE = 14;
const DELETE_DISTANCE = 88;
/** A flick counts with the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.05;

interface SwipeToDeleteProps {
  gestureTestId: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe against the reading direction deletes; the other direction is iOS's back gesture. */
export function SwipeToDelete({
  gestureTestId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { danger } = usePalette();
  const sign = useLocale().direction === 'rtl' ? 1 : -1;
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sign * distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: interpolate(distance.get(), [ACTIVATION_DISTANCE, DELETE_DISTANCE], [0, 1], 'clamp'),
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(gestureTestId)
        .activeOffsetX(sign * ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => distance.set(Math.max(0, sign * translationX)))
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const projectedDistance = sign * (translationX + velocityX * FLICK_PROJECTION_SECONDS);
          if (isReleased && projectedDistance > DELETE_DISTANCE) scheduleOnRN(onDelete);
          else distance.set(withTiming(0, CHANGE_TIMING));
        }),
    [distance, gestureTestId, onDelete, sign],
  );

  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.icon, iconStyle]}>
        <IconBox icon="trash-can-outline" size={48} tone={danger} />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: ROW_GAP },
  icon: { alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: 20, opacity: 0 },
});
