import type { Language } from '@/domain/language';

import { en, type Translation } from './locales/en';

export const TRANSLATIONS: Record<Language, Translation> = {
  en,
  de: en,
  es: en,
  fr: en,
  it: en,
  pl: en,
  pt: en,
  tr: en,
  ru: en,
  hi: en,
  ja: en,
  ar: en,
};
