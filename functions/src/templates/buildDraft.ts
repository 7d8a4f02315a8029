import type { SaveTemplateRequest } from '@/domain/callables/templates';
import type { Template } from '@/domain/models/template';

export function buildDraft(
  workspaceId: string,
  { templateId, ...fields }: SaveTemplateRequest,
): Template {
  return {
    ...fields,
    id: templateId,
    workspaceId,
    providerTemplateName: null,
    providerTemplateId: null,
    approval: 'draft',
    rejectionReason: null,
    hasUnsupportedParameters: false,
  };
}
