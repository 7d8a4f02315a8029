import type { SipCredential } from '@/domain/callables/calls';
import { getDialResult } from '@/domain/rules/callProgress';
import { logError } from '@/lib/logError';
import { sleep } from '@/lib/timers';
import type { CallEndReason, CallPort, CallRegistration } from '@/services/device/calls/callPort';
import { renewCredential } from '@/services/device/calls/renewCredential';
import { randomUUID } from 'expo-crypto';

import { MICROPHONE_DENIED_NUMBER } from '../settings';
import { PhoneClient } from '../simulators/phone/PhoneClient';
import type { SimulatedCall } from '../simulators/phone/simulatedCall';

const RECONNECT_DELAY_MS = 3000;

interface CurrentCall {
  callId: string;
  customerNumber: string | null;
  /** The state that was last reported to the app. */
  state: SimulatedCall['state'] | null;
  /** Settles when the simulator has taken this device's dial or answer. Null while an incoming call rings. */
  command: Promise<unknown> | null;
}

/** A line without audio. The phone simulator turns its calls into the gateway's signed events. */
export function createFakeCallPort(phoneSimulatorUrl: string): CallPort {
  const client = new PhoneClient(phoneSimulatorUrl);
  const finishedCallIds = new Set<string>();
  let registration: CallRegistration | null = null;
  let currentCall: CurrentCall | null = null;

  function endCall(callId: string | undefined, reason: CallEndReason): void {
    if (currentCall !== null && currentCall.callId === callId) {
      finishedCallIds.add(callId);
      currentCall = null;
      registration?.onEvent({ type: 'ended', reason });
    }
  }

  function sendCommand(
    call: CurrentCall,
    send: (credential: SipCredential) => Promise<unknown>,
  ): void {
    if (call.customerNumber === MICROPHONE_DENIED_NUMBER) {
      endCall(call.callId, 'microphone_denied');
      return;
    }
    call.command = registration?.fetchCredential().then(send) ?? null;
    call.command?.catch(() => endCall(call.callId, 'failed'));
  }

  function reportCall({
    callId,
    state,
    direction,
    customerNumber,
    sipStatus,
  }: SimulatedCall): void {
    const isOffered =
      state === 'ringing' && direction === 'inbound' && !finishedCallIds.has(callId);
    if (currentCall === null && isOffered) {
      currentCall = { callId, customerNumber, state, command: null };
      registration?.onEvent({ type: 'incoming', number: customerNumber });
    }
    if (currentCall?.callId !== callId || currentCall.state === state) {
      return;
    }
    currentCall.state = state;
    if (state === 'ringing') {
      registration?.onEvent({ type: 'ringing' });
    } else if (state === 'connected' && currentCall.command !== null) {
      registration?.onEvent({ type: 'connected', callId });
    } else {
      const isUnanswered = direction === 'outbound' && sipStatus !== undefined;
      endCall(callId, isUnanswered ? getDialResult(sipStatus) : 'hung_up');
    }
  }

  async function pollCalls({ username }: SipCredential, signal: AbortSignal): Promise<void> {
    const [, shopNumber = ''] = username.split(':');
    let revision = -1;
    while (!signal.aborted) {
      try {
        const callList = await client.waitForCalls(shopNumber, revision, signal);
        revision = callList.revision;
        callList.calls.forEach(reportCall);
      } catch {
        hangUp('connection_lost');
        await sleep(RECONNECT_DELAY_MS, signal);
      }
    }
  }

  function hangUp(reason: CallEndReason): void {
    const call = currentCall;
    endCall(call?.callId, reason);
    call?.command
      ?.then(() => client.hangUp(call.callId))
      .catch((error: unknown) => logError(`Hanging up call ${call.callId} failed`, error));
  }

  return {
    register(newRegistration) {
      registration = newRegistration;
      let polling: Promise<void> | undefined;
      newRegistration.signal.addEventListener('abort', () => hangUp('hung_up'));
      void renewCredential(newRegistration, (credential) => {
        polling ??= pollCalls(credential, newRegistration.signal);
      });
    },
    dial(number) {
      const callId = randomUUID();
      currentCall = { callId, customerNumber: number, state: null, command: null };
      sendCommand(currentCall, (credential) => client.dialAsAgent(callId, credential, number));
    },
    answer() {
      const call = currentCall;
      if (call !== null) {
        sendCommand(call, (credential) => client.answerAsAgent(call.callId, credential));
      }
    },
    hangUp: () => hangUp('hung_up'),
    setMuted: () => undefined,
    setSpeakerOn: () => undefined,
  };
}
