import {
  EMPTY_CONTACT_FIELDS,
  getAdoptableProfileName,
  getContactFields,
} from '@/domain/rules/contactEdit';
import {
  buildContactFormValues,
  buildIdentityRow,
  buildNewContactFormValues,
  createContactFormSchema,
} from '@/lib/contactForm';

import { buildMinimalContact, EMAIL_IDENTITY, USER_ID_IDENTITY } from '../../support/contacts';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

const formSchema = createContactFormSchema('DE');
const NAMED_VALUES = buildContactFormValues({ ...EMPTY_CONTACT_FIELDS, name: 'Mara Test' });

it('returns an untouched form unchanged, although its addresses could not be typed', () => {
  const identities = [USER_ID_IDENTITY, { ...EMAIL_IDENTITY, address: 'root@localhost' }];
  const fields = getContactFields(buildMinimalContact({ identities, tags: ['VIP'] }));

  expect(formSchema.parse(buildContactFormValues(fields))).toEqual(fields);
});

it('saves a tag that was typed but not finished', () => {
  const values = { ...NAMED_VALUES, tags: { tags: ['VIP'], text: ' vip, B2B ' } };

  expect(formSchema.parse(values).tags).toEqual(['VIP', 'B2B']);
});

it.each([
  ['name_or_address_required', 'name', { name: ' ' }],
  ['too_long', 'company', { company: 'S'.repeat(121) }],
  ['too_long', 'tags', { tags: { tags: [], text: 'V'.repeat(41) } }],
  ['invalid_phone', 'identities.0.text', { identities: [buildIdentityRow('phone', '12')] }],
  [
    'invalid_email',
    'identities.0.text',
    { name: '', identities: [buildIdentityRow('email', 'mara@')] },
  ],
])('reports %s at %s', (message, path, values) => {
  const { error } = formSchema.safeParse({ ...NAMED_VALUES, ...values });

  expect(error.issues.map((issue) => [issue.message, issue.path.join('.')])).toEqual([
    [message, path],
  ]);
});

it.each([
  [' Mara Test ', 'Mara Test', []],
  ['Mara@example.test', '', [CUSTOMER_EMAIL]],
  ['0151 00000001', '', [CUSTOMER_NUMBER, CUSTOMER_NUMBER]],
])('prefills the form from the search %j', (searchQuery, name, addresses) => {
  const fields = formSchema.parse(buildNewContactFormValues(searchQuery, 'DE'));

  expect(fields).toMatchObject({ name, identities: addresses.map((address) => ({ address })) });
});

it.each([
  [CUSTOMER_NUMBER, ' Mara ', 'Mara'],
  [CUSTOMER_NUMBER, null, null],
  [CUSTOMER_EMAIL, CUSTOMER_EMAIL, null],
  ['Mara Test', 'Sunflower', null],
])('offers for the name %j and the profile name %j: %j', (name, profileName, expected) => {
  expect(getAdoptableProfileName(buildMinimalContact({ name, profileName }))).toBe(expected);
});
