import { defineString } from 'firebase-functions/params';

export const WHATSAPP_API_URL = defineString('WHATSAPP_API_URL', {
  default: 'https://graph.facebook.com/v26.0',
  description: 'Base URL of the Graph API, including its version.',
});

export const PUBLIC_FUNCTIONS_URL = defineString('PUBLIC_FUNCTIONS_URL', {
  description:
    'Base URL at which WhatsApp reaches the functions: https://REGION-PROJECT.cloudfunctions.net',
});
