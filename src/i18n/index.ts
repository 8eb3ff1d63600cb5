import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import type { Translation } from './locales/en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** The same in every language. */
export const APP_NAME = 'Tanksum';

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  pt: 'Português',
  tr: 'Türkçe',
  ru: 'Русский',
  hi: 'हिन्दी',
  ja: '日本語',
  ar: 'العربية',
};

export type TextDirection = 'ltr' | 'rtl';

export function getTextDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns an instance that is ready at once, so no frame is drawn in another language. */
export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}
