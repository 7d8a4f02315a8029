import type { ContactIdentity } from '@/domain/models/contact';
import type { Template } from '@/domain/models/template';
import { isProviderUserId } from '@/domain/rules/addresses';
import { getWhatsappMediaType } from '@/domain/rules/attachmentLimits';
import { getPlaceholderValue } from '@/domain/rules/placeholders';
import { isPositionalPlaceholder, listTemplateParameters } from '@/domain/rules/whatsappTemplates';

import { formatCallbackData } from './callbackData';
import type { SendAttempt } from '../../messages/channelSender';

/** WhatsApp accepts a user id in `to` and never delivers it. Without "+", it may add a country code. */
function buildRecipient({ address, providerAddress }: ContactIdentity): object {
  return isProviderUserId(address) ? { recipient: address } : { to: providerAddress ?? address };
}

function buildTemplateContent(template: Template, values: Record<string, string>): object {
  const parameters = listTemplateParameters(template.body).map((name) => ({
    type: 'text',
    text: getPlaceholderValue(values, name),
    ...(!isPositionalPlaceholder(name) && { parameter_name: name }),
  }));
  return {
    type: 'template',
    template: {
      name: template.providerTemplateName,
      language: { code: template.language },
      components: parameters.length === 0 ? [] : [{ type: 'body', parameters }],
    },
  };
}

function buildContent({ message, template }: SendAttempt, mediaId: string | null): object {
  if (message.template !== null && template !== null) {
    return buildTemplateContent(template, message.template.parameters);
  }
  const [attachment] = message.attachments;
  if (attachment === undefined) {
    return { type: 'text', text: { body: message.body } };
  }
  const type = getWhatsappMediaType(attachment.mimeType);
  return {
    type,
    [type]: {
      id: mediaId,
      ...(message.body !== '' && { caption: message.body }),
      ...(type === 'document' && { filename: attachment.fileName }),
    },
  };
}

/** The body of `POST /{phone_number_id}/messages`. `mediaId` is that of the uploaded attachment. */
export function buildSendRequest(attempt: SendAttempt, mediaId: string | null): object {
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    biz_opaque_callback_data: formatCallbackData(attempt.message),
    ...buildRecipient(attempt.identity),
    ...buildContent(attempt, mediaId),
  };
}
