import { AppError } from '@/domain/errors';
import type {
  FileDescription,
  FilePort,
  FileSource,
  PickedFile,
  TemporaryFile,
  TransferRequest,
} from '@/services/device/files/filePort';

import { deleteFile, findFile, listFiles, putBlob } from './browserFileStorage';

const ACCEPTED_TYPES = { library: 'image/*,video/*', camera: 'image/*', documents: '' };

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} answered HTTP ${response.status}`);
  }
  return response.blob();
}

function toTemporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  const input = document.body.appendChild(document.createElement('input'));
  await new Promise((resolve) => {
    const attributes = {
      type: 'file',
      hidden: true,
      multiple: source !== 'camera',
      accept: ACCEPTED_TYPES[source],
    };
    Object.assign(input, attributes, { onchange: resolve, oncancel: resolve }).click();
  });
  input.remove();
  return Array.from(input.files ?? [], (file) => ({
    ...toTemporaryFile(file),
    fileName: file.name,
    mimeType: file.type,
  }));
}

async function convertToJpeg(uri: string, maxEdgePixels: number): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return toTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

/** `fetch` reports no upload progress. */
async function uploadFile(
  { url, headers, signal, onProgress }: TransferRequest,
  uri: string,
): Promise<{ status: number }> {
  const blob = await fetchBlob(uri, { signal });
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded);
    request.onloadend = () =>
      request.status === 0 ? reject(new Error(`No response from ${url}`)) : resolve(request);
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

function saveToDownloads(uri: string, { fileName }: FileDescription): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

/** Every source is the browser's file dialog. Opening or sharing a file downloads it. */
export function createBrowserFilePort(hasCameraPermission: boolean): FilePort {
  return {
    pickFiles: (source) =>
      source === 'camera' && !hasCameraPermission
        ? Promise.reject(new AppError('camera_denied', 'The camera permission is denied'))
        : pickFiles(source),
    convertToJpeg,
    findFile,
    listFiles,
    deleteFile,
    uploadFile,
    openFile: saveToDownloads,
    shareFile: saveToDownloads,
    saveFile: async (uri, location) => putBlob(await fetchBlob(uri), location),
    async measureImage(uri) {
      const { width, height } = await createImageBitmap(await fetchBlob(uri));
      return { width, height };
    },
    async downloadFile({ url, headers, signal }, location) {
      const blob = await fetchBlob(url, { headers, signal });
      await putBlob(blob, location);
      return URL.createObjectURL(blob);
    },
  };
}
