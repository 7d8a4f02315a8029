import path from 'node:path';

import { LOGO_BUBBLE_PATH, LOGO_LINES_PATH } from '@/lib/logoPaths';
import { LIGHT_COLORS } from '@/lib/tokens';
import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../backend/addresses';
import { runScript } from '../backend/processes';

/** `padding` is in the logo's units. Android masks an adaptive icon to its central two thirds. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, padding: 12, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, padding: 25, isOpaque: false },
  { fileName: 'splash-icon.png', size: 512, padding: 0, isOpaque: false },
  { fileName: 'notification-icon.png', size: 96, padding: 0, isOpaque: false },
];

function createLogoSvg(size: number, padding: number): Buffer {
  const viewBox = `${-padding} ${-padding} ${48 + 2 * padding} ${48 + 2 * padding}`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <mask id="lines">
      <rect width="48" height="48" fill="white"/>
      <path d="${LOGO_LINES_PATH}" stroke="black" stroke-width="4" stroke-linecap="round"/>
    </mask>
    <path d="${LOGO_BUBBLE_PATH}" fill="white" mask="url(#lines)"/>
  </svg>`);
}

runScript(async () => {
  for (const { fileName, size, padding, isOpaque } of ICONS) {
    await sharp(createLogoSvg(size, padding))
      .flatten(isOpaque && { background: LIGHT_COLORS.panel })
      .toFile(path.join(ROOT_DIRECTORY, 'assets', fileName));
  }
});
