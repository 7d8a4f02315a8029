import { z } from 'zod';

import { deliveredPushSchema, type DeliveredPush } from './deliveredPush';
import { getLoopbackUrl } from '../../backend/addresses';

async function requestDevice(method: string, token: string): Promise<unknown> {
  const url = `${getLoopbackUrl('push')}/control/devices/${encodeURIComponent(token)}`;
  const response = await fetch(url, { method });
  if (!response.ok) {
    throw new Error(`Push simulator answered ${method} with HTTP ${response.status}`);
  }
  return response.json();
}

/** The client of the simulator's control API. */
export const pushSimulator = {
  /** What the device with `token` has received, oldest first. */
  async listDeliveries(token: string): Promise<DeliveredPush[]> {
    return z.array(deliveredPushSchema).parse(await requestDevice('GET', token));
  },
  /** Makes the push service refuse `token`, as after the app was uninstalled. */
  async unregisterToken(token: string): Promise<void> {
    await requestDevice('DELETE', token);
  },
};
