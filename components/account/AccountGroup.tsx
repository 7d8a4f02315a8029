import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/hooks/session/useSignOut';
import { useUserEmail } from '@/hooks/session/useUserEmail';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Sign-out and account deletion, which every signed-in user can reach. */
export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useUserEmail();
  const signOut = useSignOut();

  return (
    <ListGroup title={t('settings.account')}>
      <ListRow
        icon={LogOut}
        title={t('common.signOut.action')}
        subtitle={email}
        onPress={signOut}
      />
      <ListRow
        icon={Trash}
        title={t('account.delete.title')}
        isDestructive
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
