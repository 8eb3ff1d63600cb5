import type { DeviceLocale } from '@/domain/language';

import { formatNumber } from './number';
import { resolveNumberFormat } from './numberFormat';

function createDeviceLocale(
  tag: string,
  groupSeparator: string | null,
  decimalSeparator: string | null,
): DeviceLocale {
  const [languageCode = null, regionCode = null] = tag.split('-');
  return { languageCode, regionCode, groupSeparator, decimalSeparator, uses24HourClock: null };
}

it.each([
  ['en', '1,234,567.5'],
  ['de', '1.234.567,5'],
  ['es', '1.234.567,5'],
  ['fr', '1\u00A0234\u00A0567,5'],
  ['it', '1.234.567,5'],
  ['pl', '1\u00A0234\u00A0567,5'],
  ['pt', '1.234.567,5'],
  ['tr', '1.234.567,5'],
  ['ru', '1\u00A0234\u00A0567,5'],
  ['hi', '12,34,567.5'],
  ['ja', '1,234,567.5'],
  ['ar', '1,234,567.5'],
] as const)('uses the separators of %s on an en-US phone', (language, expected) => {
  const numberFormat = resolveNumberFormat(language, createDeviceLocale('en-US', ',', '.'));

  expect(formatNumber('1234567.5', numberFormat)).toBe(expected);
});

it.each([
  ['es', 'es-MX', ',', '.', '1,234,567.5'],
  ['en', 'en-DE', '.', ',', '1.234.567,5'],
  ['en', 'en-IN', ',', '.', '12,34,567.5'],
  ['de', 'de-CH', '’', '.', '1’234’567.5'],
] as const)(
  'uses the regional format for %s on a %s phone',
  (language, tag, group, decimal, expected) => {
    const numberFormat = resolveNumberFormat(language, createDeviceLocale(tag, group, decimal));

    expect(formatNumber('1234567.5', numberFormat)).toBe(expected);
  },
);

it('replaces a narrow space with a no-break space', () => {
  const numberFormat = resolveNumberFormat('fr', createDeviceLocale('fr-FR', '\u202F', ','));

  expect(numberFormat.groupSeparator).toBe('\u00A0');
});

it('replaces Arabic separators with Latin ones', () => {
  const numberFormat = resolveNumberFormat('ar', createDeviceLocale('ar-EG', '\u066C', '\u066B'));

  expect(formatNumber('1234.5', numberFormat)).toBe('1,234.5');
});

it('uses the separators of the language when the device reports none', () => {
  const numberFormat = resolveNumberFormat('de', createDeviceLocale('de-DE', null, null));

  expect(formatNumber('1234.5', numberFormat)).toBe('1.234,5');
});

it('never uses one character as both separators', () => {
  const numberFormat = resolveNumberFormat('en', createDeviceLocale('en-DE', null, ','));

  expect(formatNumber('1234.5', numberFormat)).toBe('1.234,5');
});
