import { create } from 'zustand';

import type { Recipient } from '@/domain/models/conversation';
import type { InboxFilter } from '@/services/cache/inbox';

export interface ConversationTarget {
  contactId: string;
  /** An existing conversation, or `getNextConversationId(contact)` for one that the first send starts. */
  conversationId: string;
  /** Preselects where the reply goes. */
  recipient?: Recipient;
}

/** A React key that starts the conversation anew when the target or its recipient changes. */
export function getTargetKey({ conversationId, recipient }: ConversationTarget): string {
  return `${conversationId}:${recipient?.address ?? ''}`;
}

interface InboxState {
  filter: InboxFilter;
  /** The conversation in a tablet's detail pane. */
  selection: ConversationTarget | null;
  /** The contact in that pane, while the Contacts tab is active. */
  selectedContactId: string | null;
}

export const DEFAULT_INBOX_FILTER: InboxFilter = {
  assignment: 'all',
  status: 'open',
  channel: null,
  order: 'newest',
  searchQuery: '',
};

export const useInboxStore = create<InboxState>(() => ({
  filter: DEFAULT_INBOX_FILTER,
  selection: null,
  selectedContactId: null,
}));

export function updateInboxFilter(changes: Partial<InboxFilter>): void {
  useInboxStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

export function selectConversation(selection: ConversationTarget | null): void {
  useInboxStore.setState({ selection });
}

export function selectContact(selectedContactId: string | null): void {
  useInboxStore.setState({ selectedContactId });
}

export function resetInbox(): void {
  useInboxStore.setState(useInboxStore.getInitialState());
}
