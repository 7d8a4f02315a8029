import { AppError } from '@/domain/errors';
import {
  getAttachmentKind,
  MAX_ATTACHMENT_BYTES,
  THUMBNAIL_MIME_TYPES,
  type Attachment,
} from '@/domain/models/attachment';
import type { TextChannelType } from '@/domain/models/common';
import { getMaxAttachmentBytes } from '@/domain/rules/attachmentLimits';
import { cleanFileName, normalizeMimeType, replaceExtension } from '@/domain/rules/fileNames';

import { getOutgoingLocation } from './localFiles';
import type { FilePort, FileSource, PickedFile } from '../device/files/filePort';

/** A JPEG of this size stays below WhatsApp's limit for images. */
const MAX_PHOTO_EDGE_PIXELS = 2048;
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/avif'];

interface PreparationOptions {
  id: string;
  source: FileSource;
  channel: TextChannelType;
}

function needsJpegConversion(
  { fileName, mimeType, sizeBytes }: PickedFile,
  { source, channel }: PreparationOptions,
): boolean {
  if (/^image\/hei[cf]/.test(mimeType) || /\.hei[cf]$/i.test(fileName)) {
    return true;
  }
  // Converting a photo also removes its GPS position. A PNG is mostly a screenshot, which would blur.
  const isPhoto = source !== 'documents' && mimeType !== 'image/png';
  return (
    PHOTO_MIME_TYPES.includes(mimeType) &&
    (isPhoto || sizeBytes > getMaxAttachmentBytes(channel, mimeType))
  );
}

async function convertPhoto(files: FilePort, file: PickedFile): Promise<PickedFile> {
  const jpegFile = await files.convertToJpeg(file.uri, MAX_PHOTO_EDGE_PIXELS);
  return { ...jpegFile, fileName: replaceExtension(file.fileName, 'jpg'), mimeType: 'image/jpeg' };
}

async function storePickedFile(
  files: FilePort,
  file: PickedFile,
  options: PreparationOptions,
): Promise<Attachment> {
  if (file.sizeBytes === 0) {
    throw new AppError('file_empty', 'The picked file has 0 bytes');
  }
  const { uri, ...description } = needsJpegConversion(file, options)
    ? await convertPhoto(files, file)
    : file;
  const { mimeType, sizeBytes } = description;
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new AppError(
      'file_too_large',
      `File size ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES (${MAX_ATTACHMENT_BYTES})`,
    );
  }
  const attachment: Attachment = {
    ...description,
    id: options.id,
    kind: getAttachmentKind(mimeType),
    state: 'ready',
    thumbnail: THUMBNAIL_MIME_TYPES.includes(mimeType) ? await files.measureImage(uri) : null,
  };
  await files.saveFile(uri, getOutgoingLocation(attachment));
  return attachment;
}

/** Moves a picked file to durable storage. Rejects with `file_empty`, `file_too_large` or `file_unreadable`. */
export async function prepareAttachment(
  files: FilePort,
  file: PickedFile,
  options: PreparationOptions,
): Promise<Attachment> {
  const description = {
    fileName: cleanFileName(file.fileName),
    mimeType: normalizeMimeType(file.mimeType),
  };
  try {
    return await storePickedFile(files, { ...file, ...description }, options);
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('file_unreadable', String(error));
  }
}
