import { assignNumber } from '@/functions/src/channels/phone/phoneNumbers';
import { getChannels, getWorkspaces } from '@/functions/src/core/collections';

import { buildMailAccount } from '../seed/connectEmailChannel';
import { DEMO_WHATSAPP_SETTINGS } from '../seed/demo/createDemoShop';
import { createMailbox } from '../simulators/mail/mailSimulatorClient';
import type { WhatsappAccount } from '../simulators/whatsapp/controlContracts';
import { whatsappSimulator } from '../simulators/whatsapp/whatsappSimulator';

const SPARE_NUMBER = '+49300000200';
const SPARE_EMAIL = 'hello@new-shop.example';

/** Where a customer reaches a shop. */
export interface ShopAccounts {
  whatsappAccount: WhatsappAccount;
  email: string;
  number: string;
}

interface SpareAccounts extends ShopAccounts {
  /** The values to enter in Channel Setup, by channel and field label. */
  setupValues: Record<string, Record<string, string | number>>;
}

/** Creates provider accounts that no workspace has connected yet. */
export async function createSpareAccounts(): Promise<SpareAccounts> {
  const whatsappAccount = await whatsappSimulator.registerAccount({
    ...DEMO_WHATSAPP_SETTINGS,
    phoneNumber: SPARE_NUMBER,
  });
  const { password, imap, smtp } = buildMailAccount(await createMailbox({ address: SPARE_EMAIL }));
  const setupValues = {
    whatsapp: {
      'Phone number ID': whatsappAccount.phoneNumberId,
      'WhatsApp Business account ID': whatsappAccount.accountId,
      'App secret': whatsappAccount.appSecret,
      'Access token': whatsappAccount.accessToken,
    },
    email: {
      'E-mail address': SPARE_EMAIL,
      'Mail provider': 'Other',
      Password: password,
      'Incoming server (IMAP)': imap.host,
      'IMAP port': imap.port,
      'Outgoing server (SMTP)': smtp.host,
      'SMTP port': smtp.port,
    },
    phone: { 'Shop phone number': SPARE_NUMBER },
  };
  return { whatsappAccount, email: SPARE_EMAIL, number: SPARE_NUMBER, setupValues };
}

/** Assigns the spare number to the workspace that has entered it. Returns false if none has. */
export async function assignSpareNumber(): Promise<boolean> {
  for (const workspace of await getWorkspaces().listDocuments()) {
    const channel = (await getChannels(workspace.id).doc('phone').get()).data();
    if (channel?.address === SPARE_NUMBER) {
      await assignNumber(workspace.id, SPARE_NUMBER);
      return true;
    }
  }
  return false;
}
