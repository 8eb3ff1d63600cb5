import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';
import { countDaysBefore, formatDate } from '@/format';

import { useLocale } from '../hooks/useLocale';
import { SectionTitle } from '../SectionTitle';

function describeDay(timestamp: number, language: Language, t: TFunction): string {
  const now = Date.now();
  switch (countDaysBefore(timestamp, now)) {
    case 0:
      return t('history.today');
    case 1:
      return t('history.yesterday');
    default:
      return formatDate(timestamp, now, language);
  }
}

/** The locale is re-read on each return to the foreground, which also keeps "Today" current. */
export const DayHeader = memo(function DayHeader({ timestamp }: { timestamp: number }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();

  return <SectionTitle>{describeDay(timestamp, language, t)}</SectionTitle>;
});
