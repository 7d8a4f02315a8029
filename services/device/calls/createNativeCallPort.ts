import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { MediaStream as NativeMediaStream, registerGlobals } from 'react-native-webrtc';
import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import { callForegroundService } from '@/modules/call-foreground-service';

import type { CallMedia } from './callMedia';
import type { CallPort } from './callPort';
import { SipCallPort } from './SipCallPort';

const RING_DURATION_SEC = 60;
/** Alternating pauses and vibrations of one second. */
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: RING_DURATION_SEC }, () => 1000)];

/** Null restores the default route, such as a headset, which the typings omit. False forces the earpiece. */
const speakerControl: { setForceSpeakerphoneOn(flag: boolean | null): void } = InCallManager;

const permissionErrorSchema = z.object({ name: z.literal('SecurityError') });

async function requestMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    const isDenied = permissionErrorSchema.safeParse(error).success;
    throw isDenied ? new AppError('microphone_denied', 'Microphone permission is denied') : error;
  }
}

/** From Android 12, a Bluetooth headset needs this permission. A call works without it. */
async function requestHeadsetAccess(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= 31) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
}

const nativeMedia: CallMedia = {
  async openMicrophone() {
    const stream = await requestMicrophone();
    await requestHeadsetAccess();
    InCallManager.start({ media: 'audio' });
    callForegroundService
      ?.start(i18n.t('calls.notification.title'), i18n.t('calls.notification.text'))
      .catch((error: unknown) => logError('Starting the call foreground service failed', error));
    return stream;
  },

  closeMicrophone(stream) {
    if (stream instanceof NativeMediaStream) {
      stream.release();
    }
    InCallManager.stop();
    callForegroundService
      ?.stop()
      .catch((error: unknown) => logError('Stopping the call foreground service failed', error));
  },

  setTone(tone) {
    InCallManager.stopRingtone();
    InCallManager.stopRingback();
    if (tone === 'ringtone') {
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_DURATION_SEC);
    } else if (tone === 'ringback') {
      // On iOS, `_DTMF_` and `_DEFAULT_` play the Marimba ringtone.
      InCallManager.startRingback('_BUNDLE_');
    }
  },

  setSpeakerOn: (isSpeakerOn) => speakerControl.setForceSpeakerphoneOn(isSpeakerOn || null),
};

export function createNativeCallPort(): CallPort {
  registerGlobals();
  return new SipCallPort(nativeMedia);
}
