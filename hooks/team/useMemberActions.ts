import { useTranslation } from 'react-i18next';

import { changeAgentRoleContract, removeAgentContract } from '@/domain/callables/team';
import type { Agent, Role } from '@/domain/models/agent';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

import { useMember } from '../session/useMember';
import { useCallable } from '../useCallable';

interface MemberActions {
  isOwnRecord: boolean;
  isPending: boolean;
  changeRole: (role: Role) => void;
  confirmRemoval: () => void;
}

export function useMemberActions(member: Agent): MemberActions {
  const { t } = useTranslation();
  const { id: agentId, displayName: name } = member;
  const isOwnRecord = useMember().agent.id === agentId;
  const removalTextKey = isOwnRecord ? 'team.leave' : 'team.remove';
  const roleMutation = useCallable(changeAgentRoleContract, {
    onSuccess: (_response, { role }) =>
      showToast({ message: t(`team.roleChanged.${role}`, { name }) }),
  });
  const removalMutation = useCallable(removeAgentContract, {
    onSuccess: () => showToast({ message: t(`${removalTextKey}.done`, { name }) }),
  });

  function changeRole(role: Role): void {
    if (role === member.role) {
      return;
    }
    if (!isOwnRecord) {
      roleMutation.mutate({ agentId, role });
      return;
    }
    requestConfirmation({
      title: t('team.demoteSelf.title'),
      message: t('team.demoteSelf.message'),
      confirmLabel: t('team.demoteSelf.confirm'),
      onConfirm: () => roleMutation.mutate({ agentId, role }),
    });
  }

  function confirmRemoval(): void {
    requestConfirmation({
      title: t(`${removalTextKey}.title`, { name }),
      message: t(`${removalTextKey}.message`),
      confirmLabel: t(`${removalTextKey}.confirm`),
      isDestructive: true,
      onConfirm: () => removalMutation.mutate({ agentId }),
    });
  }

  const isPending = roleMutation.isPending || removalMutation.isPending;
  return { isOwnRecord, isPending, changeRole, confirmRemoval };
}
