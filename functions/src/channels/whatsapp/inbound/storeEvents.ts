import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

import { storeMessage } from './storeMessage';
import { storeReaction } from './storeReaction';
import { storeStatus } from './storeStatus';
import { refreshTemplates } from '../../../templates/syncTemplates';
import type { WhatsappCredentials } from '../credentials';
import type { UsableEvent, WebhookEvent } from '../parser/webhookEvents';

const MAX_CONCURRENT_SEQUENCES = 40;

function isAddressedTo(credentials: WhatsappCredentials, event: UsableEvent): boolean {
  return event.type === 'template'
    ? event.accountId === credentials.accountId
    : event.phoneNumberId === credentials.phoneNumberId;
}

/** Events with the same key are stored in order: arrival decides between equal timestamps. */
function getSequenceKey(event: UsableEvent): string | null {
  switch (event.type) {
    case 'message':
    case 'reaction':
      return event.sender.address ?? event.sender.providerUserId;
    case 'status':
      return event.providerMessageId;
    case 'template':
      return event.type;
  }
}

function groupIntoSequences(events: UsableEvent[]): UsableEvent[][] {
  const sequences = new Map<string | null, UsableEvent[]>();
  for (const event of events) {
    const key = getSequenceKey(event);
    const sequence = sequences.get(key) ?? [];
    sequence.push(event);
    sequences.set(key, sequence);
  }
  return [...sequences.values()];
}

function storeEvent(workspaceId: string, event: UsableEvent): Promise<void> {
  switch (event.type) {
    case 'message':
      return storeMessage(workspaceId, event);
    case 'reaction':
      return storeReaction(workspaceId, event);
    case 'status':
      return storeStatus(workspaceId, event);
    case 'template':
      return refreshTemplates(workspaceId, event);
  }
}

async function storeSequence(workspaceId: string, events: UsableEvent[]): Promise<boolean> {
  let isComplete = true;
  for (const event of events) {
    try {
      await storeEvent(workspaceId, event);
    } catch (error) {
      logger.error(`Storing a WhatsApp ${event.type} in ${workspaceId} failed`, error);
      isComplete = false;
    }
  }
  return isComplete;
}

/**
 * Stores the events that concern the workspace's own number. One that fails blocks no other.
 * Returns false if any failed, in which case WhatsApp must deliver the webhook again.
 */
export async function storeEvents(
  workspaceId: string,
  credentials: WhatsappCredentials,
  events: WebhookEvent[],
): Promise<boolean> {
  const ownEvents: UsableEvent[] = [];
  for (const event of events) {
    if (event.type === 'unusable') {
      logger.warn(`Ignored a WhatsApp item for ${workspaceId}: ${event.reason}`);
    } else if (isAddressedTo(credentials, event)) {
      ownEvents.push(event);
    } else {
      logger.info(`Ignored a WhatsApp ${event.type} for a number outside ${workspaceId}`);
    }
  }
  const limitConcurrency = pLimit(MAX_CONCURRENT_SEQUENCES);
  const results = await Promise.all(
    groupIntoSequences(ownEvents).map((sequence) =>
      limitConcurrency(() => storeSequence(workspaceId, sequence)),
    ),
  );
  return results.every((isComplete) => isComplete);
}
