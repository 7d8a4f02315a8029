import type { Message } from '@/domain/models/message';
import { subDays } from 'date-fns/subDays';

import { routeEmail } from './routeEmail';
import { getContacts, getMessages } from '../../../core/collections';
import { findDocument } from '../../../core/documents';
import { applyStatusUpdate } from '../../../messages/applyStatusUpdate';
import { findIdentityOwners, type IdentityOwner } from '../../../routing/identityIndex';
import { getReceiptReference } from '../../../routing/receipts';
import { truncateText } from '../limits';
import { findAttemptKey, type AttemptKey } from '../messageIds';
import type { EmailReport, ParsedEmail, ReportOutcome } from '../parsing/parsedEmail';

/** Mail servers stop retrying after five days at the latest. */
const MAX_BOUNCE_DELAY_DAYS = 6;
const RECENT_MESSAGE_COUNT = 20;
const MAX_NOTICE_LENGTH = 1000;

async function applyOutcome(attempt: AttemptKey, outcome: ReportOutcome): Promise<void> {
  const { workspaceId, id, attemptNumber } = attempt;
  // An invite has no receipt, and a purged message no longer has one.
  const receipt = await findDocument(getReceiptReference(workspaceId, 'outbox', id));
  if (receipt !== null) {
    await applyStatusUpdate(workspaceId, receipt.data, { ...outcome, attemptNumber });
  }
}

async function findLatestReply(
  workspaceId: string,
  recipient: IdentityOwner,
  bouncedAt: number,
): Promise<Message | undefined> {
  const contact = await findDocument(getContacts(workspaceId).doc(recipient.contactId));
  const conversationId = contact?.data.conversationId ?? null;
  if (conversationId === null) {
    return undefined;
  }
  const recentMessages = await getMessages(workspaceId, conversationId)
    .where('createdAt', '>', subDays(bouncedAt, MAX_BOUNCE_DELAY_DAYS).getTime())
    .orderBy('createdAt', 'desc')
    .limit(RECENT_MESSAGE_COUNT)
    .get();
  return recentMessages.docs
    .map((snapshot) => snapshot.data())
    .find(({ direction, address }) => direction === 'outbound' && address === recipient.address);
}

/**
 * Some servers return no Message-ID, and some relays replace it. Such a bounce is shown to the
 * contact whose address failed, if there is one, and fails the latest reply unless it returns
 * another subject.
 */
async function applyBounceByRecipient(
  workspaceId: string,
  email: ParsedEmail,
  { recipients, originalSubject }: EmailReport,
  outcome: ReportOutcome,
): Promise<void> {
  const [[recipient], noticeReceipt] = await Promise.all([
    findIdentityOwners(workspaceId, recipients),
    findDocument(getReceiptReference(workspaceId, 'email', email.fingerprint)),
  ]);
  // On a second import, the latest reply may be another one.
  if (recipient === undefined || noticeReceipt !== null) {
    return;
  }
  const reply = await findLatestReply(workspaceId, recipient, email.receivedAt);
  if (reply !== undefined && (originalSubject === null || originalSubject === reply.subject)) {
    await applyOutcome(reply, outcome);
  }
  await routeEmail(workspaceId, email, {
    sender: { address: recipient.address, profileName: null, isVerified: false },
    isCustomerRequest: false,
    fields: {
      subject: originalSubject,
      body: truncateText(email.text, MAX_NOTICE_LENGTH),
      content: { type: 'notice', noticeType: 'email_undeliverable' },
    },
  });
}

/** Applies a bounce, delivery report or read report. It never creates a contact. */
export async function applyReport(
  workspaceId: string,
  email: ParsedEmail,
  report: EmailReport,
): Promise<void> {
  const { outcome } = report;
  if (outcome === null) {
    return;
  }
  const [attempt] = report.originalIds.flatMap((id) => findAttemptKey(workspaceId, id) ?? []);
  if (attempt !== undefined) {
    await applyOutcome(attempt, outcome);
  } else if (outcome.status === 'failed') {
    await applyBounceByRecipient(workspaceId, email, report, outcome);
  }
}
