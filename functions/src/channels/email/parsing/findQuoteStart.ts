/** Patterns see only this much of a line, which keeps the whole search linear. */
const MAX_LINE_LENGTH = 300;
const MAX_ATTRIBUTION_LINE_COUNT = 3;
const MAX_HEADER_LINE_COUNT = 10;
const MAX_SIGNATURE_LINE_COUNT = 12;

const FORWARD_SUBJECT_PATTERN = /^(fwd?|wg|tr|rv|enc|doorst|vb|vs|pd|i) ?:/i;
const FORWARD_WORD_PATTERN =
  /forwarded|weitergeleitet|transféré|réexpédié|reenviad|inoltrat|doorgestuurd|encaminhad|videresend|vidarebefordr|przekazan|пересла|пересыла|перенаправл|转发|転送/i;
const SEPARATOR_PATTERN = /^\*?[-_]{3}/;
const POSTSCRIPT_PATTERN = /^p?p\.? ?s\b/i;

const ATTRIBUTION_START_PATTERN =
  /^((on|am|le|el|il|op|em|den|dnia|w dniu|\S{3}\.) |(?=\d)).{0,40}\b20\d\d\b/i;
const ATTRIBUTION_DETAIL_PATTERN = /@|\d:\d\d|\b(19|20)\d\d\b|\d[./]\d\d?[./]\d/;
const ATTRIBUTION_VERB_PATTERN =
  /wrote|writes|schrieb|écrit|escribió|scritto|schreef|geschr(ev|ieb)en|escreveu|skrev|napisał|kirjoitti|написа[лв]|пише|写道|작성|>\s?:$/i;

const FROM_FIELD_PATTERN = /^\*?(from|von|de|da|van|från|fra|od|от) ?:/i;
const OTHER_FIELD_PATTERNS = [
  /^\*?(sent|date|gesendet|datum|envoyé|enviad[oa]( el| em)?|fecha|data|inviato|verzonden|skickat|sendt|dato|wysłano|отправлено|дата) ?:/i,
  /^\*?(to|an|à|a|para|aan|till?|do|кому) ?:/i,
  /^\*?(subject|betreff|objet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|тема) ?:/i,
];

interface Line {
  /** Index in the whole text. */
  startIndex: number;
  /** Without quote marks and surrounding whitespace. */
  content: string;
  isQuoted: boolean;
  startsParagraph: boolean;
}

function listNonBlankLines(text: string): Line[] {
  const lines: Line[] = [];
  let startIndex = 0;
  let startsParagraph = true;
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim().slice(0, MAX_LINE_LENGTH);
    if (line !== '') {
      const content = line.replace(/^[>\s]+/, '');
      lines.push({ startIndex, content, isQuoted: line.startsWith('>'), startsParagraph });
    }
    startsParagraph = line === '';
    startIndex += rawLine.length + 1;
  }
  return lines;
}

function isForwardMarker({ content }: Line): boolean {
  const isHeading = SEPARATOR_PATTERN.test(content) || content.endsWith(':');
  return isHeading && FORWARD_WORD_PATTERN.test(content);
}

/** True for "On 3 May 2026, Mara wrote:" and its translations. */
function isAttribution(lines: Line[]): boolean {
  const text = lines.map((line) => line.content).join(' ');
  return (
    /[:：]$/.test(text) &&
    ATTRIBUTION_VERB_PATTERN.test(text) &&
    ATTRIBUTION_DETAIL_PATTERN.test(text)
  );
}

/** How many of the last `lines` form an attribution, which the sender's client may have wrapped. */
function countAttributionLines(lines: Line[]): number {
  const candidates = Array.from({ length: MAX_ATTRIBUTION_LINE_COUNT }, (_, index) =>
    lines.slice(-(index + 1)),
  ).filter(
    (candidate) =>
      isAttribution(candidate) && !candidate.slice(1).some((line) => line.startsParagraph),
  );
  const [attribution = []] = [ATTRIBUTION_START_PATTERN, ATTRIBUTION_VERB_PATTERN].flatMap(
    (pattern) => candidates.filter(([firstLine]) => pattern.test(firstLine?.content ?? '')),
  );
  return attribution.length;
}

/** Gmail and others put the signature below the quote. One with a postscript counts as new text. */
function removeSignature(lines: Line[]): Line[] {
  const tailIndex = lines.findLastIndex((line) => line.isQuoted) + 1;
  const tail = lines.slice(tailIndex);
  const isSignature =
    tail[0]?.content === '--' &&
    tail.length <= MAX_SIGNATURE_LINE_COUNT &&
    !tail.some(({ content }) => POSTSCRIPT_PATTERN.test(content));
  return isSignature ? lines.slice(0, tailIndex) : lines;
}

/** The line index of the block of ">" lines that ends the text, with its attribution. */
function findMarkedQuote(lines: Line[]): number | null {
  const quoteIndex = lines.findLastIndex((line) => !line.isQuoted) + 1;
  const [firstLine, secondLine] = lines.slice(quoteIndex, quoteIndex + 2);
  if (firstLine === undefined) {
    return null;
  }
  // Apple Mail quotes the attribution too, and Gmail may wrap it before the ">" of an address.
  for (const endIndex of [quoteIndex, quoteIndex + 1]) {
    const lineCount = countAttributionLines(lines.slice(0, endIndex));
    if (lineCount > 0) {
      return endIndex - lineCount;
    }
  }
  // "The page says:" before quoted lines makes them part of the new text.
  const isIntroduced = lines[quoteIndex - 1]?.content.endsWith(':') === true;
  return firstLine.startsParagraph && secondLine !== undefined && !isIntroduced ? quoteIndex : null;
}

/** The line index of an Outlook-style header, below which the earlier mail follows without marks. */
function findHeaderQuote(lines: Line[]): number | null {
  const fromIndex = lines.findIndex((line, index) => {
    if (line.isQuoted || !FROM_FIELD_PATTERN.test(line.content)) {
      return false;
    }
    const headerLines = lines.slice(index, index + MAX_HEADER_LINE_COUNT);
    return OTHER_FIELD_PATTERNS.every((field) =>
      headerLines.some(({ content }) => field.test(content)),
    );
  });
  if (fromIndex === -1) {
    return null;
  }
  const firstBodyLine = lines
    .slice(fromIndex + 1)
    .find((line) => line.startsParagraph || line.isQuoted);
  const hasAnswerBelow = firstBodyLine?.isQuoted === true && lines.at(-1)?.isQuoted === false;
  if (hasAnswerBelow) {
    return null;
  }
  return SEPARATOR_PATTERN.test(lines[fromIndex - 1]?.content ?? '') ? fromIndex - 1 : fromIndex;
}

/**
 * The index in `text` at which the quoted earlier mail starts, or null. Only a quote that follows
 * new text and runs to the end counts: answers between quotes and forwarded mail stay visible.
 */
export function findQuoteStart(text: string, subject: string): number | null {
  if (FORWARD_SUBJECT_PATTERN.test(subject)) {
    return null;
  }
  const lines = listNonBlankLines(text);
  const quoteIndex = findHeaderQuote(lines) ?? findMarkedQuote(removeSignature(lines));
  if (quoteIndex === null || lines.slice(0, quoteIndex + 1).some(isForwardMarker)) {
    return null;
  }
  const hasNewText = lines.slice(0, quoteIndex).some((line) => !line.isQuoted);
  return hasNewText ? (lines[quoteIndex]?.startIndex ?? null) : null;
}
