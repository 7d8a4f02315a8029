import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { conversationStatusSchema, type ConversationStatus } from '@/domain/models/conversation';

import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const STATUS_STYLES = {
  open: { icon: Inbox, tone: 'accent' },
  pending: { icon: Clock, tone: 'warning' },
  closed: { icon: Check, tone: 'neutral' },
} as const;

interface StatusMenuProps {
  status: ConversationStatus;
  onChange: (status: ConversationStatus) => void;
  onMarkUnread: () => void;
}

export function StatusMenu({ status, onChange, onMarkUnread }: StatusMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`common.status.${status}`);

  return (
    <>
      <Chip
        hasMenu
        isSelected
        tone={STATUS_STYLES[status].tone}
        label={label}
        accessibilityLabel={t('conversation.statusLabel', { status: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('conversation.statusTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {conversationStatusSchema.options.map((option) => (
          <ListRow
            key={option}
            icon={STATUS_STYLES[option].icon}
            title={t(`common.status.${option}`)}
            subtitle={t(`conversation.statusHint.${option}`)}
            isSelected={option === status}
            onPress={() => {
              setIsOpen(false);
              onChange(option);
            }}
          />
        ))}
        <View className="mx-3.5 my-1 h-px bg-border" />
        <ListRow
          icon={Mail}
          title={t('conversation.markUnread')}
          onPress={() => {
            setIsOpen(false);
            onMarkUnread();
          }}
        />
      </Sheet>
    </>
  );
}
