import { domainToASCII } from 'node:url';

import type { Message } from '@/domain/models/message';

import { hashKey } from '../../core/hashKey';

const ENVELOPE_ID_PATTERN = /^<?tresen\.([\w-]{1,128})\.(\d{1,9})\.([0-9a-f]{12})(?:@|$)/;

export type AttemptKey = Pick<Message, 'workspaceId' | 'id' | 'attemptNumber'>;

/** Tells this workspace's mail from that of another shop that uses the app. */
function getWorkspaceTag(workspaceId: string): string {
  return hashKey(workspaceId).slice(0, 12);
}

/** Names one send attempt. Delivery reports return it as Original-Envelope-Id. */
export function createEnvelopeId({ workspaceId, id, attemptNumber }: AttemptKey): string {
  return `tresen.${id}.${attemptNumber}.${getWorkspaceTag(workspaceId)}`;
}

export function createMessageId(attempt: AttemptKey, senderAddress: string): string {
  const domain = senderAddress.slice(senderAddress.lastIndexOf('@') + 1);
  return `<${createEnvelopeId(attempt)}@${domainToASCII(domain)}>`;
}

/** The attempt that a Message-ID or envelope id names, or null if this workspace did not create it. */
export function findAttemptKey(workspaceId: string, mailId: string): AttemptKey | null {
  const [, id, attemptNumber, tag] = ENVELOPE_ID_PATTERN.exec(mailId) ?? [];
  return id !== undefined && tag === getWorkspaceTag(workspaceId)
    ? { workspaceId, id, attemptNumber: Number(attemptNumber) }
    : null;
}
