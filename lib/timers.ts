const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export function getBackoffMs(retryCount: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function sleep(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishSleep, delayMs);
    signal.addEventListener('abort', finishSleep);

    function finishSleep(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishSleep);
      resolve();
    }
  });
}
