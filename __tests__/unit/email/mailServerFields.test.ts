import { connectEmailChannelContract } from '@/domain/callables/channels';

const SERVER = { host: 'imap.shop.test', port: 993, security: 'tls' };

function parseServer(changes: object) {
  return connectEmailChannelContract.requestSchema.shape.imap.safeParse({ ...SERVER, ...changes });
}

it.each([
  { host: ' IMAP.Shop.test ' },
  { host: '\u200eimap.shop.test.' },
  { host: 'ssl://imap.shop.test/' },
  { port: ' 993 ' },
])('normalizes %j', (changes) => {
  expect(parseServer(changes).data).toEqual(SERVER);
});

it.each([
  [{ host: ' ' }, 'required'],
  [{ host: 'imap.shop.test:993' }, 'invalid_host'],
  [{ host: 'hello@shop.test' }, 'invalid_host'],
  [{ port: '0' }, 'invalid_port'],
  [{ port: 65_536 }, 'invalid_port'],
  [{ port: '993 or 143' }, 'invalid_port'],
])('refuses %j with %s', (changes, expectedCode) => {
  expect(parseServer(changes).error?.issues[0]?.message).toBe(expectedCode);
});
