import { z } from 'zod';

import { idSchema, textChannelTypeSchema } from './common';

/** WhatsApp reviews and bills a template by its category. */
export const templateCategorySchema = z.enum(['utility', 'marketing']);

export const templateSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  channel: textChannelTypeSchema,
  body: z.string(),
  /** WhatsApp's language code, such as "de" or "en_US". */
  language: z.string(),
  category: templateCategorySchema.optional(),
  providerTemplateName: z.string().nullable(),
  /** Null while WhatsApp does not hold the template. */
  providerTemplateId: z.string().nullable(),
  /** Set by WhatsApp. E-mail templates need no approval and stay `draft`. */
  approval: z.enum(['draft', 'pending', 'approved', 'rejected']),
  /** WhatsApp's explanation, or failing that its reason code, such as "INVALID_FORMAT". */
  rejectionReason: z.string().nullable(),
  /** True for an imported template with header or button parameters, which the composer cannot fill. */
  hasUnsupportedParameters: z.boolean(),
});

export type Template = z.infer<typeof templateSchema>;
