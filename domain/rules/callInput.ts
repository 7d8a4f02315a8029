import { cleanTypedText } from './addresses';
import { MAX_CALL_DURATION_SEC } from '../models/callLog';

const TIME_PATTERN = /^(\d{1,2})(?:[:., ]?([0-5]\d))?\s*(?:([ap])\.?m\.?|uhr|h)?$/;
const DURATION_PATTERN = /^(\d+)(?:[.,](\d+)|:([0-5]\d))?\s*(?:m|min[a-z]*\.?)?$/;

/** Reads "14:30", "14.30 Uhr", "1430" and "2:30 pm". Returns null for anything else. */
export function parseTypedTime(input: string): { hours: number; minutes: number } | null {
  const [, hourText, minuteText = '0', period] =
    TIME_PATTERN.exec(cleanTypedText(input).toLowerCase()) ?? [];
  const hours = Number(hourText);
  if (hourText === undefined || hours > (period === undefined ? 23 : 12)) {
    return null;
  }
  const periodStart = period === 'p' ? 12 : 0;
  return {
    hours: period === undefined ? hours : periodStart + (hours % 12),
    minutes: Number(minuteText),
  };
}

/** Reads minutes, as "5", "2,5 min" or "2:30", and returns seconds. Blank input is 0, an unknown duration. */
export function parseTypedDuration(input: string): number | null {
  const [, minutes, fraction = '0', seconds = '0'] =
    DURATION_PATTERN.exec(cleanTypedText(input).toLowerCase() || '0') ?? [];
  if (minutes === undefined) {
    return null;
  }
  const durationSec = Math.round(Number(`${minutes}.${fraction}`) * 60) + Number(seconds);
  return durationSec <= MAX_CALL_DURATION_SEC ? durationSec : null;
}
