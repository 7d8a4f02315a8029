import { isMissedInboundCall } from './callProgress';
import { getSummaryChanges, type SummaryEntry } from './conversationSummary';
import type { CallLog } from '../models/callLog';
import type { Conversation, EntryPreview } from '../models/conversation';

/** One change of a call log. */
export interface CallTransition {
  callLog: CallLog;
  previousOutcome: CallLog['outcome'];
  occurredAt: number;
  /** Server time at which the change is stored. */
  storedAt: number;
}

export function createCallPreview(callLog: CallLog, storedAt: number): EntryPreview {
  const { id, outcome, endedAt, direction, agentId } = callLog;
  return {
    id,
    kind: outcome === null || endedAt === null ? 'call_in_progress' : `call_${outcome}`,
    channel: 'phone',
    direction,
    snippet: '',
    authorAgentId: agentId,
    storedAt,
  };
}

function getWaitEffect(
  { lastEntry, lastMessageAt }: Conversation,
  { callLog, previousOutcome, occurredAt }: CallTransition,
): SummaryEntry['waitEffect'] {
  if (callLog.outcome === previousOutcome) {
    return 'none';
  }
  if (isMissedInboundCall(callLog)) {
    return 'request';
  }
  // A call that is reported late did not answer what the customer wrote after it.
  const hasLaterEntry =
    lastEntry !== null && lastEntry.id !== callLog.id && lastMessageAt > occurredAt;
  return callLog.outcome === 'answered' && !hasLaterEntry ? 'answer' : 'none';
}

/** The conversation fields that a call changes. Like a reply, an answer assigns an unassigned conversation. */
export function getCallSummaryChanges(
  conversation: Conversation,
  transition: CallTransition,
): Partial<Conversation> {
  const { callLog, storedAt } = transition;
  const preview = createCallPreview(callLog, storedAt);
  const waitEffect = getWaitEffect(conversation, transition);
  const isLastEntry = conversation.lastEntry?.id === callLog.id;
  return {
    ...getSummaryChanges(conversation, { preview, createdAt: callLog.startedAt, waitEffect }),
    ...(isLastEntry && { lastEntry: preview, lastMessageAt: callLog.startedAt }),
    ...(waitEffect === 'answer' && { assigneeId: conversation.assigneeId ?? callLog.agentId }),
    channels: [...new Set([...conversation.channels, preview.channel])],
  };
}
