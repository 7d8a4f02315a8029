import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { playHaptic } from '@/lib/haptics';
import { writeDraft, type Draft } from '@/services/cache/drafts';
import { addOutboxItem, type OutboxMessage, type OutboxNote } from '@/services/cache/outbox';
import { getDrafts, setDraft } from '@/stores/draftStore';
import { showErrorToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

type GeneratedField = 'id' | 'conversationId' | 'createdAt';

export type OutboxContent = Omit<OutboxMessage, GeneratedField> | Omit<OutboxNote, GeneratedField>;

/** Returns a function that moves `contents` from the draft to the outbox, leaving `remainingDraft`. */
export function useSendDraft(
  conversationId: string,
): (contents: OutboxContent[], remainingDraft: Draft) => void {
  const { cache } = useServices();
  // Two taps within one render share this id, so the second adds nothing.
  const [id, setId] = useState(randomUUID);

  return (contents, remainingDraft) => {
    const sentDraft = getDrafts(conversationId)[remainingDraft.mode];
    playHaptic('send');
    setId(randomUUID());
    setDraft(conversationId, remainingDraft);
    cache
      .write(['outbox', 'drafts'], async (database) => {
        for (const [index, content] of contents.entries()) {
          const fields = { id: `${id}-${index}`, conversationId, createdAt: Date.now() };
          await addOutboxItem(database, { ...content, ...fields });
        }
        await writeDraft(database, conversationId, remainingDraft);
      })
      .catch((error: unknown) => {
        setDraft(conversationId, sentDraft);
        showErrorToast(error);
      });
  };
}
