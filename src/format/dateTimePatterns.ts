import 'dayjs/locale/ar';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/hi';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/pl';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/ru';
import 'dayjs/locale/tr';

import type { Language } from '@/domain/language';

/** Patterns use dayjs's tokens, plus K for an hour from 0 to 11. */
interface DateTimePatterns {
  dayjsLocale: string;
  date: string;
  dateWithYear: string;
  time24Hour: string;
  time12Hour: string;
  /** Replaces the A token. Most dayjs locales define no day periods. */
  dayPeriods: { am: string; pm: string };
  prefers24HourClock: boolean;
}

export const DATE_TIME_PATTERNS: Record<Language, DateTimePatterns> = {
  en: {
    dayjsLocale: 'en',
    date: 'ddd, MMM D',
    dateWithYear: 'ddd, MMM D, YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'AM', pm: 'PM' },
    prefers24HourClock: false,
  },
  de: {
    dayjsLocale: 'de',
    date: 'ddd, D. MMM',
    dateWithYear: 'ddd, D. MMM YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'vorm.', pm: 'nachm.' },
    prefers24HourClock: true,
  },
  es: {
    dayjsLocale: 'es',
    date: 'ddd, D MMM',
    dateWithYear: 'ddd, D MMM YYYY',
    time24Hour: 'H:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'a. m.', pm: 'p. m.' },
    prefers24HourClock: true,
  },
  fr: {
    dayjsLocale: 'fr',
    date: 'ddd D MMM',
    dateWithYear: 'ddd D MMM YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'AM', pm: 'PM' },
    prefers24HourClock: true,
  },
  it: {
    dayjsLocale: 'it',
    date: 'ddd D MMM',
    dateWithYear: 'ddd D MMM YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'AM', pm: 'PM' },
    prefers24HourClock: true,
  },
  pl: {
    dayjsLocale: 'pl',
    date: 'ddd, D MMM',
    dateWithYear: 'ddd, D MMM YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'AM', pm: 'PM' },
    prefers24HourClock: true,
  },
  pt: {
    dayjsLocale: 'pt-br',
    date: 'ddd, D [de] MMM',
    dateWithYear: 'ddd, D [de] MMM [de] YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'AM', pm: 'PM' },
    prefers24HourClock: true,
  },
  tr: {
    dayjsLocale: 'tr',
    date: 'D MMM dddd',
    dateWithYear: 'D MMM YYYY dddd',
    time24Hour: 'HH:mm',
    time12Hour: 'A h:mm',
    dayPeriods: { am: 'ÖÖ', pm: 'ÖS' },
    prefers24HourClock: true,
  },
  ru: {
    dayjsLocale: 'ru',
    date: 'dd, D MMM',
    dateWithYear: 'dd, D MMM YYYY г.',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'AM', pm: 'PM' },
    prefers24HourClock: true,
  },
  hi: {
    dayjsLocale: 'hi',
    date: 'ddd, D MMM',
    dateWithYear: 'ddd, D MMM YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'पूर्वाह्न', pm: 'अपराह्न' },
    prefers24HourClock: false,
  },
  ja: {
    dayjsLocale: 'ja',
    date: 'M月D日(ddd)',
    dateWithYear: 'YYYY年M月D日(ddd)',
    time24Hour: 'H:mm',
    time12Hour: 'AK:mm',
    dayPeriods: { am: '午前', pm: '午後' },
    prefers24HourClock: true,
  },
  ar: {
    dayjsLocale: 'ar',
    date: 'dddd، D MMMM',
    dateWithYear: 'dddd، D MMMM YYYY',
    time24Hour: 'HH:mm',
    time12Hour: 'h:mm A',
    dayPeriods: { am: 'ص', pm: 'م' },
    prefers24HourClock: false,
  },
};
