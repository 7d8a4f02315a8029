import { useTranslation } from 'react-i18next';

import { createEmptyDraft, type Draft } from '@/services/cache/drafts';
import { cancelOutboxItem, type OutboxItem } from '@/services/cache/outbox';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { useComposerControls } from '../composer/useComposerControls';
import { useServices } from '../useServices';

function toDraft(item: OutboxItem): Draft {
  if (item.type === 'note') {
    return { ...createEmptyDraft('note'), body: item.body };
  }
  const { recipient, subject, template, attachments } = item;
  const body = template === null ? item.body : '';
  return { mode: 'reply', body, recipient, subject, template, attachments };
}

/** Returns a function that takes an unsent item out of the outbox and back into the composer. */
export function useCancelSend(): (item: OutboxItem) => void {
  const { t } = useTranslation();
  const { cache } = useServices();
  const composerControls = useComposerControls();

  async function cancelSend(item: OutboxItem): Promise<void> {
    if (await cache.write(['outbox'], (database) => cancelOutboxItem(database, item.id))) {
      composerControls.current?.restoreDraft(toDraft(item));
    } else {
      showToast({ message: t('conversation.alreadySending'), tone: 'warning' });
    }
  }

  return (item) => void cancelSend(item).catch(showErrorToast);
}
