import { connectEmailChannel } from '@/dev/seed/connectEmailChannel';
import {
  deliverMail,
  deliverRawMail,
  listSentMails,
  type CustomerMail,
} from '@/dev/simulators/mail/mailSimulatorClient';
import type { Workspace } from '@/domain/models/workspace';
import { getMailboxReference } from '@/functions/src/channels/email/polling/mailboxState';
import { pollMailbox } from '@/functions/src/channels/email/polling/pollMailbox';
import { getChannels } from '@/functions/src/core/collections';

import { CUSTOMER_EMAIL } from '../customers';
import { listContacts } from './records';
import { sendReply } from './replies';
import { createTestWorkspace } from './workspaces';

const workspaceIds: string[] = [];

/** Keeps the mailboxes of finished tests, and their faults, from slowing a later `pollMailboxes`. */
export async function deleteTestMailboxes() {
  await Promise.all(
    workspaceIds.splice(0).map((workspaceId) => getMailboxReference(workspaceId).delete()),
  );
}

/** A workspace whose e-mail channel is connected to the simulated mailbox `address`. */
export async function createEmailWorkspace(fields: Partial<Workspace> = {}) {
  const workspace = await createTestWorkspace(fields);
  const account = await connectEmailChannel(workspace.id);
  workspaceIds.push(workspace.id);
  return { ...workspace, account, address: account.address };
}

export type EmailWorkspace = Awaited<ReturnType<typeof createEmailWorkspace>>;

export async function getEmailChannel(workspace: { id: string }) {
  return (await getChannels(workspace.id).doc('email').get()).data();
}

/** Returns the mail's Message-ID. */
export function deliverCustomerMail(workspace: { address: string }, mail: Partial<CustomerMail>) {
  const defaults = { from: CUSTOMER_EMAIL, subject: 'Order 10517', text: 'Where is my order?' };
  return deliverMail(workspace.address, { ...defaults, ...mail });
}

/** Delivers a mail from the customer, polls, and returns its Message-ID. */
export async function receiveEmail(workspace: EmailWorkspace, mail: Partial<CustomerMail> = {}) {
  const messageId = await deliverCustomerMail(workspace, mail);
  await pollMailbox(workspace.id);
  return messageId;
}

/** Delivers `sources` in order, then polls once. */
export async function receiveRawEmails(workspace: EmailWorkspace, ...sources: string[]) {
  for (const source of sources) {
    await deliverRawMail(workspace.address, source);
  }
  await pollMailbox(workspace.id);
}

/** Answers the workspace's newest contact. */
export async function sendEmailReply(workspace: EmailWorkspace, fields = {}) {
  return sendReply(workspace, (await listContacts(workspace)).at(-1), fields);
}

/** A workspace in which the customer wrote and an agent answered with `message`, sent as `mail`. */
export async function createAnsweredEmail() {
  const workspace = await createEmailWorkspace();
  await receiveEmail(workspace);
  const message = await sendEmailReply(workspace);
  const [mail] = await listSentMails(workspace.address);
  return { workspace, message, mail };
}

export async function pollRepeatedly(workspace: { id: string }, pollCount: number) {
  for (let index = 0; index < pollCount; index += 1) {
    await pollMailbox(workspace.id);
  }
}
