import type { CallableContract } from '@/domain/callables/contract';
import type { z } from 'zod';

import {
  accountContracts,
  registerAccountContract,
  type ChatMessage,
  type ProviderTemplate,
  type WhatsappAccount,
} from './controlContracts';
import { getLoopbackUrl } from '../../backend/addresses';

/** An account, or a channel's `whatsappSettings`. */
type AccountReference = Pick<WhatsappAccount, 'accountId'>;

async function requestControl<T>(
  path: string,
  options: unknown,
  responseSchema: z.ZodType<T>,
): Promise<T> {
  const response = await fetch(`${getLoopbackUrl('whatsapp')}/control/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(options),
  });
  if (!response.ok) {
    throw new Error(`WhatsApp simulator refused ${path}: ${await response.text()}`);
  }
  return responseSchema.parse(await response.json());
}

function createOperation<RequestSchema extends z.ZodType, Result>({
  name,
  responseSchema,
}: CallableContract<RequestSchema, z.ZodType<Result>>) {
  return ({ accountId }: AccountReference, options: z.input<RequestSchema>): Promise<Result> =>
    requestControl(`${name}/${accountId}`, options, responseSchema);
}

function registerAccount(
  options: z.input<typeof registerAccountContract.requestSchema> = {},
): Promise<WhatsappAccount> {
  const { name, responseSchema } = registerAccountContract;
  return requestControl(name, options, responseSchema);
}

function listMessages(account: AccountReference): Promise<ChatMessage[]> {
  return createOperation(accountContracts.listMessages)(account, {});
}

async function listSentMessages(account: AccountReference): Promise<ChatMessage[]> {
  return (await listMessages(account)).filter((message) => message.direction === 'outbound');
}

function listTemplates(account: AccountReference): Promise<ProviderTemplate[]> {
  return createOperation(accountContracts.listTemplates)(account, {});
}

/**
 * The client of the simulator's control API. `controlContracts.ts` lists each operation's options.
 * An operation that sends a webhook resolves after the product has answered it.
 */
export const whatsappSimulator = {
  /** Returns the values that an admin enters in the setup form. */
  registerAccount,
  updateAccount: createOperation(accountContracts.updateAccount),
  /** What "Verify and save" does in Meta's app dashboard. */
  verifyWebhook: createOperation(accountContracts.verifyWebhook),
  sendAsCustomer: createOperation(accountContracts.sendAsCustomer),
  /** Both directions, in order of arrival. */
  listMessages,
  /** One element per send request that WhatsApp accepted. */
  listSentMessages,
  getFile: createOperation(accountContracts.getFile),
  emitStatus: createOperation(accountContracts.emitStatus),
  injectFault: createOperation(accountContracts.injectFault),
  /** Adds a template as if it had been made in WhatsApp Manager. */
  addTemplate: createOperation(accountContracts.addTemplate),
  listTemplates,
  reviewTemplate: createOperation(accountContracts.reviewTemplate),
};
