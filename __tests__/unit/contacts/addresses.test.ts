import { array, assert, constantFrom, oneof, property, string, stringMatching } from 'fast-check';

import {
  formatAddress,
  normalizeEmail,
  normalizeProviderNumber,
  parseTypedAddress,
  parseTypedEmail,
  parseTypedPhone,
} from '@/domain/rules/addresses';

import { CUSTOMER_EMAIL, CUSTOMER_NUMBER } from '../../support/customers';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 2000 };

it.each([
  '0151 00000001',
  '0049 151 00000001',
  '+49 (0)151/000 000-01',
  '(+49) 151 00000001',
  '(0151) 000.000.01',
  '+49 0151 00000001',
  '4915100000001',
  '\u202a+49\u00a0151\u201100000001\u202c',
  '＋４９１５１０００００００１',
  'tel:+4915100000001',
  'Tel.: 0151 00000001',
  'https://wa.me/4915100000001',
])('parses the typed number %j', (input) => {
  expect(parseTypedPhone(input, 'DE')).toBe(CUSTOMER_NUMBER);
});

it.each([
  '',
  '12',
  '00000000',
  'Mara',
  '+999 151 00000001',
  '030 0000100 ext. 12',
  '0151 00000001, 0151 00000002',
  '0151 00000001 / 0151 00000002',
])('rejects the typed number %j', (input) => {
  expect(parseTypedPhone(input, 'DE')).toBeNull();
});

it("rejects another country's national number although its length is possible", () => {
  expect(parseTypedPhone('0171 234567', 'US')).toBeNull();
});

it.each([
  ' Mara@Example.TEST ',
  '\u200emara@example.test\u200f',
  '\u2066mara\u200b@example.test\u2069\n',
  'mara＠example.test',
  'mara@example.test.',
  '"Test, Mara" <mara@example.test>;',
  'mailto:mara@example.test?subject=Order',
])('parses the typed e-mail address %j', (input) => {
  expect(parseTypedEmail(input)).toBe(CUSTOMER_EMAIL);
});

it.each(['mara+shop@example.test', "o'neil@example.test", 'jörg@bücher.example'])(
  'keeps the e-mail address %s as it is',
  (address) => {
    expect(parseTypedEmail(address)).toBe(address);
  },
);

it.each([
  'mara',
  'mara@',
  '@example.test',
  'mara@example',
  'mara@example..test',
  'mara@example.test/orders',
  'mara test@example.test',
  'mara@example.test, paul@example.test',
  'mara@example.test\r\nBcc: paul@example.test',
])('rejects the typed e-mail address %j', (input) => {
  expect(parseTypedEmail(input)).toBeNull();
});

it.each([
  ['Germany', 'DE', '0151 00000001', '4915100000001', CUSTOMER_NUMBER],
  ['Mexico', 'MX', '55 0000 0001', '5215500000001', '+525500000001'],
  ['Mexico, legacy format', 'DE', '+52 1 55 0000 0001', '525500000001', '+525500000001'],
  ['Brazil', 'BR', '(31) 98000-0001', '553180000001', '+5531980000001'],
  ['Brazil, legacy format', 'DE', '+55 11 8000-0001', '5511980000001', '+5511980000001'],
  ['Brazil, landline', 'BR', '(11) 3000-0001', '551130000001', '+551130000001'],
  ['Argentina', 'AR', '011 15-2000-0001', '5491120000001', '+5491120000001'],
])('matches a typed number and its WhatsApp id: %s', (_, country, input, providerId, expected) => {
  expect(parseTypedAddress('whatsapp', input, country)).toBe(expected);
  expect(normalizeProviderNumber(providerId)).toBe(expected);
});

it.each([
  ['55 99123 4567', 'BR', null],
  ['48 362 12 34', 'PL', null],
  ['5555991234567', 'BR', '+5555991234567'],
  ['48483621234', 'PL', '+48483621234'],
  ['436641234567', 'AT', '+436641234567'],
  ['393331234567', 'IT', '+393331234567'],
  ['1 202 555 0100', 'US', '+12025550100'],
] as const)(
  'reads %s, which starts with the calling code of %s, as %s',
  (input, country, expected) => {
    expect(parseTypedPhone(input, country)).toBe(expected);
  },
);

it('keeps an Argentine landline apart from the mobile number with the same digits', () => {
  expect(parseTypedPhone('011 4000-0001', 'AR')).toBe('+541140000001');
  expect(normalizeProviderNumber('5491140000001')).toBe('+5491140000001');
});

describe('normalization is idempotent', () => {
  const typedNumber = stringMatching(/^(\+|00|0|\+49|\+521?|\+549?|\+55)\d{2,4} ?\d{4,9}$/);
  const unicodeText = oneof(
    string({ unit: 'binary' }),
    array(constantFrom(...'aJİΣẞＡ™’. \u030c\u0308\u200b\u200e')).map((parts) => parts.join('')),
  );

  it('for e-mail addresses', () => {
    const isIdempotent = property(unicodeText, (localPart) => {
      const normalized = normalizeEmail(`${localPart}@Example.test`);
      const parsed = parseTypedEmail(normalized);
      expect(normalizeEmail(normalized)).toBe(normalized);
      expect(parseTypedEmail(parsed ?? '')).toBe(parsed);
    });
    assert(isIdempotent, PROPERTY_OPTIONS);
  });

  it.each(['whatsapp', 'phone'])('for typed and displayed %s numbers', (channel) => {
    const isIdempotent = property(typedNumber, (input) => {
      const number = parseTypedAddress(channel, input, 'DE');
      expect(parseTypedAddress(channel, number ?? '', 'US')).toBe(number);
      expect(parseTypedAddress(channel, formatAddress(number ?? ''), 'DE')).toBe(number);
    });
    assert(isIdempotent, PROPERTY_OPTIONS);
  });

  it('for provider ids', () => {
    const isIdempotent = property(typedNumber, (providerId) => {
      const number = normalizeProviderNumber(providerId);
      expect(normalizeProviderNumber(number)).toBe(number);
    });
    assert(isIdempotent, PROPERTY_OPTIONS);
  });
});
