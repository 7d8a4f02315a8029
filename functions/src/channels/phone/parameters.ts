import { defineSecret, defineString } from 'firebase-functions/params';

export const CALL_EVENT_SECRET = defineSecret('CALL_EVENT_SECRET');
export const SIP_CREDENTIAL_SECRET = defineSecret('SIP_CREDENTIAL_SECRET');

export const SIP_WEBSOCKET_URL = defineString('SIP_WEBSOCKET_URL', {
  description:
    'Address at which the app reaches the SIP gateway, such as wss://sip.example.com:8443.',
});

export const SIP_REALM = defineString('SIP_REALM', {
  description: "The gateway's SIP_REALM setting, such as sip.example.com.",
});
