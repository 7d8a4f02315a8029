import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactIdentity } from '@/domain/models/contact';
import { formatIdentityAddress } from '@/lib/formatNames';

import { ListRow } from '../ui/ListRow';

interface IdentityRowProps {
  identity: ContactIdentity;
  trailing?: ReactNode;
}

export function IdentityRow({ identity, trailing }: IdentityRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={identity.channel}
      title={formatIdentityAddress(identity.address)}
      subtitle={t(`common.channel.${identity.channel}`)}
      trailing={trailing}
    />
  );
}
