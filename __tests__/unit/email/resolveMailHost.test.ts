import { resolveMailHost } from '@/functions/src/channels/email/transport/resolveMailHost';

function resolveWith(host: string, addresses: string[]) {
  return resolveMailHost(host, () => Promise.resolve(addresses));
}

beforeAll(() => {
  process.env.ALLOWED_PRIVATE_MAIL_HOSTS = 'relay.test, Mail.Internal.test';
});

it.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.0.1',
  '100.64.0.1',
  '169.254.0.1',
  '::1',
  'fe80::1',
  'fd00::1',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
])('refuses a host that has the address %s beside a public one', async (address) => {
  await expect(resolveWith('mail.shop.test', ['93.184.216.34', address])).rejects.toMatchObject({
    code: 'mail_host_not_allowed',
  });
});

it('returns the checked IPv4 address, and the name for the certificate', async () => {
  expect(await resolveWith('mail.shop.test', ['2606:2800::1', '93.184.216.34'])).toEqual({
    host: '93.184.216.34',
    servername: 'mail.shop.test',
  });
});

it('accepts a private address for a host in ALLOWED_PRIVATE_MAIL_HOSTS', async () => {
  expect(await resolveWith('mail.internal.test', ['10.1.2.3'])).toMatchObject({ host: '10.1.2.3' });
});
