import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { channelTypeSchema } from '@/domain/models/common';
import type { InboxFilter } from '@/services/cache/inbox';
import { updateInboxFilter, useInboxStore } from '@/stores/inboxStore';

import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const ORDERS = [
  { order: 'newest', icon: ArrowDownWideNarrow },
  { order: 'longest_waiting', icon: Hourglass },
] as const;

function GroupLabel({ label }: { label: string }): ReactElement {
  return (
    <Text role="heading" variant="control" weight="semibold" color="muted" className="px-3.5 pt-2">
      {label}
    </Text>
  );
}

/** Chooses the inbox's channel filter and order. */
export function InboxViewSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const filter = useInboxStore((state) => state.filter);

  function applyChoice(changes: Partial<InboxFilter>): void {
    updateInboxFilter(changes);
    onClose();
  }

  return (
    <Sheet title={t('inbox.viewTitle')} isOpen={isOpen} onClose={onClose}>
      <GroupLabel label={t('inbox.channel')} />
      {[null, ...channelTypeSchema.options].map((channel) => (
        <ListRow
          key={channel}
          icon={channel ?? Inbox}
          title={channel === null ? t('inbox.allChannels') : t(`common.channel.${channel}`)}
          isSelected={filter.channel === channel}
          onPress={() => applyChoice({ channel })}
        />
      ))}
      <GroupLabel label={t('inbox.orderTitle')} />
      {ORDERS.map(({ order, icon }) => (
        <ListRow
          key={order}
          icon={icon}
          title={t(`inbox.order.${order}`)}
          isSelected={filter.order === order}
          onPress={() => applyChoice({ order })}
        />
      ))}
    </Sheet>
  );
}
