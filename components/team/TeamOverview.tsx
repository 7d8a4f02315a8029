import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agent } from '@/domain/models/agent';
import { isLastAdmin } from '@/domain/rules/teamRoles';
import { useIsOnline } from '@/hooks/useIsOnline';

import { InviteList } from './InviteList';
import { MemberRow } from './MemberRow';
import { Button } from '../ui/Button';
import { IntroPanel } from '../ui/IntroPanel';
import { ListGroup } from '../ui/ListGroup';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScrollContent } from '../ui/ScrollContent';

export function TeamOverview({ agents }: { agents: Agent[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const members = agents
    .filter((agent) => agent.active)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  return (
    <ScrollContent>
      <IntroPanel
        icon={Users}
        title={t('team.memberCount', { count: members.length })}
        message={t('team.summary')}
      />
      <OfflineNotice />
      <Button
        variant="secondary"
        icon={UserRoundPlus}
        label={t('team.invite.action')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('InviteAgent')}
      />
      <ListGroup title={t('team.members')}>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} isLastAdmin={isLastAdmin(member, members)} />
        ))}
      </ListGroup>
      <InviteList />
    </ScrollContent>
  );
}
