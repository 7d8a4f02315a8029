import { useEffect, useRef, useState } from 'react';

import { writeDraft, type ComposerMode, type Draft } from '@/services/cache/drafts';
import { showErrorToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

type Drafts = Record<ComposerMode, Draft>;

export interface DraftState {
  drafts: Drafts;
  /** Shows `draft` and stores it. */
  saveDraft: (draft: Draft) => void;
  /** Shows `draft`. The caller stores it, in one transaction with the outbox. */
  showDraft: (draft: Draft) => void;
}

export function useDrafts(conversationId: string, storedDrafts: Drafts): DraftState {
  const { cache } = useServices();
  const [drafts, setDrafts] = useState(storedDrafts);
  const hasChanged = useRef(false);

  // Each keystroke is stored, but the inbox reads its rows again only when the composer closes.
  useEffect(
    () => () => {
      if (hasChanged.current) {
        cache.write(['drafts'], () => Promise.resolve()).catch(showErrorToast);
      }
    },
    [cache],
  );

  function showDraft(draft: Draft): void {
    setDrafts((current) => ({ ...current, [draft.mode]: draft }));
  }

  function saveDraft(draft: Draft): void {
    showDraft(draft);
    hasChanged.current = true;
    cache
      .write([], (database) => writeDraft(database, conversationId, draft))
      .catch(showErrorToast);
  }

  return { drafts, saveDraft, showDraft };
}
