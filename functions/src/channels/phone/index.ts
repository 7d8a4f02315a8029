export { callWebhook } from './callWebhook';
export { connectPhone } from './connectPhone';
export { issueSipCredential } from './issueSipCredential';
export { logCall } from './logCall';
export { recoverStalledCalls } from './recoverStalledCalls';
