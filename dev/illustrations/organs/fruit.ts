import { sampleNoise } from '../math/noise';
import type { Point } from '../math/path';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import type { Colour, Layer, Surface, Vector } from '../raster/surface';

/** One point of a fruit, on the unit sphere before it is shaped. */
export interface FruitPoint {
  /** Position as seen from the front, in [-1, 1], before the rotation by `heading`. */
  x: number;
  y: number;
  /** Angle from the stalk end: 0 at the stalk and 1 at the blossom end. */
  polar: number;
  /** Angle about the stalk axis, in radians. */
  azimuth: number;
  /** Coordinates that foreshorten a texture towards the silhouette. */
  textureX: number;
  textureY: number;
  noise: number;
  /** The fruit's radius, which scales `Material.relief`. */
  scale: number;
}

export type FruitLayer = Layer<FruitPoint>;

export interface Fruit {
  centre: Point;
  radius: number;
  colour: Colour;
  gloss: number;
  /** Ratio of length to width. */
  elongation?: number;
  /** Ratio of depth to width; a value near 0 gives the flat face of a cut fruit. */
  thickness?: number;
  /** Direction of the stalk end in the picture, in degrees. */
  heading?: number;
  /** Degrees by which the stalk end leans towards the viewer; negative shows the blossom end. */
  tilt?: number;
  /** Returns the factor by which the radius at `point` differs from the ellipsoid's. */
  getProfile?: (point: FruitPoint) => number;
  layers?: readonly FruitLayer[];
}

/** Builds the front half of a deformed ellipsoid: a fruit, a tuber, a grain or a drop of gum. */
export function createFruit(fruit: Fruit): Surface {
  const { centre, radius, elongation = 1, thickness = 1, layers = [], getProfile } = fruit;
  const heading = (fruit.heading ?? 0) * RADIANS_PER_DEGREE;
  const tilt = (fruit.tilt ?? 0) * RADIANS_PER_DEGREE;
  const noiseOffset = centre[0] * 37 + centre[1] * 53;
  const getDirection = (u: number, v: number): Vector => {
    const longitude = (u - 0.5) * Math.PI * 1.3;
    const latitude = (v - 0.5) * Math.PI;
    const ringRadius = Math.cos(latitude);
    return [Math.sin(longitude) * ringRadius, Math.sin(latitude), Math.cos(longitude) * ringRadius];
  };
  const describePoint = ([x, y, z]: Vector): FruitPoint => {
    const stretch = 1 + 0.5 * thickness * (1 - z);
    const textureX = x * stretch + noiseOffset;
    const textureY = y * stretch * elongation + noiseOffset;
    const axial = y * Math.cos(tilt) + z * Math.sin(tilt);
    return {
      x,
      y,
      polar: Math.acos(axial * 0.999999) / Math.PI,
      azimuth: Math.atan2(x, z * Math.cos(tilt) - y * Math.sin(tilt)),
      textureX,
      textureY,
      noise: sampleNoise(textureX * 2.5, textureY * 2.5),
      scale: radius,
    };
  };
  const resolution = radius > 0.1 ? 110 : 28;
  return {
    columnCount: resolution,
    rowCount: resolution,
    getPosition(u, v) {
      const direction = getDirection(u, v);
      const distance = radius * (getProfile?.(describePoint(direction)) ?? 1);
      const x = direction[0] * distance;
      const y = direction[1] * distance * elongation;
      return [
        centre[0] + x * Math.cos(heading) + y * Math.sin(heading),
        centre[1] - x * Math.sin(heading) + y * Math.cos(heading),
        direction[2] * distance * thickness,
      ];
    },
    paint(u, v, material) {
      const point = describePoint(getDirection(u, v));
      material.reset(fruit.colour, fruit.gloss);
      for (const paintLayer of layers) paintLayer(point, material);
      material.scaleBrightness(1 + point.noise * 0.025);
      return true;
    },
  };
}
