import type { CallPort, CallPortEvent, CallRegistration } from '@/services/device/calls/callPort';

/** Records what the app asks for. The test plays the gateway through `emitEvent`. */
class TestCallPort implements CallPort {
  dialedNumbers: string[] = [];
  answerCount = 0;
  hangUpCount = 0;
  isMuted = false;
  isSpeakerOn = false;
  private registration: CallRegistration | null = null;

  get isRegistered() {
    return this.registration?.signal.aborted === false;
  }

  emitEvent(event: CallPortEvent) {
    this.registration?.onEvent(event);
  }

  register(registration: CallRegistration) {
    this.registration = registration;
  }

  dial(number: string) {
    this.dialedNumbers.push(number);
  }

  answer() {
    this.answerCount += 1;
  }

  hangUp() {
    this.hangUpCount += 1;
    this.emitEvent({ type: 'ended', reason: 'hung_up' });
  }

  setMuted(isMuted: boolean) {
    this.isMuted = isMuted;
  }

  setSpeakerOn(isSpeakerOn: boolean) {
    this.isSpeakerOn = isSpeakerOn;
  }
}

export function createTestCallPort() {
  return new TestCallPort();
}
