import type { SummaryEntry } from '@/domain/rules/conversationSummary';
import type { Sender } from '@/domain/rules/routing';
import type { WriteBatch } from 'firebase-admin/firestore';

/** Where routing puts an entry. */
export interface EntryLocation {
  workspaceId: string;
  contactId: string;
  conversationId: string;
  entryId: string;
  /** The address of the contact identity that the sender matched. */
  senderAddress: string | null;
  /** Server time of the event's first delivery. */
  storedAt: number;
}

interface RoutedEntry {
  /** A `waitEffect` of `request` also reopens the conversation and raises `unreadCount`. */
  summary: SummaryEntry;
  /** Adds the entry's own documents to the routing commit. */
  addWrites: (batch: WriteBatch) => void;
}

/** What every channel hands to `routeInboundEvent`. */
export interface InboundEvent {
  /** Identifies the event within its channel. A repeated id is stored once. */
  providerId: string;
  sender: Sender;
  buildEntry: (location: EntryLocation) => RoutedEntry;
}
