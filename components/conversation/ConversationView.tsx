import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listTimelineConversationIds, type Recipient } from '@/domain/models/conversation';
import type { ConversationDetails } from '@/hooks/conversation/useConversation';
import { useMarkSeen } from '@/hooks/conversation/useMarkSeen';
import { useTimeline } from '@/hooks/conversation/useTimeline';
import { useTimelineScroll } from '@/hooks/conversation/useTimelineScroll';
import { useIsTablet } from '@/hooks/useIsTablet';
import {
  ComposerControlsContext,
  type ComposerControls,
} from '@/providers/ComposerControlsContext';

import { ConversationHeader } from './ConversationHeader';
import { Timeline } from './Timeline';
import { Composer } from '../composer/Composer';
import { ConnectionBanner } from '../inbox/ConnectionBanner';
import { SafeArea } from '../ui/SafeArea';

interface ConversationViewProps {
  details: ConversationDetails;
  initialRecipient: Recipient | undefined;
  onLeave: () => void;
}

export function ConversationView({
  details,
  initialRecipient,
  onLeave,
}: ConversationViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const composerControls = useRef<ComposerControls>(null);
  const timeline = useTimeline(details);
  const scroll = useTimelineScroll(timeline.items);
  const { hasUnseenEntry } = useMarkSeen(details.conversation, scroll);
  // Without content, the timeline's own state names the missing connection.
  const hasContent = timeline.items.length > 0 || timeline.status === 'ready';

  return (
    <SafeArea>
      <ComposerControlsContext value={composerControls}>
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1 }}
        >
          <ConversationHeader details={details} hasUnseenEntry={hasUnseenEntry} onLeave={onLeave} />
          <View className="flex-1 bg-canvas">
            {!isTablet && hasContent && (
              <ConnectionBanner className="border-b border-border bg-surface px-4 py-2" />
            )}
            <Timeline timeline={timeline} scroll={scroll} contact={details.contact} />
          </View>
          <Composer
            key={listTimelineConversationIds(details.conversation).join()}
            details={details}
            initialRecipient={initialRecipient}
          />
        </KeyboardAvoidingView>
      </ComposerControlsContext>
    </SafeArea>
  );
}
