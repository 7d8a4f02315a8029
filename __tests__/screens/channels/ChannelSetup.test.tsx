import { act, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import {
  connectEmailChannelContract,
  disconnectChannelContract,
} from '@/domain/callables/channels';
import { AppError } from '@/domain/errors';
import { buildConversation } from '@/domain/models/conversation';
import { getWorkspacePath } from '@/domain/paths';

import { CUSTOMER_NUMBER } from '../../support/customers';
import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const EMAIL_SETTINGS = {
  senderName: 'Nordlicht Service',
  username: 'm0815',
  imap: { host: 'mail.nordlicht.example', port: 993, security: 'tls' },
  smtp: { host: 'mail.nordlicht.example', port: 587, security: 'starttls' },
};

/** `emailChanges` of null: the e-mail channel was never set up. */
async function openChannelSetup(emailChanges: object | null) {
  const shop = createTestShop({ agent: { role: 'admin' } });
  if (emailChanges === null) {
    shop.services.documents.remove(getWorkspacePath(WORKSPACE_ID, 'channels/email'));
  } else {
    shop.patchDocument('channels/email', { emailSettings: EMAIL_SETTINGS, ...emailChanges });
  }
  renderApp(shop.services);
  await pressButton('Open Channel Setup');
  return shop;
}

async function openEmptyForm() {
  const shop = await openChannelSetup(null);
  await pressButton('Connect a mailbox');
  return shop;
}

async function openStoredForm() {
  const shop = await openChannelSetup({});
  await pressButton(/^E-mail, Connected/);
  return shop;
}

describe('ChannelSetupScreen', () => {
  it('shows the state of each channel, live, and explains an error', async () => {
    const shop = await openChannelSetup({
      state: 'error',
      lastError: 'imap_authentication_failed',
    });
    expect(await screen.findByText('2 of 3 channels connected')).toBeVisible();

    act(() => shop.patchDocument('channels/phone', { state: 'pending' }));

    expect(await screen.findByRole('button', { name: /^Phone, Pending/ })).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'WhatsApp, Connected, +49 30 0000100' }),
    ).toBeVisible();
    expect(screen.getByText(/^The mail server rejected the password\./)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Update password' })).toBeVisible();
  });

  it('shows when the last message of a channel arrived', async () => {
    const shop = await openChannelSetup({});
    const createdAt = subMinutes(Date.now(), 3).getTime();
    const conversation = buildConversation({
      id: 'mara_1',
      workspaceId: WORKSPACE_ID,
      contactId: 'mara',
      createdAt,
      channels: ['whatsapp'],
      lastInboundSender: { channel: 'whatsapp', address: CUSTOMER_NUMBER, createdAt },
    });

    act(() => void shop.putDocument('conversations', conversation));

    expect(await screen.findByText('Last message 3 minutes ago')).toBeVisible();
    expect(screen.getByText('New e-mails appear in your inbox')).toBeVisible();
  });
});

describe('EmailSetupScreen', () => {
  it('connects with the preset that the address implies', async () => {
    const { services } = await openEmptyForm();

    await fillField('E-mail address', ' Nordlicht@Gmail.com ');
    await fillField('App password', 'abcd efgh');
    await pressButton('Test and connect');

    expect(await screen.findByText('E-mail is connected')).toBeVisible();
    expect(await screen.findByRole('heading', { name: 'Channel Setup' })).toBeVisible();
    expect(services.functions.listRequests(connectEmailChannelContract)).toMatchObject([
      {
        address: 'nordlicht@gmail.com',
        senderName: 'Nordlicht Shoes',
        password: 'abcd efgh',
        imap: { host: 'imap.gmail.com', port: 993, security: 'tls' },
        smtp: { host: 'smtp.gmail.com', port: 465, security: 'tls' },
      },
    ]);
  });

  it('says that a Microsoft 365 mailbox needs forwarding', async () => {
    await openEmptyForm();

    await pressElement('radio', 'Microsoft 365');

    expect(screen.getByText(/Forward your e-mails to a mailbox at another/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Test and connect' })).toBeNull();
  });

  it('marks every missing field and sends nothing', async () => {
    const { services } = await openEmptyForm();

    await pressElement('radio', 'Other');
    await pressButton('Test and connect');

    expect(await screen.findAllByText('Please fill this in.')).toHaveLength(4);
    expect(services.functions.listRequests(connectEmailChannelContract)).toEqual([]);
  });

  it('names the server that failed and keeps the input', async () => {
    const { services } = await openStoredForm();
    services.functions.setHandler(connectEmailChannelContract, ({ smtp }) => {
      const parameters = { protocol: 'SMTP', host: smtp.host, port: String(smtp.port) };
      throw new AppError('mail_server_unreachable', 'ETIMEDOUT', parameters);
    });

    await fillField('SMTP port', '2525');
    await pressButton('Test and save');

    expect(
      await screen.findByText(/SMTP server mail.nordlicht.example does not answer on port 2525/),
    ).toBeVisible();
    expect(screen.getByLabelText('SMTP port')).toHaveDisplayValue('2525');
  });

  it('saves an edit without asking for the password again', async () => {
    const { services } = await openStoredForm();

    await fillField('Sender name', 'Nordlicht Team');
    await pressButton('Test and save');

    await screen.findByText('E-mail is connected');
    expect(services.functions.listRequests(connectEmailChannelContract)).toMatchObject([
      { ...EMAIL_SETTINGS, senderName: 'Nordlicht Team', password: '' },
    ]);
  });

  it('disconnects after a confirmation and goes back, also with unsaved input', async () => {
    const { services } = await openStoredForm();
    await fillField('Sender name', 'Nordlicht Team');

    await pressButton('Disconnect mailbox');
    await pressButton('Disconnect');

    expect(await screen.findByRole('heading', { name: 'Channel Setup' })).toBeVisible();
    expect(services.functions.listRequests(disconnectChannelContract)).toEqual([
      { channelType: 'email' },
    ]);
  });

  it('disables saving and disconnecting while offline', async () => {
    const { services } = await openStoredForm();

    act(() => services.connectivity.setOnline(false));

    expect(await screen.findByRole('button', { name: 'Test and save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Disconnect mailbox' })).toBeDisabled();
  });
});
