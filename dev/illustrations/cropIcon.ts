import path from 'node:path';

import sharp from 'sharp';

const ICON_SIZE_PX = 384;
/** Rasterises the 128-unit view box of the source files at twice `ICON_SIZE_PX`. */
const SVG_DENSITY_DPI = 432;

/** Returns the icon of `cropId` as a WebP image with a transparent background. */
export function renderCropIcon(cropId: string): Promise<Buffer> {
  return sharp(path.join(__dirname, 'crops', `${cropId}.svg`), { density: SVG_DENSITY_DPI })
    .resize(ICON_SIZE_PX, ICON_SIZE_PX)
    .webp({ quality: 90 })
    .toBuffer();
}
