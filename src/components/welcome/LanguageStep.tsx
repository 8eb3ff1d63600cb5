import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/i18n';
import { useSettingsStore, useWelcomeStore } from '@/state/hooks';
import { RADII, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { useLocale } from '../hooks/useLocale';
import { LanguageList } from '../LanguageList';
import { Logo } from '../Logo';
import { Surface } from '../Surface';
import { StepFrame } from './StepFrame';

export function LanguageStep(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const selectedLanguage = useLocale().language;
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const completeStep = useWelcomeStore((state) => state.completeStep);

  /** Continue also chooses the preselected language, which no tap has saved yet. */
  function confirmLanguage(): void {
    updateSettings({ language: selectedLanguage });
    completeStep('language');
  }

  const brand = (
    <View style={styles.brand}>
      <Logo size={52} />
      <View style={styles.brandText}>
        <AppText variant="brand" language="en">
          {APP_NAME}
        </AppText>
        <AppText variant="note" color={palette.secondaryText}>
          {t('welcome.tagline')}
        </AppText>
      </View>
    </View>
  );

  return (
    <StepFrame
      illustration={brand}
      title={t('welcome.languageTitle')}
      body={t('welcome.languageBody')}
      actions={<Button label={t('common.continue')} onPress={confirmLanguage} />}
    >
      <Surface style={styles.listCard}>
        <ScrollView
          nestedScrollEnabled
          persistentScrollbar
          style={[StyleSheet.absoluteFill, styles.list]}
          contentContainerStyle={styles.listContent}
        >
          <LanguageList onSelect={(language) => updateSettings({ language })} />
        </ScrollView>
      </Surface>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  brandText: { flex: 1 },
  // The list scrolls inside its card, so the title stays in view while a tap retranslates it.
  listCard: { flexGrow: 1, minHeight: 90 },
  list: { borderRadius: RADII.card },
  listContent: { paddingHorizontal: 16 },
});
