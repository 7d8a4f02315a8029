import type { Template } from '@/domain/models/template';
import { formatIdentifier } from '@/domain/rules/templateExamples';

import { buildDraft } from './buildDraft';
import type { ProviderTemplate, TemplateComponent } from '../channels/whatsapp/graph/templateApi';

const IMPORTED_ID_PREFIX = 'imported_';
const STATIC_BUTTON_TYPES = ['QUICK_REPLY', 'PHONE_NUMBER', 'URL', 'VOICE_CALL'];

export function isImportedTemplate(template: Template): boolean {
  return template.id.startsWith(IMPORTED_ID_PREFIX);
}

/** Matches by name, because a submission whose response was lost has no provider id yet. */
export function isSameTemplate(template: Template, providerTemplate: ProviderTemplate): boolean {
  return (
    template.providerTemplateName === providerTemplate.name &&
    template.language === providerTemplate.language
  );
}

/** True if a send would have to fill something outside the body, such as a header image. */
function needsUnsupportedParameter(component: TemplateComponent): boolean {
  const { format = 'TEXT', text = '', buttons = [] } = component;
  switch (component.type) {
    case 'BODY':
    case 'FOOTER':
      return false;
    case 'HEADER':
      return format !== 'TEXT' || text.includes('{{');
    case 'BUTTONS':
      return buttons.some(
        ({ type, url }) => !STATIC_BUTTON_TYPES.includes(type) || url?.includes('{{'),
      );
    default:
      return true;
  }
}

function getReview(
  { status, rejected_reason: reasonCode }: ProviderTemplate,
  explanation: string | null,
): Pick<Template, 'approval' | 'rejectionReason'> {
  switch (status) {
    case 'APPROVED':
      return { approval: 'approved', rejectionReason: null };
    case 'PENDING':
    case 'IN_APPEAL':
      return { approval: 'pending', rejectionReason: null };
    case 'REJECTED':
      return { approval: 'rejected', rejectionReason: explanation ?? reasonCode ?? null };
    default:
      return { approval: 'rejected', rejectionReason: status };
  }
}

/** WhatsApp decides everything but the name that the team sees. */
export function mergeProviderTemplate(
  template: Template,
  providerTemplate: ProviderTemplate,
): Template {
  const { id, name, category, components } = providerTemplate;
  return {
    ...template,
    ...getReview(providerTemplate, template.rejectionReason),
    body: components.find((component) => component.type === 'BODY')?.text ?? '',
    category: category === 'MARKETING' ? 'marketing' : 'utility',
    providerTemplateId: id,
    providerTemplateName: name,
    hasUnsupportedParameters: components.some(needsUnsupportedParameter),
  };
}

export function importProviderTemplate(
  workspaceId: string,
  providerTemplate: ProviderTemplate,
): Template {
  const draft = buildDraft(workspaceId, {
    templateId: `${IMPORTED_ID_PREFIX}${providerTemplate.id}`,
    name: formatIdentifier(providerTemplate.name),
    channel: 'whatsapp',
    body: '',
    language: providerTemplate.language,
    category: 'utility',
  });
  return mergeProviderTemplate(draft, providerTemplate);
}
