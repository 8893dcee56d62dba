import { sampleNoise } from '../math/noise';
import { movePoint, type Point } from '../math/path';
import { smoothstep } from '../math/scalar';
import type { Colour, Surface } from '../raster/surface';

import { createBlemishes, createFruitTint } from './blemishes';
import { createFruit, type Fruit, type FruitLayer, type FruitPoint } from './fruit';

export type NutPose = Required<Pick<Fruit, 'centre' | 'radius' | 'heading'>>;

const AMBER = 0xcf7d14;

/** Round at the stalk end and pointed at the tip. */
const NUT_SHAPE = {
  elongation: 1.45,
  getProfile: ({ polar }: FruitPoint) =>
    1 - 0.11 * smoothstep(0.4, 0.8, polar) + 0.2 * smoothstep(0.72, 1.12, polar),
};

/** Builds a nut in its velvety hull, with the suture down one side. */
export function createHull(pose: NutPose, colour: Colour, layers: FruitLayer[] = []): Surface {
  const paintHull: FruitLayer = (point, material) => {
    const suture = smoothstep(0.12, 0, Math.abs(point.azimuth - 0.35));
    material.blend(0xd3d9b8, smoothstep(0.55, 1.1, Math.hypot(point.x, point.y)) * 0.35);
    material.scaleBrightness(1 - suture * 0.3 + sampleNoise(point.x * 30, point.y * 30) * 0.04);
    material.relief -= suture * point.scale * 0.04;
  };
  return createFruit({
    ...NUT_SHAPE,
    ...pose,
    colour,
    gloss: 0.04,
    layers: [...layers, paintHull],
  });
}

/** Builds a glossy drop of gum that hangs from `top`. */
export function createGumDrop(top: Point, radius: number, elongation = 1.25): Surface {
  const glow = createFruitTint(0xf7bf45, ({ x, y }) =>
    smoothstep(0.9, 0, Math.hypot(x - 0.25, y + 0.45)),
  );
  return createFruit({
    centre: movePoint(top, 180, radius * elongation * 0.6),
    radius,
    elongation,
    colour: 0xb5610e,
    gloss: 0.9,
    getProfile: ({ polar, x, y }) =>
      1 -
      0.22 * Math.sin(Math.min(polar * 1.6, 1) * Math.PI) +
      sampleNoise(x * 0.6 + top[0] * 40, y * 0.6) * 0.06,
    layers: [glow],
  });
}

/** Builds the face of a nut cut lengthwise. Gum fills `gumExtent` of the kernel, from its tip. */
export function createCutNut(pose: NutPose, gumExtent: number): Surface {
  const createRing = (colour: Colour, radius: number): FruitLayer =>
    createFruitTint(colour, ({ x, y }) =>
      smoothstep(radius + 0.012, radius - 0.012, Math.hypot(x, y)),
    );
  const paintGum: FruitLayer = (point, material) => {
    const depth = Math.min(
      0.66 - Math.hypot(point.x, point.y),
      gumExtent * 1.3 - 0.66 - point.y + point.noise * 0.12,
    );
    const opacity = smoothstep(-0.015, 0.015, depth);
    material.blend(0x7a3a0e, opacity);
    material.blend(AMBER, smoothstep(0, 0.18, depth) * (0.8 + point.noise * 0.3));
    material.gloss += opacity * 0.7;
    material.relief +=
      (smoothstep(-0.02, 0.25, depth) * 0.09 + opacity * point.noise * 0.012) * point.scale;
  };
  const rings = [
    createRing(0xb4c088, 0.965),
    createRing(0xc9a468, 0.87),
    createBlemishes<FruitPoint>(0x7d5630, {
      spacing: 0.07,
      radius: 0.28,
      density: ({ x, y }) => smoothstep(0.87, 0.83, Math.hypot(x, y)),
    }),
    createRing(0x8a4f26, 0.69),
    createRing(0xf8f1d8, 0.65),
  ];
  const face = { colour: 0x84996a, gloss: 0.04, thickness: 0.03, layers: [...rings, paintGum] };
  return createFruit({ ...NUT_SHAPE, ...pose, ...face });
}
