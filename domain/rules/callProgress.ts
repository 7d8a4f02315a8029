import { endOfSecond } from 'date-fns/endOfSecond';
import { fromUnixTime } from 'date-fns/fromUnixTime';

import type { CallEvent } from '../models/callEvent';
import type { CallLog } from '../models/callLog';

export type CallUpdate = Pick<CallEvent, 'type' | 'timestamp' | 'durationSec' | 'sipStatus'>;
export type DialResult =
  'busy' | 'no_answer' | 'invalid_number' | 'not_allowed' | 'rate_limited' | 'failed';

type CallResult = Pick<CallLog, 'outcome' | 'endedAt' | 'durationSec'>;

const DIAL_RESULT_BY_SIP_STATUS: Record<number, DialResult> = {
  403: 'not_allowed',
  404: 'invalid_number',
  408: 'no_answer',
  410: 'invalid_number',
  429: 'rate_limited',
  480: 'no_answer',
  484: 'invalid_number',
  486: 'busy',
  487: 'no_answer',
  600: 'busy',
  603: 'busy',
  604: 'invalid_number',
};

/** Why an outbound call with the final status `sipStatus` was not connected. */
export function getDialResult(sipStatus: number | undefined): DialResult {
  return DIAL_RESULT_BY_SIP_STATUS[sipStatus ?? 0] ?? 'failed';
}

/** The gateway reports whole seconds. The latest time that fits keeps a call below the message that prompted it. */
function toEpochMs(timestampSec: number): number {
  return endOfSecond(fromUnixTime(timestampSec)).getTime();
}

/** The time of the event, or of the answer for an `ended` event. It is never later than `now`. */
export function getUpdateTime({ timestamp, durationSec = 0 }: CallUpdate, now: number): number {
  return Math.min(toEpochMs(timestamp - durationSec), now);
}

function getReportedResult({
  type,
  timestamp,
  durationSec = 0,
  sipStatus,
}: CallUpdate): CallResult {
  const endedAt = toEpochMs(timestamp);
  switch (type) {
    case 'ringing':
      return { outcome: null, endedAt: null, durationSec: 0 };
    case 'answered':
      return { outcome: 'answered', endedAt: null, durationSec: 0 };
    case 'ended':
      return { outcome: 'answered', endedAt, durationSec };
    case 'missed':
      return { outcome: 'missed', endedAt, durationSec: 0 };
    case 'failed': {
      const isUnanswered = ['busy', 'no_answer'].includes(getDialResult(sipStatus));
      return { outcome: isUnanswered ? 'missed' : 'failed', endedAt, durationSec: 0 };
    }
  }
}

/** An answer outranks `missed`, and a measured duration outranks none, so a late event corrects the recovery job. */
function getResultRank({ outcome, endedAt, durationSec }: CallResult): number {
  const outcomeRank = [null, 'failed', 'missed', 'answered'].indexOf(outcome);
  return outcome === 'answered' && endedAt !== null ? outcomeRank + 1 + durationSec : outcomeRank;
}

/** The call log after `update`. Any order and repetition of a call's updates gives the same log. */
export function applyCallUpdate(callLog: CallLog, update: CallUpdate): CallLog {
  const result = getReportedResult(update);
  return {
    ...callLog,
    ...(getResultRank(result) > getResultRank(callLog) && result),
    ...(update.sipStatus !== undefined && { sipStatus: update.sipStatus }),
    startedAt: getUpdateTime(update, callLog.startedAt),
  };
}

export function isMissedInboundCall(callLog: Pick<CallLog, 'direction' | 'outcome'>): boolean {
  return callLog.direction === 'inbound' && callLog.outcome === 'missed';
}
