import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { useContentInsets } from '../hooks/useContentInsets';
import { IconBox } from '../IconBox';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Surface } from '../Surface';
import { TintedPanel } from '../TintedPanel';

const SECTIONS = [
  { name: 'storedData', icon: 'cellphone-lock' },
  { name: 'ads', icon: 'tune-variant' },
  { name: 'calls', icon: 'phone-outline' },
  { name: 'clipboard', icon: 'content-paste' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyView(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const contentInsets = useContentInsets();

  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScrollView contentContainerStyle={[styles.content, contentInsets]}>
        <TintedPanel
          tone={palette.accent}
          watermark={{ icon: 'shield-check-outline', size: 140, alignment: 'flex-end' }}
          style={styles.summary}
        >
          <AppText variant="sheetTitle" role="heading">
            {t('privacy.summaryTitle')}
          </AppText>
          <AppText variant="body">{t('privacy.summaryBody')}</AppText>
        </TintedPanel>
        {SECTIONS.map(({ name, icon }) => (
          <Surface key={name} style={styles.section}>
            <View style={styles.sectionHeader}>
              <IconBox icon={icon} />
              <AppText variant="button" role="heading" style={styles.sectionTitle}>
                {t(`privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText variant="body" color={palette.secondaryText}>
              {t(`privacy.${name}.body`)}
            </AppText>
          </Surface>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: 8 },
  summary: { gap: 8, padding: 24 },
  section: { gap: 10, padding: 16 },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sectionTitle: { flex: 1 },
});
