import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES, resolveLanguage, type Language } from '@/domain/language';
import { formatNumber, resolveNumberFormat } from '@/format';
import { LANGUAGE_NAMES } from '@/i18n';
import { useLifecycleStore } from '@/state/hooks';
import { usePalette } from '@/theme';

import { AppText } from './AppText';
import { useLocale } from './hooks/useLocale';
import { DividedList } from './ListGroup';
import { NumberText } from './NumberText';
import { RadioIndicator } from './RadioIndicator';
import { Touchable } from './Touchable';

const SAMPLE_NUMBER = '1234567.8';

export function LanguageList({ onSelect }: { onSelect: (language: Language) => void }): ReactNode {
  const palette = usePalette();
  const selectedLanguage = useLocale().language;
  const deviceLocale = useLifecycleStore((state) => state.deviceLocale);
  // The preselected language comes first, so that it is visible without scrolling.
  const deviceLanguage = resolveLanguage(null, deviceLocale);
  const languages = [
    deviceLanguage,
    ...LANGUAGES.filter((language) => language !== deviceLanguage),
  ];

  return (
    <DividedList role="radiogroup">
      {languages.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-label={LANGUAGE_NAMES[language]}
          aria-checked={language === selectedLanguage}
          accessibilityLanguage={language}
          onPress={() => onSelect(language)}
          style={styles.row}
        >
          <View style={styles.text}>
            <AppText variant="label" language={language} numberOfLines={1}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            <NumberText size={14} color={palette.secondaryText}>
              {formatNumber(SAMPLE_NUMBER, resolveNumberFormat(language, deviceLocale))}
            </NumberText>
          </View>
          <RadioIndicator isChecked={language === selectedLanguage} />
        </Touchable>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
