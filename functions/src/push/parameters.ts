import { defineSecret, defineString } from 'firebase-functions/params';

export const PUSH_GATEWAY_URL = defineString('PUSH_GATEWAY_URL', {
  default: '',
  description: 'Base URL of the Gorush gateway. Leave it empty to send no notifications.',
});

export const PUSH_GATEWAY_TOKEN = defineSecret('PUSH_GATEWAY_TOKEN');

export const IOS_BUNDLE_ID = defineString('IOS_BUNDLE_ID', {
  default: 'app.tresen.inbox',
  description: 'Bundle identifier of the iOS app, which APNs requires as the topic.',
});
