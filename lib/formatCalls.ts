import type { CallLog } from '@/domain/models/callLog';
import { getDialResult } from '@/domain/rules/callProgress';

import { formatAgentFirstName } from './formatNames';
import { i18n } from './i18n';

/** "2:14", or "02:14" with two `minuteDigits`. */
export function formatCallDuration(durationSec: number, minuteDigits = 1): string {
  const minutes = String(Math.floor(durationSec / 60)).padStart(minuteDigits, '0');
  return `${minutes}:${String(durationSec % 60).padStart(2, '0')}`;
}

function formatAnsweredCall({ direction, authorName, endedAt, durationSec }: CallLog): string {
  const name = authorName === null ? null : formatAgentFirstName(authorName);
  if (endedAt === null) {
    return name === null
      ? i18n.t('calls.log.inProgress')
      : i18n.t('calls.log.inProgressWith', { name });
  }
  const title =
    name === null
      ? i18n.t(`calls.log.answered.${direction}`)
      : i18n.t(`calls.log.answeredBy.${direction}`, { name });
  return durationSec === 0 ? title : `${title} · ${formatCallDuration(durationSec)}`;
}

/** "Jonas called · 2:14" or "Missed call" */
export function formatCallTitle(callLog: CallLog): string {
  switch (callLog.outcome) {
    case null:
      return i18n.t(`calls.log.ringing.${callLog.direction}`);
    case 'answered':
      return formatAnsweredCall(callLog);
    case 'missed':
      return getDialResult(callLog.sipStatus) === 'busy'
        ? i18n.t('calls.failure.busy.title')
        : i18n.t(`calls.log.missed.${callLog.direction}`);
    case 'failed':
      return i18n.t('calls.failure.failed.title');
  }
}
