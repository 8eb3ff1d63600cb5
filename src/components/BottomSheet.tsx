import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, MAX_CONTENT_WIDTH, RADII, usePalette } from '@/theme';

import { useAndroidBackButton } from './hooks/useAndroidBackButton';
import { useIsShortScreen } from './hooks/useIsShortScreen';
import { CHANGE_TIMING } from './motion';

const PADDING = 20;
const DISMISS_DISTANCE = 72;

interface BottomSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Goes in the `sheet` prop of `Screen`. It is a plain view, not a native modal, so it follows the
 * theme and the text direction at once and cannot collide with a system dialog.
 */
export function BottomSheet({ onClose, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const minTopGap = useIsShortScreen() ? 4 : 40;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useAndroidBackButton(onClose);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, CHANGE_TIMING));
    });

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + minTopGap }]}
    >
      <Animated.View
        entering={FadeIn.duration(DURATIONS_MS.transition)}
        exiting={FadeOut.duration(DURATIONS_MS.transition)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(DURATIONS_MS.transition)}
        exiting={SlideOutDown.duration(DURATIONS_MS.transition)}
        style={styles.frame}
      >
        <Animated.View style={[styles.sheet, { backgroundColor: palette.surface }, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: palette.divider }]} />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + PADDING }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'flex-end' },
  frame: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.panel, borderTopRightRadius: RADII.panel },
  handleArea: { height: 34, alignItems: 'center', paddingTop: 10 },
  handle: { width: 40, height: 4, borderRadius: RADII.pill },
  content: { gap: 10, paddingHorizontal: PADDING },
});
