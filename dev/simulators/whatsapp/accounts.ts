import { randomBytes, randomInt } from 'node:crypto';

import type {
  ChatMessage,
  Fault,
  ProviderTemplate,
  WhatsappAccount,
  WhatsappAccountSettings,
} from './controlContracts';

export interface MediaFile {
  mimeType: string;
  fileName?: string;
  bytes: Buffer;
}

/** One WhatsApp Business account, with one number and its own Meta app. */
export interface AccountState extends WhatsappAccount {
  callbackUrl?: string;
  isSubscribed: boolean;
  messages: Map<string, ChatMessage>;
  /** By number and by user id. */
  lastCustomerMessageAt: Map<string, number>;
  files: Map<string, MediaFile>;
  templates: ProviderTemplate[];
  /** Meta reserves the name of a deleted approved template for 30 days. */
  reservedTemplateNames: Set<string>;
  faults: Fault[];
}

const accounts: AccountState[] = [];

export function createGraphId(): string {
  return String(randomInt(100_000_000_000_000, 280_000_000_000_000));
}

export function createProviderMessageId(): string {
  return `wamid.${randomBytes(40).toString('base64')}`;
}

/** With a `callbackUrl`, the account starts with its webhook already set up. */
export function registerAccount(
  options: Partial<WhatsappAccountSettings> & { callbackUrl?: string },
): AccountState {
  const account: AccountState = {
    accountId: createGraphId(),
    phoneNumberId: createGraphId(),
    accessToken: `EAA${randomBytes(32).toString('hex')}`,
    appSecret: randomBytes(16).toString('hex'),
    phoneNumber: '+49300000100',
    autoStatuses: [],
    autoApproveTemplates: false,
    autoDelayMs: 0,
    isTokenValid: true,
    permissions: ['whatsapp_business_messaging', 'whatsapp_business_management'],
    numberStatus: 'CONNECTED',
    canSendMessage: 'AVAILABLE',
    isSubscribed: options.callbackUrl !== undefined,
    messages: new Map(),
    lastCustomerMessageAt: new Map(),
    files: new Map(),
    templates: [],
    reservedTemplateNames: new Set(),
    faults: [],
    ...options,
  };
  accounts.push(account);
  return account;
}

export function requireAccount(accountId: string): AccountState {
  const account = accounts.find((candidate) => candidate.accountId === accountId);
  if (account === undefined) {
    throw new Error(`Account ${accountId} is not registered`);
  }
  return account;
}

export function findAccountByToken(accessToken: string | undefined): AccountState | undefined {
  return accounts.find((account) => account.isTokenValid && account.accessToken === accessToken);
}

export function addFile(account: AccountState, file: MediaFile): string {
  const mediaId = createGraphId();
  account.files.set(mediaId, file);
  return mediaId;
}
