import { callLogSchema, MAX_CALL_DURATION_SEC, type CallLog } from '@/domain/models/callLog';
import type { CallUpdate } from '@/domain/rules/callProgress';
import { getUnixTime } from 'date-fns/getUnixTime';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { advanceCallLog } from './advanceCallLog';
import { getCallLogs } from '../../core/collections';
import { createConverter } from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';
import { processPages } from '../../core/processEach';

const RINGING_TIMEOUT_MS = minutesToMilliseconds(3);
const CONNECTED_TIMEOUT_MS = secondsToMilliseconds(MAX_CALL_DURATION_SEC) + RINGING_TIMEOUT_MS;
const PAGING = { pageSize: 200, concurrency: 10 };

function getLostEventType({ outcome, direction }: CallLog): CallUpdate['type'] {
  if (outcome === 'answered') {
    return 'ended';
  }
  return direction === 'inbound' ? 'missed' : 'failed';
}

async function endCalls(
  outcome: CallLog['outcome'],
  timeoutMs: number,
  now: number,
): Promise<void> {
  const stalledCalls = firestore
    .collectionGroup('calls')
    .withConverter(createConverter(callLogSchema))
    .where('endedAt', '==', null)
    .where('outcome', '==', outcome)
    .where('updatedAt', '<', Timestamp.fromMillis(now - timeoutMs));
  await processPages(stalledCalls, PAGING, (callLog) =>
    advanceCallLog(getCallLogs(callLog.workspaceId, callLog.conversationId).doc(callLog.id), {
      type: getLostEventType(callLog),
      timestamp: getUnixTime(now),
    }),
  );
}

/** A gateway that restarts during a call never sends its last event. The duration then stays unknown. */
export async function endStalledCalls(now: number): Promise<void> {
  await endCalls(null, RINGING_TIMEOUT_MS, now);
  await endCalls('answered', CONNECTED_TIMEOUT_MS, now);
}

export const recoverStalledCalls = onSchedule('every 1 minutes', () => endStalledCalls(Date.now()));
