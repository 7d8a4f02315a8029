import type { CallLog } from '@/domain/models/callLog';
import type { Direction, TextChannelType } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import type { ConversationStatus } from '@/domain/models/conversation';
import type { Message } from '@/domain/models/message';

export const DEMO_WORKSPACE_ID = 'nordlicht';
export const DEMO_NUMBER = '+49300000100';
export const DEMO_EMAIL = 'hello@nordlicht.example';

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

export function getDemoLogin(agentId: string): string {
  return `${agentId}@nordlicht.example`;
}
