import { clearDeviceData } from './clearDeviceData';
import type { Services } from '../Services';

/** Works offline. Auth goes first, which stops the sync before its data is removed. */
export async function signOut(services: Services): Promise<void> {
  await services.auth.signOut();
  await clearDeviceData(services);
}
