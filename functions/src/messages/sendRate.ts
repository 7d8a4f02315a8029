import { MAX_SENDS_PER_MINUTE } from '@/domain/callables/messages';
import { AppError } from '@/domain/errors';
import type { Agent } from '@/domain/models/agent';
import { getWorkspacePath } from '@/domain/paths';
import { startOfMinute } from 'date-fns/startOfMinute';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import { addUpdate, getCollection } from '../core/documents';

const sendRateSchema = z.object({ minuteStart: z.number(), sendCount: z.number() });

type SendRateSnapshot = DocumentSnapshot<z.infer<typeof sendRateSchema>>;

export function readSendRate(agent: Agent): Promise<SendRateSnapshot> {
  const path = getWorkspacePath(agent.workspaceId, 'sendRates');
  return getCollection(path, sendRateSchema).doc(agent.id).get();
}

/** Counts one send in the current clock minute, or throws `send_rate_exceeded`. */
export function addSendCount(batch: WriteBatch, snapshot: SendRateSnapshot, now: number): void {
  const minuteStart = startOfMinute(now).getTime();
  const sendRate = snapshot.data();
  if (sendRate === undefined || sendRate.minuteStart < minuteStart) {
    batch.set(snapshot.ref, { minuteStart, sendCount: 1 });
    return;
  }
  if (sendRate.sendCount >= MAX_SENDS_PER_MINUTE) {
    throw new AppError(
      'send_rate_exceeded',
      `Agent ${snapshot.id} reached MAX_SENDS_PER_MINUTE (${MAX_SENDS_PER_MINUTE})`,
    );
  }
  addUpdate(batch, snapshot.ref, { sendCount: FieldValue.increment(1) });
}
