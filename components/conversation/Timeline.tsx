import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimelineList, type TimelineListProps } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { LoadError } from '../ui/LoadError';

export function Timeline(props: TimelineListProps): ReactElement | null {
  const { t } = useTranslation();
  const { timeline } = props;

  if (timeline.items.length > 0) {
    return <TimelineList {...props} />;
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
