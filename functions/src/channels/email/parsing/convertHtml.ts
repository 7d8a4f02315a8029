import { compile, type FormatCallback } from 'html-to-text';

/** Parsing takes quadratic time in the nesting depth, which the number of tags bounds. */
const MAX_TAG_COUNT = 60_000;
const MAX_LINE_COUNT = 60_000;
/** Each level of quotes or lists copies and lengthens every line within it. */
const MAX_INDENTATION_DEPTH = 12;
const LINE_BREAK_PATTERN = /\n|&(?:NewLine|#0*10(?!\d)|#x0*a(?![\da-f]))/i;
const EMBEDDED_IMAGE_PATTERN = /src=["']data:(image\/[\w.+-]{1,40});base64,([\w+/=\s]*)["']/gi;

/** A conversion is synchronous, so one counter serves all of them. */
let indentationDepth = 0;

/** The built-in formatter `formatName`, replaced by a plain block past `MAX_INDENTATION_DEPTH`. */
function limitIndentation(formatName: string): FormatCallback {
  return (element, walk, builder, options) => {
    const name = indentationDepth < MAX_INDENTATION_DEPTH ? formatName : 'block';
    indentationDepth += 1;
    try {
      builder.options.formatters[name]?.(element, walk, builder, options);
    } finally {
      indentationDepth -= 1;
    }
  };
}

const convertToText = compile({
  wordwrap: false,
  formatters: {
    limitedBlockquote: limitIndentation('blockquote'),
    limitedOrderedList: limitIndentation('orderedList'),
    limitedUnorderedList: limitIndentation('unorderedList'),
  },
  selectors: [
    { selector: 'blockquote', format: 'limitedBlockquote' },
    { selector: 'ol', format: 'limitedOrderedList' },
    { selector: 'ul', format: 'limitedUnorderedList' },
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
  const tagCount = markup.split('<', MAX_TAG_COUNT + 2).length - 1;
  const lineCount = markup.split(LINE_BREAK_PATTERN, MAX_LINE_COUNT + 1).length;
  if (tagCount > MAX_TAG_COUNT || lineCount > MAX_LINE_COUNT) {
    throw new Error(`HTML exceeds a limit at tagCount ${tagCount}, lineCount ${lineCount}`);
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
