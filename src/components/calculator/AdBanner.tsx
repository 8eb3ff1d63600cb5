import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { useContentInsets } from '../hooks/useContentInsets';
import { IconBox } from '../IconBox';
import { BANNER_HEIGHT } from './geometry';

const MAX_FONT_SCALE = 1.2;

/** Requests a banner while the Calculator is focused, and takes no space until one arrives. */
export function AdBanner(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  const { banner, requestBanner, cancelBannerRequest } = useAdStore((state) => state);

  useFocusEffect(
    useCallback(() => {
      requestBanner();
      return cancelBannerRequest;
    }, [requestBanner, cancelBannerRequest]),
  );

  if (banner === null) return null;
  return (
    <View
      accessible
      testID="ad-banner"
      aria-label={[t('ads.label'), banner.title, banner.description].join(', ')}
      style={[
        styles.banner,
        { height: BANNER_HEIGHT + bottom, paddingBottom: bottom, paddingHorizontal },
        { backgroundColor: palette.surface, borderTopColor: palette.divider },
      ]}
    >
      <IconBox icon="bullhorn-outline" tone={palette.neutral} />
      <View style={styles.text}>
        <AppText variant="segment" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {banner.title}
        </AppText>
        <AppText
          variant="caption"
          color={palette.secondaryText}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {banner.description}
        </AppText>
      </View>
      <Badge label={t('ads.label')} tone={palette.neutral} maxFontScale={MAX_FONT_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
