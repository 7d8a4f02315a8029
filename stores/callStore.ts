import { create } from 'zustand';

import type { CallEndReason } from '@/services/device/calls/callPort';

export type CallFailure = Exclude<CallEndReason, 'hung_up'>;

export interface Call {
  status: 'incoming' | 'answering' | 'dialing' | 'ringing' | 'connected';
  /** Null when the caller withheld it. */
  number: string | null;
  /** Null for an incoming call, whose contact is looked up by `number`. */
  contactId: string | null;
  connection: { callId: string; connectedAt: number } | null;
  /** Set when the call ended unconnected. The screen shows it until the agent closes it. */
  failure: CallFailure | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
}

export const useCallStore = create<{ call: Call | null }>(() => ({ call: null }));

export function selectIsCallActive({ call }: { call: Call | null }): boolean {
  return call !== null && call.failure === null;
}

export function openCall(fields: Pick<Call, 'status' | 'number' | 'contactId'>): void {
  useCallStore.setState({
    call: {
      connection: null,
      failure: null,
      isMuted: false,
      isSpeakerOn: false,
      isMinimized: false,
      ...fields,
    },
  });
}

export function updateCall(changes: Partial<Call>): void {
  useCallStore.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
}

export function closeCall(): void {
  useCallStore.setState({ call: null });
}
