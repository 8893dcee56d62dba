import { sampleNoise } from '../math/noise';
import { traceArc, type Point } from '../math/path';
import { smoothstep } from '../math/scalar';
import { BARK, DARK_BROWN } from '../palette';
import type { Surface } from '../raster/surface';

import { createBlemishes, createFruitTint } from './blemishes';
import { createFruit, type FruitLayer, type FruitPoint } from './fruit';
import { createStem } from './stem';

export interface Apple {
  centre: Point;
  radius: number;
  /** Opacity of the red blush on the shoulders. */
  blush: number;
  /** Amplitude of the lumps, in radii. */
  lumpiness: number;
  layers: readonly FruitLayer[];
}

/** Broad shoulders, a stalk cavity and a calyx basin. */
function getAppleProfile({ polar }: FruitPoint): number {
  const shoulders =
    0.06 * Math.sin(polar * Math.PI * 2) + 0.05 * Math.sin(polar * Math.PI * 2) ** 2;
  return 1 + shoulders - 0.26 * Math.exp(-polar * 13) - 0.2 * Math.exp((polar - 1) * 15);
}

function createStalk([x, y]: Point, radius: number): Surface {
  const path = traceArc([x, y + radius * 0.66], -4, radius * 0.56, 24);
  return createStem(path, { colour: BARK, radius: radius * 0.032, endRadius: radius * 0.045 });
}

export function createApple({ centre, radius, blush, lumpiness, layers }: Apple): Surface[] {
  const skin = [
    createFruitTint(0xd2492e, ({ x, y, polar, azimuth }) => {
      const streak = sampleNoise(azimuth * 7, polar * 1.6) * 0.25;
      return smoothstep(-0.25, 0.95, y + x * 0.35 + streak) * blush * smoothstep(0.02, 0.14, polar);
    }),
    createBlemishes(0xeee6a8, { spacing: 0.11, radius: 0.08, density: () => 0.7 }),
  ];
  const fruit = createFruit({
    centre,
    radius,
    colour: 0xb9c64e,
    gloss: 0.3,
    tilt: 4,
    getProfile: (point) =>
      getAppleProfile(point) +
      sampleNoise(point.x * 0.9 + 5, point.y * 0.9 + point.polar) * lumpiness,
    layers: [...skin, ...layers],
  });
  return [createStalk(centre, radius), fruit];
}

/** Builds the face of an apple cut lengthwise, with cork of `corkDensity` around the core. */
export function createCutApple(centre: Point, radius: number, corkDensity: number): Surface[] {
  const getCoreDistance = ({ x, y }: FruitPoint): number => Math.hypot(x / 0.3, y / 0.42);
  const layers = [
    createFruitTint(0xd9d08c, (point) => smoothstep(0.12, 0, Math.abs(getCoreDistance(point) - 1))),
    createFruitTint(0xcfc07c, ({ x }) => smoothstep(0.025, 0, Math.abs(x))),
    createBlemishes<FruitPoint>(0x9c6530, {
      spacing: 0.17,
      radius: 0.5,
      roughness: 0.6,
      density: (point) =>
        smoothstep(0.85, 0.3, Math.abs(getCoreDistance(point) - 1.3)) * corkDensity,
    }),
    createFruitTint(DARK_BROWN, ({ x, y }) =>
      smoothstep(
        1.1,
        0.9,
        Math.hypot((Math.abs(x) - 0.11 + y * 0.2) / (0.055 - y * 0.15), y / 0.13),
      ),
    ),
    createFruitTint(0x8fae3c, ({ x, y }) => smoothstep(0.96, 0.975, Math.hypot(x, y))),
  ];
  const face = { colour: 0xf7efc8, gloss: 0.05, thickness: 0.03, getProfile: getAppleProfile };
  return [createStalk(centre, radius), createFruit({ ...face, centre, radius, layers })];
}
