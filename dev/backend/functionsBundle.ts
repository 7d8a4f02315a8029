import { watch } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './addresses';
import { runProcess } from './processes';

const SOURCE_DIRECTORIES = ['functions/src', 'domain'];
const REBUILD_DELAY_MS = 500;

export function buildFunctions(): Promise<void> {
  return runProcess('npm', ['run', '--silent', 'build:functions']);
}

/** The Functions emulator reloads whenever the bundle changes. */
export function rebuildFunctionsOnChange(): void {
  let rebuildTimer: NodeJS.Timeout | undefined;
  for (const directory of SOURCE_DIRECTORIES) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true }, () => {
      clearTimeout(rebuildTimer);
      rebuildTimer = setTimeout(() => void buildFunctions().catch(console.error), REBUILD_DELAY_MS);
    }).on('error', console.error);
  }
}
