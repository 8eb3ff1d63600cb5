import type { Language } from '@/domain/language';

import { ar } from './locales/ar';
import { de } from './locales/de';
import { en, type Translation } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { tr } from './locales/tr';

export const TRANSLATIONS: Record<Language, Translation> = {
  en,
  de,
  es,
  fr,
  it,
  pl,
  pt,
  tr,
  ru,
  hi,
  ja,
  ar,
};
