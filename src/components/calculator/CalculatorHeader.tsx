import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/i18n';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { HEADER_HEIGHT } from './geometry';

export function CalculatorHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo size={30} />
        <AppText
          variant="brand"
          language="en"
          role="heading"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {APP_NAME}
        </AppText>
      </View>
      <NavigationButtons />
    </View>
  );
}

export function NavigationButtons(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        testID="open-history"
        icon="history"
        label={t('history.title')}
        onPress={() => router.navigate('/history')}
      />
      <IconButton
        testID="open-settings"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 4,
  },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
