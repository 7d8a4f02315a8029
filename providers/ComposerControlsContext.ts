import { createContext, type RefObject } from 'react';

import type { Draft } from '@/services/cache/drafts';
import type { OutboxItem } from '@/services/cache/outbox';

/** What a timeline entry can ask of the composer beneath it. */
export interface ComposerControls {
  rewriteMessage: (draft: Draft) => void;
  cancelSend: (item: OutboxItem) => void;
  openTemplatePicker: () => void;
}

export const ComposerControlsContext = createContext<RefObject<ComposerControls | null> | null>(
  null,
);
