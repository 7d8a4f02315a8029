import { registerCustomProtocol, tokenize } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

registerCustomProtocol('tel', true);

export interface TextSegment {
  text: string;
  /** Set for a web, e-mail or phone link. Any other scheme stays plain text. */
  url: string | null;
}

export function splitLinks(text: string): TextSegment[] {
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
