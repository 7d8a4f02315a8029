import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { getCalendars } from 'expo-localization';

import { getCurrentLocale, i18n } from './i18n';

const DAYS_PER_WEEK = 7;
const TIME_PATTERN = getCalendars()[0]?.uses24hourClock === false ? 'h:mm a' : 'H:mm';

const DATE_FORMATS = {
  en: { locale: enUS, dayOfMonth: 'd', time: TIME_PATTERN },
  de: { locale: de, dayOfMonth: 'd.', time: 'H:mm' },
};

function formatPattern(time: number, pattern: string): string {
  return format(time, pattern, { locale: DATE_FORMATS[getCurrentLocale()].locale });
}

function formatCalendarDate(time: number, monthPattern: string, hasYear: boolean): string {
  const { dayOfMonth } = DATE_FORMATS[getCurrentLocale()];
  return formatPattern(time, `${dayOfMonth} ${monthPattern}${hasYear ? ' yyyy' : ''}`);
}

/** "9:38" */
export function formatTime(time: number): string {
  return formatPattern(time, DATE_FORMATS[getCurrentLocale()].time);
}

/** "8 January 2027" */
export function formatDate(time: number): string {
  return formatCalendarDate(time, 'MMMM', true);
}

/** "Today", "Yesterday", "Wednesday" or "12 December"; short: "Wed" or "12 Dec". */
export function formatDay(time: number, now: number, length: 'long' | 'short' = 'long'): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 1) {
    return i18n.t(dayCount === 1 ? 'common.yesterday' : 'common.today');
  }
  if (dayCount < DAYS_PER_WEEK) {
    return formatPattern(time, length === 'long' ? 'EEEE' : 'EEE');
  }
  return formatCalendarDate(time, length === 'long' ? 'MMMM' : 'MMM', !isSameYear(time, now));
}

/** The time for today, otherwise the short day. */
export function formatListTime(time: number, now: number): string {
  return differenceInCalendarDays(now, time) <= 0
    ? formatTime(time)
    : formatDay(time, now, 'short');
}

/** "3 minutes ago" or "in 6 days" */
export function formatRelativeTime(time: number, now: number): string {
  const { locale } = DATE_FORMATS[getCurrentLocale()];
  return formatDistanceStrict(time, now, { addSuffix: true, locale });
}
