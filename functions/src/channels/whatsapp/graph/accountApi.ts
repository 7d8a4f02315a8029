import type { WhatsappConnection } from '@/domain/callables/whatsappChannel';
import { z } from 'zod';

import { requestGraph, successResponseSchema } from './graphClient';
import { signWithAppSecret } from '../signatures';

const REQUIRED_PERMISSIONS = ['whatsapp_business_messaging', 'whatsapp_business_management'];

const permissionsSchema = z.object({
  data: z.array(z.object({ permission: z.string(), status: z.string() })),
});

const phoneNumbersSchema = z.object({
  data: z.array(z.object({ id: z.string(), display_phone_number: z.string() })),
});

const numberHealthSchema = z
  .object({
    status: z.string(),
    health_status: z.object({ can_send_message: z.string() }).optional(),
  })
  .transform(({ status, health_status }) => ({
    isRegistered: status === 'CONNECTED',
    isBlocked: health_status?.can_send_message === 'BLOCKED',
  }));

/** The proof makes Meta refuse the request unless `appSecret` belongs to the token's app. */
export async function fetchMissingPermissions(connection: WhatsappConnection): Promise<string[]> {
  const { data: grants } = await requestGraph(connection, {
    method: 'GET',
    pathSegments: ['me', 'permissions'],
    query: { appsecret_proof: signWithAppSecret(connection.accessToken, connection.appSecret) },
    responseSchema: permissionsSchema,
  });
  return REQUIRED_PERMISSIONS.filter(
    (required) =>
      !grants.some(({ permission, status }) => permission === required && status === 'granted'),
  );
}

/** The number as Meta displays it, or null if the account does not hold `phoneNumberId`. */
export async function fetchPhoneNumber(connection: WhatsappConnection): Promise<string | null> {
  const { data: phoneNumbers } = await requestGraph(connection, {
    method: 'GET',
    pathSegments: [connection.accountId, 'phone_numbers'],
    query: { fields: 'id,display_phone_number', limit: '200' },
    responseSchema: phoneNumbersSchema,
  });
  return (
    phoneNumbers.find(({ id }) => id === connection.phoneNumberId)?.display_phone_number ?? null
  );
}

export function fetchNumberHealth(
  connection: WhatsappConnection,
): Promise<z.infer<typeof numberHealthSchema>> {
  return requestGraph(connection, {
    method: 'GET',
    pathSegments: [connection.phoneNumberId],
    query: { fields: 'status,health_status' },
    responseSchema: numberHealthSchema,
  });
}

/** Without this subscription, the account sends no webhooks to the token's app. */
export async function subscribeApp(connection: WhatsappConnection): Promise<void> {
  await requestGraph(connection, {
    method: 'POST',
    pathSegments: [connection.accountId, 'subscribed_apps'],
    responseSchema: successResponseSchema,
  });
}
