import type { Conversation } from '@/domain/models/conversation';
import { createMessagePreview } from '@/domain/rules/conversationSummary';
import { storeConversations } from '@/services/cache/conversations';
import { markPrefetched, readPrefetchCandidates } from '@/services/cache/prefetch';

import { createTestCache } from '../../support/fakes/testDatabase';
import { buildTestConversation, buildTestMessage, toSyncedDocument } from '../../support/records';

function countCandidatesAfterChange(changes: Partial<Conversation>) {
  return createTestCache().write([], async (database) => {
    await storeConversations(database, [
      toSyncedDocument(buildTestConversation({ unreadCount: 1 })),
    ]);
    const [candidate] = await readPrefetchCandidates(database, 30);
    await markPrefetched(database, candidate);
    await storeConversations(database, [toSyncedDocument(buildTestConversation(changes), 2)]);
    return (await readPrefetchCandidates(database, 30)).length;
  });
}

it.each<[string, Partial<Conversation>]>([
  ['a new entry', { lastEntry: createMessagePreview(buildTestMessage()) }],
  ['a late entry', { lastUnreadEntryId: 'late' }],
  ['a failed reply', { failedMessageIds: ['reply'] }],
  ['a merge', { mergedConversationIds: ['other_1'] }],
])('prefetches a timeline again after %s', async (_description, changes) => {
  expect(await countCandidatesAfterChange(changes)).toBe(1);
});

it('does not prefetch a timeline again after it was read and assigned', async () => {
  expect(await countCandidatesAfterChange({ unreadCount: 0, assigneeId: 'jonas' })).toBe(0);
});
