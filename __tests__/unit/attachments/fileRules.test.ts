import { assert, property, string } from 'fast-check';

import { findLimitViolation } from '@/domain/rules/attachmentLimits';
import { cleanFileName, normalizeMimeType } from '@/domain/rules/fileNames';
import { splitReply } from '@/domain/rules/splitReply';

import { buildAttachment, MEGABYTE } from '../../support/attachments';

describe('cleanFileName', () => {
  it.each([
    ['Rückgabe #7 (100%) 🌻.pdf', 'Rückgabe #7 (100%) 🌻.pdf'],
    ['../../tresen.db', '_.._tresen.db'],
    ['C:\\Scans\\a.pdf', 'C:_Scans_a.pdf'],
    ['a\r\nBcc: b.pdf', 'a Bcc: b.pdf'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
    ['..', 'file'],
    ['', 'file'],
    ['.pdf', 'file.pdf'],
    [`${'🌻'.repeat(300)}.pdf`, `${'🌻'.repeat(50)}.pdf`],
  ])('cleans name %#', (fileName, expectedName) => {
    expect(cleanFileName(fileName)).toBe(expectedName);
  });

  it('turns any text into one path segment of at most 255 bytes', () => {
    assert(
      property(string({ unit: 'binary', maxLength: 400, size: 'max' }), (text) => {
        expect(cleanFileName(text)).toMatch(/^[^./\\\p{Cc}][^/\\\p{Cc}]*$/u);
        expect(Buffer.byteLength(cleanFileName(text))).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['audio/ogg; codecs=opus', 'audio/ogg'],
  [' Image/JPEG ', 'image/jpeg'],
  ['image/jpg', 'image/jpeg'],
  ['', 'application/octet-stream'],
  ['text/plain\r\nBcc: a', 'application/octet-stream'],
])('normalizes the MIME type %j to %s', (mimeType, expectedType) => {
  expect(normalizeMimeType(mimeType)).toBe(expectedType);
});

describe('findLimitViolation', () => {
  it.each([
    ['whatsapp', 'image/jpeg', 5],
    ['whatsapp', 'video/mp4', 16],
    ['whatsapp', 'audio/ogg', 16],
    ['whatsapp', 'application/pdf', 25],
    ['email', 'image/jpeg', 25],
  ] as const)('allows on %s a file of type %s up to %d MB', (channel, mimeType, megabytes) => {
    const maxBytes = megabytes * MEGABYTE;

    expect(findLimitViolation(channel, [{ mimeType, sizeBytes: maxBytes }])).toBeNull();
    expect(findLimitViolation(channel, [{ mimeType, sizeBytes: maxBytes + 1 }])).toMatchObject({
      type: 'file_size',
      maxBytes,
    });
  });

  it.each(['application/zip', 'text/csv', 'image/gif', 'video/quicktime'])(
    'refuses %s only on WhatsApp',
    (mimeType) => {
      const file = buildAttachment({ mimeType });

      expect(findLimitViolation('whatsapp', [file])).toEqual({ type: 'file_type', file });
      expect(findLimitViolation('email', [file])).toBeNull();
    },
  );

  it('limits the sum only for e-mail', () => {
    const files = Array(2).fill(buildAttachment({ sizeBytes: 13 * MEGABYTE }));

    expect(findLimitViolation('email', files)).toMatchObject({ type: 'total_size' });
    expect(findLimitViolation('whatsapp', files)).toBeNull();
  });

  it('refuses an eleventh file', () => {
    expect(findLimitViolation('email', Array(10).fill(buildAttachment()))).toBeNull();
    expect(findLimitViolation('email', Array(11).fill(buildAttachment()))).toEqual({
      type: 'file_count',
    });
  });
});

describe('splitReply', () => {
  const [first, second] = [buildAttachment(), buildAttachment()];

  it('keeps an e-mail whole', () => {
    const reply = { body: 'Hello', attachments: [first, second] };

    expect(splitReply('email', reply)).toEqual([reply]);
  });

  it('sends one WhatsApp message per file, with the text as the first caption', () => {
    const body = 'a'.repeat(1024);

    expect(splitReply('whatsapp', { body, attachments: [first, second] })).toEqual([
      { body, attachments: [first] },
      { body: '', attachments: [second] },
    ]);
  });

  it.each([
    ['is too long for a caption', 'a'.repeat(1025), first],
    ['accompanies audio', 'Hello', buildAttachment({ mimeType: 'audio/mpeg' })],
  ])('sends a text that %s as a message of its own', (_description, body, file) => {
    expect(splitReply('whatsapp', { body, attachments: [file] })).toEqual([
      { body, attachments: [] },
      { body: '', attachments: [file] },
    ]);
  });
});
