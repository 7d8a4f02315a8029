import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel } from '@/domain/models/channel';
import { useLastChannelActivity } from '@/hooks/channels/useLastChannelActivity';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime } from '@/lib/formatDates';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** `useNow` ticks once a minute, so a new message can be later than it. */
const MIN_AGE_MS = 1000;

export function ChannelActivity({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const lastActivityAt = useLastChannelActivity(channel.type);
  const senderName = channel.emailSettings?.senderName;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        {senderName !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {t('channels.senderName', { senderName })}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {lastActivityAt === null
            ? t(`channels.ready.${channel.type}`)
            : t(`channels.lastActivity.${channel.type}`, {
                time: formatRelativeTime(Math.min(lastActivityAt, now - MIN_AGE_MS), now),
              })}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </View>
  );
}
