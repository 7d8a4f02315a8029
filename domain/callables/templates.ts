import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { createTextField } from '../fields';
import { idSchema, textChannelTypeSchema } from '../models/common';
import { templateCategorySchema } from '../models/template';
import { toSingleLine } from '../rules/replySubject';
import { normalizeTemplateBody, TEMPLATE_BODY_ERROR_CODES } from '../rules/templateValidation';

const MAX_TEMPLATE_NAME_LENGTH = 120;

export const TEMPLATE_ERROR_CODES = [
  'template_name_taken',
  'template_locked',
  'template_refused',
  ...TEMPLATE_BODY_ERROR_CODES,
] as const;

/** The form and the function also apply `findTemplateBodyError`, which needs the stored template. */
export const templateFieldsSchema = z.object({
  name: createTextField(MAX_TEMPLATE_NAME_LENGTH).overwrite(toSingleLine),
  channel: textChannelTypeSchema,
  body: z.string().overwrite(normalizeTemplateBody).min(1, 'required'),
  language: z.string().regex(/^[a-z]{2,3}(_[A-Z]{2})?$/),
  category: templateCategorySchema,
});

/**
 * Creates or edits the template with the client-generated `templateId`. A new or changed WhatsApp
 * body is submitted for review. WhatsApp fixes the language and category at the first submission.
 */
export const saveTemplateContract = {
  name: 'saveTemplate',
  requestSchema: templateFieldsSchema.extend({ templateId: idSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Also deletes the template from the connected WhatsApp account. */
export const deleteTemplateContract = {
  name: 'deleteTemplate',
  requestSchema: z.object({ templateId: idSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export type TemplateFields = z.infer<typeof templateFieldsSchema>;
export type SaveTemplateRequest = z.infer<typeof saveTemplateContract.requestSchema>;
