import { array, assert, asyncProperty, constantFrom, oneof, string } from 'fast-check';

import { createReplySubject } from '@/domain/rules/replySubject';
import { MAX_SUBJECT_LENGTH } from '@/domain/rules/sendValidation';
import { MAX_FILE_COUNT, MAX_TEXT_CHARACTERS } from '@/functions/src/channels/email/limits';

import { CUSTOMER_EMAIL } from '../../support/customers';
import { buildMime, buildMimePart, buildMultipart } from '../../support/mime';
import { parseMime } from '../../support/parseMime';

function buildFileParts(fileCount: number, fileName = 'a.pdf'): string[] {
  return Array(fileCount).fill(
    buildMimePart({ 'Content-Type': `application/pdf; name=${fileName}` }, 'x'),
  );
}

it('keeps a text of MAX_TEXT_CHARACTERS whole', async () => {
  const text = '🌻'.repeat(MAX_TEXT_CHARACTERS);

  expect(await parseMime(buildMime({}, text))).toMatchObject({ text, files: [] });
});

it('shortens a text one character longer, and attaches all of it', async () => {
  const text = '🌻'.repeat(MAX_TEXT_CHARACTERS);

  const email = await parseMime(buildMime({}, `${text}!`));

  expect(email.text).toBe(text);
  expect(email.files.map((file) => file.bytes.toString())).toEqual([`${text}!`]);
});

it('attaches the mail itself in place of the files past MAX_FILE_COUNT', async () => {
  const source = buildMultipart('multipart/mixed', buildFileParts(MAX_FILE_COUNT + 1));

  const { files } = await parseMime(source);

  expect(files.slice(MAX_FILE_COUNT).map((file) => file.bytes.toString())).toEqual([source]);
});

it('shortens a subject so that the subject of its reply is valid', async () => {
  const { subject } = await parseMime(
    buildMime({ Subject: `x${'🌻'.repeat(MAX_SUBJECT_LENGTH)}` }),
  );

  expect(createReplySubject(subject)).toHaveLength(MAX_SUBJECT_LENGTH - 1);
});

it('stays far below the size of a Firestore document when every field is oversized', async () => {
  const longText = '語'.repeat(2000);
  const source = buildMultipart(
    'multipart/mixed',
    [
      buildMimePart({ 'Content-Type': 'text/plain' }, '🌻'.repeat(300_000)),
      ...buildFileParts(200, longText),
    ],
    {
      From: `${longText} <${'a'.repeat(5000)}@example.test>`,
      Subject: longText,
      'Message-ID': `<${'a'.repeat(50_000)}@example.test>`,
      References: `<${'a'.repeat(800)}@example.test> `.repeat(200),
    },
  );

  const email = await parseMime(source);

  const files = email.files.map(({ fileName, mimeType }) => ({ fileName, mimeType }));
  expect(email.noticeType).toBeNull();
  expect(Buffer.byteLength(JSON.stringify({ ...email, files }))).toBeLessThan(500_000);
});

it.each([
  ['too many parts', buildMultipart('multipart/mixed', buildFileParts(1001))],
  ['too many HTML lines', buildMime({ 'Content-Type': 'text/html' }, 'x\n&#10;'.repeat(30_000))],
  ['too many HTML tags', buildMime({ 'Content-Type': 'text/html' }, '<b>'.repeat(60_001))],
])('keeps sender, subject and source of a mail with %s', async (_fault, source) => {
  expect(await parseMime(source)).toMatchObject({
    contactAddress: CUSTOMER_EMAIL,
    subject: 'Order 10517',
    noticeType: 'email_unreadable',
    files: [{ mimeType: 'message/rfc822' }],
  });
});

it.each(['<blockquote>', '<blockquote></ul>', '<blockquote><!-- </blockquote> -->'])(
  'indents only 12 of 200 levels of %s',
  async (markup) => {
    const parts = [
      buildMimePart({ 'Content-Type': 'text/plain' }, 'Hello'),
      buildMimePart({ 'Content-Type': 'text/html' }, `${markup.repeat(200)}Blue?`),
    ];

    const { text } = await parseMime(buildMultipart('multipart/mixed', parts));

    expect(text).toBe(`Hello\n${'> '.repeat(12)}Blue?`);
  },
);

it('yields a well-formed result for any sequence of MIME fragments', async () => {
  const fragment = constantFrom(
    ...[
      '\r\n',
      '\n\n',
      '\r\nFrom: ',
      '\r\nReply-To: ',
      '\r\nSubject: ',
      'MAILER-DAEMON@x',
      '<',
      '>',
    ],
    ...['=?utf-16le?B?Pdg=?=', '\r\n--b\r\n', '\r\nContent-Type: ', 'message/rfc822', 'text/html'],
    ...['multipart/report; boundary=b', '\r\nContent-Transfer-Encoding: base64', '&#xd83d;', '\0'],
  );
  const fragments = array(oneof({ arbitrary: fragment, weight: 5 }, string()), { size: 'medium' });

  await assert(
    asyncProperty(fragments, async (parts) => {
      const { text, subject } = await parseMime(parts.join(''));
      expect(text.isWellFormed() && subject.isWellFormed()).toBe(true);
      expect(subject).not.toMatch(/[\r\n\0]/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
