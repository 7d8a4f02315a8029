import { buildRefusal } from '../../support/backend/callables';
import { createContact, deleteContact, findOwnerId } from '../../support/backend/contacts';
import { routeMessage } from '../../support/backend/inbound';
import { listContacts } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

const WHATSAPP = { channel: 'whatsapp', address: CUSTOMER_NUMBER };
const EMAIL = { channel: 'email', address: CUSTOMER_EMAIL };

it('stores only the typed identities, normalized and unverified', async () => {
  const workspace = await createTestWorkspace();

  const contact = await createContact(workspace, {
    name: '  Mara \n Test ',
    tags: ['VIP', 'vip'],
    identities: [
      { channel: 'whatsapp', address: '0151 00000001' },
      { channel: 'whatsapp', address: '+49 (0)151/000 000-01' },
      { channel: 'email', address: ' Mara@Example.TEST ' },
    ],
  });

  expect(contact).toMatchObject({
    name: 'Mara Test',
    company: null,
    tags: ['VIP'],
    identities: [
      { ...WHATSAPP, verified: false },
      { ...EMAIL, verified: false },
    ],
  });
});

it("reads a national number in the workspace's country and names the contact after it", async () => {
  const workspace = await createTestWorkspace({ defaultCountry: 'AT' });

  const contact = await createContact(workspace, {
    name: '',
    identities: [{ channel: 'phone', address: '0660 0000001' }],
  });

  expect(contact.name).toBe('+436600000001');
});

it('routes WhatsApp from a typed phone number to that contact', async () => {
  const workspace = await createTestWorkspace();
  const phone = { channel: 'phone', address: CUSTOMER_NUMBER };
  await createContact(workspace, { identities: [phone] });

  await routeMessage(workspace);

  expect(await listContacts(workspace)).toMatchObject([
    { name: 'Mara Test', identities: [phone, { ...WHATSAPP, verified: true }] },
  ]);
});

it('creates one contact when the request arrives five times at once', async () => {
  const workspace = await createTestWorkspace();

  await Promise.all(
    Array.from({ length: 5 }, () => createContact(workspace, { identities: [WHATSAPP] }, 'mara')),
  );

  expect(await listContacts(workspace)).toMatchObject([{ id: 'mara', identities: [WHATSAPP] }]);
});

it('takes over a correction that was typed after a lost response', async () => {
  const workspace = await createTestWorkspace();
  await createContact(workspace, { name: 'Mraa', identities: [WHATSAPP] }, 'mara');

  const contact = await createContact(workspace, { name: 'Mara', identities: [EMAIL] }, 'mara');

  expect(contact).toMatchObject({ name: 'Mara', identities: [EMAIL] });
  expect(await findOwnerId(workspace, CUSTOMER_NUMBER)).toBeNull();
});

it('does not restore a deleted contact on a repeated request', async () => {
  const workspace = await createTestWorkspace();
  await createContact(workspace, {}, 'mara');
  await deleteContact(workspace, 'mara');

  await expect(createContact(workspace, {}, 'mara')).rejects.toMatchObject(
    buildRefusal('not_found'),
  );
});

it.each(['whatsapp', 'phone'])("refuses another contact's number as %s", async (channel) => {
  const workspace = await createTestWorkspace();
  const owner = await createContact(workspace, { identities: [WHATSAPP] });

  const result = createContact(workspace, {
    name: 'Second',
    identities: [EMAIL, { channel, address: '0049 151 00000001' }],
  });

  await expect(result).rejects.toMatchObject(
    buildRefusal('identity_taken', {
      name: 'Mara Test',
      contactId: owner.id,
      address: CUSTOMER_NUMBER,
    }),
  );
  expect(await listContacts(workspace)).toHaveLength(1);
  expect(await findOwnerId(workspace, CUSTOMER_EMAIL)).toBeNull();
});

it('names an owner without an edited name by its profile name', async () => {
  const workspace = await createTestWorkspace();
  await routeMessage(workspace, { profileName: 'Mara' });

  await expect(createContact(workspace, { identities: [WHATSAPP] })).rejects.toMatchObject(
    buildRefusal('identity_taken', { name: 'Mara' }),
  );
});

it('gives an address to one of eight concurrent saves and names it to the others', async () => {
  const workspace = await createTestWorkspace();

  const results = await Promise.allSettled(
    Array.from({ length: 8 }, (_, index) =>
      createContact(workspace, { name: `Contact ${index}`, identities: [WHATSAPP] }),
    ),
  );

  const contacts = await listContacts(workspace);
  expect(contacts).toHaveLength(1);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
    Array(7).fill({ reason: buildRefusal('identity_taken', { name: contacts[0].name }) }),
  );
});

it('allows the same address in two workspaces', async () => {
  const [first, second] = await Promise.all([createTestWorkspace(), createTestWorkspace()]);
  await createContact(first, { identities: [WHATSAPP] });

  const contact = await createContact(second, { identities: [WHATSAPP] });

  expect(await findOwnerId(second, CUSTOMER_NUMBER)).toBe(contact.id);
});

it.each([
  ['invalid_phone', { identities: [{ channel: 'phone', address: '12' }] }],
  ['invalid_email', { identities: [{ channel: 'email', address: 'mara@' }] }],
  ['name_or_address_required', { name: ' \u200e ' }],
  ['invalid_request', { name: 'M'.repeat(121) }],
])('refuses invalid fields with %s', async (expectedCode, fields) => {
  const workspace = await createTestWorkspace();

  await expect(createContact(workspace, fields)).rejects.toMatchObject(buildRefusal(expectedCode));
  expect(await listContacts(workspace)).toEqual([]);
});
