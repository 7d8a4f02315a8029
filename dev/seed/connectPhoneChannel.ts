import { randomInt } from 'node:crypto';

import { assignNumber, savePhoneChannel } from '@/functions/src/channels/phone/phoneNumbers';

/** A number belongs to one workspace, so each test needs its own. */
export function generateShopNumber(): string {
  return `+4930${randomInt(1e9, 1e10)}`;
}

/** Assigns `number` to the workspace, connects its phone channel and returns the number. */
export async function connectPhoneChannel(
  workspaceId: string,
  number = generateShopNumber(),
): Promise<string> {
  await assignNumber(workspaceId, number);
  await savePhoneChannel(workspaceId, number);
  return number;
}
