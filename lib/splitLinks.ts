import { tokenize } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

// linkifyjs finds no phone links. The group makes `split` return them at the odd indexes.
const PHONE_LINK_PATTERN = /\b(tel:\+?[\d-]*\d)/;

export interface TextSegment {
  text: string;
  /** Set for a web, e-mail or phone link. Any other scheme stays plain text. */
  url: string | null;
}

function splitWebAndEmailLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const token of tokenize(text)) {
    const url = token.isLink ? token.toHref('https') : '';
    const previousSegment = segments.at(-1);
    if (ALLOWED_SCHEME_PATTERN.test(url)) {
      segments.push({ text: token.toString(), url });
    } else if (previousSegment?.url === null) {
      previousSegment.text += token.toString();
    } else {
      segments.push({ text: token.toString(), url: null });
    }
  }
  return segments;
}

export function splitLinks(text: string): TextSegment[] {
  return text
    .split(PHONE_LINK_PATTERN)
    .flatMap((part, index) =>
      index % 2 === 1 ? { text: part, url: part } : splitWebAndEmailLinks(part),
    );
}
