import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChannelType } from '@/domain/models/common';
import type { Contact, ContactIdentity } from '@/domain/models/contact';
import { isProviderUserId } from '@/domain/rules/addresses';
import { getIdentityKey } from '@/domain/rules/contactEdit';
import { getContactFirstName } from '@/domain/rules/contactNames';
import { sortIdentities } from '@/domain/rules/contactOrder';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatIdentityAddress } from '@/lib/formatNames';

import { IdentityRow } from './IdentityRow';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ACTION_ICONS = { whatsapp: MessageCirclePlus, email: Pencil, phone: Phone };

/** On a narrow screen, the label would make most addresses wrap. */
function ActionPill({ channel }: { channel: ChannelType }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return <Icon icon={ACTION_ICONS[channel]} size={18} color="accent" />;
  }
  return (
    <View className="min-h-8 justify-center rounded-full bg-accent-tint px-3">
      <Text variant="control" color="accent">
        {t(`contacts.reach.action.${channel}`)}
      </Text>
    </View>
  );
}

interface ReachGroupProps {
  contact: Contact;
  onSelect: (identity: ContactIdentity) => void;
  onAddIdentity: () => void;
}

/** One row per identity. A tap selects it, and a long press copies its address. */
export function ReachGroup({ contact, onSelect, onAddIdentity }: ReachGroupProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const name = getContactFirstName(contact);

  function renderRow(identity: ContactIdentity): ReactElement {
    const { channel, address } = identity;
    return (
      <Touchable
        key={getIdentityKey(identity)}
        aria-label={t(`contacts.reach.label.${channel}`, {
          address: formatIdentityAddress(address),
        })}
        disabled={channel === 'phone' && !isOnline}
        onPress={() => onSelect(identity)}
        onLongPress={isProviderUserId(address) ? undefined : () => copyText(address)}
      >
        <IdentityRow identity={identity} trailing={<ActionPill channel={channel} />} />
      </Touchable>
    );
  }

  return (
    <ListGroup
      title={name === null ? t('contacts.reach.title') : t('contacts.reach.named', { name })}
    >
      {sortIdentities(contact.identities).map(renderRow)}
      {contact.identities.length === 0 && (
        <ListRow
          icon={Plus}
          title={t('contacts.reach.addIdentity')}
          hasChevron
          disabled={!isOnline}
          onPress={onAddIdentity}
        />
      )}
    </ListGroup>
  );
}
