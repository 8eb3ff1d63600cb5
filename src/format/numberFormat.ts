import type { DeviceLocale, Language } from '@/domain/language';

export interface NumberFormat {
  decimalSeparator: string;
  groupSeparator: string;
  /** Groups the last three integer digits, then pairs: 12,34,567. */
  usesIndianGrouping: boolean;
}

const NO_BREAK_SPACE = '\u00A0';

const COMMA_GROUPED = { decimalSeparator: '.', groupSeparator: ',', usesIndianGrouping: false };
const POINT_GROUPED = { decimalSeparator: ',', groupSeparator: '.', usesIndianGrouping: false };
const SPACE_GROUPED = { ...POINT_GROUPED, groupSeparator: NO_BREAK_SPACE };

const LANGUAGE_FORMATS: Record<Language, NumberFormat> = {
  en: COMMA_GROUPED,
  de: POINT_GROUPED,
  es: POINT_GROUPED,
  fr: SPACE_GROUPED,
  it: POINT_GROUPED,
  pl: SPACE_GROUPED,
  pt: POINT_GROUPED,
  tr: POINT_GROUPED,
  ru: SPACE_GROUPED,
  hi: { ...COMMA_GROUPED, usesIndianGrouping: true },
  ja: COMMA_GROUPED,
  ar: COMMA_GROUPED,
};

/** Each maps a separator that a device reports to the one drawn between Latin digits. */
const DEVICE_DECIMAL_SEPARATORS = new Map<string | null, string>([
  ['.', '.'],
  [',', ','],
  ['\u066B', '.'], // Arabic decimal separator
]);
const DEVICE_GROUP_SEPARATORS = new Map<string | null, string>([
  ['.', '.'],
  [',', ','],
  ['\u066C', ','], // Arabic thousands separator
  ["'", "'"],
  ['’', '’'],
  [' ', NO_BREAK_SPACE],
  [NO_BREAK_SPACE, NO_BREAK_SPACE],
  ['\u202F', NO_BREAK_SPACE], // Narrow no-break space
]);

/** The device's regional separators apply only when `language` is the device's own language. */
export function resolveNumberFormat(language: Language, deviceLocale: DeviceLocale): NumberFormat {
  const languageFormat = LANGUAGE_FORMATS[language];
  if (language !== deviceLocale.languageCode) return languageFormat;

  const decimalSeparator =
    DEVICE_DECIMAL_SEPARATORS.get(deviceLocale.decimalSeparator) ?? languageFormat.decimalSeparator;
  const groupSeparator =
    DEVICE_GROUP_SEPARATORS.get(deviceLocale.groupSeparator) ?? languageFormat.groupSeparator;
  const isIndianEnglish = language === 'en' && deviceLocale.regionCode === 'IN';
  return {
    decimalSeparator,
    groupSeparator:
      groupSeparator === decimalSeparator ? getOppositeMark(decimalSeparator) : groupSeparator,
    usesIndianGrouping: languageFormat.usesIndianGrouping || isIndianEnglish,
  };
}

/** Returns "," for "." and "." for ",". */
export function getOppositeMark(mark: string): string {
  return mark === '.' ? ',' : '.';
}
