import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PermissionKind } from '@/domain/permissions';
import { THEME_PREFERENCES, type ThemePreference } from '@/domain/settings';
import { LANGUAGE_NAMES } from '@/i18n';
import { useSettingsStore } from '@/state/hooks';

import { useContentInsets } from '../hooks/useContentInsets';
import { useLocale } from '../hooks/useLocale';
import type { IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { openPrivacyPolicy } from '../navigation';
import { PrimerSheet } from '../permissions/PrimerSheet';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SectionTitle } from '../SectionTitle';
import { SegmentedControl } from '../SegmentedControl';
import { StorageFaultCards } from '../StorageFaultCards';
import { AdConsentSheet } from './AdConsentSheet';
import { AfterCallSection } from './AfterCallSection';
import { DisclosureRow } from './DisclosureRow';
import { LanguageSheet } from './LanguageSheet';
import { SwitchRow } from './SwitchRow';

type SheetName = 'language' | 'adConsent' | PermissionKind;

const THEME_ICONS: Record<ThemePreference, IconName> = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  system: 'cellphone',
};

export function SettingsView(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const contentInsets = useContentInsets();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const themeSegments = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <Screen sheet={openSheet && <SettingsSheet name={openSheet} onChange={setOpenSheet} />}>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={contentInsets}>
        <StorageFaultCards />

        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <View style={styles.appearance}>
          <SegmentedControl
            role="radiogroup"
            segments={themeSegments}
            selectedValue={settings.theme}
            onSelect={(theme) => updateSettings({ theme })}
          />
          <ListGroup>
            <DisclosureRow
              icon="translate"
              label={t('settings.language')}
              value={LANGUAGE_NAMES[language]}
              onPress={() => setOpenSheet('language')}
            />
          </ListGroup>
        </View>

        <SectionTitle>{t('settings.keys')}</SectionTitle>
        <ListGroup>
          <SwitchRow
            icon="vibrate"
            label={t('settings.vibration')}
            isOn={settings.vibration}
            onChange={(vibration) => updateSettings({ vibration })}
          />
          <SwitchRow
            icon="volume-medium"
            label={t('settings.keySound')}
            isOn={settings.keySound}
            onChange={(keySound) => updateSettings({ keySound })}
          />
        </ListGroup>

        <AfterCallSection onOpenPrimer={setOpenSheet} />

        <SectionTitle>{t('settings.privacy')}</SectionTitle>
        <ListGroup>
          <DisclosureRow
            icon="tune-variant"
            label={t('ads.name')}
            value={t(`ads.values.${settings.adConsent}`)}
            onPress={() => setOpenSheet('adConsent')}
          />
          <DisclosureRow
            icon="shield-check-outline"
            label={t('privacy.title')}
            onPress={openPrivacyPolicy}
          />
          <ListRow
            icon="information-outline"
            label={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

interface SettingsSheetProps {
  name: SheetName;
  onChange: (name: SheetName | null) => void;
}

function SettingsSheet({ name, onChange }: SettingsSheetProps): ReactNode {
  const closeSheet = (): void => onChange(null);

  switch (name) {
    case 'language':
      return <LanguageSheet onClose={closeSheet} />;
    case 'adConsent':
      return <AdConsentSheet onClose={closeSheet} />;
    default:
      return <PrimerSheet kind={name} onOpenPrimer={onChange} onClose={closeSheet} />;
  }
}

const styles = StyleSheet.create({
  appearance: { gap: 10 },
});
