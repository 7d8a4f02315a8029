import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationDetails } from '@/hooks/conversation/useConversation';
import { useMarkSeen } from '@/hooks/conversation/useMarkSeen';
import { useTimeline } from '@/hooks/conversation/useTimeline';

import { TimelineList } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { LoadError } from '../ui/LoadError';

export function Timeline({ details }: { details: ConversationDetails }): ReactElement | null {
  const { t } = useTranslation();
  const timeline = useTimeline(details);
  useMarkSeen(details.conversation, timeline.status === 'ready');

  if (timeline.items.length > 0) {
    return <TimelineList timeline={timeline} contact={details.contact} />;
  }
  switch (timeline.status) {
    case 'reading':
      return null;
    case 'downloading':
      return timeline.error === null ? (
        <TimelineSkeleton />
      ) : (
        <LoadError error={timeline.error} onRetry={timeline.retryLoading} />
      );
    case 'ready':
      return (
        <EmptyState
          icon={MessageCirclePlus}
          title={t('conversation.empty.title')}
          message={t('conversation.empty.message')}
        />
      );
  }
}
