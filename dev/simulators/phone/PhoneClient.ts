import type { SipCredential } from '@/domain/callables/calls';

import {
  callListSchema,
  simulatedCallSchema,
  type CallList,
  type CallParties,
  type CustomerAction,
  type SimulatedCall,
} from './simulatedCall';

/** The phone simulator's HTTP API. It imports nothing from Node, because the dev app uses it too. */
export class PhoneClient {
  private readonly baseUrl: string;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  /** Rings until an agent answers, the customer hangs up or 45 seconds pass. */
  callShop(parties: CallParties): Promise<SimulatedCall> {
    return this.postCommand('/customer/calls', parties);
  }

  actAsCustomer(callId: string, action: CustomerAction): Promise<SimulatedCall> {
    return this.postCommand(`/customer/calls/${encodeURIComponent(callId)}/${action}`, {});
  }

  /** Ends the call for both sides. */
  hangUp(callId: string): Promise<SimulatedCall> {
    return this.actAsCustomer(callId, 'hangUp');
  }

  async listActiveCalls(shopNumber: string): Promise<SimulatedCall[]> {
    const { calls } = await this.waitForCalls(shopNumber, -1);
    return calls.filter((call) => call.state !== 'ended');
  }

  /** A long poll: resolves when the list's revision differs from `knownRevision`. */
  async waitForCalls(
    shopNumber: string,
    knownRevision: number,
    signal?: AbortSignal,
  ): Promise<CallList> {
    const query = `shopNumber=${encodeURIComponent(shopNumber)}&knownRevision=${knownRevision}`;
    return callListSchema.parse(await this.fetchJson(`/calls?${query}`, { signal }));
  }

  dialAsAgent(
    callId: string,
    credential: SipCredential,
    customerNumber: string,
  ): Promise<SimulatedCall> {
    return this.postCommand(`/agent/calls/${callId}/dial`, { credential, customerNumber });
  }

  answerAsAgent(callId: string, credential: SipCredential): Promise<SimulatedCall> {
    return this.postCommand(`/agent/calls/${callId}/answer`, { credential });
  }

  private async postCommand(path: string, body: object): Promise<SimulatedCall> {
    const headers = { 'Content-Type': 'application/json' };
    const call = await this.fetchJson(path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    return simulatedCallSchema.parse(call);
  }

  private async fetchJson(path: string, options: RequestInit): Promise<unknown> {
    const response = await fetch(`${this.baseUrl}${path}`, options);
    if (!response.ok) {
      throw new Error(`Phone simulator refused ${path}: ${await response.text()}`);
    }
    return response.json();
  }
}
