const { withInfoPlist } = require('expo/config-plugins');

const DEFAULT_CAMERA_USAGE = 'Allow $(PRODUCT_NAME) to access your camera';

/** Removes the camera text that the WebRTC plugin adds for video calls. A text of the app's own stays. */
module.exports = function withoutDefaultCameraUsage(appConfig) {
  return withInfoPlist(appConfig, (config) => {
    if (config.modResults.NSCameraUsageDescription === DEFAULT_CAMERA_USAGE) {
      delete config.modResults.NSCameraUsageDescription;
    }
    return config;
  });
};
