import { dequal } from 'dequal';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useRowActions, type RowAction } from '@/hooks/inbox/useRowActions';
import type { InboxRow } from '@/services/cache/inbox';
import type { ConversationTarget } from '@/stores/inboxStore';

import { ConversationRowContent } from './ConversationRowContent';
import { formatRowLabel, type RowDescription } from './describeInboxRow';
import { SwipeActions } from './SwipeActions';

interface ConversationRowProps {
  row: InboxRow;
  description: RowDescription;
  isSelected: boolean;
  onOpen: (target: ConversationTarget) => void;
}

export const ConversationRow = memo(function ConversationRow({
  row,
  description,
  isSelected,
  onOpen,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const { conversation } = row;
  const actions = useRowActions(conversation);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // The list reuses this component for other conversations.
  useEffect(() => {
    if (isSwiped.current) {
      swipeableRef.current?.reset();
      isSwiped.current = false;
    }
  }, [conversation.id]);

  function selectAction(action: RowAction): void {
    swipeableRef.current?.close();
    action.runAction();
  }

  function handlePress(): void {
    if (!isSwiped.current) {
      onOpen({ conversationId: conversation.id, contactId: conversation.contactId });
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      // One side only: Swipeable's invisible right layer takes the taps on left actions.
      renderRightActions={() => <SwipeActions actions={actions} onSelect={selectAction} />}
    >
      <Pressable
        role="button"
        aria-label={formatRowLabel(description, conversation, t)}
        aria-selected={isSelected}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.runAction()
        }
        onPress={handlePress}
        className={`flex-row items-center gap-3.5 pl-4 active:bg-canvas ${isSelected ? 'bg-accent-tint' : 'bg-surface'}`}
      >
        <ConversationRowContent row={row} description={description} />
      </Pressable>
    </Swipeable>
  );
}, dequal);
