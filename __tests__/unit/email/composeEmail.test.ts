import { simpleParser } from 'mailparser';

import { findAttemptKey } from '@/functions/src/channels/email/messageIds';
import { composeEmail } from '@/functions/src/channels/email/outbound/composeEmail';

import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildEmailDraft } from '../../support/mime';

const SENDER = { senderName: 'Nordlicht Shoes', address: 'hello@nordlicht.example' };

it('keeps CR LF "Bcc:" in a subject or sender name within its header', async () => {
  const text = 'Hello\r\nBcc: spy@example.test';

  const email = await composeEmail(
    { ...SENDER, senderName: text },
    buildEmailDraft({ subject: text }),
  );

  const mail = await simpleParser(email.source);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.subject).toBe('Hello Bcc: spy@example.test');
  expect(mail.from?.value).toMatchObject([{ address: SENDER.address }]);
  expect(email.envelope.to).toEqual([CUSTOMER_EMAIL]);
});

it('does not split an address that contains a comma', async () => {
  const email = await composeEmail(SENDER, buildEmailDraft({ to: 'a@spy.test,b@example.test' }));

  expect(email.envelope.to).toEqual([]);
});

it('names the attempt in Message-ID and envelope id, for its own workspace only', async () => {
  const attempt = { workspaceId: 'nordlicht', id: 'Reply_1-a', attemptNumber: 12 };

  const { messageId, envelope } = await composeEmail(SENDER, buildEmailDraft({ attempt }));

  expect(findAttemptKey('nordlicht', messageId)).toEqual(attempt);
  expect(findAttemptKey('nordlicht', envelope.dsn?.envid ?? '')).toEqual(attempt);
  expect(findAttemptKey('other', messageId)).toBeNull();
});
