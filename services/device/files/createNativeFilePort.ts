import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Image, Platform } from 'react-native';

import { openInSystemViewer } from '@/modules/file-viewer';

import type { FilePort, TemporaryFile } from './filePort';
import { pickFiles } from './nativePickers';
import {
  deleteFile,
  deleteTemporaryFile,
  downloadFile,
  findFile,
  listFiles,
  saveFile,
} from './nativeStorage';

const JPEG_QUALITY = 0.8;

async function convertToJpeg(sourceUri: string, maxEdgePixels: number): Promise<TemporaryFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes about 50 MB, which is too much to leave to the garbage collector.
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  deleteTemporaryFile(sourceUri);
  return { uri, sizeBytes: new File(uri).size };
}

export function createNativeFilePort(): FilePort {
  return {
    pickFiles,
    convertToJpeg,
    saveFile,
    findFile,
    listFiles,
    deleteFile,
    downloadFile,
    measureImage: (uri) => Image.getSize(uri),
    uploadFile: ({ url, headers, signal, onProgress }, uri) =>
      new File(uri).upload(url, {
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      }),
    shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
    async openFile(uri, { mimeType }) {
      const viewerUri = Platform.OS === 'android' ? new File(uri).contentUri : uri;
      if (!(await openInSystemViewer(viewerUri, mimeType))) {
        await shareAsync(uri, { mimeType });
      }
    },
  };
}
