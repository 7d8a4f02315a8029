import { cleanTypedName } from './contactNames';

export const BINARY_MIME_TYPE = 'application/octet-stream';

/** File systems allow 255 bytes for a whole name. */
const MAX_BASE_NAME_BYTES = 200;
const DEFAULT_BASE_NAME = 'file';
const EXTENSION_PATTERN = /\.[a-z\d]{1,10}$/i;
const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;

function truncateToBytes(text: string, maxBytes: number): string {
  const characters = Array.from(text).slice(0, maxBytes);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}

/** A name that is one path segment and one header line. It keeps the extension and any script. */
export function cleanFileName(fileName: string): string {
  const name = cleanTypedName(fileName).replace(/[/\\]|\p{Cs}/gu, '_');
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const baseName = name.slice(0, name.length - extension.length).replace(/^[. ]+/, '');
  return `${truncateToBytes(baseName, MAX_BASE_NAME_BYTES).trim() || DEFAULT_BASE_NAME}${extension}`;
}

export function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}

/** The lowercase type without parameters, or `BINARY_MIME_TYPE` for anything that is not one. */
export function normalizeMimeType(mimeType: string): string {
  const essence = mimeType.split(';')[0]?.trim().toLowerCase() ?? '';
  return MIME_TYPE_PATTERN.test(essence)
    ? essence.replace(/^image\/(jpg|pjpeg)$/, 'image/jpeg')
    : BINARY_MIME_TYPE;
}
