import { C as SipConstants, type UA } from 'jssip';
import type { EndEvent, OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import { z } from 'zod';

import { getErrorCode } from '@/domain/errors';
import { isPhoneNumber } from '@/domain/rules/addresses';
import { getDialResult } from '@/domain/rules/callProgress';
import { logError } from '@/lib/logError';

import type { CallMedia } from './callMedia';
import type { CallEndReason, CallPortEvent } from './callPort';

/** Unlike 603, this status leaves the other agents ringing. */
export const BUSY_HERE = { status_code: 486 };

const REGISTRATION_TIMEOUT_MS = 15_000;
/** Only the first of two simultaneous answers is acknowledged. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

const { causes } = SipConstants;
const CONNECTION_FAILURE_CAUSES: string[] = [
  causes.CONNECTION_ERROR,
  causes.REQUEST_TIMEOUT,
  causes.RTP_TIMEOUT,
];

const sipResponseSchema = z.object({ status_code: z.number() });

function getEndReason({ cause, message }: EndEvent): CallEndReason {
  if (CONNECTION_FAILURE_CAUSES.includes(cause)) {
    return 'connection_lost';
  }
  const hangUpCauses: string[] = [causes.BYE, causes.CANCELED];
  return hangUpCauses.includes(cause)
    ? 'hung_up'
    : getDialResult(sipResponseSchema.safeParse(message).data?.status_code);
}

/** One call, from its first ring to the release of the microphone. It reports `ended` exactly once. */
export class SipCall {
  hasEnded = false;
  private readonly media: CallMedia;
  private readonly onEvent: (event: CallPortEvent) => void;
  private session: RTCSession | null = null;
  private microphone: MediaStream | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(media: CallMedia, onEvent: (event: CallPortEvent) => void) {
    this.media = media;
    this.onEvent = onEvent;
  }

  dial(number: string, waitForRegistration: () => Promise<UA>): void {
    this.runWithMicrophone(async (mediaStream) => {
      this.timer = setTimeout(() => this.end('connection_lost'), REGISTRATION_TIMEOUT_MS);
      const userAgent = await waitForRegistration();
      clearTimeout(this.timer);
      if (this.hasEnded) {
        return;
      }
      const session = userAgent.call(number, { mediaStream });
      session.on('progress', ({ response }: OutgoingEvent) => {
        // A response with a body brings the network's own tone or announcement.
        this.media.setTone(response.body ? null : 'ringback');
        this.onEvent({ type: 'ringing' });
      });
    });
  }

  ring(callerId: string): void {
    this.media.setTone('ringtone');
    this.onEvent({ type: 'incoming', number: isPhoneNumber(callerId) ? callerId : null });
  }

  answer(): void {
    this.media.setTone(null);
    this.runWithMicrophone((mediaStream) => {
      this.timer = setTimeout(() => this.end('hung_up'), ACKNOWLEDGEMENT_TIMEOUT_MS);
      this.session?.answer({ mediaStream });
    });
  }

  attachSession(session: RTCSession, callId: string): void {
    this.session = session;
    // The gateway has a public address and learns the phone's from its first packet, so one candidate is enough.
    session.on('icecandidate', ({ ready }) => ready());
    session.on('confirmed', () => {
      clearTimeout(this.timer);
      this.media.setTone(null);
      this.onEvent({ type: 'connected', callId });
    });
    session.on('failed', (event) => this.end(getEndReason(event)));
    session.on('ended', (event) => this.end(getEndReason(event)));
  }

  /** The gateway hangs up on the customer when the agent's socket closes. */
  handleDisconnect(): void {
    if (this.session !== null) {
      this.end('connection_lost');
    }
  }

  setMuted(isMuted: boolean): void {
    if (isMuted) {
      this.session?.mute({ audio: true });
    } else {
      this.session?.unmute({ audio: true });
    }
  }

  end(reason: CallEndReason): void {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    clearTimeout(this.timer);
    if (this.session?.isEnded() === false) {
      this.session.terminate(this.session.isEstablished() ? {} : BUSY_HERE);
    }
    this.media.setTone(null);
    if (this.microphone !== null) {
      this.media.closeMicrophone(this.microphone);
    }
    this.onEvent({ type: 'ended', reason });
  }

  private runWithMicrophone(connect: (microphone: MediaStream) => void | Promise<void>): void {
    this.media
      .openMicrophone()
      .then((microphone) => {
        // The call can end while the permission dialog is open.
        if (this.hasEnded) {
          return this.media.closeMicrophone(microphone);
        }
        this.microphone = microphone;
        return connect(microphone);
      })
      .catch((error: unknown) => {
        const isDenied = getErrorCode(error) === 'microphone_denied';
        if (!isDenied) {
          logError('Connecting the call failed', error);
        }
        this.end(isDenied ? 'microphone_denied' : 'failed');
      });
  }
}
