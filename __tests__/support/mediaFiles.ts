import sharp from 'sharp';

export function createTestImage(
  width: number,
  height: number,
  format: 'jpeg' | 'png' | 'webp' = 'jpeg',
) {
  return sharp({ create: { width, height, channels: 3, background: 'olive' } })
    .toFormat(format)
    .toBuffer();
}
