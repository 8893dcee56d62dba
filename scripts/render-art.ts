/** Rasterises assets/art/source and draws the app icons. The output is committed. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '../theme';
import { logoPaths } from '../theme/logo';

const ART_DIRECTORY = 'assets/art';
const ART_SIZE_PX = 288;

function drawLogo(leafColor: string, background: string, scale = 1): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
    <mask id="leaf">
      <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
        <path d="${logoPaths.blade}" fill="white"/>
        <path d="${logoPaths.midrib}" fill="none" stroke="black" stroke-width="3" stroke-linecap="round"/>
      </g>
    </mask>
    ${background}
    <rect width="100" height="100" fill="${leafColor}" mask="url(#leaf)"/>
  </svg>`);
}

async function renderArt(): Promise<void> {
  for (const fileName of await readdir(path.join(ART_DIRECTORY, 'source'))) {
    await sharp(path.join(ART_DIRECTORY, 'source', fileName), { density: 1800 })
      .resize(ART_SIZE_PX, ART_SIZE_PX)
      .webp({ quality: 90 })
      .toFile(path.join(ART_DIRECTORY, fileName.replace('.svg', '.webp')));
  }
}

async function renderIcons(): Promise<void> {
  const square = `<rect width="100" height="100" fill="${colors.inverse}"/>`;
  const disc = `<circle cx="50" cy="50" r="50" fill="${colors.inverse}"/>`;
  await sharp(drawLogo(colors.accent, square, 1.2))
    .removeAlpha()
    .toFile('assets/icon.png');
  await sharp(drawLogo(colors.accent, '', 0.85)).toFile('assets/adaptive-icon.png');
  await sharp(drawLogo(colors.accent, '', 1.4)).toFile('assets/splash-icon.png');
  await sharp(drawLogo(colors.accent, disc, 1.2))
    .resize(96)
    .toFile('assets/favicon.png');
  await sharp(drawLogo(colors.white, '', 1.8))
    .resize(96)
    .toFile('assets/notification-icon.png');
}

void Promise.all([renderArt(), renderIcons()]);
