import { useEffect, useRef } from 'react';

import { isDraftEmpty, writeDraft, type Draft } from '@/services/cache/drafts';
import { setDraft } from '@/stores/draftStore';
import { showErrorToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

/** Returns a function that shows a draft and stores it. */
export function useSaveDraft(conversationId: string): (draft: Draft) => void {
  const { cache } = useServices();
  const hasChanged = useRef(false);

  // Each keystroke is stored, but the inbox reads its rows again only when the composer closes or
  // the draft is cleared.
  useEffect(
    () => () => {
      if (hasChanged.current) {
        cache.write(['drafts'], () => Promise.resolve()).catch(showErrorToast);
      }
    },
    [cache],
  );

  return (draft) => {
    hasChanged.current = true;
    setDraft(conversationId, draft);
    cache
      .write(isDraftEmpty(draft) ? ['drafts'] : [], (database) =>
        writeDraft(database, conversationId, draft),
      )
      .catch(showErrorToast);
  };
}
