import {
  cleanTypedName,
  getContactDisplayName,
  getContactFirstName,
  hasGeneratedName,
  parseFirstName,
} from '@/domain/rules/contactNames';

import { USER_ID } from '../../support/contacts';
import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

it.each([
  'Mara',
  'Mara Test',
  'Dr. Mara Test',
  'Prof. Dr. med. Mara Test',
  'Test, Mara',
  'Test, Dr. Mara',
  'van der Test, Mara',
  '🌻Mara🌻',
  '❤️Mara',
  'Mara🇩🇪',
  '~Mara',
  '\u200eMara Test',
])('finds the first name in %j', (fullName) => {
  expect(parseFirstName(fullName)).toBe('Mara');
});

it.each([
  '',
  '🌻',
  CUSTOMER_NUMBER,
  CUSTOMER_EMAIL,
  USER_ID,
  'M. Test',
  'Frau Test',
  'Mara Test, MBA',
])('does not guess a first name from %j', (fullName) => {
  expect(parseFirstName(fullName)).toBeNull();
});

it.each([
  ['Mara Test', 'Sunflower', 'Mara'],
  [CUSTOMER_NUMBER, 'Anne-Marie Test', 'Anne-Marie'],
  [CUSTOMER_EMAIL, null, null],
])('takes the first name of %j with profile name %j as %j', (name, profileName, expected) => {
  expect(getContactFirstName({ name, profileName })).toBe(expected);
});

it.each([
  ['', true],
  [CUSTOMER_NUMBER, true],
  [CUSTOMER_EMAIL, true],
  [USER_ID, true],
  ['Mara @ Studio Test', false],
  ['@mara', false],
])('reports whether the name %j is generated: %s', (name, expected) => {
  expect(hasGeneratedName({ name, profileName: null })).toBe(expected);
});

it('never displays a provider user id', () => {
  expect(getContactDisplayName({ name: USER_ID, profileName: 'Mara' })).toBe('Mara');
  expect(getContactDisplayName({ name: USER_ID, profileName: null })).toBeNull();
});

it('removes direction marks and line breaks from a name, but not the joiner of an emoji', () => {
  expect(cleanTypedName('\u202a Mara\r\nTest 👩‍💻\u202c')).toBe('Mara Test 👩‍💻');
});
