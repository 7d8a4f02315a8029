import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContactIdentity } from '@/domain/models/contact';
import { formatIdentityAddress } from '@/lib/formatNames';

import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface IdentityRowProps {
  identity: ContactIdentity;
  trailing?: ReactNode;
}

/** Unlike the title of a `ListRow`, the address is never truncated. */
export function IdentityRow({ identity, trailing }: IdentityRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="min-h-14 flex-row items-center px-3.5 py-2.5">
      <IconTile icon={identity.channel} />
      <View className="flex-1 pl-3 pr-1">
        <Text weight="medium">{formatIdentityAddress(identity.address)}</Text>
        <Text variant="caption" color="muted">
          {t(`common.channel.${identity.channel}`)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
