import { sampleCellBorder, sampleNoise, sampleSpots } from '../math/noise';
import { smoothstep } from '../math/scalar';
import type { Colour, Layer } from '../raster/surface';

import type { FruitLayer, FruitPoint } from './fruit';

interface TexturedPoint {
  textureX: number;
  textureY: number;
}

export interface BlemishOptions<SurfacePoint> {
  /** Mean distance between blemishes at full density, in texture units. */
  spacing: number;
  density: (point: SurfacePoint) => number;
  /** Blemish radius as a fraction of `spacing`. */
  radius: number;
  /** Height of a blemish in world units; negative gives a pit. */
  height?: number;
  elongation?: number;
  /** Amplitude of the irregularity of the border, in blemish radii. */
  roughness?: number;
}

/** Scatters flecks, pits or pimples over a fruit or a stem. */
export function createBlemishes<SurfacePoint extends TexturedPoint>(
  colour: Colour,
  options: BlemishOptions<SurfacePoint>,
): Layer<SurfacePoint> {
  const { spacing, density, radius, height = 0, elongation = 1, roughness = 0.2 } = options;
  return (point, material) => {
    const x = point.textureX / spacing;
    const y = point.textureY / spacing / elongation;
    const distance = sampleSpots(x, y, radius, density(point));
    const irregularDistance = distance + sampleNoise(x * 3, y * 3) * roughness;
    material.blend(colour, smoothstep(1.25, 0.6, irregularDistance) * 0.95);
    material.relief += height * smoothstep(1.7, 0.2, distance);
  };
}

/** Cuts a network of corky cracks into the skin. `getWidth` is 0 where the skin is intact. */
export function createCracks(colour: Colour, getWidth: (point: FruitPoint) => number): FruitLayer {
  return (point, material) => {
    const width = getWidth(point);
    if (width <= 0) return;
    const x = point.textureX * 2.6 + point.noise * 0.2;
    const distance = sampleCellBorder(x, point.textureY * 1.7 + point.noise * 0.15);
    const opacity = smoothstep(width, width * 0.4, distance);
    material.blend(colour, opacity);
    material.relief -= opacity * width * point.scale * 0.15;
  };
}

export function createFruitTint(colour: Colour, mask: (point: FruitPoint) => number): FruitLayer {
  return (point, material) => material.blend(colour, mask(point));
}

/** Creases the skin lengthwise to `depth`, in fruit radii. */
export function createWrinkles(depth: number): FruitLayer {
  return (point, material) => {
    const crease = Math.abs(sampleNoise(point.textureX * 2.4, point.textureY * 0.8));
    material.relief += crease * depth * point.scale;
    material.scaleBrightness(1 - smoothstep(0.2, 0, crease) * depth * 1.5);
  };
}
