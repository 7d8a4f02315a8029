import { FUNCTIONS_URL } from './addresses';

/** The emulator has no scheduler, but it runs a scheduled function on request. */
export async function runScheduledJob(functionName: string): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/${functionName}-0`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`Scheduled job ${functionName} answered HTTP ${response.status}`);
  }
}
