import { changeConversationStatusContract } from '@/domain/callables/conversations';
import { AppError } from '@/domain/errors';
import { getStatusChanges } from '@/domain/rules/conversationStatus';

import { prepareReopening, requireConversation } from './conversationDocuments';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { addGuardedUpdate, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

export const changeConversationStatus = defineCallable({
  contract: changeConversationStatusContract,
  authorize: requireMember,
  handle: ({ workspace }, { conversationId, status, lastSeenEntryId }) =>
    retryOnConflict(async () => {
      const conversation = await requireConversation(workspace.id, conversationId);
      const { lastUnreadEntryId } = conversation.data;
      if (status !== 'open' && lastUnreadEntryId !== lastSeenEntryId) {
        throw new AppError(
          'unseen_entry',
          `Conversation ${conversationId} has an entry after lastSeenEntryId`,
        );
      }
      const batch = firestore.batch();
      const reopening = status === 'closed' ? null : await prepareReopening(batch, conversation);
      if (reopening !== null && reopening.conversation !== conversation) {
        throw new AppError(
          'other_conversation_open',
          `Contact ${conversation.data.contactId} has another non-closed conversation`,
        );
      }
      addGuardedUpdate(batch, conversation, {
        ...reopening?.changes,
        ...getStatusChanges(status, Date.now()),
      });
      await batch.commit();
      return {};
    }),
});
