import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildMime } from '../../support/mime';
import { parseMime, SHOP_EMAIL } from '../../support/parseMime';

it('decodes the encoded words of a subject', async () => {
  const Subject = '=?utf-8?Q?R=C3=BCckgabe?= wegen =?utf-8?Q?Gr=C3=B6=C3=9Fe?=';

  expect((await parseMime(buildMime({ Subject }))).subject).toBe('Rückgabe wegen Größe');
});

it('reads the fields below a malformed header line', async () => {
  const email = await parseMime(`Received: by mx\r\nstray text\r\n${buildMime({}, 'Hello')}`);

  expect(email).toMatchObject({
    fromAddress: CUSTOMER_EMAIL,
    subject: 'Order 10517',
    text: 'Hello',
  });
});

it.each([
  [{ From: '=?utf-8?Q?M=C3=BCller=2C_Mara?= <Mara@Example.TEST>' }, CUSTOMER_EMAIL, 'Müller, Mara'],
  [{ From: 'Jörg <jörg@müller.example>' }, 'jörg@müller.example', 'Jörg'],
  [{ From: `"${CUSTOMER_EMAIL}" <${CUSTOMER_EMAIL}>` }, CUSTOMER_EMAIL, null],
  [{ From: `${CUSTOMER_EMAIL} lena@example.test` }, CUSTOMER_EMAIL, null],
  [{ From: 'Shopify <mailer@shopify.example>', 'Reply-To': CUSTOMER_EMAIL }, CUSTOMER_EMAIL, null],
  [{ From: `Mara <${CUSTOMER_EMAIL}>`, 'Reply-To': CUSTOMER_EMAIL }, CUSTOMER_EMAIL, 'Mara'],
  [{ 'Reply-To': SHOP_EMAIL }, CUSTOMER_EMAIL, null],
  [{ 'Reply-To': 'undisclosed' }, CUSTOMER_EMAIL, null],
  [{ From: 'Mara Test' }, null, 'Mara Test'],
])('finds the contact of %j', async (headers, contactAddress, contactName) => {
  expect(await parseMime(buildMime(headers))).toMatchObject({ contactAddress, contactName });
});

it.each([
  [{ References: '<a@x>\r\n <b@x>', 'In-Reply-To': '<b@x>' }, ['<a@x>', '<b@x>']],
  [{ References: '<a@x>,<b@x>' }, ['<a@x>', '<b@x>']],
  [{ 'In-Reply-To': '<b@x> (your mail)' }, ['<b@x>']],
])('reads the references of %j', async (headers, expectedReferences) => {
  expect((await parseMime(buildMime(headers))).references).toEqual(expectedReferences);
});

it.each([
  [{ 'Auto-Submitted': 'auto-replied (vacation)' }, 'auto_reply'],
  [{ 'X-Autoreply': 'yes' }, 'auto_reply'],
  [{ Subject: 'Automatische Antwort: Order 10517' }, 'auto_reply'],
  [{ 'Auto-Submitted': 'auto-generated', Subject: 'Mara is out of the office' }, 'auto_reply'],
  [{ 'Auto-Submitted': 'auto-generated', 'Reply-To': 'a@b.test', Subject: 'Vacation' }, 'message'],
  [{ 'Auto-Submitted': 'auto-generated' }, 'message'],
  [{ 'Auto-Submitted': 'no' }, 'message'],
  [{ Subject: 'Re: Automatic reply: Order 10517' }, 'message'],
  [{ Subject: 'Out of office next week, please ship later' }, 'message'],
])('classifies %j as %s', async (headers, expectedType) => {
  expect((await parseMime(buildMime(headers))).eventType).toBe(expectedType);
});

describe('fingerprint', () => {
  const headers = { 'Message-ID': '<1@example.test>', Date: 'gestern' };

  it('is equal for two deliveries of one mail', async () => {
    const first = await parseMime(buildMime({ ...headers, Received: 'by a' }), 1000);
    const second = await parseMime(buildMime({ ...headers, Received: 'by b' }), 2000);

    expect(second.fingerprint).toBe(first.fingerprint);
  });

  it('differs for two mails that reuse a Message-ID', async () => {
    const first = await parseMime(buildMime(headers, 'One'));
    const second = await parseMime(buildMime(headers, 'Two'));

    expect(second.fingerprint).not.toBe(first.fingerprint);
  });

  it('differs for a text without Message-ID that is sent again later', async () => {
    const first = await parseMime(buildMime(), 1000);
    const second = await parseMime(buildMime(), 2000);

    expect(second.fingerprint).not.toBe(first.fingerprint);
  });
});
