import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message, MessageStatus } from '@/domain/models/message';
import { formatTime } from '@/lib/formatDates';
import { formatAgentFirstName } from '@/lib/formatNames';

import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';

const STATUS_ICONS: Partial<Record<MessageStatus, IconSource>> = {
  queued: Clock,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
};

/** The channel and time of a message and, for a reply, its author and delivery status. */
export function MessageFooter({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { channel, status, authorName } = message;
  const channelName = t(`common.channel.${channel}`);
  const time = formatTime(message.createdAt);
  const statusIcon = STATUS_ICONS[status];
  const isInbound = status === 'received';
  const parts = isInbound
    ? [channelName, time]
    : [formatAgentFirstName(authorName ?? ''), time, t(`conversation.messageStatus.${status}`)];

  return (
    <View
      accessible
      aria-label={[...new Set([channelName, ...parts])].join(', ')}
      className={`flex-row items-center gap-1 px-1 pt-1 ${isInbound ? '' : 'justify-end'}`}
    >
      <Icon icon={channel} size={13} color={channel} />
      <Text variant="label" weight="regular" color="muted" className="shrink">
        {parts.join(' · ')}
      </Text>
      {statusIcon && (
        <Icon icon={statusIcon} size={14} color={status === 'read' ? 'email' : 'muted'} />
      )}
    </View>
  );
}
