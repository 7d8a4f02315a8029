import type { CallLog } from '@/domain/models/callLog';
import type { Direction, TextChannelType } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import type { ConversationStatus } from '@/domain/models/conversation';
import type { Message } from '@/domain/models/message';

/** The values that must differ between two copies of the demo shop on one backend. */
export interface DemoShop {
  workspaceId: string;
  number: string;
  email: string;
}

export const DEMO_SHOP: DemoShop = {
  workspaceId: 'nordlicht',
  number: '+49300000100',
  email: 'hello@nordlicht.example',
};

export const DEMO_AGENTS = {
  jonas: { displayName: 'Jonas Weber', role: 'admin', locale: 'en' },
  sofia: { displayName: 'Sofia Marino', role: 'agent', locale: 'en' },
  kerem: { displayName: 'Kerem Aydin', role: 'agent', locale: 'de' },
} as const;

export type DemoAgentId = keyof typeof DEMO_AGENTS;

export const HOUR = 60;
export const DAY = 24 * HOUR;

interface DemoEntryBase {
  ageMinutes: number;
  /** Null for what the customer wrote, and for a call that nobody answered. */
  agentId: DemoAgentId | null;
}

export type DemoFileName = 'receipt.pdf' | 'parcel.jpg' | 'voice-message.wav';

export type DemoEntry = DemoEntryBase &
  (
    | {
        type: 'message';
        channel: TextChannelType;
        fields: Partial<Message>;
        fileName?: DemoFileName;
      }
    | { type: 'call'; direction: Direction; fields: Partial<CallLog> }
    | { type: 'note'; agentId: DemoAgentId; body: string }
  );

export interface DemoConversation {
  contact: Partial<Contact>;
  number?: string;
  email?: string;
  subject?: string;
  status?: ConversationStatus;
  assigneeId?: DemoAgentId;
  unreadCount?: number;
  entries: DemoEntry[];
}

export function buildDemoMessage(
  channel: TextChannelType,
  ageMinutes: number,
  agentId: DemoAgentId | null,
  body: string,
  { fileName, ...fields }: Partial<Message> & { fileName?: DemoFileName } = {},
): DemoEntry {
  return { type: 'message', channel, ageMinutes, agentId, fileName, fields: { body, ...fields } };
}

export function buildDemoCall(
  direction: Direction,
  ageMinutes: number,
  agentId: DemoAgentId | null,
  fields: Partial<CallLog>,
): DemoEntry {
  return { type: 'call', direction, ageMinutes, agentId, fields };
}

export function buildDemoNote(ageMinutes: number, agentId: DemoAgentId, body: string): DemoEntry {
  return { type: 'note', ageMinutes, agentId, body };
}

export function getDemoAgentUid(shop: DemoShop, agentId: string): string {
  return `${shop.workspaceId}-${agentId}`;
}

export function getDemoLogin(shop: DemoShop, agentId: string): string {
  return `${agentId}@${shop.workspaceId}.example`;
}
