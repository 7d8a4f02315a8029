import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvites } from '@/hooks/team/useInvites';
import { useIsOnline } from '@/hooks/useIsOnline';

import { InviteRow } from './InviteRow';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';

/** Shows nothing while there is no pending or expired invite. */
export function InviteList(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { invites, error, restart } = useInvites();

  if (isOnline && error !== null) {
    const action = { label: t('common.retry'), onPress: restart };
    return <Banner tone="error" message={t('team.invites.loadError')} action={action} />;
  }
  if (invites.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('team.invites.title')}>
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
    </ListGroup>
  );
}
