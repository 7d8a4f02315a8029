import { sendMessageContract } from '@/domain/callables/messages';

import { SEND_OPTIONS } from './deliverMessage';
import { finishAttempt } from './finishAttempt';
import { queueMessage } from './queueMessage';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { retryOnConflict } from '../core/documents';

export const sendMessage = defineCallable({
  contract: sendMessageContract,
  authorize: requireMember,
  options: SEND_OPTIONS,
  handle: async (member, request) => {
    const queueResult = await retryOnConflict(() => queueMessage(member, request));
    return { message: await finishAttempt(queueResult, member.agent.id) };
  },
});
