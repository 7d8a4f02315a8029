import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import type { SipCredential } from '@/domain/callables/calls';
import { getErrorCode } from '@/domain/errors';
import { logError } from '@/lib/logError';
import { getBackoffMs, sleep } from '@/lib/timers';

import type { CallRegistration } from './callPort';

/** Fetches a credential now and at half of each one's lifetime, until the registration's signal aborts. */
export async function renewCredential(
  { fetchCredential, signal }: CallRegistration,
  onCredential: (credential: SipCredential) => void,
): Promise<void> {
  let retryCount = 0;
  while (!signal.aborted) {
    let delayMs = getBackoffMs(retryCount);
    try {
      const credential = await fetchCredential();
      if (signal.aborted) {
        return;
      }
      onCredential(credential);
      retryCount = 0;
      delayMs = secondsToMilliseconds(credential.lifetimeSec) / 2;
    } catch (error) {
      if (getErrorCode(error) === 'unexpected') {
        logError('Renewing the SIP credential failed', error);
      }
      retryCount += 1;
    }
    await sleep(delayMs, signal);
  }
}
