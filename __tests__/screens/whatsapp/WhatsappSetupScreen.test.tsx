import { act, screen } from '@testing-library/react-native';

import {
  connectWhatsappChannelContract,
  getWhatsappWebhookContract,
} from '@/domain/callables/whatsappChannel';
import { AppError } from '@/domain/errors';
import type { Channel } from '@/domain/models/channel';

import { createTestShop } from '../../support/fakes/testShop';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const SETTINGS = { accountId: '200000000000001', phoneNumberId: '100000000000001' };
const WEBHOOK = { callbackUrl: 'https://functions.invalid/webhook', verifyToken: 'f00d' };

async function openWhatsappSetup(channel: Partial<Channel>, entryLabel: string | RegExp) {
  const shop = createTestShop({ agent: { role: 'admin' } });
  shop.patchDocument('channels/whatsapp', { whatsappSettings: SETTINGS, ...channel });
  shop.services.functions.setHandler(getWhatsappWebhookContract, () => WEBHOOK);
  renderApp(shop.services);
  await pressElement('tab', 'Settings');
  await pressButton(/^Channel Setup/);
  await pressButton(entryLabel);
  return shop;
}

it('asks for both secrets on a first connection', async () => {
  const { services } = await openWhatsappSetup({ state: 'not_connected' }, 'Connect WhatsApp');

  await pressButton('Test and connect');

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
  expect(services.functions.listRequests(connectWhatsappChannelContract)).toEqual([]);
});

it('explains a phone number that was typed in place of its ID', async () => {
  await openWhatsappSetup({ state: 'not_connected' }, 'Connect WhatsApp');

  await fillField('Phone number ID', '030 0000100');
  await pressButton('Test and connect');

  expect(await screen.findByText(/is not the phone number/)).toBeVisible();
});

it('names the refused value and keeps what was typed', async () => {
  const { services } = await openWhatsappSetup(
    { state: 'error', lastError: 'whatsapp_token_invalid' },
    'Update access token',
  );
  services.functions.setHandler(connectWhatsappChannelContract, () => {
    throw new AppError('whatsapp_token_refused', 'Code 190');
  });

  await fillField('Access token', 'EAAexpired');
  await pressButton('Test and save');

  expect(await screen.findByText(/WhatsApp refused the access token/)).toBeVisible();
  expect(screen.getByLabelText('Access token')).toHaveDisplayValue('EAAexpired');
});

it('shows the webhook values while pending, and moves on once they are verified', async () => {
  const shop = await openWhatsappSetup({ state: 'pending' }, 'Continue setup');
  expect(await screen.findByText(WEBHOOK.callbackUrl)).toBeVisible();
  expect(screen.getByText(WEBHOOK.verifyToken)).toBeVisible();

  act(() => shop.patchDocument('channels/whatsapp', { state: 'connected' }));

  expect(await screen.findByText(/messages to this number arrive in your inbox/)).toBeVisible();
});

it('saves an edit without the secrets', async () => {
  const { services } = await openWhatsappSetup({ state: 'pending' }, 'Continue setup');
  await pressButton(/^Credentials/);

  await fillField('Phone number ID', ' 100 000 000 000 002 ');
  await pressButton('Test and save');

  await screen.findByText('The credentials work and are saved');
  expect(services.functions.listRequests(connectWhatsappChannelContract)).toEqual([
    { ...SETTINGS, phoneNumberId: '100000000000002', accessToken: '', appSecret: '' },
  ]);
});

it('disables connecting while offline', async () => {
  const { services } = await openWhatsappSetup({ state: 'not_connected' }, 'Connect WhatsApp');

  act(() => services.connectivity.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Test and connect' })).toBeDisabled();
});
