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

/** A silent WAV file: 8,000 Hz, 8 bits, mono. */
export function createTestAudio(durationSec: number) {
  const formatChunk = Buffer.from('1000000001000100401f0000401f000001000800', 'hex');
  const samples = Buffer.alloc(durationSec * 8000, 128);
  const file = Buffer.concat([
    Buffer.from('RIFF    WAVEfmt '),
    formatChunk,
    Buffer.from('data    '),
    samples,
  ]);
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(samples.length, 40);
  return file;
}
