import { fillPlaceholders } from '@/domain/rules/placeholders';

it.each([
  ['Hi {{first_name}}, {{ first_name }}', { first_name: 'Mara' }, 'Hi Mara, Mara'],
  ['Order {{1}}', { 1: ' 10\n517 ' }, 'Order 10 517'],
  ['Code {{code}}', { code: '$& {{code}}' }, 'Code $& {{code}}'],
  ['Hi {{constructor}}', {}, 'Hi {{constructor}}'],
])('fills %j with %j', (body, values, expectedText) => {
  expect(fillPlaceholders(body, values)).toBe(expectedText);
});
