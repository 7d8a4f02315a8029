import { z } from 'zod';

/** `tls` encrypts from the first byte. `starttls` upgrades before the login, or fails. */
export const mailSecuritySchema = z.enum(['tls', 'starttls']);

const mailServerSchema = z.object({
  host: z.string(),
  port: z.number(),
  security: mailSecuritySchema,
});

/** The part of a mailbox connection that is not secret. */
export const emailSettingsSchema = z.object({
  senderName: z.string(),
  username: z.string(),
  imap: mailServerSchema,
  smtp: mailServerSchema,
});

export type MailProtocol = 'imap' | 'smtp';
export type MailSecurity = z.infer<typeof mailSecuritySchema>;
export type MailServer = z.infer<typeof mailServerSchema>;
export type EmailSettings = z.infer<typeof emailSettingsSchema>;
