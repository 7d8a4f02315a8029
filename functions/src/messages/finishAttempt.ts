import type { Message } from '@/domain/models/message';

import { deliverMessage } from './deliverMessage';
import type { QueueResult } from './queueMessage';
import { recordReply } from './recordReply';

/** A replay sends nothing, but completes the summary step in case the first call crashed before it. */
export async function finishAttempt(queueResult: QueueResult, agentId: string): Promise<Message> {
  const message = queueResult.isReplay
    ? queueResult.message
    : await deliverMessage(queueResult.message, queueResult.receipt, queueResult.context);
  await recordReply(message, agentId);
  return message;
}
