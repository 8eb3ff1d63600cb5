import { LANGUAGES } from '@/domain/language';

import { countDaysBefore, formatDate, formatTime } from './dateTime';

/** A date-time without an offset is parsed as local time. */
const MONDAY_EVENING = Date.parse('2027-01-04T18:42');
const NOW = Date.parse('2027-01-08T00:05');

describe('formatTime', () => {
  it.each([
    ['en', '6:42 PM'],
    ['de', '18:42'],
    ['ja', '18:42'],
    ['ar', '6:42 م'],
  ] as const)('uses the customary clock of %s without a device setting', (language, expected) => {
    expect(formatTime(MONDAY_EVENING, language, null)).toBe(expected);
  });

  it.each(LANGUAGES)('follows a 24-hour device setting in %s', (language) => {
    expect(formatTime(MONDAY_EVENING, language, true)).toBe('18:42');
  });

  it.each([
    ['es', '6:42 p. m.'],
    ['tr', 'ÖS 6:42'],
    ['hi', '6:42 अपराह्न'],
    ['ja', '午後6:42'],
  ] as const)('uses the day period of %s on a 12-hour device', (language, expected) => {
    expect(formatTime(MONDAY_EVENING, language, false)).toBe(expected);
  });

  it.each([
    ['en', '12:05 AM'],
    ['ja', '午前0:05'],
  ] as const)('numbers the hour after midnight as %s does', (language, expected) => {
    expect(formatTime(NOW, language, false)).toBe(expected);
  });
});

describe('formatDate', () => {
  it.each([
    ['en', 'Mon, Jan 4'],
    ['de', 'Mo., 4. Jan.'],
    ['es', 'lun., 4 ene'],
    ['fr', 'lun. 4 janv.'],
    ['it', 'lun 4 gen'],
    ['pl', 'pon, 4 sty'],
    ['pt', 'seg, 4 de jan'],
    ['tr', '4 Oca Pazartesi'],
    ['ru', 'пн, 4 янв.'],
    ['hi', 'सोम, 4 जन.'],
    ['ja', '1月4日(月)'],
    ['ar', 'الإثنين، 4 يناير'],
  ] as const)('formats a day of the current year in %s', (language, expected) => {
    expect(formatDate(MONDAY_EVENING, NOW, language)).toBe(expected);
  });

  it.each(LANGUAGES)('adds the year to a day of another year in %s', (language) => {
    expect(formatDate(Date.parse('2026-12-31T23:59'), NOW, language)).toContain('2026');
  });

  it('uses the genitive month in Russian', () => {
    expect(formatDate(Date.parse('2027-05-03T12:00'), NOW, 'ru')).toBe('пн, 3 мая');
  });
});

describe('countDaysBefore', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['2027-01-08T23:59', 0],
    ['2027-01-07T23:59', 1],
    ['2027-01-07T00:00', 1],
    ['2026-12-31T12:00', 8],
    ['2027-01-09T00:00', -1],
  ])('counts %s as %i calendar days before January 8', (dateTime, expected) => {
    expect(countDaysBefore(Date.parse(dateTime), NOW)).toBe(expected);
  });

  it('counts a day of 25 hours as one day', () => {
    const transitionTime = Date.parse('2026-10-25T03:00+02:00');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
      return this.getTime() < transitionTime ? -120 : -60;
    });

    const dayCount = countDaysBefore(
      Date.parse('2026-10-25T00:10+02:00'),
      Date.parse('2026-10-25T23:50+01:00'),
    );

    expect(dayCount).toBe(0);
  });
});
