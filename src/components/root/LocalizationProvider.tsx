import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { resolveLanguage } from '@/domain/language';
import { resolveNumberFormat } from '@/format';
import { createTranslator, getTextDirection } from '@/i18n';
import { useLifecycleStore, useSettingsStore } from '@/state/hooks';

import { LocaleContext, type Locale } from '../hooks/useLocale';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const chosenLanguage = useSettingsStore((state) => state.settings.language);
  const deviceLocale = useLifecycleStore((state) => state.deviceLocale);
  const language = resolveLanguage(chosenLanguage, deviceLocale);

  const translator = useMemo(() => createTranslator(language), [language]);
  const locale = useMemo<Locale>(
    () => ({
      language,
      direction: getTextDirection(language),
      numberFormat: resolveNumberFormat(language, deviceLocale),
      uses24HourClock: deviceLocale.uses24HourClock,
    }),
    [language, deviceLocale],
  );

  return (
    <I18nextProvider i18n={translator}>
      <LocaleContext value={locale}>
        {/* Unlike `I18nManager`, the `direction` style mirrors the layout without a restart. */}
        <View testID="layout-root" style={{ flex: 1, direction: locale.direction }}>
          {children}
        </View>
      </LocaleContext>
    </I18nextProvider>
  );
}
