import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './addresses';

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

/** Starts a child process that ends with this script. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  child.once('error', () => runningProcesses.delete(child));
  return child;
}

export function waitForSuccess(child: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode, signal) => {
      if (exitCode === 0) {
        resolve();
      } else {
        reject(new Error(`${child.spawnfile} exited with ${exitCode ?? signal}`));
      }
    });
  });
}

export function runProcess(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  return waitForSuccess(startProcess(command, args, options));
}

async function stopProcessesAndExit(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  await Promise.all(
    [...runningProcesses].map((child) => {
      child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Runs a script. When it ends, fails or is interrupted, every process that it started is stopped. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopProcessesAndExit(130));
  }
  main().then(
    () => stopProcessesAndExit(0),
    (error: unknown) => {
      if (!isExiting) {
        console.error(error instanceof Error ? error.message : error);
      }
      return stopProcessesAndExit(1);
    },
  );
}
