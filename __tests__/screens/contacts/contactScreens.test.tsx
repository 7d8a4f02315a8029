import { act, screen } from '@testing-library/react-native';

import { deleteContactContract, mergeContactsContract } from '@/domain/callables/contacts';
import { AppError } from '@/domain/errors';
import { buildConversation } from '@/domain/models/conversation';
import { startNextConversation } from '@/domain/rules/routing';

import { createContactShop, openContactsTab } from './contactShop';
import {
  buildMinimalContact,
  EMAIL_IDENTITY,
  PHONE_IDENTITY,
  WHATSAPP_IDENTITY,
} from '../../support/contacts';
import { CUSTOMER_NUMBER } from '../../support/customers';
import { fillField, pressButton, pressElement } from '../../support/screens/renderApp';

const MARA = buildMinimalContact({ identities: [WHATSAPP_IDENTITY, PHONE_IDENTITY] });
const JOERG = buildMinimalContact({
  id: 'joerg',
  name: 'Jörg Müller',
  identities: [EMAIL_IDENTITY],
});

describe('list', () => {
  it('shows a skeleton until the first sync, and only then the empty state', async () => {
    const shop = createContactShop();
    let resolvePage;
    const page = new Promise((resolve) => (resolvePage = resolve));
    shop.services.documents.fetchPage = () => page;
    await openContactsTab(shop);
    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('No contacts')).toBeNull();

    resolvePage([]);

    expect(await screen.findByText('No contacts')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add contact' })).toBeVisible();
  });

  it('offers a retry when the first sync fails', async () => {
    const shop = createContactShop(MARA);
    const fetchPage = jest
      .spyOn(shop.services.documents, 'fetchPage')
      .mockRejectedValue(new AppError('permission_denied', 'Simulated refusal'));
    await openContactsTab(shop);
    await screen.findByText('This could not be loaded');

    await pressButton('Retry');
    fetchPage.mockRestore();

    expect(await screen.findByText('Mara Test')).toBeVisible();
  });

  it('searches offline', async () => {
    const shop = createContactShop(MARA, JOERG);
    await openContactsTab(shop);
    await screen.findByText('Mara Test');
    act(() => shop.services.connectivity.setOnline(false));

    await fillField('Search contacts', 'nobody');
    await screen.findByText('No contact found');
    await fillField('Search contacts', 'mueller');

    expect(await screen.findByText('Jörg Müller')).toBeVisible();
    expect(screen.queryByText('Mara Test')).toBeNull();
  });
});

describe('detail', () => {
  async function openMara(...contacts) {
    const shop = createContactShop(...contacts);
    await openContactsTab(shop);
    await pressButton(/^Mara Test/);
    await screen.findByText('Reach Mara');
    return shop;
  }

  it('adopts the profile name with one tap', async () => {
    await openMara({ ...MARA, name: CUSTOMER_NUMBER, profileName: 'Mara Test' });

    await pressButton('Save name as “Mara Test”');

    expect(await screen.findByRole('heading', { name: 'Mara Test' })).toBeVisible();
  });

  it.each([
    ['pending', 'Pending'],
    ['closed', 'Start the conversation'],
  ])(
    'opens the chosen channel when the latest conversation is %s',
    async (status, expectedText) => {
      const identities = [WHATSAPP_IDENTITY, EMAIL_IDENTITY];
      const contact = startNextConversation({ ...MARA, identities });
      const { id: contactId, conversationId: id, workspaceId } = contact;
      const shop = await openMara(contact);
      shop.putDocument(
        'conversations',
        buildConversation({ id, workspaceId, contactId, status, createdAt: Date.now() }),
      );
      await screen.findByText('Today');

      await pressButton(/^Write an e-mail/);

      expect(await screen.findByRole('button', { name: /^Reply channel: E-mail/ })).toBeVisible();
      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('disables calls and changes offline, but not messages', async () => {
    const shop = await openMara(MARA);

    act(() => shop.services.connectivity.setOnline(false));

    expect(screen.getByText(/once you are back online/)).toBeVisible();
    for (const name of ['Edit contact', /^Call /, /^Merge/, 'Delete contact']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.getByRole('button', { name: /on WhatsApp$/ })).toBeEnabled();
  });

  it('says so when a colleague deletes the contact', async () => {
    const shop = await openMara(MARA);

    shop.patchDocument('contacts/mara', { deletedAt: Date.now() });

    expect(await screen.findByText('This contact was deleted')).toBeVisible();
  });

  it('keeps the contact when its deletion fails', async () => {
    const shop = await openMara(MARA);
    shop.services.functions.setHandler(deleteContactContract, () => {
      throw new AppError('no_connection', 'Simulated timeout');
    });

    await pressButton('Delete contact');
    await pressButton('Delete');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mara Test' })).toBeVisible();
  });

  it('keeps the contact whose name the agent chose in the merge preview', async () => {
    const { functions } = (await openMara(MARA, JOERG)).services;
    functions.setHandler(mergeContactsContract, () => ({ contactIds: [], conversationIds: [] }));
    await pressButton('Merge with another contact');
    await pressButton(/^Jörg Müller/);

    await pressElement('radio', /Jörg Müller/);
    await pressButton('Merge contacts');

    expect(await screen.findByText('Contacts merged')).toBeOnTheScreen();
    expect(functions.listRequests(mergeContactsContract)).toEqual([
      { survivingContactId: JOERG.id, removedContactId: MARA.id },
    ]);
  });
});
