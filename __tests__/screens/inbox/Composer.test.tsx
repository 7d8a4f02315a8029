import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTemplate } from '@/dev/seed/builders';
import { buildContactIdentity } from '@/domain/models/contact';
import { getEntriesPath } from '@/domain/paths';

import { putMessage } from '../../support/fakes/testConversations';
import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { EMAIL_RECIPIENT, WHATSAPP_RECIPIENT } from '../../support/records';
import { openTestConversation } from '../../support/screens/conversation';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const WINDOW_MS = 24 * 3_600_000;
const ENDED_WINDOW = { messages: [{ createdAt: 1000 }] };

function createShopWithTemplate(fields = {}) {
  const shop = createTestShop();
  shop.putDocument(
    'templates',
    buildTemplate({ id: 'follow-up', workspaceId: WORKSPACE_ID, ...fields }),
  );
  return shop;
}

async function sendReply(text: string) {
  await fillField('Reply', text);
  await pressButton('Send');
}

describe('replies', () => {
  it('says so when a draft keeps another channel than the chosen one', async () => {
    const identities = [WHATSAPP_RECIPIENT, EMAIL_RECIPIENT].map((recipient) =>
      buildContactIdentity(recipient),
    );
    await openTestConversation({ contact: { identities } });
    await fillField('Reply', 'Half a thought');
    await pressButton(/^Open contact/);

    await pressButton(/^Write an e-mail/);

    expect(await screen.findByText(/unsent draft to another address/)).toBeVisible();
  });

  it('answers an e-mail by e-mail, under its subject', async () => {
    const { listSends } = await openTestConversation({
      messages: [{ channel: 'email', subject: 'AW: Order 7' }],
    });

    await sendReply('On its way');

    expect(listSends()).toMatchObject([
      { recipient: EMAIL_RECIPIENT, subject: 'Re: Order 7', body: 'On its way' },
    ]);
  });

  it('requires a subject on a new e-mail thread', async () => {
    await openTestConversation();
    await pressButton('Reply channel: WhatsApp');
    await pressElement('radio', /E-mail/);

    await fillField('Reply', 'Hello');

    expect(screen.getByText('An e-mail needs a subject')).toBeVisible();
  });

  it('disables Send and counts the characters past the limit', async () => {
    await openTestConversation();

    await fillField('Reply', 'a'.repeat(4097));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('4,097 / 4,096')).toBeVisible();
  });

  it('sends one message for two quick taps', async () => {
    const { listSends } = await openTestConversation();
    await fillField('Reply', 'Once');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    await screen.findByText(/· Sent$/);
    expect(listSends()).toHaveLength(1);
  });

  it('returns a cancelled reply to the composer', async () => {
    const { services } = await openTestConversation();
    await act(async () => services.connectivity.setOnline(false));
    await sendReply('Too hasty');

    await pressButton('Cancel sending');

    await waitFor(() => expect(screen.queryByText('Queued')).toBeNull());
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Too hasty');
  });

  it('saves a note without sending it to the customer', async () => {
    const { services, listSends } = await openTestConversation();
    await pressElement('switch', 'Note');

    await fillField('Internal note', 'Reserved a pair');
    await pressButton('Save note');

    expect(
      services.documents.list({ path: getEntriesPath(WORKSPACE_ID, 'mara_1', 'notes') }),
    ).toMatchObject([{ data: { body: 'Reserved a pair' } }]);
    expect(listSends()).toEqual([]);
  });

  it.each([
    ['admin', 'Open Channel Setup'],
    ['agent', /Ask an admin/],
  ] as const)(
    'blocks a channel in error and tells an %s what to do',
    async (role, expectedText) => {
      const shop = createTestShop({ agent: { role } });
      shop.patchDocument('channels/whatsapp', { state: 'error' });

      await openTestConversation({}, shop);

      expect(await screen.findByText(expectedText)).toBeVisible();
      expect(screen.queryByLabelText('Reply')).toBeNull();
    },
  );
});

