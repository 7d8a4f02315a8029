import {
  attachmentVariantSchema,
  type Attachment,
  type AttachmentVariant,
} from '@/domain/models/attachment';
import { normalizeMimeType } from '@/domain/rules/fileNames';

import { readCachedAttachmentIds } from '../cache/downloads';
import { readUnsentAttachmentIds } from '../cache/uploads';
import type {
  FileArea,
  FileDescription,
  FileLocation,
  FilePort,
  StoredFile,
} from '../device/files/filePort';
import type { Services } from '../Services';

export const MAX_DOWNLOAD_CACHE_BYTES = 200 * 1024 * 1024;
export const MAX_DOWNLOAD_CACHE_FILE_COUNT = 500;

const THUMBNAIL_DESCRIPTION = { fileName: 'thumbnail.webp', mimeType: 'image/webp' };

export function describeFile({ fileName, mimeType }: Attachment): FileDescription {
  return { fileName, mimeType: normalizeMimeType(mimeType) };
}

export function getOutgoingLocation(attachment: Attachment): FileLocation {
  return { ...describeFile(attachment), area: 'outgoing', key: attachment.id };
}

function getDownloadKey(attachmentId: string, variant: AttachmentVariant): string {
  return `${attachmentId}-${variant}`;
}

export function getDownloadLocation(
  attachment: Attachment,
  variant: AttachmentVariant,
): FileLocation {
  const description = variant === 'thumbnail' ? THUMBNAIL_DESCRIPTION : describeFile(attachment);
  return { ...description, area: 'downloads', key: getDownloadKey(attachment.id, variant) };
}

async function deleteFiles(
  files: FilePort,
  area: FileArea,
  storedFiles: StoredFile[],
): Promise<void> {
  await Promise.all(storedFiles.map(({ key }) => files.deleteFile(area, key)));
}

/** Deletes the oldest downloads until the rest is within both limits. */
export async function trimDownloadCache(files: FilePort): Promise<void> {
  const downloads = await files.listFiles('downloads');
  let totalBytes = 0;
  const excessFiles = downloads
    .sort((first, second) => second.storedAt - first.storedAt)
    .filter(({ sizeBytes }, index) => {
      totalBytes += sizeBytes;
      return totalBytes > MAX_DOWNLOAD_CACHE_BYTES || index >= MAX_DOWNLOAD_CACHE_FILE_COUNT;
    });
  await deleteFiles(files, 'downloads', excessFiles);
}

/** Deletes the downloads that belong to no cached message. */
export async function deleteUnusedDownloads({
  files,
  cache,
}: Pick<Services, 'files' | 'cache'>): Promise<void> {
  const downloads = await files.listFiles('downloads');
  const attachmentIds = await cache.read(readCachedAttachmentIds);
  const usedKeys = new Set(
    attachmentIds.flatMap((id) =>
      attachmentVariantSchema.options.map((variant) => getDownloadKey(id, variant)),
    ),
  );
  await deleteFiles(
    files,
    'downloads',
    downloads.filter(({ key }) => !usedKeys.has(key)),
  );
}

/** Call it only while no picker is open: a picked file is stored before its draft is. */
export async function deleteUnusedOutgoingFiles({
  files,
  cache,
}: Pick<Services, 'files' | 'cache'>): Promise<void> {
  const outgoingFiles = await files.listFiles('outgoing');
  const unsentIds = await cache.read(readUnsentAttachmentIds);
  await deleteFiles(
    files,
    'outgoing',
    outgoingFiles.filter(({ key }) => !unsentIds.includes(key)),
  );
}

export async function deleteAllFiles(files: FilePort): Promise<void> {
  await deleteFiles(files, 'outgoing', await files.listFiles('outgoing'));
  await deleteFiles(files, 'downloads', await files.listFiles('downloads'));
}
