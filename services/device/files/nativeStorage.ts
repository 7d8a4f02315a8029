import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { cleanFileName } from '@/domain/rules/fileNames';

import type { FileArea, FileLocation, StoredFile, TransferRequest } from './filePort';

/** Android parses file URIs strictly, and expo-file-system leaves these characters unescaped. */
const URI_UNSAFE_PATTERN = /[[\]|^]/g;

function getAreaDirectory(area: FileArea): Directory {
  return new Directory(area === 'outgoing' ? Paths.document : Paths.cache, 'attachments');
}

/** Each key is a directory, so that the file keeps the name that other apps show. */
function getFile({ area, key, fileName }: FileLocation): File {
  return new File(
    getAreaDirectory(area),
    key,
    cleanFileName(fileName).replace(URI_UNSAFE_PATTERN, '_'),
  );
}

function createKeyDirectory(location: FileLocation): Directory {
  const directory = new Directory(getAreaDirectory(location.area), location.key);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Deletes a picker's copy, and never a file that belongs to the user. */
export function deleteTemporaryFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) {
    new File(uri).delete();
  }
}

export async function saveFile(temporaryUri: string, location: FileLocation): Promise<void> {
  createKeyDirectory(location);
  await new File(temporaryUri).copy(getFile(location));
  deleteTemporaryFile(temporaryUri);
}

export function findFile(location: FileLocation): Promise<string | null> {
  const file = getFile(location);
  return Promise.resolve(file.exists ? file.uri : null);
}

export function listFiles(area: FileArea): Promise<StoredFile[]> {
  const areaDirectory = getAreaDirectory(area);
  const keyDirectories = areaDirectory.exists ? areaDirectory.list() : [];
  return Promise.resolve(
    keyDirectories.map((directory) => {
      const { size, modificationTime } = directory.info();
      return { key: directory.name, sizeBytes: size ?? 0, storedAt: modificationTime ?? 0 };
    }),
  );
}

export function deleteFile(area: FileArea, key: string): Promise<void> {
  const directory = new Directory(getAreaDirectory(area), key);
  if (directory.exists) {
    directory.delete();
  }
  return Promise.resolve();
}

export async function downloadFile(
  { url, headers, signal, onProgress }: TransferRequest,
  location: FileLocation,
): Promise<string> {
  // Android streams into the destination, where a partial file would pass for a complete one.
  const partialFile = new File(createKeyDirectory(location), `.${randomUUID()}`);
  // A task waits 60 s for the response. `File.downloadFileAsync` gives up after 10 s on Android.
  await File.createDownloadTask(url, partialFile, {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
  }).downloadAsync();
  const file = getFile(location);
  await partialFile.move(file, { overwrite: true });
  return file.uri;
}
