import { EventEmitter } from 'node:events';

import { buildCallEvent, postCallEvent } from './callEvents';
import type { CallList, SimulatedCall } from './simulatedCall';

const RING_TIMEOUT_MS = 45_000;
/** An ended call stays listed for this long, so that every app learns how it ended. */
const ENDED_CALL_RETENTION_MS = 60_000;

/** The calls in progress. Each change emits "change", and resolves once the webhook has stored its event. */
export class CallRegistry extends EventEmitter<{ change: [] }> {
  private readonly calls = new Map<string, SimulatedCall>();
  private revision = 0;

  listCalls(shopNumber: string): CallList {
    const calls = [...this.calls.values()].filter((call) => call.shopNumber === shopNumber);
    return { revision: this.revision, calls };
  }

  startCall(call: Omit<SimulatedCall, 'state'>): Promise<SimulatedCall> {
    setTimeout(() => {
      if (this.calls.get(call.callId)?.state === 'ringing') {
        this.endCall(call.callId, 408).catch(console.error);
      }
    }, RING_TIMEOUT_MS).unref();
    return this.storeCall({ ...call, state: 'ringing' });
  }

  /** The first answer wins. */
  answerCall(callId: string, agentId?: string): Promise<SimulatedCall> {
    const call = this.requireCall(callId);
    const expectedDirection = agentId === undefined ? 'outbound' : 'inbound';
    if (call.state !== 'ringing' || call.direction !== expectedDirection) {
      throw new Error(
        `Call ${callId} is ${call.direction} and ${call.state}, so this side cannot answer it`,
      );
    }
    return this.storeCall({
      ...call,
      state: 'connected',
      answeredAt: Date.now(),
      agentId: call.agentId ?? agentId,
    });
  }

  /** `sipStatus` applies only to a call that still rings. */
  async endCall(callId: string, sipStatus: number): Promise<SimulatedCall> {
    const call = this.requireCall(callId);
    if (call.state === 'ended') {
      return call;
    }
    setTimeout(() => this.calls.delete(callId), ENDED_CALL_RETENTION_MS).unref();
    return this.storeCall({
      ...call,
      state: 'ended',
      ...(call.state === 'ringing' && { sipStatus }),
    });
  }

  private requireCall(callId: string): SimulatedCall {
    const call = this.calls.get(callId);
    if (call === undefined) {
      throw new Error(`Call ${callId} does not exist`);
    }
    return call;
  }

  private async storeCall(call: SimulatedCall): Promise<SimulatedCall> {
    this.calls.set(call.callId, call);
    this.revision += 1;
    this.emit('change');
    await postCallEvent(buildCallEvent(call, Date.now()));
    return call;
  }
}
