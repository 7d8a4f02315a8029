import { randomBytes } from 'node:crypto';

import { AppError, getErrorCode } from '@/domain/errors';
import type { Template } from '@/domain/models/template';
import { foldText } from '@/domain/rules/search';
import { isTemplateBodyLocked } from '@/domain/rules/whatsappTemplates';

import { refreshTemplates } from './syncTemplates';
import {
  requireWhatsappCredentials,
  type WhatsappCredentials,
} from '../channels/whatsapp/credentials';
import {
  createProviderTemplate,
  replaceProviderTemplateBody,
} from '../channels/whatsapp/graph/templateApi';
import { translateRefusal } from '../channels/whatsapp/graph/translateRefusal';
import { getTemplates } from '../core/collections';
import { updateDocument } from '../core/documents';

/** The random suffix avoids the names of deleted templates, which WhatsApp reserves for 30 days. */
function createProviderTemplateName(name: string): string {
  const words = foldText(name).match(/[a-z0-9]+/g) ?? ['template'];
  return [...words, randomBytes(3).toString('hex')].join('_');
}

/** The review may have ended before this write, so WhatsApp's state is read again after it. */
async function markSubmitted(
  { id, workspaceId }: Template,
  changes: Partial<Template>,
): Promise<void> {
  await updateDocument(getTemplates(workspaceId).doc(id), (): Partial<Template> => ({
    ...changes,
    approval: 'pending',
    rejectionReason: null,
  }));
  await refreshTemplates(workspaceId);
}

/** Submits a template that WhatsApp does not hold. A refusal restores `previousDraft`. */
export async function submitDraft(
  credentials: WhatsappCredentials,
  draft: Template,
  previousDraft: Template | null,
): Promise<void> {
  const reference = getTemplates(draft.workspaceId).doc(draft.id);
  const template = { ...draft, providerTemplateName: createProviderTemplateName(draft.name) };
  // Stored first, so that a sync recognizes the submission even if its response is lost.
  await reference.set(template);

  let providerTemplateId: string;
  try {
    providerTemplateId = await translateRefusal(
      'template_refused',
      createProviderTemplate(credentials, template),
    );
  } catch (error) {
    if (getErrorCode(error) !== 'whatsapp_unreachable') {
      await (previousDraft === null ? reference.delete() : reference.set(previousDraft));
    }
    throw error;
  }
  await markSubmitted(template, { providerTemplateId });
}

/** Submits a new body for a template that WhatsApp holds as `providerTemplateId`. */
export async function submitBody(
  template: Template,
  providerTemplateId: string,
  body: string,
): Promise<void> {
  if (isTemplateBodyLocked(template)) {
    throw new AppError('template_locked', `The body of template ${template.id} cannot be edited`);
  }
  const credentials = await requireWhatsappCredentials(template.workspaceId);
  await translateRefusal(
    'template_refused',
    replaceProviderTemplateBody(credentials, providerTemplateId, body),
  );
  await markSubmitted(template, { body });
}
