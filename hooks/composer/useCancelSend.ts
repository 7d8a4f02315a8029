import { useTranslation } from 'react-i18next';

import { createEmptyDraft, mergeDrafts, writeDraft, type Draft } from '@/services/cache/drafts';
import { cancelOutboxItem, type OutboxItem } from '@/services/cache/outbox';
import { getDrafts, setDraft } from '@/stores/draftStore';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

function toDraft(item: OutboxItem): Draft {
  if (item.type === 'note') {
    return { ...createEmptyDraft('note'), body: item.body };
  }
  const { recipient, subject, template, attachments } = item;
  const body = template === null ? item.body : '';
  return { mode: 'reply', body, recipient, subject, template, attachments };
}

/** Returns a function that takes an unsent item out of the outbox and back into its draft. */
export function useCancelSend(conversationId: string): (item: OutboxItem) => void {
  const { t } = useTranslation();
  const { cache } = useServices();

  return (item) => {
    cache
      .write(['outbox', 'drafts'], async (database) => {
        if (!(await cancelOutboxItem(database, item.id))) {
          showToast({ message: t('conversation.alreadySending'), tone: 'warning' });
          return;
        }
        const cancelledDraft = toDraft(item);
        const draft = mergeDrafts(getDrafts(conversationId)[cancelledDraft.mode], cancelledDraft);
        setDraft(conversationId, draft);
        await writeDraft(database, conversationId, draft);
      })
      .catch(showErrorToast);
  };
}
