import { createGraphId, type AccountState } from './accounts';
import type { ControlOptions, ProviderTemplate, WebhookDelivery } from './controlContracts';
import { deliverChange } from './webhooks';

/** Unlike the product, Meta allows no spaces inside the braces. */
export const PARAMETER_PATTERN = /\{\{([^{}]*)\}\}/g;

export function listParameterNames(text: string): string[] {
  return [...new Set(Array.from(text.matchAll(PARAMETER_PATTERN), ([, name = '']) => name))];
}

export function addTemplate(
  account: AccountState,
  fields: ControlOptions<'addTemplate'>,
): ProviderTemplate {
  const template = { id: createGraphId(), ...fields };
  account.templates.push(template);
  return template;
}

export function removeTemplate(account: AccountState, template: ProviderTemplate): void {
  account.templates = account.templates.filter((candidate) => candidate !== template);
  if (template.status === 'APPROVED') {
    account.reservedTemplateNames.add(template.name);
  }
}

export async function reviewTemplate(
  account: AccountState,
  { name, event, reason, explanation, sendsWebhook }: ControlOptions<'reviewTemplate'>,
): Promise<WebhookDelivery> {
  const template = account.templates.findLast((candidate) => candidate.name === name);
  if (template === undefined) {
    throw new Error(`Account ${account.accountId} has no template named ${name}`);
  }
  if (event === 'DELETED') {
    removeTemplate(account, template);
  }
  Object.assign(template, { status: event, rejected_reason: reason });
  const value = {
    event,
    message_template_id: Number(template.id),
    message_template_name: name,
    message_template_language: template.language,
    reason,
    ...(explanation !== undefined && { rejection_info: { reason: explanation } }),
  };
  return sendsWebhook
    ? deliverChange(account, { field: 'message_template_status_update', value })
    : { webhookStatus: null };
}
