import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/session/useMember';
import { useSignOut } from '@/hooks/session/useSignOut';

/** An invite link for an account that already has its one workspace. */
export function AlreadyMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useMember();
  const signOut = useSignOut();

  return (
    <Screen title={t('account.join.title')}>
      <EmptyState
        icon={Users}
        title={t('account.join.memberTitle')}
        message={t('account.join.memberMessage', { shopName: workspace.name })}
        action={{ label: t('common.signOut.action'), onPress: signOut }}
      />
    </Screen>
  );
}
