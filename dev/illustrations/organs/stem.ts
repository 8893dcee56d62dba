import { sampleNoise } from '../math/noise';
import { getPathHeading, getPathPoint, measureLength, movePoint, type Path } from '../math/path';
import { clamp, lerp } from '../math/scalar';
import type { Colour, Layer, Surface } from '../raster/surface';

/** One point of a stem. Texture coordinates are in stem radii. */
export interface StemPoint {
  /** 0 at the start of the path and 1 at its end. */
  along: number;
  textureX: number;
  textureY: number;
}

export type StemLayer = Layer<StemPoint>;

export interface StemStyle {
  colour: Colour;
  radius: number;
  endRadius?: number;
  layers?: readonly StemLayer[];
}

/** Builds the visible half of a tapering tube with rounded ends: a stem, a petiole or a root. */
export function createStem(path: Path, style: StemStyle): Surface {
  const { colour, radius, endRadius = radius * 0.7, layers = [] } = style;
  const length = measureLength(path);
  const noiseOffset = length * 97;
  // The rows are densest at both ends, where the caps curve.
  const getAlong = (v: number): number => (1 - Math.cos(v * Math.PI)) / 2;
  return {
    columnCount: 12,
    rowCount: 90,
    getPosition(u, v) {
      const along = getAlong(v);
      const capFraction = clamp(
        length * Math.min((along * 3) / radius, ((1 - along) * 1.2) / endRadius),
      );
      const localRadius =
        lerp(radius, endRadius, along) *
        Math.sqrt(capFraction * (2 - capFraction)) *
        (1 + sampleNoise(noiseOffset, (along * length * 0.12) / radius) * 0.06);
      const angle = (u - 0.5) * Math.PI;
      const centre = getPathPoint(path, along);
      const normalHeading = getPathHeading(path, along) + 90;
      const position = movePoint(centre, normalHeading, Math.sin(angle) * localRadius);
      return [...position, Math.cos(angle) * localRadius];
    },
    paint(u, v, material) {
      const along = getAlong(v);
      const textureX = u * Math.PI + noiseOffset;
      const textureY = (along * length) / radius;
      const grain = sampleNoise(textureX * 3, textureY * 0.3);
      material.reset(colour, 0.14);
      material.relief = grain * radius * 0.025;
      for (const paintLayer of layers) paintLayer({ along, textureX, textureY }, material);
      material.scaleBrightness(1 + grain * 0.07);
      return true;
    },
  };
}
