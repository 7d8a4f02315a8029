import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agent } from '@/domain/models/agent';
import type { Conversation } from '@/domain/models/conversation';
import { useConversationActions } from '@/hooks/conversation/useConversationActions';
import { useMember } from '@/hooks/session/useMember';
import { useAgentNames } from '@/hooks/workspace/useAgentNames';
import { useAgents } from '@/hooks/workspace/useAgents';
import { formatAgentFirstName } from '@/lib/formatNames';

import { AssigneeAvatar } from '../inbox/AssigneeAvatar';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function AssigneeMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { agent: ownAgent } = useMember();
  const { assignAgent } = useConversationActions();
  const [isOpen, setIsOpen] = useState(false);
  const assigneeName = useAgentNames().get(conversation.assigneeId) ?? null;
  const label =
    assigneeName === null ? t('conversation.unassigned') : formatAgentFirstName(assigneeName);
  const colleagues = (useAgents().data ?? [])
    .filter(({ id, active }) => active && id !== ownAgent.id)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  function renderOption(agent: Agent | null): ReactElement {
    const isSelected = conversation.assigneeId === (agent?.id ?? null);
    return (
      <ListRow
        key={agent?.id ?? ''}
        leading={<AssigneeAvatar name={agent?.displayName ?? null} size={36} />}
        title={agent?.displayName ?? t('conversation.unassigned')}
        subtitle={agent === ownAgent ? t('inbox.row.you') : undefined}
        isSelected={isSelected}
        onPress={() => {
          setIsOpen(false);
          if (!isSelected) {
            assignAgent(conversation, agent);
          }
        }}
      />
    );
  }

  return (
    <>
      <Chip
        hasMenu
        leading={<AssigneeAvatar name={assigneeName} size={22} />}
        label={label}
        accessibilityLabel={t('conversation.assigneeLabel', { name: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('conversation.assignTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {[ownAgent, ...colleagues, null].map(renderOption)}
      </Sheet>
    </>
  );
}
