import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/language';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    languageCode: locale.languageCode,
    regionCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator,
    groupSeparator: locale.digitGroupingSeparator,
    uses24HourClock: calendar.uses24hourClock,
  };
}
