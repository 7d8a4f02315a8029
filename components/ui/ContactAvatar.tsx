import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChannelType } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import { hasGeneratedName } from '@/domain/rules/contactNames';
import { useColors } from '@/hooks/useColors';

import { Avatar } from './Avatar';
import { Icon } from './Icon';

interface ContactAvatarProps {
  contact: Pick<Contact, 'name' | 'profileName'>;
  size?: number;
  /** Adds that channel's icon at the lower right. */
  channel?: ChannelType;
}

export function ContactAvatar({ contact, size, channel }: ContactAvatarProps): ReactElement {
  const colors = useColors();
  const name = hasGeneratedName(contact) ? (contact.profileName ?? contact.name) : contact.name;

  return (
    <View>
      <Avatar name={name} size={size} />
      {channel && (
        <View
          className="absolute -bottom-1 -right-1 size-[23px] items-center justify-center rounded-full border-2 border-surface"
          style={{ backgroundColor: colors[channel] }}
        >
          <Icon icon={channel} size={11} color="surface" />
        </View>
      )}
    </View>
  );
}
