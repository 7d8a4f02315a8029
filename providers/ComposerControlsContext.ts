import { createContext, type RefObject } from 'react';

import type { Draft } from '@/services/cache/drafts';

/** What a timeline entry can ask of the composer beneath it. */
export interface ComposerControls {
  restoreDraft: (draft: Draft) => void;
  openTemplatePicker: () => void;
}

export const ComposerControlsContext = createContext<RefObject<ComposerControls | null> | null>(
  null,
);
