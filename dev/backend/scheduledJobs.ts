import { setTimeout as sleep } from 'node:timers/promises';

import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { FUNCTIONS_URL } from './addresses';

/** The mailbox is polled more often than in production, so that a test mail arrives at once. */
const JOB_INTERVALS_SEC = {
  pollMailboxes: 3,
  recoverStalledSends: 60,
  recoverStalledCalls: 60,
  retryMediaDownloads: 60,
  recoverWhatsappChannels: 60,
  pollWhatsappTemplates: 300,
  expireInvites: 3600,
  purgeDeletedContacts: 3600,
  purgeUnusedUploads: 3600,
};

/** The emulator has no scheduler, but it runs a scheduled function on request. */
export async function runScheduledJob(functionName: string): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/${functionName}-0`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`Scheduled job ${functionName} answered HTTP ${response.status}`);
  }
}

async function repeatJob(functionName: string, intervalSec: number): Promise<never> {
  for (;;) {
    await sleep(secondsToMilliseconds(intervalSec));
    await runScheduledJob(functionName).catch((error: unknown) =>
      console.error(`${functionName}: ${String(error)}`),
    );
  }
}

export function startScheduledJobs(): void {
  for (const [functionName, intervalSec] of Object.entries(JOB_INTERVALS_SEC)) {
    void repeatJob(functionName, intervalSec);
  }
}
