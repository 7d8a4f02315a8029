import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ConversationPane } from '@/components/conversation/ConversationPane';
import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getTargetKey } from '@/stores/inboxStore';

import type { ScreenProps } from '../navigation/stack';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const target = route.params;
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const openConversation = useOpenConversation();

  // A rotation to tablet width moves the conversation into the detail pane.
  useEffect(() => {
    if (isTablet && isFocused) {
      openConversation(target);
    }
  }, [isTablet, isFocused, openConversation, target]);

  return (
    <ConversationPane
      key={getTargetKey(target)}
      target={target}
      onLeave={() => navigation.goBack()}
    />
  );
}
