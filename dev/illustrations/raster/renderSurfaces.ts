import sharp, { type Sharp } from 'sharp';

import { FragmentBuffer } from './fragmentBuffer';
import { drawFragments, drawShadow } from './lighting';
import { createMesh, measureBounds } from './mesh';
import type { Surface } from './surface';

const MINIMUM_SUPERSAMPLING = 1.5;
const MINIMUM_BUFFER_SIZE_PX = 720;

export interface Frame {
  sizePx: number;
  /** The largest fractions of the frame that the subject may span. */
  widthFraction: number;
  heightFraction: number;
}

/** Draws `surfaces` from back to front, centred and scaled to `frame`, on a transparent square. */
export function renderSurfaces(surfaces: readonly Surface[], frame: Frame): Sharp {
  const size = Math.max(MINIMUM_BUFFER_SIZE_PX, Math.round(frame.sizePx * MINIMUM_SUPERSAMPLING));
  const meshes = surfaces.map(createMesh);
  const { left, right, bottom, top } = measureBounds(meshes);
  const scale =
    size * Math.min(frame.widthFraction / (right - left), frame.heightFraction / (top - bottom));
  const pixels = new Uint8ClampedArray(size * size * 4);
  const fragments = new FragmentBuffer(size);
  for (const mesh of meshes) {
    for (const vertex of mesh.rows.flat()) {
      vertex.x = size / 2 + (vertex.x - (left + right) / 2) * scale;
      vertex.y = size / 2 + (vertex.y - (bottom + top) / 2) * scale;
    }
    fragments.rasterise(mesh);
    drawShadow(pixels, fragments);
    drawFragments(pixels, fragments, scale);
  }
  return sharp(pixels, { raw: { width: size, height: size, channels: 4, premultiplied: true } })
    .flip()
    .resize(frame.sizePx, frame.sizePx);
}
