import { composeReport } from '@/dev/simulators/mail/composeReport';

import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildMime, buildMimePart, buildMultipart } from '../../support/mime';
import { parseMime, SHOP_EMAIL } from '../../support/parseMime';

const RETURNED_HEADER = 'References: <earlier@shop>\r\nMessage-ID:\r\n <reply@shop>';
const SENT_MAIL = {
  messageId: '<reply@shop>',
  recipients: [CUSTOMER_EMAIL],
  source: RETURNED_HEADER,
};
const DAEMON = { From: 'MAILER-DAEMON@mx.test' };

it.each([
  ['failed', 'bounce', { status: 'failed', error: 'recipient_unreachable' }],
  ['delayed', 'report', null],
  ['relayed', 'report', null],
  ['delivered', 'report', { status: 'delivered' }],
  ['read', 'report', { status: 'read' }],
] as const)('reads a standard %s report', async (kind, eventType, outcome) => {
  expect(await parseMime(composeReport(SENT_MAIL, kind))).toMatchObject({
    eventType,
    report: { outcome, originalIds: ['<reply@shop>'], recipients: [CUSTOMER_EMAIL] },
  });
});

it('prefers the envelope id, which survives a relay that replaces the Message-ID', async () => {
  const source = composeReport(SENT_MAIL, 'failed').replace(
    'Reporting-MTA',
    'Original-Envelope-Id: attempt-1\r\n$&',
  );

  expect((await parseMime(source)).report?.originalIds).toEqual(['attempt-1', '<reply@shop>']);
});

it.each([
  [DAEMON, `From ${SHOP_EMAIL} to <${CUSTOMER_EMAIL}>: over quota`, 'mailbox_full'],
  [{ From: 'MAILER-DAEMON' }, `${CUSTOMER_EMAIL} at 10.5.2.2 is gone`, 'recipient_unreachable'],
  [
    { From: 'mta@mx.test', 'X-Failed-Recipients': CUSTOMER_EMAIL },
    '550 5.7.1',
    'provider_rejected',
  ],
  [
    { From: 'postmaster@mx.test', Subject: 'Unzustellbar: Order' },
    `Ihre Nachricht an ${CUSTOMER_EMAIL} konnte nicht zugestellt werden.`,
    'recipient_unreachable',
  ],
  [
    { From: 'no-reply@mx.test', Subject: 'Delivery failure' },
    `${CUSTOMER_EMAIL}: 552 5.3.4 Message too big`,
    'attachment_too_large',
  ],
])('reads a non-standard bounce from %j', async (headers, text, error) => {
  expect(await parseMime(buildMime(headers, text))).toMatchObject({
    eventType: 'bounce',
    report: { outcome: { error }, recipients: [CUSTOMER_EMAIL] },
  });
});

it('does not read a non-standard delay warning as a failure', async () => {
  const source = buildMime(DAEMON, 'THIS IS A WARNING MESSAGE ONLY. 452 4.2.2 Mailbox full');

  expect(await parseMime(source)).toMatchObject({ eventType: 'report', report: { outcome: null } });
});

it("does not read the returned mail's words as the server's", async () => {
  const returnedMail = `From: ${SHOP_EMAIL}\nSubject: =?utf-8?Q?Lieferung_verz=C3=B6gert?=\n\nDelivery is delayed. Check your spam.`;
  const headers = { ...DAEMON, Subject: 'Unzustellbar: Lieferung verzögert' };

  expect(
    (await parseMime(buildMime(headers, `No mailbox.\n\n${returnedMail}`))).report,
  ).toMatchObject({
    outcome: { status: 'failed', error: 'recipient_unreachable' },
    originalSubject: 'Lieferung verzögert',
  });
});

it.each([
  [
    'a customer who quotes a bounce',
    buildMime(
      { Subject: 'Mail delivery failed' },
      `I got: 550 5.1.1 User unknown\n${RETURNED_HEADER}`,
    ),
  ],
  [
    'a customer who attaches a bounce',
    buildMultipart('multipart/mixed', [
      buildMimePart({ 'Content-Type': 'message/rfc822' }, composeReport(SENT_MAIL, 'failed')),
    ]),
  ],
  [
    'a customer who writes as postmaster',
    buildMime({ From: 'postmaster@mara.test', Subject: 'Parcel not delivered' }, 'Where is it?'),
  ],
  [
    'a contact form that quotes a bounce',
    buildMime(
      {
        From: 'mailer@shop.test',
        'Reply-To': CUSTOMER_EMAIL,
        'Return-Path': '<>',
        Subject: 'Undeliverable',
      },
      'My message could not be delivered: 550 5.1.1',
    ),
  ],
  [
    'a contact form without Reply-To',
    buildMime(
      { From: 'noreply@shop.test', Subject: 'Nicht zugestellt' },
      'Die E-Mail wurde nicht zugestellt.',
    ),
  ],
  [
    "a parcel service's notice",
    buildMime(
      {
        From: 'noreply@parcels.test',
        Subject: 'Delivery failure',
        'Auto-Submitted': 'auto-generated',
      },
      'Parcel 550 could not be delivered to the following recipient: mailbox is full.',
    ),
  ],
])('keeps the mail of %s as a message', async (_sender, source) => {
  expect(await parseMime(source)).toMatchObject({ eventType: 'message', report: null });
});
