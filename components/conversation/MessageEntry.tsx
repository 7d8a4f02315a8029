import Bot from 'lucide-react-native/icons/bot';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';
import type { Message } from '@/domain/models/message';
import type { OutboxRow } from '@/services/cache/outbox';

import { Bubble, BUBBLE_COLORS } from './Bubble';
import { BubbleLabel } from './BubbleLabel';
import { BubbleText } from './BubbleText';
import { FailedMessageFooter } from './FailedMessageFooter';
import { MessageContentView } from './MessageContentView';
import { MessageFooter } from './MessageFooter';
import { OutboxFooter } from './OutboxFooter';
import {
  findBubblePhoto,
  MessageAttachments,
  PHOTO_BUBBLE_WIDTH,
} from '../attachments/MessageAttachments';
import { Text } from '../ui/Text';

interface MessageEntryProps {
  message: Message;
  outboxRow: OutboxRow | null;
  showsFooter: boolean;
  contact: Contact;
}

export function MessageEntry({
  message,
  outboxRow,
  showsFooter,
  contact,
}: MessageEntryProps): ReactElement {
  const { t } = useTranslation();
  const { direction: kind, subject, body, content, quotedMessage, reaction, template } = message;
  // A WhatsApp text is the caption beneath its file, whereas the files of an e-mail follow its text.
  const isWhatsapp = message.channel === 'whatsapp';
  const isPhoto = findBubblePhoto(message) !== undefined;

  function renderFooter(): ReactElement | null {
    if (outboxRow !== null) {
      return <OutboxFooter outboxRow={outboxRow} />;
    }
    if (message.status === 'failed') {
      return <FailedMessageFooter message={message} contact={contact} />;
    }
    return showsFooter ? <MessageFooter message={message} /> : null;
  }

  return (
    <View>
      <Bubble kind={kind} text={body} width={isPhoto ? PHOTO_BUBBLE_WIDTH : undefined}>
        {template && (
          <BubbleLabel
            kind={kind}
            icon={LayoutTemplate}
            label={t('conversation.templateLabel', { name: template.name })}
          />
        )}
        {message.isAutoReply && (
          <BubbleLabel kind={kind} icon={Bot} label={t('conversation.autoReply')} />
        )}
        {quotedMessage && (
          <View className="rounded-tail border-l-[3px] border-accent bg-canvas px-2.5 py-1.5">
            <Text variant="caption" color="muted" numberOfLines={2}>
              {quotedMessage.snippet || t('conversation.earlierMessage')}
            </Text>
          </View>
        )}
        {Boolean(subject) && (
          <Text weight="semibold" color={BUBBLE_COLORS[kind].text}>
            {subject}
          </Text>
        )}
        {content && <MessageContentView content={content} />}
        {isWhatsapp && <MessageAttachments message={message} />}
        {body !== '' && (
          <BubbleText
            kind={kind}
            text={body}
            subject={subject}
            quoteStartIndex={message.quoteStartIndex}
          />
        )}
        {!isWhatsapp && message.attachments.length > 0 && (
          <View className="mt-1 gap-1">
            <MessageAttachments message={message} />
          </View>
        )}
      </Bubble>
      {reaction !== null && reaction.emoji !== '' && (
        <View
          className={`mx-3 -mt-2 rounded-full border border-border bg-surface px-2 py-0.5 ${kind === 'inbound' ? 'self-start' : 'self-end'}`}
        >
          <Text aria-label={t('conversation.reaction', { emoji: reaction.emoji })}>
            {reaction.emoji}
          </Text>
        </View>
      )}
      {renderFooter()}
    </View>
  );
}
