import { saveTemplateContract, type SaveTemplateRequest } from '@/domain/callables/templates';
import { AppError } from '@/domain/errors';
import type { Template } from '@/domain/models/template';
import { foldText } from '@/domain/rules/search';
import { findTemplateBodyError, isSubmittedBody } from '@/domain/rules/templateValidation';

import { buildDraft } from './buildDraft';
import { submitBody, submitDraft } from './submitTemplate';
import { refreshTemplates } from './syncTemplates';
import { findWhatsappCredentials } from '../channels/whatsapp/credentials';
import { requireAdmin } from '../core/authorization';
import { getTemplates } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { findDocument, updateDocument } from '../core/documents';

/** First asks WhatsApp about a submission with an unknown outcome, so that it is not made twice. */
async function findCurrentTemplate(
  workspaceId: string,
  templateId: string,
): Promise<Template | null> {
  const reference = getTemplates(workspaceId).doc(templateId);
  let document = await findDocument(reference);
  if (document?.data.providerTemplateId === null && document.data.providerTemplateName !== null) {
    await refreshTemplates(workspaceId);
    document = await findDocument(reference);
  }
  return document?.data ?? null;
}

/** The languages of one WhatsApp template share its name. */
async function assertNameUnique(workspaceId: string, request: SaveTemplateRequest): Promise<void> {
  const snapshot = await getTemplates(workspaceId).where('channel', '==', request.channel).get();
  const isTaken = snapshot.docs
    .map((document) => document.data())
    .filter(({ id }) => id !== request.templateId)
    .filter(({ channel, language }) => channel === 'email' || language === request.language)
    .some(({ name }) => foldText(name) === foldText(request.name));
  if (isTaken) {
    throw new AppError('template_name_taken', `Another ${request.channel} template has this name`);
  }
}

/** Without WhatsApp credentials, a WhatsApp template is kept as a draft. */
async function saveUnsubmittedTemplate(
  draft: Template,
  previousDraft: Template | null,
): Promise<void> {
  const { id, workspaceId, channel } = draft;
  const credentials = channel === 'whatsapp' ? await findWhatsappCredentials(workspaceId) : null;
  if (credentials === null) {
    await getTemplates(workspaceId).doc(id).set(draft);
  } else {
    await submitDraft(credentials, draft, previousDraft);
  }
}

export const saveTemplate = defineCallable({
  contract: saveTemplateContract,
  authorize: requireAdmin,
  handle: async ({ workspace }, request) => {
    const { templateId, name, body } = request;
    const template = await findCurrentTemplate(workspace.id, templateId);
    if (template !== null && template.channel !== request.channel) {
      throw new AppError(
        'invalid_request',
        `Template ${templateId} has channel ${template.channel}`,
      );
    }
    const bodyError = findTemplateBodyError(request, template);
    if (bodyError !== null) {
      throw new AppError(bodyError, `The body of template ${templateId} is invalid`);
    }
    if (name !== template?.name) {
      await assertNameUnique(workspace.id, request);
    }

    if (template === null || template.providerTemplateId === null) {
      await saveUnsubmittedTemplate(buildDraft(workspace.id, request), template);
      return {};
    }
    if (!isSubmittedBody(template, body)) {
      await submitBody(template, template.providerTemplateId, body);
    }
    await updateDocument(getTemplates(workspace.id).doc(templateId), () => ({ name }));
    return {};
  },
});
