import { act, screen } from '@testing-library/react-native';

import { connectPhoneContract } from '@/domain/callables/calls';

import { createTestShop, type TestShop } from '../../support/fakes/testShop';
import { putCaller } from '../../support/screens/calls';
import { fillField, pressButton, renderApp } from '../../support/screens/renderApp';

let shop: TestShop;

beforeEach(async () => {
  shop = createTestShop({ agent: { role: 'admin' } });
  shop.patchDocument('channels/phone', { state: 'not_connected' });
  shop.services.functions.setHandler(connectPhoneContract, ({ number }) => {
    shop.patchDocument('channels/phone', { state: 'pending', address: number });
  });
  putCaller(shop);
  renderApp(shop.services);
  await pressButton(/Mara Keller/);
  await pressButton('Call');
  await pressButton('Set up');
});

it('waits for the activation of a typed number, and then connects by itself', async () => {
  await fillField('Shop phone number', '030 / 123 4567');
  await pressButton('Connect number');
  expect(await screen.findByText('Waiting for activation')).toBeVisible();

  shop.patchDocument('channels/phone', { state: 'connected' });

  expect(await screen.findByText(/Calls to \+49\s30\s1234567 ring/)).toBeVisible();
});

it('refuses an incomplete number', async () => {
  await fillField('Shop phone number', '03');
  await pressButton('Connect number');

  expect(await screen.findByText(/This number is incomplete/)).toBeVisible();
});

it('asks before it replaces a connected number', async () => {
  shop.patchDocument('channels/phone', { state: 'connected' });
  await fillField('Shop phone number', '030 7654321');
  await pressButton('Save number');
  expect(shop.services.functions.listRequests(connectPhoneContract)).toEqual([]);

  await pressButton('Change number');

  expect(await screen.findByText('Waiting for activation')).toBeVisible();
});

it('is disabled offline', async () => {
  await act(async () => shop.services.connectivity.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Connect number' })).toBeDisabled();
});
