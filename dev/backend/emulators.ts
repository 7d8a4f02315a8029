import type { ChildProcess } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import firebaseConfig from '@/firebase.json';
import which from 'which';

import { PROJECT_ID } from '../settings';
import {
  CACHE_DIRECTORY,
  EMULATOR_HOST,
  FIRESTORE_EMULATOR_URL,
  getPort,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
} from './addresses';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from './environment';
import { startProcess } from './processes';

export const EMULATOR_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

const CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firebase.emulators.json');
const PREREQUISITES = { java: 'Java 17 or later', firebase: 'The Firebase CLI (firebase-tools)' };

/** Functions that the emulator runs beside the product's. `source` is relative to the repository. */
export interface Codebase {
  codebase: string;
  source: string;
}

export function assertPrerequisites(): void {
  for (const [command, description] of Object.entries(PREREQUISITES)) {
    if (which.sync(command, { nothrow: true }) === null) {
      throw new Error(`${description} is required, but "${command}" is not on PATH.`);
    }
  }
}

function writeDotenvFile(fileName: string, values: Record<string, string>): Promise<void> {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${value}\n`);
  return writeFile(path.join(ROOT_DIRECTORY, 'functions', fileName), lines.join(''));
}

async function writeConfigFiles(extraCodebases: Codebase[]): Promise<void> {
  const emulators = {
    auth: { host: EMULATOR_HOST, port: getPort('auth') },
    firestore: {
      host: EMULATOR_HOST,
      port: getPort('firestore'),
      websocketPort: getPort('firestoreWebsocket'),
    },
    functions: { host: EMULATOR_HOST, port: getPort('functions') },
    hub: { host: LOOPBACK_HOST, port: getPort('hub') },
    logging: { host: LOOPBACK_HOST, port: getPort('logging') },
    eventarc: { host: LOOPBACK_HOST, port: getPort('eventarc') },
    tasks: { host: LOOPBACK_HOST, port: getPort('tasks') },
    ui: { enabled: false },
  };
  const functions = [{ codebase: 'default' }, ...extraCodebases].map((codebase) => ({
    ...firebaseConfig.functions,
    ...codebase,
  }));
  await writeFile(CONFIG_PATH, JSON.stringify({ ...firebaseConfig, functions, emulators }));
  await writeDotenvFile('.env.local', FUNCTION_PARAMETERS);
  await writeDotenvFile('.secret.local', FUNCTION_SECRETS);
}

/** Resolves once the Auth, Firestore and Functions emulators answer. */
export async function startEmulators(extraCodebases: Codebase[]): Promise<ChildProcess> {
  await writeConfigFiles(extraCodebases);
  // The CLI locates a running suite through a file in TMPDIR, so each set of ports has its own.
  const temporaryDirectory = path.join(tmpdir(), `tresen-${getPort('app')}`);
  await mkdir(temporaryDirectory, { recursive: true });

  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${CONFIG_PATH}`,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      // Ctrl-C must reach the CLI once: on a second signal it exits and leaves Java running.
      detached: true,
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        // The default starts one process per concurrent request.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        npm_config_offline: 'true',
      },
    },
  );
  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  emulators.stdout?.pipe(logStream, { end: false });
  emulators.stderr?.pipe(logStream, { end: false });

  return new Promise((resolve, reject) => {
    const startError = new Error(`The emulators did not start. See ${EMULATOR_LOG_PATH}.`);
    emulators.once('exit', () => reject(startError));
    emulators.stdout?.on('data', (chunk: Buffer) => {
      if (chunk.includes('Failed to load function definition')) {
        reject(startError);
      } else if (chunk.includes('All emulators ready')) {
        resolve(emulators);
      }
    });
  });
}

export async function clearFirestore(): Promise<void> {
  const url = `${FIRESTORE_EMULATOR_URL}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`Clearing the Firestore emulator answered HTTP ${response.status}`);
  }
}
