import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { InboxRow } from '@/services/cache/inbox';

import { AssigneeAvatar } from './AssigneeAvatar';
import type { RowDescription } from './describeInboxRow';
import { Badge } from '../ui/Badge';
import { ContactAvatar } from '../ui/ContactAvatar';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ConversationRowContent({
  row,
  description,
}: {
  row: InboxRow;
  description: RowDescription;
}): ReactElement {
  const { name, profileName, time, snippet, assigneeName, showsWait, windowWarning, status } =
    description;
  const { unreadCount, lastEntry } = row.conversation;
  const isUnread = unreadCount > 0;
  const timeColor = isUnread ? 'accent' : 'muted';

  return (
    <>
      <ContactAvatar contact={row.contact} channel={lastEntry?.channel} />
      <View className="min-h-row flex-1 justify-center gap-0.5 border-b border-border py-2 pr-4">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="message"
              weight={isUnread ? 'semibold' : 'medium'}
              numberOfLines={1}
              className="shrink"
            >
              {name}
              {profileName !== null && (
                <Text variant="caption" color="muted">{`  ${profileName}`}</Text>
              )}
            </Text>
            {windowWarning !== null && <Badge tone="warning" icon={Clock} label={windowWarning} />}
          </View>
          <View className="flex-row items-center gap-1">
            {showsWait && <Icon icon={Hourglass} size={12} color={timeColor} />}
            <Text variant="caption" weight={isUnread ? 'semibold' : 'regular'} color={timeColor}>
              {time}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <Text color={snippet.color} numberOfLines={1} className="flex-1">
            {snippet.prefix && (
              <Text color={snippet.prefix.color}>{`${snippet.prefix.text}: `}</Text>
            )}
            {snippet.text}
          </Text>
          {status !== null && <Badge tone="neutral" label={status} />}
          <CountBadge count={unreadCount} />
          <AssigneeAvatar name={assigneeName} size={20} />
        </View>
      </View>
    </>
  );
}
