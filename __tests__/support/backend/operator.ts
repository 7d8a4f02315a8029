import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '@/dev/backend/addresses';
import { LOCAL_ENVIRONMENT } from '@/dev/backend/environment';

/** Runs `operator/<commandName>.ts` against the emulators. Rejects with `code` and `stderr`. */
export function runOperatorCommand(commandName: string, options: Record<string, string>) {
  const commandArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return promisify(execFile)(
    process.execPath,
    ['--import=tsx', `operator/${commandName}.ts`, ...commandArguments],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...LOCAL_ENVIRONMENT, TZ: 'Europe/Berlin' } },
  );
}
