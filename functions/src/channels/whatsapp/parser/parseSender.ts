import { isProviderUserId, normalizeProviderNumber } from '@/domain/rules/addresses';
import { z } from 'zod';

import { createOptionalField, optionalTextField, textField } from './fields';
import type { WhatsappSender } from './webhookEvents';

const MAX_PROFILE_NAME_LENGTH = 256;
const NUMBER_PATTERN = /^\+?\d{1,20}$/;

const profileNameField = createOptionalField(
  textField.pipe(z.string().max(MAX_PROFILE_NAME_LENGTH)),
);

export const profileSchema = z.object({
  wa_id: optionalTextField,
  user_id: optionalTextField,
  profile: createOptionalField(z.object({ name: profileNameField, username: profileNameField })),
});

/** An element of a change's `contacts`. */
export type Profile = z.infer<typeof profileSchema>;

function isNumber(id: string): boolean {
  return NUMBER_PATTERN.test(id);
}

function listValidIds(ids: (string | null | undefined)[]): string[] {
  return ids.flatMap((id) => id ?? []).filter((id) => isNumber(id) || isProviderUserId(id));
}

/** One change can hold several customers. An item that names none belongs to the only one. */
function findProfile(ids: string[], profiles: Profile[]): Profile | undefined {
  if (ids.length === 0 && profiles.length === 1) {
    return profiles[0];
  }
  return profiles.find(({ wa_id, user_id }) => ids.some((id) => id === wa_id || id === user_id));
}

/** `itemIds` are the numbers and user ids that an item names. Returns null if no id is known. */
export function parseSender(
  itemIds: (string | null)[],
  profiles: Profile[],
): WhatsappSender | null {
  const match = findProfile(listValidIds(itemIds), profiles);
  const ids = listValidIds([...itemIds, match?.wa_id, match?.user_id]);
  if (ids.length === 0) {
    return null;
  }
  const reportedNumber = ids.find(isNumber)?.replace(/^\+?/, '+') ?? null;
  const address = reportedNumber === null ? null : normalizeProviderNumber(reportedNumber);
  return {
    channel: 'whatsapp',
    address,
    providerAddress: reportedNumber === address ? null : reportedNumber,
    providerUserId: ids.find(isProviderUserId) ?? null,
    profileName: match?.profile?.name ?? match?.profile?.username ?? null,
    isVerified: true,
  };
}
