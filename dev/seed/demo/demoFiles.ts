import sharp from 'sharp';

import type { DemoFileName } from './demoScript';

const PARCEL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#d8dcd2"/><rect y="600" width="1200" height="300" fill="#a59a88"/>
  <path d="M300 380 600 470V790L300 680Z" fill="#b9894f"/><path d="M600 470 900 380V680L600 790Z" fill="#a1733d"/>
  <path d="M300 380 600 290 760 360 900 380 600 470Z" fill="#d3a669"/>
  <path d="M430 341 730 431V540L790 520V413L490 323Z" fill="#ece2c9"/>
  <path d="M380 520 450 560 430 610 520 640 470 570 500 530Z" fill="#5f4320"/></svg>`;

const RECEIPT_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 200]/Contents 4 0 R/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>endobj
4 0 obj<</Length 62>>stream
BT /F1 18 Tf 40 100 Td (Nordlicht Shoes - Order #10517) Tj ET
endstream endobj
trailer<</Root 1 0 R>>
%%EOF`;

const SAMPLE_RATE = 8000;

/** The WAV "fmt " chunk for one channel of 8-bit PCM at `SAMPLE_RATE`. */
const WAV_FORMAT_CHUNK = Buffer.from('666d74201000000001000100401f0000401f000001000800', 'hex');

function createRiffChunk(id: string, content: Buffer): Buffer {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(id), size, content]);
}

function createToneWav(durationSec: number): Buffer {
  const samples = Array.from(
    { length: durationSec * SAMPLE_RATE },
    (_, index) => 128 + 20 * Math.sin(index / 4) * Math.sin(index / 1500),
  );
  return createRiffChunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      WAV_FORMAT_CHUNK,
      createRiffChunk('data', Buffer.from(samples)),
    ]),
  );
}

export async function createDemoFile(
  fileName: DemoFileName,
): Promise<{ mimeType: string; bytes: Buffer }> {
  switch (fileName) {
    case 'receipt.pdf':
      return { mimeType: 'application/pdf', bytes: Buffer.from(RECEIPT_PDF) };
    case 'parcel.jpg':
      return {
        mimeType: 'image/jpeg',
        bytes: await sharp(Buffer.from(PARCEL_SVG)).jpeg().toBuffer(),
      };
    case 'voice-message.wav':
      return { mimeType: 'audio/wav', bytes: createToneWav(18) };
  }
}
