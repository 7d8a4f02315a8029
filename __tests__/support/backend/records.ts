import { getContacts, getConversations, getMessages } from '@/functions/src/core/collections';

export async function listDocuments(query) {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

export function listContacts(workspace: { id: string }) {
  return listDocuments(getContacts(workspace.id).orderBy('createdAt'));
}

export function listConversations(workspace: { id: string }) {
  return listDocuments(getConversations(workspace.id).orderBy('createdAt'));
}

export async function getConversation(workspace: { id: string }, conversationId: string) {
  return (await getConversations(workspace.id).doc(conversationId).get()).data();
}

/** The messages of all conversations, oldest first. */
export async function listMessages(workspace: { id: string }) {
  const conversations = await listConversations(workspace);
  const messageLists = await Promise.all(
    conversations.map((conversation) => listDocuments(getMessages(workspace.id, conversation.id))),
  );
  return messageLists
    .flat()
    .sort(
      (first, second) => first.createdAt - second.createdAt || first.storedAt - second.storedAt,
    );
}

export async function listBodies(workspace: { id: string }) {
  return (await listMessages(workspace)).map((message) => message.body);
}
