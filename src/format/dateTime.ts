import dayjs from 'dayjs';

import type { Language } from '@/domain/language';

import { DATE_TIME_PATTERNS } from './dateTimePatterns';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** A null `uses24HourClock` selects the clock that is customary in `language`. */
export function formatTime(
  timestamp: number,
  language: Language,
  uses24HourClock: boolean | null,
): string {
  const { time24Hour, time12Hour, dayPeriods, prefers24HourClock } = DATE_TIME_PATTERNS[language];
  const time = dayjs(timestamp);
  if (uses24HourClock ?? prefers24HourClock) return time.format(time24Hour);

  const dayPeriod = time.hour() < 12 ? dayPeriods.am : dayPeriods.pm;
  return time.format(time12Hour.replace('K', `${time.hour() % 12}`).replace('A', `[${dayPeriod}]`));
}

/** Formats a day header, such as "Mon, Jan 4", with the year if it differs from that of `now`. */
export function formatDate(timestamp: number, now: number, language: Language): string {
  const { dayjsLocale, date, dateWithYear } = DATE_TIME_PATTERNS[language];
  const day = dayjs(timestamp).locale(dayjsLocale);
  return day.format(day.year() === dayjs(now).year() ? date : dateWithYear);
}

/** Counts local calendar days: 0 for the day of `now`, 1 for the day before, negative for later. */
export function countDaysBefore(timestamp: number, now: number): number {
  return getLocalDayIndex(now) - getLocalDayIndex(timestamp);
}

/** Uses the UTC offset in force at `timestamp`, so a day of 23 or 25 hours counts as one. */
function getLocalDayIndex(timestamp: number): number {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MS_PER_MINUTE;
  return Math.floor((timestamp - offsetMs) / MS_PER_DAY);
}