describe('drafts', () => {
  it('keeps the reply and the note apart across a restart', async () => {
    const { services } = await openTestConversation();
    await fillField('Reply', 'Half a reply');
    await pressElement('switch', 'Note');
    await fillField('Internal note', 'Half a note');
    screen.unmount();

    renderApp(services);
    await pressButton(/^Mara Keller/);

    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('Half a reply');
    await pressElement('switch', 'Note');
    expect(screen.getByLabelText('Internal note')).toHaveDisplayValue('Half a note');
  });

  it('keeps its channel when the customer writes on another', async () => {
    const shop = await openTestConversation();
    await fillField('Reply', 'For WhatsApp');
    await act(async () => putMessage(shop, { channel: 'email', subject: 'Another thing' }));
    await screen.findByText('Another thing');

    await pressButton('Send');

    expect(shop.listSends()).toMatchObject([{ recipient: WHATSAPP_RECIPIENT }]);
  });

  it('keeps its channel when a cancelled reply on another joins it', async () => {
    const { services } = await openTestConversation();
    await act(async () => services.connectivity.setOnline(false));
    await sendReply('For WhatsApp');
    await pressButton('Reply channel: WhatsApp');
    await pressElement('radio', /E-mail/);
    await fillField('Subject', 'Your voucher');

    await pressButton('Cancel sending');

    await screen.findByDisplayValue('For WhatsApp');
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Your voucher');
  });

  it('is not redirected when a colleague removes its address', async () => {
    const shop = await openTestConversation();
    await fillField('Reply', 'For WhatsApp');

    await act(async () =>
      shop.patchDocument('contacts/mara', { identities: [buildContactIdentity(EMAIL_RECIPIENT)] }),
    );

    expect(await screen.findByText('The contact no longer has this address')).toBeVisible();
  });

  it('moves from a new conversation to the one that the customer reopens meanwhile', async () => {
    const shop = await openTestConversation();
    await act(async () => shop.patchDocument('conversations/mara_1', { status: 'closed' }));
    await pressButton('Open contact Mara Keller');
    await pressButton(/Message/);
    await screen.findByText('Start the conversation');
    await fillField('Reply', 'We have news');

    await act(async () => shop.patchDocument('conversations/mara_1', { status: 'open' }));

    await screen.findByRole('button', { name: 'Status: Open' });
    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('We have news');
  });

  it('is kept when the composer locks at the end of the window', async () => {
    const shop = await openTestConversation();
    await fillField('Reply', 'Too slow');
    const lastInboundWhatsappAt = { [WHATSAPP_RECIPIENT.address]: Date.now() - WINDOW_MS + 200 };

    await act(async () => shop.patchDocument('conversations/mara_1', { lastInboundWhatsappAt }));

    expect(
      await screen.findByText(/allows only approved templates.*Your draft is kept/),
    ).toBeVisible();
  });
});

describe('templates', () => {
  it('inserts a template found with a slash, with the first name filled in', async () => {
    await openTestConversation({}, createShopWithTemplate());

    await fillField('Reply', '/follow');
    await pressButton(/Follow-up/);

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue(/^Hi Mara, we have an answer/);
  });

  it('does not send on the second tap of a double tap on Insert', async () => {
    await openTestConversation(
      {},
      createShopWithTemplate({ body: 'Order {{order_number}} left.' }),
    );
    await pressButton('Templates');
    await pressButton(/Follow-up/);
    await fillField('Order number', '10517');

    fireEvent.press(screen.getByRole('button', { name: 'Insert' }));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeVisible();
  });

  it('waits for every placeholder before it sends an approved template', async () => {
    const shop = createShopWithTemplate({
      body: 'Hi {{first_name}}, order {{order_number}} has shipped.',
    });
    const { listSends } = await openTestConversation(ENDED_WINDOW, shop);
    await pressButton('Choose a template');
    await pressButton(/Follow-up/);
    expect(screen.getByRole('button', { name: 'Send template' })).toBeDisabled();

    await fillField('Order number', '10517');
    await pressButton('Send template');

    expect(listSends()).toMatchObject([
      { template: { id: 'follow-up', parameters: { first_name: 'Mara', order_number: '10517' } } },
    ]);
  });

  it('says so when no template is approved', async () => {
    await openTestConversation(ENDED_WINDOW, createShopWithTemplate({ approval: 'pending' }));

    expect(await screen.findByText(/no approved template yet/)).toBeVisible();
  });

  it('marks a template with header parameters as unsupported', async () => {
    await openTestConversation(
      ENDED_WINDOW,
      createShopWithTemplate({ hasUnsupportedParameters: true }),
    );

    await pressButton('Choose a template');

    expect(
      await screen.findByRole('button', { name: /Cannot be sent from Tresen/ }),
    ).toBeDisabled();
  });
});
