import { agentSchema, type Agent } from '@/domain/models/agent';
import { callLogSchema, type CallLog } from '@/domain/models/callLog';
import { channelSchema, type Channel } from '@/domain/models/channel';
import { contactSchema, type Contact } from '@/domain/models/contact';
import { conversationSchema, type Conversation } from '@/domain/models/conversation';
import { messageSchema, type Message } from '@/domain/models/message';
import { templateSchema, type Template } from '@/domain/models/template';
import { workspaceSchema, type Workspace } from '@/domain/models/workspace';
import { AGENTS_PATH, getEntriesPath, getWorkspacePath, WORKSPACES_PATH } from '@/domain/paths';
import type { CollectionReference } from 'firebase-admin/firestore';

import { getCollection } from './documents';

export function getWorkspaces(): CollectionReference<Workspace> {
  return getCollection(WORKSPACES_PATH, workspaceSchema);
}

export function getAgents(): CollectionReference<Agent> {
  return getCollection(AGENTS_PATH, agentSchema);
}

export function getChannels(workspaceId: string): CollectionReference<Channel> {
  return getCollection(getWorkspacePath(workspaceId, 'channels'), channelSchema);
}

export function getTemplates(workspaceId: string): CollectionReference<Template> {
  return getCollection(getWorkspacePath(workspaceId, 'templates'), templateSchema);
}

export function getContacts(workspaceId: string): CollectionReference<Contact> {
  return getCollection(getWorkspacePath(workspaceId, 'contacts'), contactSchema);
}

export function getConversations(workspaceId: string): CollectionReference<Conversation> {
  return getCollection(getWorkspacePath(workspaceId, 'conversations'), conversationSchema);
}

export function getMessages(
  workspaceId: string,
  conversationId: string,
): CollectionReference<Message> {
  return getCollection(getEntriesPath(workspaceId, conversationId, 'messages'), messageSchema);
}

export function getCallLogs(
  workspaceId: string,
  conversationId: string,
): CollectionReference<CallLog> {
  return getCollection(getEntriesPath(workspaceId, conversationId, 'calls'), callLogSchema);
}
