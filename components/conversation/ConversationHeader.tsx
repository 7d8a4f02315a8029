import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConversationStatus } from '@/domain/models/conversation';
import { hasGeneratedName } from '@/domain/rules/contactNames';
import { getDefaultRecipient } from '@/domain/rules/recipients';
import type { ConversationDetails } from '@/hooks/conversation/useConversation';
import { useConversationActions } from '@/hooks/conversation/useConversationActions';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTablet } from '@/hooks/useIsTablet';
import { formatContactName, formatIdentityAddress, getProfileNameHint } from '@/lib/formatNames';
import { showToast } from '@/stores/toastStore';

import { AssigneeMenu } from './AssigneeMenu';
import { StatusMenu } from './StatusMenu';
import { CallButton } from '../calls/CallButton';
import { ContactAvatar } from '../ui/ContactAvatar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The address under a name, or the profile name under an address. */
function getSubtitle({ contact, conversation }: ConversationDetails): string | null {
  if (hasGeneratedName(contact)) {
    return getProfileNameHint(contact);
  }
  const identity = getDefaultRecipient(contact, conversation) ?? contact.identities[0];
  return identity ? formatIdentityAddress(identity.address) : contact.company;
}

interface ConversationHeaderProps {
  details: ConversationDetails;
  hasUnseenEntry: boolean;
  onLeave: () => void;
}

export function ConversationHeader({
  details,
  hasUnseenEntry,
  onLeave,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isTablet = useIsTablet();
  const actions = useConversationActions();
  const { contact, conversation, isNew } = details;
  const name = formatContactName(contact, conversation.channels[0]);
  const subtitle = getSubtitle(details);

  function changeStatus(status: ConversationStatus): void {
    if (hasUnseenEntry && status !== 'open') {
      showToast({ message: t('errors.unseen_entry'), tone: 'warning' });
      return;
    }
    if (
      status !== conversation.status &&
      actions.changeStatus(conversation, status) &&
      status === 'closed'
    ) {
      onLeave();
    }
  }

  function markUnread(): void {
    if (actions.markUnread(conversation)) {
      onLeave();
    }
  }

  return (
    <View className="border-b border-border bg-surface px-3.5 pb-1 pt-2">
      <View className="flex-row items-center gap-1.5">
        {!isTablet && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onLeave} />}
        <Touchable
          aria-label={t('conversation.openContact', { name })}
          onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 pl-0.5"
        >
          {!isNarrow && <ContactAvatar contact={contact} size={40} />}
          <View className="flex-1">
            <Text variant="message" weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            {subtitle !== null && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
        </Touchable>
        <CallButton contact={contact} variant="icon" />
        {!isNew && conversation.status !== 'closed' && (
          <IconButton
            variant="solid"
            icon={Check}
            label={t('conversation.close')}
            onPress={() => changeStatus('closed')}
          />
        )}
        {conversation.status === 'closed' && (
          <IconButton
            variant="tinted"
            icon={RotateCcw}
            label={t('conversation.reopen')}
            onPress={() => changeStatus('open')}
          />
        )}
      </View>
      {!isNew && (
        <View className="flex-row gap-2 px-0.5">
          <StatusMenu
            status={conversation.status}
            onChange={changeStatus}
            onMarkUnread={markUnread}
          />
          <AssigneeMenu conversation={conversation} />
        </View>
      )}
    </View>
  );
}
