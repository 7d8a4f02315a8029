import { THUMBNAIL_MIME_TYPES } from '@/domain/models/attachment';
import * as logger from 'firebase-functions/logger';

const THUMBNAIL_EDGE_PIXELS = 720;

export interface Thumbnail {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Returns a WebP thumbnail, or null for a file that is not a decodable raster image. */
export async function createThumbnail(bytes: Buffer, mimeType: string): Promise<Thumbnail | null> {
  if (!THUMBNAIL_MIME_TYPES.includes(mimeType)) {
    return null;
  }
  // Loaded on demand: the native module would lengthen the cold start of every function.
  const { default: sharp } = await import('sharp');
  try {
    const { data, info } = await sharp(bytes)
      .autoOrient()
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp({ quality: 70, effort: 2 })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, width: info.width, height: info.height };
  } catch (error) {
    logger.warn(`No thumbnail for ${bytes.length} bytes of ${mimeType}`, error);
    return null;
  }
}
