import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import express from 'express';

import { EMULATOR_HOST, getPort, LOOPBACK_HOST, ROOT_DIRECTORY } from './addresses';
import { runProcess, startProcess } from './processes';
import { startHttpServer } from './servers';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Serves the dev entry with hot reloading, to the browser and to a development build. */
export function startExpoServer(): ChildProcess {
  const hostFlag = EMULATOR_HOST === LOOPBACK_HOST ? '--localhost' : '--lan';
  return startProcess('expo', ['start', '--dev-client', hostFlag, `--port=${getPort('app')}`], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, NODE_OPTIONS: '--dns-result-order=ipv4first' },
  });
}

/** Serves a production export of the dev entry, which loads faster and the same way every time. */
export async function startStaticPreview(): Promise<void> {
  await runProcess(
    'expo',
    ['export', '--platform=web', '--no-minify', `--output-dir=${EXPORT_DIRECTORY}`],
    {
      cwd: DEV_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const server = express()
    .use(express.static(EXPORT_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  await startHttpServer('app', server);
}
