/** A web address does not end in the punctuation of the sentence around it. */
const WEB_PATTERN = /(?:https?:\/\/|www\.)[^\s<>"]{0,2000}[^\s<>".,;:!?')\]]/;
const EMAIL_PATTERN = /(?:mailto:)?[\w.+-]{1,64}@[\w.-]{1,250}\.[a-z]{2,}/;
const PHONE_PATTERN = /tel:\+?[\d-]{2,20}\d/;

// The group makes `split` return the links, at the odd indexes.
const LINK_PATTERN = new RegExp(
  `\\b(${WEB_PATTERN.source}|${EMAIL_PATTERN.source}|${PHONE_PATTERN.source})`,
  'i',
);

export interface TextSegment {
  text: string;
  /** Set for a web, e-mail or phone link. Any other scheme stays plain text. */
  url: string | null;
}

function addMissingScheme(link: string): string {
  if (/^(https?|mailto|tel):/i.test(link)) {
    return link;
  }
  return /^www\./i.test(link) ? `https://${link}` : `mailto:${link}`;
}

export function splitLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, url: index % 2 === 1 ? addMissingScheme(part) : null }));
}
