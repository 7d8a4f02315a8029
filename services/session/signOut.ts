import { clearDeviceData } from './clearDeviceData';
import { readDeviceTokenId, requestTokenDeletion } from '../device/push/deviceTokens';
import type { Services } from '../Services';

/** Waits for no request, so it works offline. Auth ends the sync before the data is removed. */
export async function signOut(services: Services): Promise<void> {
  const tokenId = await readDeviceTokenId(services.cache);
  if (tokenId !== null) {
    // The request must start while there is still a user whose ID token it can carry.
    requestTokenDeletion(services.functions, tokenId);
  }
  await services.auth.signOut();
  await clearDeviceData(services);
}
