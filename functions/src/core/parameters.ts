import { defineSecret, defineString } from 'firebase-functions/params';

export const REGION = defineString('REGION', {
  default: 'europe-west3',
  description: 'Region of all functions. Choose the region of the Firestore database.',
});

export const CHANNEL_SECRET_KEY = defineSecret('CHANNEL_SECRET_KEY');
