import type { EntryPreview } from '@/domain/models/conversation';

import { i18n } from './i18n';

/** One line for a list row: the entry's text, or what kind of entry it is. */
export function formatEntryPreview({ kind, direction, snippet }: EntryPreview): string {
  if (kind === 'call_missed' || kind === 'call_answered') {
    return i18n.t(`inbox.preview.${kind}.${direction}`);
  }
  return snippet === '' ? i18n.t(`inbox.preview.${kind}`) : snippet;
}
