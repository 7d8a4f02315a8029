import { useWatch, type Control } from 'react-hook-form';

import type { TemplateFields } from '@/domain/callables/templates';
import type { Template } from '@/domain/models/template';
import { isSubmittedBody } from '@/domain/rules/templateValidation';

import { useChannels } from '../workspace/useChannels';

export type TemplateSaveAction = 'save' | 'saveDraft' | 'submit';

/** What the server will do with the form as it now stands. */
export function useTemplateSaveAction(
  control: Control<TemplateFields>,
  template: Template | null,
): TemplateSaveAction {
  const { data: channels } = useChannels();
  const [channel, body] = useWatch({ control, name: ['channel', 'body'] });

  if (channel === 'email' || isSubmittedBody(template, body)) {
    return 'save';
  }
  const hasAccount = channels?.some(
    ({ type, state }) => type === 'whatsapp' && state !== 'not_connected',
  );
  return hasAccount || template?.providerTemplateId ? 'submit' : 'saveDraft';
}
