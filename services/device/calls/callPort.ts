import type { SipCredential } from '@/domain/callables/calls';
import type { DialResult } from '@/domain/rules/callProgress';

/** `hung_up` also covers a call that was cancelled, declined or answered by a colleague. */
export type CallEndReason = DialResult | 'hung_up' | 'microphone_denied' | 'connection_lost';

export type CallPortEvent =
  /** `number` is null when the caller withheld it. */
  | { type: 'incoming'; number: string | null }
  | { type: 'ringing' }
  /** `callId` becomes the call log's `providerCallId`. */
  | { type: 'connected'; callId: string }
  | { type: 'ended'; reason: CallEndReason };

export interface CallRegistration {
  fetchCredential: () => Promise<SipCredential>;
  onEvent: (event: CallPortEvent) => void;
  /** Unregisters and hangs up. */
  signal: AbortSignal;
}

/** One phone line. It holds one call at a time, and reports every result, failures too, as an event. */
export interface CallPort {
  register(registration: CallRegistration): void;
  dial(number: string): void;
  answer(): void;
  /** An incoming call that is declined keeps ringing for the other agents. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
}
