import { clearTables, TABLES } from '../cache/cache';
import type { Services } from '../Services';

/** Removes everything that the device holds of a workspace, unsent messages and drafts included. */
export async function clearDeviceData(services: Services): Promise<void> {
  await clearTables(services.cache, TABLES);
}
