import { buildMime, buildMimePart, buildMultipart } from '../../support/mime';
import { parseMime } from '../../support/parseMime';

const PLAIN = { 'Content-Type': 'text/plain' };
const HTML = { 'Content-Type': 'text/html' };

describe('text', () => {
  it('decodes windows-1252', async () => {
    const headers = {
      'Content-Type': 'text/plain; charset=windows-1252',
      'Content-Transfer-Encoding': 'quoted-printable',
    };

    expect((await parseMime(buildMime(headers, 'Gr=FC=DFe 20 =80'))).text).toBe('Grüße 20 €');
  });

  it.each([
    ['<style>p{margin:0}</style><p>Paket fehlt</p>', 'Paket fehlt'],
    ['<head><title>Mail</title></head><h1>Gr&ouml;&szlig;e</h1><script>x()</script>', 'Größe'],
    ['<table><tr><td>Name</td><td>Mara</td></tr></table>', 'Name\nMara'],
    ['<a href="https://example.test/a">Photo</a>', 'Photo (https://example.test/a)'],
    ['<p>One</p><p>&nbsp;</p><p>Two<img src="https://example.test/pixel"></p>', 'One\n\nTwo'],
    ['My answer<html><body><p>Your mail</p></body></html>', 'My answer\n\nYour mail'],
    [`<p>${'word '.repeat(40)}</p>`, 'word '.repeat(40).trim()],
  ])('converts the HTML-only body %s', async (html, expectedText) => {
    expect((await parseMime(buildMime(HTML, html))).text).toBe(expectedText);
  });

  it.each([
    ['*Paket* fehlt', '*Paket* fehlt'],
    [' ', 'Paket fehlt. Mara'],
    ['Please use an HTML viewer!', 'Paket fehlt. Mara\n\nPlease use an HTML viewer!'],
  ])('reads alternatives whose plain part is %j', async (plainText, expectedText) => {
    const parts = [
      buildMimePart(PLAIN, plainText),
      buildMimePart(HTML, '<b>Paket</b> fehlt. Mara'),
    ];

    expect((await parseMime(buildMultipart('multipart/alternative', parts))).text).toBe(
      expectedText,
    );
  });

  it('keeps a plain footer after a long HTML body', async () => {
    const body = 'word '.repeat(200).trim();
    const parts = [buildMimePart(HTML, `<p>${body}</p>`), buildMimePart(PLAIN, 'Footer')];

    expect((await parseMime(buildMultipart('multipart/mixed', parts))).text).toBe(
      `${body}\nFooter`,
    );
  });

  it('collapses the blockquote of an HTML-only reply', async () => {
    const html =
      '<div>Yes</div><div>On 3 May 2026, Shop wrote:</div><blockquote>Blue?</blockquote>';

    const { text, quoteStartIndex } = await parseMime(buildMime(HTML, html));

    expect(quoteStartIndex).toBe(text.indexOf('On 3 May'));
  });

  it('keeps the fields of a contact form visible', async () => {
    const form =
      'New request\n\nFrom: Mara\nTo: Sales\nDate: today\nSubject: Size\n\nIs 40 in stock?';

    const email = await parseMime(buildMime({ 'Reply-To': 'lena@example.test' }, form));

    expect(email).toMatchObject({ text: form, quoteStartIndex: null });
  });

  it.each([
    ['CR line ends', 'From: a@b.test\rSubject: Hi\r\rOne\rTwo', 'One\nTwo'],
    ['a quoted header but none of its own', 'Yes\nFrom: Shop\n\nBlue?', 'Yes\nFrom: Shop\n\nBlue?'],
    ['no header', 'Hello\n\nParcel missing', 'Hello\n\nParcel missing'],
    ['no boundary line', buildMime({ 'Content-Type': 'multipart/mixed; boundary=x' }, 'Hi'), 'Hi'],
  ])('keeps the text of a mail with %s', async (_fault, source, expectedText) => {
    expect((await parseMime(source)).text).toBe(expectedText);
  });

  it('marks a mail without text and files as empty', async () => {
    expect(await parseMime(buildMime({}, ' \r\n'))).toMatchObject({ noticeType: 'email_empty' });
  });
});

describe('files', () => {
  it('keeps both texts around an image', async () => {
    const image = buildMimePart(
      { 'Content-Type': 'image/jpeg', 'Content-Transfer-Encoding': 'base64' },
      '/9j/',
    );
    const parts = [buildMimePart(PLAIN, 'Before'), image, buildMimePart(PLAIN, 'After')];

    expect(await parseMime(buildMultipart('multipart/mixed', parts))).toMatchObject({
      text: 'Before\nAfter',
      files: [{ mimeType: 'image/jpeg', bytes: Buffer.from([0xff, 0xd8, 0xff]) }],
    });
  });

  it('extracts an image that is pasted into the markup', async () => {
    const email = await parseMime(buildMime(HTML, 'See <img src="data:image/png;base64,AQID">'));

    expect(email).toMatchObject({
      text: 'See',
      files: [{ fileName: 'attachment-1.png', bytes: Buffer.from([1, 2, 3]) }],
    });
  });

  it.each([
    ["filename*=utf-8''R%C3%BCckschein.pdf", 'Rückschein.pdf'],
    ['filename="../../invoice.pdf"', '_.._invoice.pdf'],
    ['filename=".."', 'attachment-1.pdf'],
    ["filename*=utf-8''a%E2%80%AEfdp.exe", 'afdp.exe'],
    [`filename="${'a'.repeat(300)}.pdf"`, `${'a'.repeat(200)}.pdf`],
  ])('derives a safe file name (case %#)', async (parameter, fileName) => {
    const source = buildMime({
      'Content-Type': 'application/pdf',
      'Content-Disposition': `attachment; ${parameter}`,
    });

    expect((await parseMime(source)).files).toMatchObject([{ fileName }]);
  });
});
