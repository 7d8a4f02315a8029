import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useMember } from '@/hooks/session/useMember';
import { useNow } from '@/hooks/useNow';
import { useAgentNames } from '@/hooks/workspace/useAgentNames';
import { isSearching, type InboxRow } from '@/services/cache/inbox';
import { useInboxStore } from '@/stores/inboxStore';

import { ConversationRow } from './ConversationRow';
import { describeInboxRow, type RowContext } from './describeInboxRow';

/** Keeps the last row clear of the raised tab button. */
const CONTENT_STYLE = { paddingBottom: 24 };

/** By default the list would hold its position and hide a new first row above it. */
const POSITION_SETTINGS = { disabled: true };

export function ConversationList({
  rows,
  onEndReached,
}: {
  rows: InboxRow[];
  onEndReached: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { filter, selection } = useInboxStore();
  const openConversation = useOpenConversation();
  const listRef = useRef<FlashListRef<InboxRow>>(null);
  const rowContext: RowContext = {
    t,
    now: useNow(),
    agentId: useMember().agent.id,
    agentNames: useAgentNames(),
    isOrderedByWait: filter.order === 'longest_waiting' && !isSearching(filter),
    showsStatus: isSearching(filter),
  };

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.conversation.id}
      renderItem={({ item: row }) => (
        <ConversationRow
          row={row}
          description={describeInboxRow(row, rowContext)}
          isSelected={row.conversation.id === selection?.conversationId}
          onOpen={openConversation}
        />
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={POSITION_SETTINGS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
