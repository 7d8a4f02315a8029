import { splitLinks } from '@/lib/splitLinks';

it.each([
  ['See https://shop.example/a?b=1.', ['https://shop.example/a?b=1']],
  ['Track it <http://shop.example/t>', ['http://shop.example/t']],
  ['Visit www.example.com', ['https://www.example.com']],
  ['Write to mara@example.com', ['mailto:mara@example.com']],
  ['Call tel:+4915100000001', ['tel:+4915100000001']],
  ['javascript:alert(1) file:///etc/passwd ftp://example.com', []],
])('finds the links in %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps the whole text', () => {
  const text = 'Hi 🌻,\nsee (https://shop.example/a), then\r\nreply.';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
