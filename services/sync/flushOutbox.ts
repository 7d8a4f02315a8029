import { AppError, type ErrorCode } from '@/domain/errors';
import { sendErrorSchema, type SendError } from '@/domain/models/message';
import { createKeyedQueues } from '@/lib/keyedQueues';
import { getBackoffMs, sleep } from '@/lib/timers';

import { runOnCacheChange } from './runOnCacheChange';
import { sendOutboxItem, type OutboxContext } from './sendOutboxItem';
import { runWithRetry } from './syncContext';
import {
  claimNextOutboxRow,
  markOutboxItemRefused,
  readWaitingConversationIds,
  removeOutboxItem,
  type OutboxRow,
} from '../cache/outbox';

/** After any other error the item waits and is sent again. */
const FINAL_ERROR_CODES: ErrorCode[] = [
  'send_refused',
  'invalid_request',
  'not_found',
  'permission_denied',
];

function getRefusal(error: unknown): SendError | null {
  if (!(error instanceof AppError) || !FINAL_ERROR_CODES.includes(error.code)) {
    return null;
  }
  return sendErrorSchema.catch('request_refused').parse(error.parameters.sendError);
}

async function sendOutboxRow(
  context: OutboxContext,
  { item, attemptCount }: OutboxRow,
): Promise<void> {
  const { cache, signal } = context;
  try {
    const { isFinished, storeEntry } = await sendOutboxItem(context, item);
    if (!isFinished) {
      // The next item must not overtake this one.
      await sleep(getBackoffMs(attemptCount), signal);
    } else if (!signal.aborted) {
      await cache.write(['outbox', 'entries'], async (database) => {
        await storeEntry(database);
        await removeOutboxItem(database, item.id);
      });
    }
  } catch (error) {
    const refusal = getRefusal(error);
    if (refusal === null) {
      throw error;
    }
    await cache.write(['outbox'], (database) => markOutboxItemRefused(database, item.id, refusal));
  }
}

async function flushConversation(context: OutboxContext, conversationId: string): Promise<void> {
  let hasWaitingItems = true;
  while (hasWaitingItems && !context.signal.aborted) {
    await runWithRetry(context, `flush outbox of ${conversationId}`, async () => {
      const row = await context.cache.write(['outbox'], (database) =>
        claimNextOutboxRow(database, conversationId),
      );
      if (row === null) {
        hasWaitingItems = false;
      } else {
        await sendOutboxRow(context, row);
      }
    });
  }
}

/**
 * Sends the outbox, and whatever is added to it, until the context aborts. Items go in order within
 * a conversation, and a slow conversation does not hold up another.
 */
export function flushOutbox(context: OutboxContext): Promise<void> {
  const getQueue = createKeyedQueues();

  return runOnCacheChange(context, 'outbox', async () => {
    for (const conversationId of await context.cache.read(readWaitingConversationIds)) {
      const runInOrder = getQueue(conversationId);
      if (runInOrder.pendingCount === 0) {
        void runInOrder(flushConversation, context, conversationId);
      }
    }
  });
}
