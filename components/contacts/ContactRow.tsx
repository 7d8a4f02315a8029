import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { channelTypeSchema } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import { formatContactName, formatIdentityAddress, getProfileNameHint } from '@/lib/formatNames';

import { ContactAvatar } from '../ui/ContactAvatar';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ContactRowProps {
  contact: Contact;
  hasDivider: boolean;
  isSelected: boolean;
  onPress: (contactId: string) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  hasDivider,
  isSelected,
  onPress,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { company, identities } = contact;
  const title = getProfileNameHint(contact) ?? formatContactName(contact);
  const addresses = identities.map(({ address }) => formatIdentityAddress(address));
  const subtitle = company ?? addresses.find((address) => address !== title);
  const channels = channelTypeSchema.options.filter((channel) =>
    identities.some((identity) => identity.channel === channel),
  );
  const channelNames = channels.map((channel) => t(`common.channel.${channel}`));

  return (
    <Touchable
      aria-label={[title, subtitle, ...channelNames].filter(Boolean).join(', ')}
      onPress={() => onPress(contact.id)}
      aria-selected={isSelected}
      className={`flex-row items-center gap-3.5 pl-4 ${isSelected ? 'bg-accent-tint' : 'bg-surface'}`}
    >
      <ContactAvatar contact={contact} size={42} />
      <View
        className={`min-h-16 flex-1 flex-row items-center gap-1 border-t py-2 pr-4 ${hasDivider ? 'border-border' : 'border-surface'}`}
      >
        <View className="flex-1 pr-1">
          <Text variant="message" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="control" weight="regular" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {channels.map((channel) => (
          <IconTile key={channel} icon={channel} size={24} />
        ))}
      </View>
    </Touchable>
  );
});
