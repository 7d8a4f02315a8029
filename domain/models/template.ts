import { z } from 'zod';

import { idSchema, textChannelTypeSchema } from './common';

export const templateSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  channel: textChannelTypeSchema,
  body: z.string(),
  /** WhatsApp's language code, such as "de" or "en_US". */
  language: z.string(),
  providerTemplateName: z.string().nullable(),
  providerTemplateId: z.string().nullable(),
  /** Set by WhatsApp. E-mail templates need no approval and stay `draft`. */
  approval: z.enum(['draft', 'pending', 'approved', 'rejected']),
  rejectionReason: z.string().nullable(),
  /** True for an imported template with header or button parameters, which the composer cannot fill. */
  hasUnsupportedParameters: z.boolean(),
});

export type Template = z.infer<typeof templateSchema>;
