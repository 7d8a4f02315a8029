// Runs in Chromium: the app's own SIP code on the browser's WebRTC.
import type { SipCredential } from '@/domain/callables/calls';
import { AppError } from '@/domain/errors';
import type { CallPortEvent } from '@/services/device/calls/callPort';
import { SipCallPort } from '@/services/device/calls/SipCallPort';

const audioContext = new AudioContext();
const analyser = audioContext.createAnalyser();

// React Native plays a received track by itself. A browser needs an audio element for that.
window.RTCPeerConnection = class extends RTCPeerConnection {
  constructor(configuration?: RTCConfiguration) {
    super(configuration);
    this.addEventListener('track', ({ track }) => {
      const stream = new MediaStream([track]);
      Object.assign(new Audio(), { srcObject: stream, autoplay: true });
      audioContext.createMediaStreamSource(stream).connect(analyser);
    });
  }
};

const device = {
  events: new Array<CallPortEvent>(),
  hasMicrophonePermission: true,
  openMicrophoneCount: 0,

  port: new SipCallPort({
    async openMicrophone() {
      if (!device.hasMicrophonePermission) {
        throw new AppError('microphone_denied', 'hasMicrophonePermission is false');
      }
      device.openMicrophoneCount += 1;
      // Voice processing would remove a steady tone.
      const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
      return navigator.mediaDevices.getUserMedia({ audio });
    },
    closeMicrophone(stream) {
      device.openMicrophoneCount -= 1;
      stream.getTracks().forEach((track) => track.stop());
    },
    setTone: () => undefined,
    setSpeakerOn: () => undefined,
  }),

  readReceivedAudio() {
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return { samples: [...samples], sampleRate: audioContext.sampleRate };
  },
};

declare global {
  interface Window {
    device: typeof device;
    fetchCredential: () => Promise<SipCredential>;
  }
}

window.device = device;
device.port.register({
  fetchCredential: window.fetchCredential,
  onEvent: (event) => device.events.push(event),
  signal: new AbortController().signal,
});
