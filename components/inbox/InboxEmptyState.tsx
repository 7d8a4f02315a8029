import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { channelTypeSchema } from '@/domain/models/common';
import { useMember } from '@/hooks/session/useMember';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useChannels } from '@/hooks/workspace/useChannels';
import { isSearching } from '@/services/cache/inbox';
import { DEFAULT_INBOX_FILTER, updateInboxFilter, useInboxStore } from '@/stores/inboxStore';

import { ChannelsIllustration } from './ChannelsIllustration';
import { EmptyState } from '../ui/EmptyState';

function EmptyWorkspace(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isAdmin = useMember().agent.role === 'admin';
  const connectedChannels = useChannels().data?.filter(({ state }) => state === 'connected') ?? [];
  const hasAllChannels = connectedChannels.length === channelTypeSchema.options.length;
  const setupMessage = t(isAdmin ? 'inbox.empty.adminMessage' : 'inbox.empty.agentMessage');

  return (
    <EmptyState
      illustration={!isNarrow && <ChannelsIllustration />}
      title={t(hasAllChannels ? 'inbox.empty.connectedTitle' : 'inbox.empty.title')}
      message={connectedChannels.length > 0 ? t('inbox.empty.connectedMessage') : setupMessage}
      action={
        isAdmin
          ? {
              label: t('inbox.openChannelSetup'),
              onPress: () => navigation.navigate('ChannelSetup'),
            }
          : undefined
      }
    />
  );
}

export function InboxEmptyState({ hasConversations }: { hasConversations: boolean }): ReactElement {
  const { t } = useTranslation();
  const filter = useInboxStore((state) => state.filter);

  if (!hasConversations) {
    return <EmptyWorkspace />;
  }
  if (isSearching(filter)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('inbox.noMatches.title')}
        message={t('inbox.noMatches.message')}
      />
    );
  }
  if (filter.status === 'open' && filter.assignment === 'all' && filter.channel === null) {
    return (
      <EmptyState
        icon={CheckCheck}
        title={t('inbox.allDone.title')}
        message={t('inbox.allDone.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={Inbox}
      title={t(`inbox.emptyFilter.${filter.status}`)}
      message={t('inbox.emptyFilter.message')}
      action={{
        label: t('inbox.emptyFilter.action'),
        onPress: () => updateInboxFilter(DEFAULT_INBOX_FILTER),
      }}
    />
  );
}
