import path from 'node:path';

import { PROJECT_ID, REGION } from '../settings';
import {
  CACHE_DIRECTORY,
  EMULATOR_HOST,
  FUNCTIONS_URL,
  getLoopbackUrl,
  getPort,
  LOOPBACK_HOST,
} from './addresses';

export const TLS_CERTIFICATE_PATH = path.join(CACHE_DIRECTORY, 'loopback-certificate.pem');
export const TLS_KEY_PATH = path.join(CACHE_DIRECTORY, 'loopback-key.pem');

/** The functions' parameters. Every provider address points at a simulator. */
export const FUNCTION_PARAMETERS = {
  REGION,
  PUBLIC_FUNCTIONS_URL: FUNCTIONS_URL,
  WHATSAPP_API_URL: `${getLoopbackUrl('whatsapp')}/v26.0`,
  ALLOWED_PRIVATE_MAIL_HOSTS: LOOPBACK_HOST,
  PUSH_GATEWAY_URL: getLoopbackUrl('push'),
  IOS_BUNDLE_ID: 'app.tresen.inbox',
  SIP_WEBSOCKET_URL: `wss://${LOOPBACK_HOST}:${getPort('sipWebsocket')}`,
  SIP_REALM: 'sip.tresen.test',
};

export const FUNCTION_SECRETS = {
  CHANNEL_SECRET_KEY: Buffer.alloc(32, 'dev-key').toString('base64'),
  CALL_EVENT_SECRET: 'dev-call-event-secret',
  SIP_CREDENTIAL_SECRET: 'dev-sip-credential-secret',
  PUSH_GATEWAY_TOKEN: 'dev-push-gateway-token',
};

const metadataAddress = `${LOOPBACK_HOST}:${getPort('metadata')}`;

/** The environment of every local process that loads firebase-admin or the functions' code. */
export const LOCAL_ENVIRONMENT = {
  ...FUNCTION_PARAMETERS,
  ...FUNCTION_SECRETS,
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${getPort('firestore')}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${getPort('auth')}`,
  // Without these three, Google's client libraries contact the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: metadataAddress,
  GCE_METADATA_IP: metadataAddress,
  // The mail clients require TLS. Child processes trust the simulators' certificate through this.
  NODE_EXTRA_CA_CERTS: TLS_CERTIFICATE_PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise the dev server downloads a debugger and announces itself in the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};
