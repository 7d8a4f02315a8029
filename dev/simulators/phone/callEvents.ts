import { randomUUID } from 'node:crypto';

import type { CallEvent } from '@/domain/models/callEvent';
import type { Direction } from '@/domain/models/common';
import { orderCallParties } from '@/domain/rules/callParties';
import { signCallEvent } from '@/functions/src/channels/phone/signatures';
import { getUnixTime } from 'date-fns/getUnixTime';

import type { CallParties, SimulatedCall } from './simulatedCall';
import { FUNCTIONS_URL } from '../../backend/addresses';
import { FUNCTION_SECRETS } from '../../backend/environment';

export const CALL_WEBHOOK_URL = `${FUNCTIONS_URL}/callWebhook`;

export interface FinishedCall extends CallParties {
  direction?: Direction;
  startedAt?: number;
  agentId?: string;
  /** Makes the call an answered one. */
  durationSec?: number;
  /** Why an outbound call was not answered: 408 (no answer) unless set. */
  sipStatus?: number;
}

/** The event with which the gateway reports that `call` reached its state at `time`. */
export function buildCallEvent(call: SimulatedCall, time: number): CallEvent {
  const { callId, direction, agentId, answeredAt, sipStatus } = call;
  const [from, to] = orderCallParties(direction, [
    call.customerNumber ?? 'anonymous',
    call.shopNumber,
  ]);
  const fields = { callId, direction, from, to, agentId, timestamp: getUnixTime(time) };
  if (call.state !== 'ended') {
    return { ...fields, type: call.state === 'ringing' ? 'ringing' : 'answered' };
  }
  if (answeredAt !== undefined) {
    return { ...fields, type: 'ended', durationSec: fields.timestamp - getUnixTime(answeredAt) };
  }
  return direction === 'inbound'
    ? { ...fields, type: 'missed' }
    : { ...fields, type: 'failed', sipStatus };
}

/** The events of one whole call, in order. By default it is an inbound call that is missed now. */
export function buildCallEvents({
  direction = 'inbound',
  startedAt = Date.now(),
  durationSec,
  sipStatus = 408,
  ...parties
}: FinishedCall): CallEvent[] {
  const call = { ...parties, direction, callId: randomUUID() };
  const dialingAgentId = direction === 'outbound' ? call.agentId : undefined;
  const ringing = buildCallEvent({ ...call, state: 'ringing', agentId: dialingAgentId }, startedAt);
  if (durationSec === undefined) {
    return [ringing, buildCallEvent({ ...call, state: 'ended', sipStatus }, startedAt)];
  }
  return [
    ringing,
    buildCallEvent({ ...call, state: 'connected' }, startedAt),
    buildCallEvent(
      { ...call, state: 'ended', answeredAt: startedAt },
      startedAt + durationSec * 1000,
    ),
  ];
}

/** Signs `event` and posts it to the webhook. Resolves once it is stored. */
export async function postCallEvent(event: CallEvent): Promise<void> {
  const body = JSON.stringify(event);
  const signature = signCallEvent(body, FUNCTION_SECRETS.CALL_EVENT_SECRET);
  const response = await fetch(CALL_WEBHOOK_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Signature': signature },
    body,
  });
  if (!response.ok) {
    throw new Error(`callWebhook answered HTTP ${response.status} to event "${event.type}"`);
  }
}
