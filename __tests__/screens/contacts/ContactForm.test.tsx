import { screen } from '@testing-library/react-native';

import { mergeContactsContract, saveContactContract } from '@/domain/callables/contacts';
import { AppError } from '@/domain/errors';

import { createContactShop, openContactsTab } from './contactShop';
import { buildMinimalContact, WHATSAPP_IDENTITY } from '../../support/contacts';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';
import { fillField, pressButton, renderApp } from '../../support/screens/renderApp';

const MARA = buildMinimalContact({ identities: [WHATSAPP_IDENTITY] });

async function openNewContactForm(shop) {
  await openContactsTab(shop);
  await pressButton('New contact');
}

async function mergeThroughDuplicateNumber(shop) {
  const owner = { contactId: MARA.id, name: MARA.name, address: CUSTOMER_NUMBER };
  shop.saveHandler.mockRejectedValueOnce(new AppError('identity_taken', 'Duplicate', owner));
  await fillField('WhatsApp number', '0151 00000001');
  await fillField('E-mail address', CUSTOMER_EMAIL);
  await pressButton('Save');
  await pressButton('Merge');
  await pressButton('Merge contacts');
}

it('asks before discarding input', async () => {
  await openNewContactForm(createContactShop());
  await fillField('Tags', 'VIP');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('VIP');
});

it('repeats a failed save with the same id and input', async () => {
  const shop = createContactShop();
  shop.saveHandler.mockRejectedValueOnce(new AppError('no_connection', 'Simulated timeout'));
  await openNewContactForm(shop);
  await fillField('Name', 'Mara Test');
  await pressButton('Save');

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Mara Test' })).toBeVisible();
  const [firstRequest, secondRequest] = shop.services.functions.listRequests(saveContactContract);
  expect(secondRequest).toEqual(firstRequest);
});

it('shows a rename without waiting for the listener', async () => {
  const shop = createContactShop(MARA);
  shop.services.documents.watchChanges = () => jest.fn();
  await openContactsTab(shop);
  await pressButton(/^Mara Test/);
  await pressButton('Edit contact');
  await fillField('Name', 'Mara Keller');

  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: 'Mara Keller' })).toBeVisible();
});

it("adds a new contact's input to the owner of its number on Merge", async () => {
  const shop = createContactShop(MARA);
  await openNewContactForm(shop);

  await mergeThroughDuplicateNumber(shop);

  expect(await screen.findByText('Reach Mara')).toBeVisible();
  expect(screen.getByRole('button', { name: /to mara@example\.test$/ })).toBeVisible();
  expect(shop.services.functions.listRequests(mergeContactsContract)).toEqual([]);
});

it('merges the owner of a number into the edited contact, then saves the other input', async () => {
  const shop = createContactShop(MARA, buildMinimalContact({ id: 'second', name: 'Second' }));
  shop.services.functions.setHandler(mergeContactsContract, (request) => {
    const changes = { mergedIntoId: request.survivingContactId, deletedAt: Date.now() };
    shop.patchDocument(`contacts/${request.removedContactId}`, changes);
    return { contactIds: [request.removedContactId], conversationIds: [] };
  });
  await openContactsTab(shop);
  await pressButton(/^Second/);
  await pressButton('Edit contact');

  await mergeThroughDuplicateNumber(shop);

  expect(await screen.findByText('Reach Second')).toBeVisible();
  expect(screen.getByRole('button', { name: /to mara@example\.test$/ })).toBeVisible();
});

it('starts a conversation with an address that was searched for and not found', async () => {
  renderApp(createContactShop().services);
  await pressButton('New conversation');
  await fillField('Search contacts', CUSTOMER_EMAIL);
  await pressButton('Add contact');
  await pressButton('Save');

  await pressButton(`Write an e-mail to ${CUSTOMER_EMAIL}`);

  expect(await screen.findByLabelText('Subject')).toBeVisible();
});
