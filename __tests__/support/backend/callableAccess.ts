import * as functionExports from '@/functions/src';

import { buildLogCallRequest } from './calls';

interface CallableAccess {
  level: 'user' | 'member' | 'admin';
  /** Required for a callable whose request holds an id: a valid request with another workspace's ids. */
  buildForeignRequest?: (ids: Record<string, string>) => object;
  /** Defaults to `not_found`. Null: the request succeeds, on the caller's own document of that id. */
  foreignErrorCode?: string | null;
}

const CONTACT_FIELDS = { name: 'Mara Test', company: '', tags: [], identities: [] };

/** Every callable. `callableAccess.test.ts` fails when one is missing. */
export const CALLABLE_ACCESS: Record<string, CallableAccess> = {
  acceptInvite: {
    level: 'user',
    buildForeignRequest: ({ inviteCode }) => ({
      code: inviteCode,
      displayName: 'Jonas',
      locale: 'en',
    }),
    foreignErrorCode: 'invite_email_mismatch',
  },
  createWorkspace: { level: 'user' },
  deleteAccount: { level: 'user' },
  deleteDeviceToken: {
    level: 'user',
    buildForeignRequest: ({ tokenId }) => ({ tokenId }),
    foreignErrorCode: null,
  },

  assignConversation: {
    level: 'member',
    buildForeignRequest: ({ conversationId }) => ({
      conversationId,
      assigneeId: null,
      expectedAssigneeId: null,
    }),
  },
  changeConversationStatus: {
    level: 'member',
    buildForeignRequest: ({ conversationId, messageId }) => ({
      conversationId,
      status: 'closed',
      lastSeenEntryId: messageId,
    }),
  },
  deleteContact: { level: 'member', buildForeignRequest: ({ contactId }) => ({ contactId }) },
  issueSipCredential: { level: 'member' },
  logCall: {
    level: 'member',
    buildForeignRequest: ({ contactId }) => buildLogCallRequest(contactId),
  },
  markConversationRead: {
    level: 'member',
    buildForeignRequest: ({ conversationId, messageId }) => ({
      conversationId,
      lastSeenEntryId: messageId,
    }),
  },
  markConversationUnread: {
    level: 'member',
    buildForeignRequest: ({ conversationId }) => ({ conversationId }),
  },
  mergeContacts: {
    level: 'member',
    buildForeignRequest: ({ contactId, secondContactId }) => ({
      survivingContactId: contactId,
      removedContactId: secondContactId,
    }),
  },
  retryMessage: {
    level: 'member',
    buildForeignRequest: ({ conversationId, messageId }) => ({
      conversationId,
      messageId,
      failedAttemptNumber: 1,
    }),
  },
  saveContact: {
    level: 'member',
    buildForeignRequest: ({ contactId }) => ({
      contactId,
      initialFields: CONTACT_FIELDS,
      fields: { ...CONTACT_FIELDS, name: 'Renamed' },
    }),
  },
  sendMessage: {
    level: 'member',
    buildForeignRequest: ({ contactId, conversationId, address }) => ({
      messageId: 'reply',
      contactId,
      conversationId,
      recipient: { channel: 'whatsapp', address },
      body: 'Hello',
      subject: null,
      attachmentIds: [],
      template: null,
    }),
  },

  changeAgentRole: {
    level: 'admin',
    buildForeignRequest: ({ agentId }) => ({ agentId, role: 'admin' }),
  },
  connectEmailChannel: { level: 'admin' },
  connectPhone: { level: 'admin' },
  connectWhatsappChannel: { level: 'admin' },
  deleteTemplate: { level: 'admin', buildForeignRequest: ({ templateId }) => ({ templateId }) },
  disconnectChannel: { level: 'admin' },
  getWhatsappWebhook: { level: 'admin' },
  inviteAgent: { level: 'admin' },
  removeAgent: { level: 'admin', buildForeignRequest: ({ agentId }) => ({ agentId }) },
  resendInvite: { level: 'admin', buildForeignRequest: ({ inviteId }) => ({ inviteId }) },
  revokeInvite: { level: 'admin', buildForeignRequest: ({ inviteId }) => ({ inviteId }) },
  saveTemplate: {
    level: 'admin',
    buildForeignRequest: ({ templateId }) => ({
      templateId,
      name: 'Greeting',
      channel: 'email',
      body: 'Hello',
      language: 'en',
      category: 'utility',
    }),
    foreignErrorCode: null,
  },
  updateWorkspace: { level: 'admin' },
};

export function listCallableNames(...levels: CallableAccess['level'][]) {
  return Object.keys(CALLABLE_ACCESS).filter((name) =>
    levels.includes(CALLABLE_ACCESS[name].level),
  );
}

/** The callables among the deployed functions, by name. */
export const callables = Object.fromEntries(
  Object.entries(functionExports).filter(([, { __endpoint }]) => __endpoint.callableTrigger),
);
