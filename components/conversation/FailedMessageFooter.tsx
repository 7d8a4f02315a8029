import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/domain/models/contact';
import type { Recipient } from '@/domain/models/conversation';
import type { Message } from '@/domain/models/message';
import { listRecipients } from '@/domain/rules/recipients';
import { isWhatsappWindowOpen } from '@/domain/rules/whatsappWindow';
import { useComposerControls } from '@/hooks/composer/useComposerControls';
import { useConversation } from '@/hooks/conversation/useConversation';
import { useRetryMessage } from '@/hooks/conversation/useRetryMessage';
import { useNow } from '@/hooks/useNow';
import { createEmptyDraft } from '@/services/cache/drafts';

import { SendFailure } from './SendFailure';
import { Chip } from '../ui/Chip';

/** Offers Retry or, once the WhatsApp window has ended, the two ways that still work. */
export function FailedMessageFooter({
  message,
  contact,
}: {
  message: Message;
  contact: Contact;
}): ReactElement {
  const { t } = useTranslation();
  const composerControls = useComposerControls();
  const { retryMessage, isPending } = useRetryMessage(message);
  const emailRecipient = listRecipients(contact).find(({ channel }) => channel === 'email');
  const { data: details } = useConversation({
    contactId: contact.id,
    conversationId: message.conversationId,
  });
  const now = useNow();
  const isWindowClosed =
    message.error === 'window_closed' &&
    !isWhatsappWindowOpen(details?.conversation ?? null, message.address ?? '', now);

  function rewriteAsEmail(recipient: Recipient): void {
    composerControls.current?.rewriteMessage({
      ...createEmptyDraft('reply'),
      body: message.body,
      attachments: message.attachments,
      recipient,
    });
  }

  return (
    <SendFailure error={message.error ?? 'provider_rejected'} channel={message.channel}>
      {!isWindowClosed && (
        <Chip
          isSelected
          tone="error"
          icon={RotateCw}
          label={t('common.retry')}
          disabled={isPending}
          onPress={retryMessage}
        />
      )}
      {isWindowClosed && (
        <Chip
          icon={LayoutTemplate}
          label={t('conversation.useTemplate')}
          onPress={() => composerControls.current?.openTemplatePicker()}
        />
      )}
      {isWindowClosed && emailRecipient && (
        <Chip
          icon="email"
          label={t('conversation.sendAsEmail')}
          onPress={() => rewriteAsEmail(emailRecipient)}
        />
      )}
    </SendFailure>
  );
}
