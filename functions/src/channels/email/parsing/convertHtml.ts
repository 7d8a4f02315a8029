import { compile } from 'html-to-text';

/** Parsing takes quadratic time in the nesting depth, which the number of tags bounds. */
const MAX_TAG_COUNT = 60_000;
/** Each level of quotes or lists copies all the text within it. */
const MAX_INDENTATION_DEPTH = 100;
const EMBEDDED_IMAGE_PATTERN = /src=["']data:(image\/[\w.+-]{1,40});base64,([\w+/=\s]*)["']/gi;

const convertToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    // Mail uses tables for layout. Without this, the texts of adjacent cells run together.
    ...['tr', 'th', 'td'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
  // Mail clients also put text before and after the body element.
  baseElements: { selectors: [] },
});

function assertConvertible(markup: string): void {
  let tagCount = 0;
  let depth = 0;
  for (const [, slash, indentingTag] of markup.matchAll(/<(\/?)(blockquote|[ou]l\b)?/gi)) {
    tagCount += 1;
    if (indentingTag !== undefined) {
      depth = Math.max(0, slash ? depth - 1 : depth + 1);
    }
    if (tagCount > MAX_TAG_COUNT || depth > MAX_INDENTATION_DEPTH) {
      throw new Error(`HTML exceeds a limit at tagCount ${tagCount}, indentation depth ${depth}`);
    }
  }
}

/** Throws for markup too large or too deeply nested to convert. */
export function convertHtml(html: string): string {
  const markup = html.replace(EMBEDDED_IMAGE_PATTERN, '');
  assertConvertible(markup);
  return convertToText(markup)
    .replaceAll('\u00a0', ' ')
    .replace(/^ +$/gm, '')
    .replace(/\n{3,}/g, '\n\n');
}

/** The pictures that some webmail clients paste into the markup in place of attaching them. */
export function listEmbeddedImages(html: string): { mimeType: string; bytes: Buffer }[] {
  return Array.from(html.matchAll(EMBEDDED_IMAGE_PATTERN), ([, mimeType = '', base64 = '']) => ({
    mimeType,
    bytes: Buffer.from(base64, 'base64'),
  }));
}
