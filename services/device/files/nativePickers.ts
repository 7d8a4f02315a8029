import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';

import { AppError } from '@/domain/errors';

import type { FileSource, PickedFile } from './filePort';

interface PickerAsset {
  uri: string;
  fileName?: string | null;
  mimeType?: string;
}

async function takePhoto(): Promise<PickerAsset[]> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new AppError('camera_denied', 'The camera permission is not granted');
  }
  return (await launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [];
}

async function pickFromLibrary(selectionLimit: number): Promise<PickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    selectionLimit,
    // Yields MP4. An iPhone's own format is QuickTime, which WhatsApp refuses.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return assets ?? [];
}

async function pickDocuments(): Promise<PickerAsset[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map((asset) => ({ ...asset, fileName: asset.name }));
}

const PICKERS = { camera: takePhoto, library: pickFromLibrary, documents: pickDocuments };

export async function pickFiles(source: FileSource, maxCount: number): Promise<PickedFile[]> {
  const assets = await PICKERS[source](maxCount);
  return assets.map(({ uri, fileName, mimeType }) => {
    const file = new File(uri);
    return {
      uri,
      fileName: fileName ?? file.name,
      mimeType: mimeType ?? file.type ?? '',
      sizeBytes: file.size,
    };
  });
}
