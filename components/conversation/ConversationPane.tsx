import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConversation } from '@/hooks/conversation/useConversation';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';
import {
  ComposerControlsContext,
  type ComposerControls,
} from '@/providers/ComposerControlsContext';
import type { ConversationTarget } from '@/stores/inboxStore';

import { ConversationHeader } from './ConversationHeader';
import { Timeline } from './Timeline';
import { TimelineSkeleton } from './TimelineSkeleton';
import { Composer } from '../composer/Composer';
import { ConnectionBanner } from '../inbox/ConnectionBanner';
import { EmptyState } from '../ui/EmptyState';
import { LoadError } from '../ui/LoadError';
import { SafeArea } from '../ui/SafeArea';
import { Screen } from '../ui/Screen';

interface ConversationPaneProps {
  target: ConversationTarget;
  /** Returns to the inbox. */
  onLeave: () => void;
}

/** A conversation with its header and composer: a screen on a phone, the detail pane on a tablet. */
export function ConversationPane({ target, onLeave }: ConversationPaneProps): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const syncState = useWorkspaceSyncState();
  const detailsQuery = useConversation(target);
  const composerControls = useRef<ComposerControls>(null);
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
    <SafeArea>
      <ComposerControlsContext value={composerControls}>
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1 }}
        >
          <ConversationHeader details={details} onLeave={onLeave} />
          <View className="flex-1 bg-canvas">
            {!isTablet && <ConnectionBanner className="px-4 py-2" />}
            <Timeline details={details} />
          </View>
          <Composer
            key={details.conversation.id}
            details={details}
            initialRecipient={target.recipient}
          />
        </KeyboardAvoidingView>
      </ComposerControlsContext>
    </SafeArea>
  );
}
