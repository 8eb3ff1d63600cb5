import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '@/theme';

import { IllustrationPanel } from './IllustrationPanel';
import { AppText } from '../../AppText';
import { Surface } from '../../Surface';

/** A small keypad with the banner below it. */
export function BannerIllustration(): ReactNode {
  const { t } = useTranslation();
  const { accent, neutral, warning } = usePalette();
  const keyColors = [accent.tint, accent.tint, accent.strong].flatMap((operatorColor) => [
    neutral.tint,
    neutral.tint,
    neutral.tint,
    operatorColor,
  ]);

  return (
    <IllustrationPanel watermarkIcon="shield-check-outline">
      <Surface style={[styles.keypad, { direction: 'ltr' }]}>
        {keyColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.key, { backgroundColor }]} />
        ))}
        <View style={[styles.banner, { backgroundColor: warning.tint }]}>
          <AppText variant="badge" color={warning.strong}>
            {t('ads.label')}
          </AppText>
        </View>
      </Surface>
    </IllustrationPanel>
  );
}

const styles = StyleSheet.create({
  keypad: {
    width: 210,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 9,
    padding: 16,
  },
  key: { width: 34, height: 34, borderRadius: RADII.pill },
  banner: {
    width: '100%',
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
