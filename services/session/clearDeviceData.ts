import { logError } from '@/lib/logError';

import { deleteAllFiles } from '../attachments/localFiles';
import { clearTables, TABLES } from '../cache/cache';
import type { Services } from '../Services';

/** Not awaited: on Android it is a network request. */
export function unregisterPush(services: Services): void {
  services.push.unregister().catch((error) => logError('Push unregistration failed', error));
}

/** Removes everything that the device holds of a workspace, unsent messages and drafts included. */
export async function clearDeviceData(services: Services): Promise<void> {
  unregisterPush(services);
  await clearTables(services.cache, TABLES);
  await deleteAllFiles(services.files);
}
