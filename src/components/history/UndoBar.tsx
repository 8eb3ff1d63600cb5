import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { UndoPeriod } from '@/state/historyStore';
import { useHistoryStore } from '@/state/hooks';
import { DARK_PALETTE, DURATIONS_MS, LIGHT_PALETTE, RADII, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContentInsets } from '../hooks/useContentInsets';
import { useLocale } from '../hooks/useLocale';
import { Touchable } from '../Touchable';

export function UndoBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const undoPeriod = useHistoryStore((state) => state.undoPeriod);
  const deletedCount = useHistoryStore((state) => state.deletions.length);
  const undoDeletions = useHistoryStore((state) => state.undoDeletions);
  const message =
    deletedCount > 1 ? t('history.deletedSeveral', { deletedCount }) : t('history.deletedOne');
  // The bar inverts the theme, so it takes the other theme's accent.
  const accentColor = (palette.isDark ? LIGHT_PALETTE : DARK_PALETTE).accent.strong;
  useAnnouncement(undoPeriod && message);

  if (undoPeriod === null) return null;
  return (
    <Animated.View
      entering={FadeInDown.duration(DURATIONS_MS.change)}
      exiting={FadeOut.duration(DURATIONS_MS.change)}
      style={[
        styles.bar,
        {
          left: paddingHorizontal,
          right: paddingHorizontal,
          bottom: paddingBottom,
          backgroundColor: palette.text,
        },
      ]}
    >
      <View style={styles.content}>
        <AppText
          variant="label"
          color={palette.onStrong}
          maxFontSizeMultiplier={1.3}
          style={styles.message}
        >
          {message}
        </AppText>
        <Touchable aria-label={t('history.undo')} onPress={undoDeletions} style={styles.action}>
          <AppText variant="button" color={accentColor} maxFontSizeMultiplier={1.3}>
            {t('history.undo')}
          </AppText>
        </Touchable>
      </View>
      <RemainingTime period={undoPeriod} color={accentColor} />
    </Animated.View>
  );
}

function RemainingTime({ period, color }: { period: UndoPeriod; color: string }): ReactNode {
  const remainingRatio = useSharedValue(1);
  const transformOrigin = useLocale().direction === 'rtl' ? 'right' : 'left';
  const shrinkStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingRatio.get() }] }));

  useEffect(() => {
    const remainingMs = period.startedAt + period.timeoutMs - Date.now();
    remainingRatio.set(
      withSequence(
        withTiming(remainingMs / period.timeoutMs, { duration: 0 }),
        withTiming(0, { duration: remainingMs, easing: Easing.linear }),
      ),
    );
  }, [period, remainingRatio]);

  return (
    <Animated.View
      style={[styles.remainingTime, { backgroundColor: color, transformOrigin }, shrinkStyle]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', overflow: 'hidden', borderRadius: RADII.card },
  content: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingHorizontal: 20, paddingVertical: 8 },
  action: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 20 },
  remainingTime: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
