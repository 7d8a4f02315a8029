import { randomUUID } from 'node:crypto';

import type { Template } from '@/domain/models/template';
import { addConnection } from '@/functions/src/channels/whatsapp/addConnection';
import { getCallbackUrl } from '@/functions/src/channels/whatsapp/whatsappWebhook';
import { firestore } from '@/functions/src/core/firebaseAdmin';

import { buildTemplate } from './builders';
import { createTemplate } from './createWorkspace';
import type {
  WhatsappAccount,
  WhatsappAccountSettings,
} from '../simulators/whatsapp/controlContracts';
import { whatsappSimulator } from '../simulators/whatsapp/whatsappSimulator';

/** Gives the workspace a `connected` channel, and returns its account for `whatsappSimulator`. */
export async function connectWhatsappChannel(
  workspaceId: string,
  settings: Partial<WhatsappAccountSettings> = {},
): Promise<WhatsappAccount> {
  const callbackUrl = getCallbackUrl(workspaceId);
  const account = await whatsappSimulator.registerAccount({ ...settings, callbackUrl });
  const { accountId, phoneNumberId, accessToken, appSecret } = account;

  const batch = firestore.batch();
  addConnection(batch, workspaceId, account.phoneNumber, {
    accountId,
    phoneNumberId,
    accessToken,
    appSecret,
    verifyToken: randomUUID(),
    isWebhookVerified: true,
  });
  await batch.commit();
  return account;
}

/**
 * Creates a template, approved by default, in the workspace and in its simulated account. The
 * simulator refuses to send a template that exists only in the workspace.
 */
export async function createWhatsappTemplate(
  workspaceId: string,
  account: Pick<WhatsappAccount, 'accountId'>,
  fields: Partial<Template> = {},
): Promise<Template> {
  const template = buildTemplate({ id: randomUUID(), workspaceId, ...fields });
  const { id, name } = await whatsappSimulator.addTemplate(account, {
    name: fields.providerTemplateName ?? template.name.toLowerCase().replace(/\W+/g, '_'),
    language: template.language,
    status: template.approval.toUpperCase(),
    rejected_reason: template.rejectionReason ?? undefined,
    components: [{ type: 'BODY', text: template.body }],
  });
  return createTemplate(workspaceId, {
    ...template,
    providerTemplateId: id,
    providerTemplateName: name,
  });
}
