import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { getNextConversationId } from '@/domain/rules/routing';
import { readDrafts, type Drafts } from '@/services/cache/drafts';
import { hasUnsentContent, moveUnsentContent } from '@/services/cache/unsentContent';
import { getDrafts, useDraftStore } from '@/stores/draftStore';

import type { ConversationDetails } from '../conversation/useConversation';
import { useServices } from '../useServices';

/** Conversations merged into this one, and one that was being started when the customer wrote first. */
function listSupersededIds({ contact, conversation }: ConversationDetails): string[] {
  const nextId = getNextConversationId(contact);
  const replacesNext = conversation.status !== 'closed' && conversation.id !== nextId;
  return [...conversation.mergedConversationIds, ...(replacesNext ? [nextId] : [])];
}

/** Loads the conversation's drafts into the draft store, once per mount. */
export function useDraftLoader(details: ConversationDetails): UseQueryResult<Drafts> {
  const { cache } = useServices();
  const mountId = useId();
  const { id } = details.conversation;
  const supersededIds = listSupersededIds(details);

  async function loadDrafts(): Promise<Drafts> {
    const draftsAtStart = getDrafts(id);
    if (await cache.read((database) => hasUnsentContent(database, supersededIds))) {
      await cache.write(['drafts', 'outbox'], (database) =>
        moveUnsentContent(database, supersededIds, id),
      );
    }
    const drafts = await cache.read((database) => readDrafts(database, id));
    // A change in the meantime is newer than what was read.
    if (getDrafts(id) === draftsAtStart) {
      useDraftStore.setState({ [id]: drafts });
    }
    return drafts;
  }

  return useQuery({ queryKey: ['drafts', id, mountId], queryFn: loadDrafts });
}
