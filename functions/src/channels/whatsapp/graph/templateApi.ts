import type { Template } from '@/domain/models/template';
import { getExampleValue } from '@/domain/rules/templateExamples';
import { isPositionalPlaceholder, listTemplateParameters } from '@/domain/rules/whatsappTemplates';
import { z } from 'zod';

import { requestGraph, successResponseSchema } from './graphClient';
import type { WhatsappCredentials } from '../credentials';

const TEMPLATE_FIELDS = 'id,name,language,category,status,rejected_reason,components';
const DELETED_STATUSES = ['PENDING_DELETION', 'DELETED'];

/** Unknown keys are kept, because an edit must send every component back. */
const componentSchema = z.looseObject({
  type: z.string().toUpperCase(),
  format: z.string().optional(),
  text: z.string().optional(),
  buttons: z.array(z.looseObject({ type: z.string(), url: z.string().optional() })).optional(),
});

const providerTemplateSchema = z.object({
  id: z.string(),
  name: z.string(),
  language: z.string(),
  category: z.string(),
  status: z.string(),
  rejected_reason: z.string().optional(),
  components: z.array(componentSchema).default([]),
});

const templatePageSchema = z.object({
  data: z.array(providerTemplateSchema),
  paging: z
    .object({ cursors: z.object({ after: z.string() }).optional(), next: z.string().optional() })
    .optional(),
});

export type TemplateComponent = z.infer<typeof componentSchema>;
export type ProviderTemplate = z.infer<typeof providerTemplateSchema>;

function getParameterFormat(body: string): 'POSITIONAL' | 'NAMED' {
  return listTemplateParameters(body).some(isPositionalPlaceholder) ? 'POSITIONAL' : 'NAMED';
}

/** WhatsApp's reviewers need an example for every parameter. */
function buildBodyComponent(body: string): TemplateComponent {
  const names = listTemplateParameters(body);
  const namedExamples = names.map((name) => ({ param_name: name, example: getExampleValue(name) }));
  const example =
    getParameterFormat(body) === 'NAMED'
      ? { body_text_named_params: namedExamples }
      : { body_text: [names.map(getExampleValue)] };
  return { type: 'BODY', text: body, ...(names.length > 0 && { example }) };
}

export async function fetchProviderTemplates(
  credentials: WhatsappCredentials,
): Promise<ProviderTemplate[]> {
  const templates: ProviderTemplate[] = [];
  let after: string | undefined;
  do {
    const { data, paging } = await requestGraph(credentials, {
      method: 'GET',
      pathSegments: [credentials.accountId, 'message_templates'],
      query: { fields: TEMPLATE_FIELDS, limit: '100', ...(after !== undefined && { after }) },
      responseSchema: templatePageSchema,
    });
    templates.push(...data);
    after = paging?.next === undefined ? undefined : paging.cursors?.after;
  } while (after !== undefined);
  return templates.filter((template) => !DELETED_STATUSES.includes(template.status));
}

/** Submits `template` under its `providerTemplateName`, and returns WhatsApp's id for it. */
export async function createProviderTemplate(
  credentials: WhatsappCredentials,
  { providerTemplateName, language, body, category = 'utility' }: Template,
): Promise<string> {
  const { id } = await requestGraph(credentials, {
    method: 'POST',
    pathSegments: [credentials.accountId, 'message_templates'],
    body: {
      name: providerTemplateName,
      language,
      category: category.toUpperCase(),
      parameter_format: getParameterFormat(body),
      components: [buildBodyComponent(body)],
    },
    responseSchema: z.object({ id: z.string() }),
  });
  return id;
}

/** Keeps the header, footer and buttons that an imported template may have. */
export async function replaceProviderTemplateBody(
  credentials: WhatsappCredentials,
  providerTemplateId: string,
  body: string,
): Promise<void> {
  const current = await requestGraph(credentials, {
    method: 'GET',
    pathSegments: [providerTemplateId],
    query: { fields: TEMPLATE_FIELDS },
    responseSchema: providerTemplateSchema,
  });
  const components = current.components.map((component) =>
    component.type === 'BODY' ? buildBodyComponent(body) : component,
  );
  await requestGraph(credentials, {
    method: 'POST',
    pathSegments: [providerTemplateId],
    body: { components },
    responseSchema: successResponseSchema,
  });
}

export async function deleteProviderTemplate(
  credentials: WhatsappCredentials,
  { id, name }: ProviderTemplate,
): Promise<void> {
  await requestGraph(credentials, {
    method: 'DELETE',
    pathSegments: [credentials.accountId, 'message_templates'],
    // The name alone would delete every language of the template.
    query: { name, hsm_id: id },
    responseSchema: successResponseSchema,
  });
}
