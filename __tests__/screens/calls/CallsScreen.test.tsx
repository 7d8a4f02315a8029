import { act, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { logCallContract } from '@/domain/callables/calls';
import { AppError } from '@/domain/errors';
import { CALL_PAGE_SIZE } from '@/services/sync/callStream';

import { CUSTOMER_NUMBER } from '../../support/customers';
import { createTestShop, type TestShop } from '../../support/fakes/testShop';
import { putCaller, putCallLog, renderRegisteredApp } from '../../support/screens/calls';
import { fillField, pressButton, pressElement } from '../../support/screens/renderApp';

let shop: TestShop;

beforeEach(() => {
  shop = createTestShop();
  putCaller(shop);
});

async function openCallsTab() {
  await renderRegisteredApp(shop);
  await pressElement('tab', 'Calls');
}

it('has an empty state for each filter', async () => {
  await openCallsTab();
  expect(await screen.findByText('No calls yet')).toBeVisible();

  await pressElement('tab', 'Missed');
  expect(await screen.findByText('No missed calls')).toBeVisible();
});

it('says so offline when no call is cached', async () => {
  await renderRegisteredApp(shop);
  await act(async () => shop.services.connectivity.setOnline(false));

  await pressElement('tab', 'Calls');

  expect(await screen.findByText(/This is not on your device yet/)).toBeVisible();
});

it('does not count an unanswered outbound call as missed', async () => {
  putCallLog(shop, { direction: 'outbound' });
  await openCallsTab();
  expect(await screen.findByText('No answer')).toBeVisible();

  await pressElement('tab', 'Missed');

  expect(await screen.findByText('No missed calls')).toBeVisible();
});

it('says that a missed caller has been reached since', async () => {
  putCallLog(shop, { id: 'missed', startedAt: Date.now() - 60_000 });
  putCallLog(shop, { id: 'returned', direction: 'outbound', outcome: 'answered' });

  await openCallsTab();

  expect(await screen.findByText('Missed · reached since')).toBeVisible();
});

it('keeps a call missed after a call back that was not answered', async () => {
  putCallLog(shop, { id: 'earlier', outcome: 'answered', startedAt: Date.now() - 120_000 });
  putCallLog(shop, { id: 'missed', startedAt: Date.now() - 60_000 });
  putCallLog(shop, { id: 'unanswered', direction: 'outbound' });

  await openCallsTab();

  expect(await screen.findByText('Missed call')).toBeVisible();
});

it('calls back', async () => {
  putCallLog(shop);
  await openCallsTab();

  await pressButton('Call back Mara Keller');

  expect(shop.services.calls.dialedNumbers).toEqual([CUSTOMER_NUMBER]);
});

it('tells an agent to ask an admin when no number is connected', async () => {
  putCallLog(shop);
  await openCallsTab();
  shop.patchDocument('channels/phone', { state: 'not_connected' });
  await waitFor(() => expect(shop.services.calls.isRegistered).toBe(false));

  await pressButton('Call back Mara Keller');

  expect(screen.getByText('No phone number is connected. Ask an admin.')).toBeVisible();
});

it('offers no call back to a withheld caller', async () => {
  putCaller(shop, { name: '', identities: [] });
  putCallLog(shop, { fromNumber: '' });
  await openCallsTab();

  expect(await screen.findByText('Unknown caller')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Call back/ })).toBeNull();
});

it("hides a deleted contact's calls and keeps a merged contact's", async () => {
  putCaller(shop, { id: 'deleted', name: 'Paul Dietrich', deletedAt: Date.now() });
  putCaller(shop, { id: 'merged', name: 'M. Keller', deletedAt: Date.now(), mergedIntoId: 'mara' });
  putCallLog(shop, { id: 'first', conversationId: 'deleted_1' });
  putCallLog(shop, { id: 'second', conversationId: 'merged_1' });
  await openCallsTab();

  expect(await screen.findAllByText('Missed call')).toHaveLength(1);
  expect(screen.getByText('Mara Keller')).toBeVisible();
});

it('loads older calls on request', async () => {
  for (let index = 0; index < CALL_PAGE_SIZE; index += 1) {
    putCallLog(shop, { id: `outbound-${index}`, direction: 'outbound' });
  }
  putCallLog(shop, { startedAt: subDays(Date.now(), 30).getTime() });
  await openCallsTab();
  await pressElement('tab', 'Missed');

  await pressButton('Show older calls');

  expect(await screen.findByText('Missed call')).toBeVisible();
});

describe('Log a call', () => {
  beforeEach(async () => {
    await openCallsTab();
    await pressButton('Log a call');
    await pressButton(/Mara Keller/);
  });

  it('sends what was entered', async () => {
    await pressElement('radio', 'We did');
    await pressElement('radio', 'Yesterday');
    await fillField('Time', '14.30');
    await fillField('Duration (min)', '2,5');
    await pressButton('Save call');

    expect(await screen.findByText('Call saved to the conversation')).toBeVisible();
    const startedAt = new Date(
      `${format(subDays(Date.now(), 1), 'yyyy-MM-dd')}T14:30:59.999`,
    ).getTime();
    expect(shop.services.functions.listRequests(logCallContract)).toMatchObject([
      { contactId: 'mara', direction: 'outbound', durationSec: 150, startedAt },
    ]);
  });

  it('names each invalid field', async () => {
    await fillField('Time', '25:00');
    await fillField('Duration (min)', '121');
    await pressButton('Save call');

    expect(await screen.findByText('Enter a time like 14:30.')).toBeVisible();
    expect(screen.getByText(/up to 120/)).toBeVisible();
  });

  it('repeats the same request after a lost response', async () => {
    shop.services.functions.setHandler(logCallContract, () => {
      throw new AppError('no_connection', 'The response was lost');
    });
    await pressButton('Save call');

    await pressButton('Retry');

    const [firstRequest, secondRequest] = shop.services.functions.listRequests(logCallContract);
    expect(secondRequest).toEqual(firstRequest);
  });
});
