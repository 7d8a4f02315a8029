import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversation } from '@/hooks/conversation/useConversation';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';
import type { ConversationTarget } from '@/stores/inboxStore';

import { ConversationView } from './ConversationView';
import { TimelineSkeleton } from './TimelineSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { LoadError } from '../ui/LoadError';
import { Screen } from '../ui/Screen';

interface ConversationPaneProps {
  target: ConversationTarget;
  /** Returns to the inbox. */
  onLeave: () => void;
}

/** A conversation with its header and composer: a screen on a phone, the detail pane on a tablet. */
export function ConversationPane({ target, onLeave }: ConversationPaneProps): ReactElement | null {
  const { t } = useTranslation();
  const syncState = useWorkspaceSyncState();
  const detailsQuery = useConversation(target);
  const details = detailsQuery.data;

  if (detailsQuery.isPending) {
    return null;
  }
  if (!details) {
    const error = detailsQuery.error ?? syncState.error;
    return (
      <Screen title={t('conversation.title')} background="canvas">
        {error === null ? (
          <TimelineSkeleton />
        ) : (
          <LoadError
            error={error}
            onRetry={detailsQuery.isError ? detailsQuery.refetch : syncState.restart}
          />
        )}
      </Screen>
    );
  }
  if (details.contact.deletedAt !== null) {
    return (
      <Screen title={t('conversation.title')}>
        <EmptyState
          icon={UserRoundX}
          title={t('conversation.deleted.title')}
          message={t('conversation.deleted.message')}
          action={{ label: t('conversation.deleted.action'), onPress: onLeave }}
        />
      </Screen>
    );
  }
  return (
    <ConversationView details={details} initialRecipient={target.recipient} onLeave={onLeave} />
  );
}
