import { z } from 'zod';

/** The part of a WhatsApp connection that is not secret. */
export const whatsappSettingsSchema = z.object({
  accountId: z.string(),
  phoneNumberId: z.string(),
});
