import { deleteTemplateContract } from '@/domain/callables/templates';
import type { Template } from '@/domain/models/template';

import { isSameTemplate } from './mergeProviderTemplate';
import {
  findWhatsappCredentials,
  type WhatsappCredentials,
} from '../channels/whatsapp/credentials';
import {
  deleteProviderTemplate,
  fetchProviderTemplates,
} from '../channels/whatsapp/graph/templateApi';
import { translateRefusal } from '../channels/whatsapp/graph/translateRefusal';
import { requireAdmin } from '../core/authorization';
import { getTemplates } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { requireDocument } from '../core/documents';

/** Does nothing if the account no longer holds the template. */
async function deleteFromAccount(
  credentials: WhatsappCredentials,
  template: Template,
): Promise<void> {
  const providerTemplates = await fetchProviderTemplates(credentials);
  const match = providerTemplates.find((candidate) => isSameTemplate(template, candidate));
  if (match !== undefined) {
    await deleteProviderTemplate(credentials, match);
  }
}

export const deleteTemplate = defineCallable({
  contract: deleteTemplateContract,
  authorize: requireAdmin,
  handle: async ({ workspace }, { templateId }) => {
    const { reference, data: template } = await requireDocument(
      getTemplates(workspace.id).doc(templateId),
    );
    const credentials =
      template.providerTemplateName === null ? null : await findWhatsappCredentials(workspace.id);
    // WhatsApp comes first: a template that remained there would be imported again.
    if (credentials !== null) {
      await translateRefusal('template_refused', deleteFromAccount(credentials, template));
    }
    await reference.delete();
    return {};
  },
});
