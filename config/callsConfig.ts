import type { ExpoConfig } from 'expo/config';

export const CALL_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // Plugins edit Info.plist in reverse order, so this one sees the result of the next.
  './config/withoutDefaultCameraUsage',
  [
    '@config-plugins/react-native-webrtc',
    { microphonePermission: 'Tresen uses the microphone for calls with your customers.' },
  ],
];

/** The WebRTC plugin and modules/call-foreground-service declare the others. */
export const CALL_ANDROID_PERMISSIONS = ['android.permission.VIBRATE'];

/** The WebRTC plugin adds these for video calls. */
export const CALL_BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** For `UIBackgroundModes`: a call keeps its audio while another app is in front. */
export const CALL_IOS_BACKGROUND_MODES = ['audio'];
