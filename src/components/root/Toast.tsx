import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_EXPRESSION_LENGTH } from '@/domain/calculator';
import { useToastStore } from '@/state/hooks';
import { DURATIONS_MS, MIN_TOUCH_SIZE, RADII, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContentInsets } from '../hooks/useContentInsets';
import { Icon } from '../Icon';

export function Toast(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  const message = useToastStore((state) => state.message);
  const text = message && t(`toasts.${message}`, { limit: MAX_EXPRESSION_LENGTH });
  useAnnouncement(text);

  if (text === null) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS_MS.change)}
      exiting={FadeOut.duration(DURATIONS_MS.change)}
      style={[styles.frame, { top: top + 6, paddingHorizontal }]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: palette.text, boxShadow: palette.shadow }]}
      >
        <Icon
          name={message === 'copied' ? 'check' : 'information-outline'}
          size={20}
          color={palette.onStrong}
        />
        <AppText variant="chip" color={palette.onStrong} style={styles.text}>
          {text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -2,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
