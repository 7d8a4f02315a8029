import { randomUUID } from 'node:crypto';

import { pushSimulator } from '@/dev/simulators/push/pushSimulator';
import type { DeviceToken } from '@/domain/models/push';
import { getDeviceTokens } from '@/functions/src/push/deviceTokens';

import { listDocuments } from './records';
import { waitUntil } from '../waitUntil';

/** Stores a device token for `agent` as the app does, and returns it. */
export async function registerDevice(agent: { id: string }, fields: Partial<DeviceToken> = {}) {
  const device: DeviceToken = { token: randomUUID(), platform: 'ios', ...fields };
  await getDeviceTokens(agent.id).doc(device.token).set(device);
  return device.token;
}

export async function listTokens(agent: { id: string }) {
  return (await listDocuments(getDeviceTokens(agent.id))).map((device) => device.token);
}

export async function listPushTexts(token: string) {
  return (await pushSimulator.listDeliveries(token)).map((delivery) => delivery.text);
}

/** Resolves with the first notification to `token` whose text matches `pattern`. */
export function waitForPush(token: string, pattern = /./) {
  return waitUntil(async () => {
    const deliveries = await pushSimulator.listDeliveries(token);
    const delivery = deliveries.find(({ text }) => pattern.test(text));
    if (delivery === undefined) {
      throw new Error(`No notification matching ${pattern} among ${JSON.stringify(deliveries)}`);
    }
    return delivery;
  });
}
