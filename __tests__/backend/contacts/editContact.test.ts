import { getDefaultRecipient } from '@/domain/rules/recipients';
import { findContextError } from '@/domain/rules/sendValidation';

import { buildRefusal } from '../../support/backend/callables';
import {
  createDuplicateContacts,
  editContact,
  findOwnerId,
  getContact,
  mergeContacts,
} from '../../support/backend/contacts';
import { routeMessage } from '../../support/backend/inbound';
import { getConversation } from '../../support/backend/records';
import { queueReply } from '../../support/backend/replies';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { USER_ID } from '../../support/contacts';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

const WHATSAPP = { channel: 'whatsapp', address: CUSTOMER_NUMBER };
const OTHER_WHATSAPP = { channel: 'whatsapp', address: '+4915100000002' };
const PHONE = { channel: 'phone', address: CUSTOMER_NUMBER };
const EMAIL = { channel: 'email', address: CUSTOMER_EMAIL };

async function createRoutedContact(messageOptions = {}) {
  const workspace = await createTestWorkspace();
  const location = await routeMessage(workspace, messageOptions);
  return { workspace, location, contact: await getContact(workspace, location.contactId) };
}

it('keeps an edited name when the customer writes with another profile name', async () => {
  const { workspace, contact } = await createRoutedContact({ profileName: 'Mara' });
  await editContact(workspace, contact, { name: 'Mara Test' });

  await routeMessage(workspace, { profileName: 'Sunflower' });

  expect(await getContact(workspace, contact.id)).toMatchObject({
    name: 'Mara Test',
    profileName: 'Sunflower',
  });
});

it('keeps the verification and provider ids of an unchanged identity', async () => {
  const { workspace, contact } = await createRoutedContact({ providerUserId: USER_ID });

  const edited = await editContact(workspace, contact, {
    identities: [EMAIL, { channel: 'whatsapp', address: '0151 00000001' }],
  });

  expect(edited.identities).toMatchObject([
    { ...EMAIL, verified: false },
    { ...WHATSAPP, verified: true, providerUserIds: [USER_ID] },
  ]);
});

it('keeps an identity that routing added while the form was open', async () => {
  const { workspace, contact } = await createRoutedContact();
  const openedContact = await editContact(workspace, contact, { identities: [PHONE] });
  await routeMessage(workspace);

  const edited = await editContact(workspace, openedContact, { identities: [PHONE, EMAIL] });

  expect(edited.identities).toMatchObject([PHONE, EMAIL, { ...WHATSAPP, verified: true }]);
});

it('applies concurrent edits of different fields', async () => {
  const { workspace, contact } = await createRoutedContact();
  const edits = [{ name: 'Mara Test' }, { company: 'Studio Test' }, { tags: ['VIP'] }];

  await Promise.all(edits.map((changes) => editContact(workspace, contact, changes)));

  expect(await getContact(workspace, contact.id)).toMatchObject(Object.assign({}, ...edits));
});

it.each([
  { address: null, providerUserId: USER_ID },
  { address: '+4912' },
  { channel: 'email', address: 'root@localhost' },
])('does not validate the inbound address of %j', async (messageOptions) => {
  const { workspace, contact } = await createRoutedContact(messageOptions);

  const edited = await editContact(workspace, contact, { name: 'Mara Test' });

  expect(edited).toEqual({ ...contact, name: 'Mara Test' });
});

it('releases a replaced number together with its provider user id', async () => {
  const { workspace, contact } = await createRoutedContact({ providerUserId: USER_ID });
  await editContact(workspace, contact, { identities: [OTHER_WHATSAPP] });

  const { contactId } = await routeMessage(workspace, { providerUserId: USER_ID });

  expect(contactId).not.toBe(contact.id);
  expect(await findOwnerId(workspace, OTHER_WHATSAPP.address)).toBe(contact.id);
});

it('keeps owning a number that remains on the other channel', async () => {
  const { workspace, contact } = await createRoutedContact();
  const withPhone = await editContact(workspace, contact, { identities: [WHATSAPP, PHONE] });

  await editContact(workspace, withPhone, { identities: [PHONE] });

  expect(await findOwnerId(workspace, CUSTOMER_NUMBER)).toBe(contact.id);
});

it('addresses a reply to the changed number, whose window is closed', async () => {
  const { workspace, location, contact } = await createRoutedContact();
  const edited = await editContact(workspace, contact, { identities: [OTHER_WHATSAPP] });
  const conversation = await getConversation(workspace, location.conversationId);
  const recipient = getDefaultRecipient(edited, conversation);

  const { message, context } = await queueReply(workspace, location, { recipient });

  expect(message).toMatchObject(OTHER_WHATSAPP);
  expect(
    findContextError({ ...message, recipient }, { ...context, channel: { state: 'connected' } }),
  ).toBe('window_closed');
});

it("changes nothing when an added address is another contact's", async () => {
  const { workspace, email } = await createDuplicateContacts();
  const contact = await getContact(workspace, email.contactId);

  const result = editContact(workspace, contact, { name: 'Mara', identities: [WHATSAPP] });

  await expect(result).rejects.toMatchObject(
    buildRefusal('identity_taken', { name: '+49 1510 0000001' }),
  );
  expect(await getContact(workspace, contact.id)).toEqual(contact);
  expect(await findOwnerId(workspace, CUSTOMER_EMAIL)).toBe(contact.id);
});

it('applies the edit to the survivor when the contact was merged meanwhile', async () => {
  const { workspace, whatsapp, email } = await createDuplicateContacts();
  const openedContact = await getContact(workspace, email.contactId);
  await mergeContacts(workspace, whatsapp.contactId, email.contactId);

  const edited = await editContact(workspace, openedContact, { name: 'Mara Test' });

  expect(edited).toMatchObject({
    id: whatsapp.contactId,
    name: 'Mara Test',
    identities: [EMAIL, WHATSAPP],
  });
});
