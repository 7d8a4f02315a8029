import { THUMBNAIL_MIME_TYPES } from '@/domain/models/attachment';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

const THUMBNAIL_EDGE_PIXELS = 720;
/** Admits a 50-megapixel photo. An interlaced PNG of a few kilobytes is decoded whole. */
const MAX_INPUT_PIXELS = 51_000_000;

const limitDecoding = pLimit(2);

interface Thumbnail {
  bytes: Buffer;
  width: number;
  height: number;
}

/** Returns a WebP thumbnail, or null for a file that is no decodable raster image or has too many pixels. */
export async function createThumbnail(bytes: Buffer, mimeType: string): Promise<Thumbnail | null> {
  if (!THUMBNAIL_MIME_TYPES.includes(mimeType)) {
    return null;
  }
  // Loaded on demand: the native module would lengthen the cold start of every function.
  const { default: sharp } = await import('sharp');
  try {
    const { data, info } = await limitDecoding(() =>
      sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
        .autoOrient()
        .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .webp({ quality: 70, effort: 2 })
        .toBuffer({ resolveWithObject: true }),
    );
    return { bytes: data, width: info.width, height: info.height };
  } catch (error) {
    logger.warn(`No thumbnail for ${bytes.length} bytes of ${mimeType}`, error);
    return null;
  }
}
