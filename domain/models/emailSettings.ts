import { z } from 'zod';

/** The part of a mailbox connection that is not secret. */
export const emailSettingsSchema = z.object({ senderName: z.string() });
