import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { selectConversation, type ConversationTarget } from '@/stores/inboxStore';
import { hideActionToast } from '@/stores/toastStore';

import { useIsTablet } from '../useIsTablet';

/** Opens a conversation in the inbox's detail pane on a tablet, and as a screen on a phone. */
export function useOpenConversation(): (target: ConversationTarget) => void {
  const navigation = useNavigation();
  const isTablet = useIsTablet();

  return useCallback(
    (target) => {
      // An Undo for the previous conversation would read as one for this.
      hideActionToast();
      if (isTablet) {
        selectConversation(target);
        navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
      } else {
        navigation.navigate('Conversation', target, { pop: true });
      }
    },
    [navigation, isTablet],
  );
}
