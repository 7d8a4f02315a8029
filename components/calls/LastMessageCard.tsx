import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createMessagePreview } from '@/domain/rules/conversationSummary';
import { useLastInboundMessage } from '@/hooks/calls/useLastInboundMessage';
import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useNow } from '@/hooks/useNow';
import { formatListTime } from '@/lib/formatDates';
import { formatEntryPreview } from '@/lib/formatEntryPreview';
import type { ConversationTarget } from '@/stores/inboxStore';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface LastMessageCardProps {
  target: ConversationTarget;
  /** Makes the card open the conversation, and is called when it does. */
  onOpen?: () => void;
}

/** What the customer wrote last, as context for the call. */
export function LastMessageCard({ target, onOpen }: LastMessageCardProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const openConversation = useOpenConversation();
  const { data: message } = useLastInboundMessage(target.conversationId);

  function handlePress(): void {
    onOpen?.();
    openConversation(target);
  }

  if (!message) {
    return onOpen && message === null ? (
      <Button variant="link" label={t('calls.openConversation')} onPress={handlePress} />
    ) : null;
  }
  const card = (
    <Card className="flex-row items-center gap-2 px-3.5 py-3">
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={message.channel} size={14} color={message.channel} />
          <Text variant="caption" color="muted" className="shrink">
            {t('calls.lastMessage', { time: formatListTime(message.createdAt, now) })}
          </Text>
        </View>
        <Text numberOfLines={3}>{formatEntryPreview(createMessagePreview(message))}</Text>
      </View>
      {onOpen && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Card>
  );
  return onOpen ? (
    <Touchable accessibilityHint={t('calls.openConversation')} onPress={handlePress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}
