import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';

import { waitUntil } from '../waitUntil';

/** A server process for the length of one test. */
export function startDaemon(command: string[], environment: object = {}) {
  // The parent-death signal also ends it when the test runner is killed.
  const child = spawn('setpriv', ['--pdeathsig', 'TERM', ...command], {
    env: { ...process.env, ...environment },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closing = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    getOutput: () => output,

    /** Repeats `connect` until its socket emits `readyEvent`. Rejects as soon as the process has exited. */
    async waitForSocket(connect: () => Socket, readyEvent: string): Promise<Socket> {
      const readySocket = await waitUntil(async () => {
        if (child.stderr.closed) {
          return null;
        }
        const socket = connect();
        await once(socket, readyEvent);
        return socket;
      });
      if (readySocket === null) {
        throw new Error(`${command[0]} exited during startup:\n${output}`);
      }
      return readySocket;
    },

    /** Kills the whole process group. A graceful end would wait for peers that may be gone. */
    async stop() {
      if (child.pid !== undefined && !child.stdout.closed) {
        process.kill(-child.pid, 'SIGKILL');
      }
      await closing;
    },
  };
}
