import { UA, WebSocketInterface } from 'jssip';
import type { RTCSessionEvent } from 'jssip/lib/UA';

import type { SipCredential } from '@/domain/callables/calls';

import type { CallMedia } from './callMedia';
import type { CallPort, CallRegistration } from './callPort';
import { renewCredential } from './renewCredential';
import { BUSY_HERE, SipCall } from './SipCall';

function updateCredential(userAgent: UA, { username, password }: SipCredential): void {
  // JsSIP keeps the previous password's digest and prefers it. Setting `ha1` also clears the password.
  userAgent.set('ha1', '');
  userAgent.set('authorization_user', username);
  userAgent.set('password', password);
  userAgent.register();
}

/** Calls through the SIP gateway. It needs the WebRTC globals, and takes all other audio functions from `media`. */
export class SipCallPort implements CallPort {
  private readonly media: CallMedia;
  private registration: CallRegistration | null = null;
  private userAgent: UA | null = null;
  private call: SipCall | null = null;
  private onRegistered: ((userAgent: UA) => void) | null = null;

  constructor(media: CallMedia) {
    this.media = media;
  }

  register(registration: CallRegistration): void {
    this.registration = registration;
    registration.signal.addEventListener('abort', () => {
      this.hangUp();
      this.userAgent?.stop();
      this.userAgent = null;
    });
    void renewCredential(registration, (credential) => {
      if (this.userAgent === null) {
        this.userAgent = this.startUserAgent(credential);
      } else {
        updateCredential(this.userAgent, credential);
      }
    });
  }

  dial(number: string): void {
    this.startCall().dial(number, () => this.waitForRegistration());
  }

  answer(): void {
    this.call?.answer();
  }

  hangUp(): void {
    this.call?.end('hung_up');
  }

  setMuted(isMuted: boolean): void {
    this.call?.setMuted(isMuted);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.media.setSpeakerOn(isSpeakerOn);
  }

  private startCall(): SipCall {
    this.call = new SipCall(this.media, (event) => this.registration?.onEvent(event));
    return this.call;
  }

  private waitForRegistration(): Promise<UA> {
    if (this.userAgent?.isRegistered()) {
      return Promise.resolve(this.userAgent);
    }
    return new Promise((resolve) => {
      this.onRegistered = resolve;
    });
  }

  private startUserAgent({ websocketUrl, uri, username, password }: SipCredential): UA {
    const userAgent = new UA({
      sockets: [new WebSocketInterface(websocketUrl)],
      uri,
      authorization_user: username,
      password,
      // Android pauses JavaScript timers in the background, so the app could not refresh a session.
      session_timers: false,
    });
    userAgent.on('registered', () => this.onRegistered?.(userAgent));
    userAgent.on('newRTCSession', (event: RTCSessionEvent) => this.handleSession(event));
    userAgent.on('disconnected', () => {
      // A stopped user agent closes its socket up to two seconds later.
      if (userAgent === this.userAgent) {
        this.call?.handleDisconnect();
      }
    });
    userAgent.start();
    return userAgent;
  }

  private handleSession({ session, request }: RTCSessionEvent): void {
    const callId = request.getHeader('Call-ID');
    const direction: string = session.direction;
    if (direction === 'outgoing') {
      this.call?.attachSession(session, callId);
    } else if (this.call?.hasEnded === false) {
      session.terminate(BUSY_HERE);
    } else {
      const call = this.startCall();
      call.attachSession(session, callId);
      call.ring(session.remote_identity.uri.user);
    }
  }
}
