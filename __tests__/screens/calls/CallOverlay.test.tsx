import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildContactIdentity } from '@/domain/models/contact';

import { CUSTOMER_NUMBER } from '../../support/customers';
import { createTestShop, type TestShop } from '../../support/fakes/testShop';
import {
  emitCallEvent,
  putCaller,
  putCallLog,
  renderRegisteredApp,
} from '../../support/screens/calls';
import { fillField, pressButton, pressElement } from '../../support/screens/renderApp';

const CONNECTED = { type: 'connected', callId: 'sip-call' } as const;

let shop: TestShop;

beforeEach(async () => {
  shop = createTestShop();
  putCaller(shop);
  await renderRegisteredApp(shop);
  await pressButton(/Mara Keller/);
});

async function connectCall() {
  await pressButton('Call');
  await emitCallEvent(shop, CONNECTED);
}

describe('an outbound call', () => {
  it('goes from dialling through ringing to a running timer', async () => {
    await pressButton('Call');
    expect(screen.getByText('Dialling…')).toBeVisible();
    expect(shop.services.calls.dialedNumbers).toEqual([CUSTOMER_NUMBER]);

    await emitCallEvent(shop, { type: 'ringing' });
    expect(screen.getByText('Ringing…')).toBeVisible();

    await emitCallEvent(shop, CONNECTED);
    expect(await screen.findByText(/Connected · 00:0[1-9]/)).toBeVisible();
  });

  it('switches mute and speaker', async () => {
    await connectCall();

    await pressElement('switch', 'Mute');
    await pressElement('switch', 'Speaker');

    expect(shop.services.calls).toMatchObject({ isMuted: true, isSpeakerOn: true });
    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
  });

  it('names each reason for not connecting, and calls again', async () => {
    await pressButton('Call');

    for (const [reason, expectedTitle] of [
      ['busy', 'Line busy'],
      ['no_answer', 'No answer'],
      ['failed', 'Call failed'],
      ['invalid_number', 'Number not in service'],
      ['not_allowed', 'This number cannot be called'],
      ['rate_limited', 'Too many calls'],
      ['connection_lost', 'Phone service not reachable'],
    ] as const) {
      await emitCallEvent(shop, { type: 'ended', reason });
      expect(screen.getByText(expectedTitle)).toBeVisible();
      await pressButton('Call again');
    }

    expect(shop.services.calls.dialedNumbers).toHaveLength(8);
  });

  it('links to the settings when the microphone is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pressButton('Call');

    await emitCallEvent(shop, { type: 'ended', reason: 'microphone_denied' });
    await pressButton('Open settings');

    expect(screen.getByText('Microphone access needed for calls')).toBeVisible();
    expect(openSettings).toHaveBeenCalled();
  });

  it('asks which of several numbers to dial', async () => {
    const identities = [CUSTOMER_NUMBER, '+49301234567'].map((address) =>
      buildContactIdentity({ channel: 'phone', address }),
    );
    putCaller(shop, { name: 'Mara Vogt', identities });
    await screen.findByText('Mara Vogt');

    await pressButton('Call');
    await pressButton('+49 30 1234567');

    expect(shop.services.calls.dialedNumbers).toEqual(['+49301234567']);
  });

  it('is refused offline, with the reason', async () => {
    await act(async () => shop.services.connectivity.setOnline(false));

    await pressButton('Call');

    expect(screen.getByText(/You can call once you are back online/)).toBeVisible();
    expect(shop.services.calls).toMatchObject({ dialedNumbers: [], isRegistered: false });
  });

  it('outlasts a short loss of connectivity', async () => {
    await connectCall();

    await act(async () => shop.services.connectivity.setOnline(false));

    expect(shop.services.calls.isRegistered).toBe(true);
  });
});

describe('a minimized call', () => {
  beforeEach(async () => {
    await connectCall();
    await pressButton('Minimize call');
  });

  it('shows the conversation, allows no second call and opens again', async () => {
    await pressButton('Call');
    expect(screen.getByText('You are already on a call.')).toBeVisible();

    await pressButton('Return to the call with Mara Keller');
    expect(screen.getByRole('switch', { name: 'Mute' })).toBeVisible();
  });

  it('offers the summary without leaving the screen when it ends', async () => {
    await pressButton('Hang up');
    expect(screen.queryByLabelText('Summary (optional)')).toBeNull();

    await pressButton('Add summary');
    expect(await screen.findByLabelText('Summary (optional)')).toBeVisible();
  });
});

describe('the summary', () => {
  beforeEach(async () => {
    await connectCall();
    await pressButton('Hang up');
    await fillField('Summary (optional)', ' Wants size 39. ');
  });

  it('is saved to the conversation, where its agent can edit it', async () => {
    putCallLog(shop, { outcome: 'answered', providerCallId: CONNECTED.callId, agentId: 'jonas' });
    await screen.findByText('Incoming call');

    await pressButton('Save summary');
    await pressButton(/Wants size 39\./);

    expect(await screen.findByDisplayValue('Wants size 39.')).toBeVisible();
  });

  it('shows the call as ended while its log has no endedAt', async () => {
    putCallLog(shop, { outcome: null, endedAt: null, providerCallId: CONNECTED.callId });

    expect(await screen.findByText('Call ended')).toBeVisible();
  });

  it('keeps its text while the call log has not arrived', async () => {
    await pressButton('Save summary');

    expect(await screen.findByText(/The call is still being saved/)).toBeVisible();
    expect(screen.getByDisplayValue(/Wants size 39/)).toBeVisible();
  });

  it('keeps its text when the next call comes in', async () => {
    await emitCallEvent(shop, { type: 'incoming', number: null });
    await pressButton('Decline');

    expect(screen.getByDisplayValue(/Wants size 39/)).toBeVisible();
  });
});

describe('an incoming call', () => {
  it.each([
    [CUSTOMER_NUMBER, 'Mara Keller'],
    ['+491510000000', '+49 1510000000'],
    [null, 'Unknown caller'],
  ])('from %s shows %s', async (number, expectedName) => {
    await emitCallEvent(shop, { type: 'incoming', number });

    expect(
      await within(screen.getByLabelText('Call')).findByRole('heading', { name: expectedName }),
    ).toBeVisible();
    expect(screen.getByText('Incoming call')).toBeVisible();
  });

  it('connects when it is answered', async () => {
    await emitCallEvent(shop, { type: 'incoming', number: CUSTOMER_NUMBER });

    await pressButton('Answer');
    expect(screen.getByText('Connecting…')).toBeVisible();
    await emitCallEvent(shop, CONNECTED);

    expect(shop.services.calls.answerCount).toBe(1);
    expect(await screen.findByRole('button', { name: 'Hang up', disabled: false })).toBeVisible();
  });

  it('cannot be ended by the second tap of a double tap on Answer', async () => {
    await emitCallEvent(shop, { type: 'incoming', number: CUSTOMER_NUMBER });

    fireEvent.press(screen.getByRole('button', { name: 'Answer' }));
    act(() => shop.services.calls.emitEvent(CONNECTED));

    expect(screen.getByRole('button', { name: 'Hang up' })).toBeDisabled();
  });

  it('says so when a colleague was faster', async () => {
    await emitCallEvent(shop, { type: 'incoming', number: CUSTOMER_NUMBER });
    await pressButton('Answer');

    await emitCallEvent(shop, { type: 'ended', reason: 'hung_up' });

    expect(screen.getByText(/A colleague answered first/)).toBeVisible();
  });
});
