import { dequal } from 'dequal';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useRowActions, type RowAction } from '@/hooks/inbox/useRowActions';
import type { InboxRow } from '@/services/cache/inbox';
import type { ConversationTarget } from '@/stores/inboxStore';

import { ConversationRowContent } from './ConversationRowContent';
import { formatRowLabel, type RowDescription } from './describeInboxRow';
import { SWIPE_ACTION_WIDTH, SwipeActions } from './SwipeActions';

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
  // The buttons cost as much to render as the row, so they wait for its first swipe.
  const [hasActions, setHasActions] = useState(false);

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

  function handleSwipeStart(): void {
    isSwiped.current = true;
    setHasActions(true);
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
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => (isSwiped.current = false)}
      // One side only: Swipeable's invisible right layer takes the taps on left actions.
      renderRightActions={() =>
        hasActions ? (
          <SwipeActions actions={actions} onSelect={selectAction} />
        ) : (
          <View style={{ width: actions.length * SWIPE_ACTION_WIDTH }} />
        )
      }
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
