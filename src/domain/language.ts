/** BCP-47 tags, in the order of the language list. */
export const LANGUAGES = [
  'en',
  'de',
  'es',
  'fr',
  'it',
  'pl',
  'pt',
  'tr',
  'ru',
  'hi',
  'ja',
  'ar',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** The device's own language and regional preferences; null where the platform reports none. */
export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  decimalSeparator: string | null;
  groupSeparator: string | null;
  uses24HourClock: boolean | null;
}

/** Returns the chosen language, else the device's language if it is supported, else English. */
export function resolveLanguage(
  chosenLanguage: Language | null,
  deviceLocale: DeviceLocale,
): Language {
  return (
    chosenLanguage ?? LANGUAGES.find((language) => language === deviceLocale.languageCode) ?? 'en'
  );
}
