import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import type { SaveTemplateRequest } from '@/domain/callables/templates';
import { getTemplates } from '@/functions/src/core/collections';
import { saveTemplate } from '@/functions/src/templates';

import { callFunction } from './callables';
import { listDocuments } from './records';
import type { WhatsappWorkspace } from './whatsapp';
import type { TestWorkspace } from './workspaces';

type Review = Omit<Parameters<typeof whatsappSimulator.reviewTemplate>[1], 'name'>;

export const TEMPLATE_REQUEST: SaveTemplateRequest = {
  templateId: 'shipped',
  name: 'Rückgabe bestätigt',
  channel: 'whatsapp',
  body: 'Hi {{first_name}}, your return for order {{order_number}} has arrived.',
  language: 'en',
  category: 'utility',
};

export function saveTestTemplate(
  workspace: TestWorkspace,
  fields: Partial<SaveTemplateRequest> = {},
) {
  return callFunction(saveTemplate, workspace.admin, { ...TEMPLATE_REQUEST, ...fields });
}

export function listTemplates(workspace: { id: string }) {
  return listDocuments(getTemplates(workspace.id).orderBy('name'));
}

/** Ends WhatsApp's review of the account's newest template. */
export async function reviewNewestTemplate({ account }: WhatsappWorkspace, review: Review) {
  const templates = await whatsappSimulator.listTemplates(account);
  await whatsappSimulator.reviewTemplate(account, {
    ...review,
    name: String(templates.at(-1)?.name),
  });
}
