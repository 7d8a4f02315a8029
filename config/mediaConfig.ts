import type { ExpoConfig } from 'expo/config';

export const MEDIA_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['expo-notifications', { defaultChannel: 'message' }],
  [
    'expo-image-picker',
    {
      photosPermission: 'Tresen uses your photos when you attach one to a reply.',
      cameraPermission: 'Tresen uses the camera when you take a photo for a reply.',
    },
  ],
  ['expo-audio', { enableBackgroundPlayback: false }],
];

/** These must not be in `android.blockedPermissions`: expo-image-picker opens no camera without them. */
export const MEDIA_ANDROID_PERMISSIONS = ['android.permission.CAMERA'];

/** For `ios.infoPlist`: "Save Image" in the share sheet needs this text. */
export const MEDIA_IOS_INFO_PLIST = {
  NSPhotoLibraryAddUsageDescription: 'Tresen saves a photo to your library when you ask it to.',
};
