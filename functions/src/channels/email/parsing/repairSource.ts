const MAX_HEADER_BYTES = 256 * 1024;
const KNOWN_FIELD_PATTERN = /^(from|to|subject|date|received|message-id|content-type)[ \t]*:/i;
const HEADER_LINE_PATTERN = /^([!-9;-~]+:|[ \t]|From )/;
const BOUNDARY_PATTERN = /^content-type:\s*multipart\/[^]{0,300}?boundary="?([^";\s]+)/im;

/** The header as one character per byte. */
export function sliceHeader(source: Buffer): string {
  return source.toString('latin1', 0, MAX_HEADER_BYTES).split(/\r?\n\r?\n/, 1)[0] ?? '';
}

/** The parser ends the header at a malformed line, which would lose the sender and subject below it. */
function foldMalformedLines(lines: string[], lastFieldIndex: number): string[] {
  return lines
    .map((line) => line.replace(/^([\w-]+)[ \t]+:/, '$1:'))
    .map((line, index) =>
      index < lastFieldIndex && !HEADER_LINE_PATTERN.test(line) ? ` ${line}` : line,
    );
}

/** Corrects the faults of hand-built mail, as from a web form's script, that would hide content. */
export function repairSource(source: Buffer): Buffer {
  const header = sliceHeader(source);
  if (/^[^\r\n]*\r[\w-]+:/.test(header)) {
    // Classic Mac OS ends lines with CR alone.
    return repairSource(Buffer.from(source.toString('latin1').replace(/\r\n?/g, '\r\n'), 'latin1'));
  }
  const lines = header.split('\n');
  const lastFieldIndex = lines.findLastIndex((line) => KNOWN_FIELD_PATTERN.test(line));
  const hasHeader = lastFieldIndex !== -1 && /^(From |.*:)/.test(header);
  if (!hasHeader) {
    return Buffer.concat([Buffer.from('\r\n'), source]);
  }

  let repairedHeader = foldMalformedLines(lines, lastFieldIndex).join('\n');
  const body = source.subarray(header.length);
  const boundary = BOUNDARY_PATTERN.exec(repairedHeader)?.[1];
  // Without any boundary line, the parser would discard the whole body as a preamble.
  if (boundary !== undefined && !body.includes(`--${boundary}`, 0, 'latin1')) {
    repairedHeader = repairedHeader.replace(/^(content-type:\s*)multipart\/\w+/im, '$1text/plain');
  }
  return repairedHeader === header
    ? source
    : Buffer.concat([Buffer.from(repairedHeader, 'latin1'), body]);
}
