import { parseTypedEmail } from './addresses';
import type { MailProtocol, MailSecurity, MailServer } from '../models/emailSettings';

export const DEFAULT_MAIL_PORTS: Record<MailProtocol, Record<MailSecurity, number>> = {
  imap: { tls: 993, starttls: 143 },
  smtp: { tls: 465, starttls: 587 },
};

export interface MailProvider {
  /** Null for a provider without a preset. */
  name: string | null;
  /** Address domains that imply this provider. */
  domains: string[];
  /** Which password the provider takes from a mail program. `unsupported`: none. */
  login: 'mailbox' | 'google' | 'apple' | 'imapAccess' | 'unsupported';
  imap: MailServer;
  smtp: MailServer;
}

function createServers(
  imapHost: string,
  smtpHost: string,
  smtpSecurity: MailSecurity = 'tls',
): Pick<MailProvider, MailProtocol> {
  return {
    imap: { host: imapHost, port: DEFAULT_MAIL_PORTS.imap.tls, security: 'tls' },
    smtp: { host: smtpHost, port: DEFAULT_MAIL_PORTS.smtp[smtpSecurity], security: smtpSecurity },
  };
}

export const OTHER_MAIL_PROVIDER: MailProvider = {
  name: null,
  domains: [],
  login: 'mailbox',
  ...createServers('', ''),
};

export const MAIL_PROVIDERS: MailProvider[] = [
  {
    name: 'Google',
    domains: ['gmail.com', 'googlemail.com'],
    login: 'google',
    ...createServers('imap.gmail.com', 'smtp.gmail.com'),
  },
  {
    name: 'IONOS',
    domains: [],
    login: 'mailbox',
    ...createServers('imap.ionos.de', 'smtp.ionos.de'),
  },
  {
    name: 'STRATO',
    domains: [],
    login: 'mailbox',
    ...createServers('imap.strato.de', 'smtp.strato.de'),
  },
  {
    name: 'GMX',
    domains: ['gmx.de', 'gmx.net', 'gmx.at', 'gmx.ch'],
    login: 'imapAccess',
    ...createServers('imap.gmx.net', 'mail.gmx.net'),
  },
  {
    name: 'WEB.DE',
    domains: ['web.de'],
    login: 'imapAccess',
    ...createServers('imap.web.de', 'smtp.web.de', 'starttls'),
  },
  {
    name: 'iCloud',
    domains: ['icloud.com', 'me.com'],
    login: 'apple',
    ...createServers('imap.mail.me.com', 'smtp.mail.me.com', 'starttls'),
  },
  {
    name: 'Microsoft 365',
    domains: ['outlook.com', 'outlook.de', 'hotmail.com', 'hotmail.de', 'live.com', 'live.de'],
    login: 'unsupported',
    ...createServers('', ''),
  },
  OTHER_MAIL_PROVIDER,
];

export function findProviderByAddress(typedAddress: string): MailProvider | null {
  const domain = parseTypedEmail(typedAddress)?.split('@')[1] ?? '';
  return MAIL_PROVIDERS.find(({ domains }) => domains.includes(domain)) ?? null;
}

export function getProviderByHost(imapHost: string): MailProvider {
  return MAIL_PROVIDERS.find(({ imap }) => imap.host === imapHost) ?? OTHER_MAIL_PROVIDER;
}
