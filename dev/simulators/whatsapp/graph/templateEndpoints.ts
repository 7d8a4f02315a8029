import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import {
  assertObjectId,
  createUnknownObjectRefusal,
  GraphRefusal,
  parseParameters,
  type EndpointContext,
} from './endpoint';
import type { AccountState } from '../accounts';
import { templateComponentSchema, type ProviderTemplate } from '../controlContracts';
import { addTemplate, listParameterNames, removeTemplate, reviewTemplate } from '../templates';

const MAX_PAGE_SIZE = 25;

const editSchema = z.object({ components: z.array(templateComponentSchema) });

const creationSchema = editSchema.extend({
  name: z.string().regex(/^[a-z0-9_]{1,512}$/),
  language: z.string().regex(/^[a-z]{2,3}(_[A-Z]{2})?$/),
  category: z.enum(['UTILITY', 'MARKETING', 'AUTHENTICATION']),
  parameter_format: z.enum(['NAMED', 'POSITIONAL']).default('POSITIONAL'),
});

const bodySchema = z.object({
  text: z.string().refine((text) => text !== '' && Array.from(text).length <= 1024),
  example: z
    .object({
      body_text: z.tuple([z.array(z.string().min(1))]).optional(),
      body_text_named_params: z
        .array(z.object({ param_name: z.string(), example: z.string().min(1) }))
        .optional(),
    })
    .optional(),
});

function assertValidBody(
  template: Pick<ProviderTemplate, 'components' | 'parameter_format'>,
): void {
  const body = template.components.find((component) => component.type === 'BODY');
  const { text, example } = parseParameters(bodySchema, body);
  const isNamed = template.parameter_format === 'NAMED';
  const names = listParameterNames(text);
  const examples = isNamed ? example?.body_text_named_params : example?.body_text?.[0];
  if (!names.every((name) => (isNamed ? /^[a-z_]+$/ : /^\d+$/).test(name))) {
    throw new GraphRefusal(`A parameter does not match the format ${template.parameter_format}`);
  }
  if (names.length !== (examples?.length ?? 0)) {
    throw new GraphRefusal('Every parameter needs an example.', 100, 2388043);
  }
  if (/^\s*\{\{|\}\}\s*$/.test(text)) {
    throw new GraphRefusal('Variables cannot be at the start or end of the text.', 100, 2388299);
  }
}

async function approveAutomatically(account: AccountState, name: string): Promise<void> {
  if (account.autoApproveTemplates) {
    await sleep(account.autoDelayMs);
    await reviewTemplate(account, { name, event: 'APPROVED', reason: 'NONE', sendsWebhook: true });
  }
}

export function listTemplates({ account, request }: EndpointContext): object {
  assertObjectId(request, account.accountId);
  const startIndex = Number(request.query.after ?? 0);
  const pageSize = Math.min(Number(request.query.limit ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
  const endIndex = startIndex + pageSize;
  return {
    data: account.templates.slice(startIndex, endIndex),
    paging: {
      cursors: { after: String(endIndex) },
      ...(endIndex < account.templates.length && { next: `${request.path}?after=${endIndex}` }),
    },
  };
}

export function createTemplate({ account, request }: EndpointContext): object {
  assertObjectId(request, account.accountId);
  const fields = parseParameters(creationSchema, request.body);
  assertValidBody(fields);
  const { name, language, category } = fields;
  if (account.reservedTemplateNames.has(name)) {
    throw new GraphRefusal('A template with this name is being deleted.', 100, 2388023);
  }
  if (account.templates.some((other) => other.name === name && other.language === language)) {
    throw new GraphRefusal('Content in this language already exists.', 100, 2388024);
  }
  const status = 'PENDING';
  const { id } = addTemplate(account, { ...fields, status, rejected_reason: 'NONE' });
  approveAutomatically(account, name).catch(console.error);
  return { id, status, category };
}

export function findTemplate({ account, request }: EndpointContext): ProviderTemplate | undefined {
  return account.templates.find((template) => template.id === request.params.id);
}

export function editTemplate(context: EndpointContext): object {
  const template = findTemplate(context);
  if (template === undefined) {
    throw createUnknownObjectRefusal();
  }
  if (!['APPROVED', 'REJECTED', 'PAUSED'].includes(template.status)) {
    throw new GraphRefusal('A template with this status cannot be edited.', 100, 2388039);
  }
  const { components } = parseParameters(editSchema, context.request.body);
  assertValidBody({ ...template, components });
  Object.assign(template, { components, status: 'PENDING', rejected_reason: 'NONE' });
  approveAutomatically(context.account, template.name).catch(console.error);
  return { success: true };
}

/** Without `hsm_id`, every language of the name is deleted. */
export function deleteTemplates({ account, request }: EndpointContext): object {
  assertObjectId(request, account.accountId);
  const { name, hsm_id: id } = request.query;
  const templates = account.templates.filter(
    (template) => template.name === name && (id === undefined || template.id === id),
  );
  if (templates.length === 0) {
    throw new GraphRefusal('The message template was not found.', 100, 2593002);
  }
  templates.forEach((template) => removeTemplate(account, template));
  return { success: true };
}
