import type { Cache, Table } from '../cache/cache';

/**
 * Runs `task` now and after each change to `table`, until `signal` aborts. Changes during a run
 * cause one further run.
 */
export async function runOnCacheChange(
  { cache, signal }: { cache: Cache; signal: AbortSignal },
  table: Table,
  task: () => Promise<void>,
): Promise<void> {
  let resolveNextChange: (() => void) | undefined;
  const unsubscribe = cache.subscribe((changedTables) => {
    if (changedTables.includes(table)) {
      resolveNextChange?.();
    }
  });
  signal.addEventListener('abort', () => resolveNextChange?.());

  try {
    while (!signal.aborted) {
      const nextChange = new Promise<void>((resolve) => {
        resolveNextChange = resolve;
      });
      await task();
      await nextChange;
    }
  } finally {
    unsubscribe();
  }
}
