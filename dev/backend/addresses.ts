import path from 'node:path';

import { DEFAULT_APP_PORT, derivePort, PROJECT_ID, REGION, type PortName } from '../settings';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators listen here. A phone needs the computer's address in the local network. */
export const EMULATOR_HOST = process.env.TRESEN_HOST ?? LOOPBACK_HOST;

export function getPort(name: PortName): number {
  return derivePort(Number(process.env.TRESEN_PORT ?? DEFAULT_APP_PORT), name);
}

export function getLoopbackUrl(name: PortName): string {
  return `http://${LOOPBACK_HOST}:${getPort(name)}`;
}

export const APP_URL = `http://${EMULATOR_HOST}:${getPort('app')}`;
export const FUNCTIONS_URL = `http://${EMULATOR_HOST}:${getPort('functions')}/${PROJECT_ID}/${REGION}`;
export const FIRESTORE_EMULATOR_URL = `http://${EMULATOR_HOST}:${getPort('firestore')}/emulator/v1/projects/${PROJECT_ID}`;
