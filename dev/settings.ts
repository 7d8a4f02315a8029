/** Settings that the dev entry and the dev scripts share. */

export const PROJECT_ID = 'demo-tresen';
export const REGION = 'europe-west3';
export const DEFAULT_APP_PORT = 7400;

const PORT_NAMES = [
  'app',
  'customerPage',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'metadata',
  'testBackend',
  'whatsapp',
  'smtp',
  'imap',
  'mailControl',
  'phone',
  'push',
  'sipWebsocket',
] as const;

export type PortName = (typeof PORT_NAMES)[number];

export const BACKEND_PORT_NAMES = PORT_NAMES.filter((name) => name !== 'app');

/** All ports follow the app's, so the dev entry finds them from the address it was loaded from. */
export function derivePort(appPort: number, name: PortName): number {
  return appPort + PORT_NAMES.indexOf(name);
}

/** A simulated call with this customer ends as if the microphone permission were denied. */
export const MICROPHONE_DENIED_NUMBER = '+4915100000403';

/** With this query parameter, the preview acts as if the camera and notifications were denied. */
export const DENY_PERMISSIONS_PARAMETER = 'denyPermissions';
