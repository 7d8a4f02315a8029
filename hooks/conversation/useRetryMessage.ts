import { useTranslation } from 'react-i18next';

import { retryMessageContract } from '@/domain/callables/messages';
import type { Message } from '@/domain/models/message';
import { requestConfirmation } from '@/stores/confirmationStore';

import { useCallable } from '../useCallable';

/** Asks first if the failed attempt may have reached the customer after all. */
export function useRetryMessage(message: Message): {
  retryMessage: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useCallable(retryMessageContract);

  function sendRetry(): void {
    mutate({
      conversationId: message.conversationId,
      messageId: message.id,
      failedAttemptNumber: message.attemptNumber,
    });
  }

  function confirmRetry(): void {
    requestConfirmation({
      title: t('conversation.retryUnconfirmed.title'),
      message: t('conversation.retryUnconfirmed.message'),
      confirmLabel: t('conversation.retryUnconfirmed.confirm'),
      onConfirm: sendRetry,
    });
  }

  return {
    retryMessage: message.error === 'delivery_unconfirmed' ? confirmRetry : sendRetry,
    isPending,
  };
}
