import { createContext, useContext } from 'react';

import type { Language } from '@/domain/language';
import type { NumberFormat } from '@/format';
import type { TextDirection } from '@/i18n';

export interface Locale {
  language: Language;
  direction: TextDirection;
  numberFormat: NumberFormat;
  uses24HourClock: boolean | null;
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (locale === null) throw new Error('useLocale was called outside LocaleContext');
  return locale;
}
