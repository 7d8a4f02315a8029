import { buildTemplate } from '@/dev/seed/builders';
import { findTemplateBodyError, normalizeTemplateBody } from '@/domain/rules/templateValidation';

it.each([
  [' Hi {{ first_name }}!\r\n', 'Hi {{first_name}}!'],
  ['Hi {{First Name}}!', 'Hi {{first_name}}!'],
  ['In {{Schuh-Größe}}?', 'In {{schuh_grosse}}?'],
])('normalizes %j to %j', (body, expectedBody) => {
  expect(normalizeTemplateBody(body)).toBe(expectedBody);
});

it.each([
  ['Thanks!', null],
  ['Hi {{first_name}}, it has shipped.', null],
  ['Order {{2}} is ready for you, {{1}}. See you!', null],
  ['{{first_name}}, your order has shipped.', 'template_placeholder_at_edge'],
  ['Your order has shipped, {{first_name}}', 'template_placeholder_at_edge'],
  ['Hi {{first_name}} {{last_name}}, your order has shipped.', 'template_placeholders_adjacent'],
  ['Hi {{first_name}}!', 'template_text_too_short'],
  ['Hi {{first_name}, it has shipped.', 'template_placeholder_malformed'],
  ['Hi {first_name}, it has shipped.', 'template_placeholder_malformed'],
  ['Hi {{}}, it has shipped.', 'template_placeholder_malformed'],
  ['Hi {{name2}}, it has shipped.', 'template_placeholder_malformed'],
  ['Hi {{1}}, your order {{3}} has now shipped.', 'template_placeholder_malformed'],
  ['Hi {{1}}, your order {{number}} has now shipped.', 'template_placeholder_malformed'],
])('reports the WhatsApp body %j as %s', (body, expectedError) => {
  expect(findTemplateBodyError({ channel: 'whatsapp', body }, null)).toBe(expectedError);
});

it.each([
  ['whatsapp', 1024, null],
  ['whatsapp', 1025, 'too_long'],
  ['email', 100_000, null],
  ['email', 100_001, 'too_long'],
] as const)('reports a %s body of %i characters as %s', (channel, length, expectedError) => {
  expect(findTemplateBodyError({ channel, body: '🌻'.repeat(length) }, null)).toBe(expectedError);
});

it('accepts a body that WhatsApp already holds, so that its template can be renamed', () => {
  const template = buildTemplate({
    id: 'code',
    workspaceId: 'shop',
    body: '{{1}} is your code',
    providerTemplateId: '1',
  });

  expect(findTemplateBodyError(template, template)).toBeNull();
});
