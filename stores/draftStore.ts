import { create } from 'zustand';

import { EMPTY_DRAFTS, type Draft, type Drafts } from '@/services/cache/drafts';

/**
 * The drafts of the conversations that were opened, by conversation id. They outlive a composer,
 * because a picked file or a cancelled reply can reach a draft after its composer has closed.
 */
export const useDraftStore = create<Partial<Record<string, Drafts>>>(() => ({}));

export function getDrafts(conversationId: string): Drafts {
  return useDraftStore.getState()[conversationId] ?? EMPTY_DRAFTS;
}

export function setDraft(conversationId: string, draft: Draft): void {
  useDraftStore.setState({
    [conversationId]: { ...getDrafts(conversationId), [draft.mode]: draft },
  });
}

export function resetDrafts(): void {
  useDraftStore.setState({}, true);
}
