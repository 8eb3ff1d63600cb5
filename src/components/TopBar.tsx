import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, MAX_CONTENT_WIDTH, usePalette } from '@/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useIsShortScreen } from './hooks/useIsShortScreen';
import { Icon, type IconName } from './Icon';

const MARGIN = 10;
/** A flip cover has the expression where the header would be, so there the bar goes below it. */
const COVER_SCREEN_FRAME = { marginTop: 76, minHeight: 58 };
const HEADER_FRAME = { marginTop: 4, minHeight: 50 };

interface TopBarProps {
  message: string;
  color: string;
  icon?: IconName;
  /** Controls after the message. A bar without any lets touches through. */
  children?: ReactNode;
}

/** A message that is announced, and drawn over the screen's header. */
export function TopBar({ message, color, icon, children }: TopBarProps): ReactNode {
  const { onStrong, shadow } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isCoverScreen = useIsShortScreen() && width < MAX_CONTENT_WIDTH;
  const sideMargin = Math.max(left, right) + MARGIN;
  useAnnouncement(message);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(DURATIONS_MS.change)}
      exiting={FadeOut.duration(DURATIONS_MS.change)}
      style={[
        styles.bar,
        isCoverScreen ? COVER_SCREEN_FRAME : HEADER_FRAME,
        {
          top,
          left: sideMargin,
          right: sideMargin,
          backgroundColor: color,
          boxShadow: shadow,
        },
        children === undefined && styles.pointerEventsNone,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={onStrong} />}
      <AppText
        variant="segment"
        color={onStrong}
        maxFontSizeMultiplier={1.2}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: 18,
  },
  pointerEventsNone: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 6 },
});
