import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/domain/models/conversation';
import { useContactConversations } from '@/hooks/contacts/useContactConversations';
import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useNow } from '@/hooks/useNow';
import { useAgents } from '@/hooks/workspace/useAgents';
import { formatDay } from '@/lib/formatDates';
import { formatEntryPreview } from '@/lib/formatEntryPreview';
import { formatAgentFirstName } from '@/lib/formatNames';

import { Badge } from '../ui/Badge';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const STATUS_TONES = { open: 'accent', pending: 'warning', closed: 'neutral' } as const;

export function ContactConversations({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: conversations, error, refetch } = useContactConversations(contactId);
  const agents = useAgents().data;
  const openConversation = useOpenConversation();
  const now = useNow();

  function renderRow(conversation: Conversation): ReactElement {
    const { id, lastEntry, lastMessageAt, assigneeId, status } = conversation;
    const assignee = agents?.find((agent) => agent.id === assigneeId);
    const day = formatDay(lastMessageAt, now, 'short');
    return (
      <ListRow
        key={id}
        icon={lastEntry?.channel ?? MessagesSquare}
        title={lastEntry ? formatEntryPreview(lastEntry) : t('common.tabs.newConversation')}
        subtitle={assignee ? `${day} · ${formatAgentFirstName(assignee.displayName)}` : day}
        trailing={<Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />}
        onPress={() => openConversation({ contactId, conversationId: id })}
      />
    );
  }

  if (conversations === undefined) {
    return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  }
  return (
    <ListGroup title={t('contacts.conversations.title')}>
      {conversations.map(renderRow)}
      {conversations.length === 0 && (
        <ListRow
          icon={MessagesSquare}
          title={t('contacts.conversations.emptyTitle')}
          subtitle={t('contacts.conversations.emptyMessage')}
        />
      )}
    </ListGroup>
  );
}
