export { claimDeviceToken, deleteDeviceToken } from './deviceTokens';
export { pushRingingCall, pushUnreadEntry } from './pushTriggers';
