import type { Language } from '@/domain/language';

import { ar } from './locales/ar';
import { de } from './locales/de';
import { en, type Translation } from './locales/en';
import { hi } from './locales/hi';
import { ja } from './locales/ja';
import { ru } from './locales/ru';

export const TRANSLATIONS: Record<Language, Translation> = {
  en,
  de,
  es: en,
  fr: en,
  it: en,
  pl: en,
  pt: en,
  tr: en,
  ru,
  hi,
  ja,
  ar,
};
