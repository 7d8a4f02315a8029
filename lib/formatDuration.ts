import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { i18n } from './i18n';

const HOURS_PER_DAY = 24;

/** "5 min", "23 h" or "3 d", rounded down to at least one minute. */
export function formatShortDuration(durationMs: number): string {
  const hourCount = millisecondsToHours(durationMs);
  if (hourCount < 1) {
    return i18n.t('common.duration.minutes', {
      count: Math.max(1, millisecondsToMinutes(durationMs)),
    });
  }
  if (hourCount < 2 * HOURS_PER_DAY) {
    return i18n.t('common.duration.hours', { count: hourCount });
  }
  return i18n.t('common.duration.days', { count: Math.floor(hourCount / HOURS_PER_DAY) });
}
