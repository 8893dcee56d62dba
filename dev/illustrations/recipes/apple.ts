import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createInterveinalChlorosis,
  createNecrosis,
  createVeinNet,
  selectMargin,
} from '../leaf/symptoms';
import { getPathPoint, traceArc } from '../math/path';
import type { Random } from '../math/random';
import { smoothstep } from '../math/scalar';
import { createApple, createCutApple } from '../organs/apple';
import { createBlemishes, createCracks } from '../organs/blemishes';
import type { FruitPoint } from '../organs/fruit';
import { createLeaf, type LeafCondition } from '../organs/shoot';
import { createStem } from '../organs/stem';
import { createTwig } from '../organs/twig';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const APPLE: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.3,
    baseExponent: 0.6,
    tipExponent: 0.88,
    serrations: [{ count: 30, depth: 0.05 }],
    primaryVeinRadius: 0.01,
    venation: { count: 6, angle: 52, curvature: 70 },
  }),
  colour: 0x3b7c36,
  petioleColour: 0x98a050,
  petioleLength: 0.24,
  petioleRadius: 0.013,
  gloss: 0.14,
  rugosity: 0.75,
  veinOpacity: 0.38,
};

function createAppleTwig(condition: LeafCondition, random: Random): Surface[] {
  return createTwig(APPLE, palette.BARK, condition, random, 62);
}

export const appleRecipes: CropRecipes = {
  'ca-deficiency': ({ selectByStage, random }) => {
    const pits = createBlemishes<FruitPoint>(0x6d4019, {
      spacing: 0.19,
      radius: selectByStage(0.28, 0.31),
      height: -0.011,
      density: ({ polar }) => smoothstep(0.36, 0.66, polar) * selectByStage(0.5, 1),
    });
    const leaf = { base: [0.03, 1.02] as const, heading: 62, length: 0.85, bend: 26 };
    return [
      ...createLeaf(APPLE, leaf, random),
      ...createApple({ centre: [0, 0], radius: 1, blush: 0.9, lumpiness: 0.008, layers: [pits] }),
    ];
  },
  'b-deficiency': ({ selectByStage }) => {
    const cracks = createCracks(
      0x5e3d20,
      ({ x, y }) => smoothstep(selectByStage(0.7, 1.15), 0.1, Math.hypot(x + 0.1, y - 0.05)) * 0.13,
    );
    const lumpiness = selectByStage(0.07, 0.12);
    return [
      ...createApple({
        centre: [-0.62, 0.5],
        radius: 0.9,
        blush: 0.15,
        lumpiness,
        layers: [cracks],
      }),
      ...createCutApple([0.66, -0.5], 0.78, selectByStage(0.45, 1)),
    ];
  },
  'mg-deficiency': ({ selectByStage, random }) => {
    const reach = selectByStage(0.5, 0.68);
    const clearance = selectByStage(0.115, 0.08);
    const blotches = createNecrosis(
      0x87502a,
      (point) =>
        Math.min(
          point.veinDistance - clearance,
          (reach - point.primaryDistance) * 0.5,
          (point.marginDistance - 0.2) * 0.5,
        ),
      { haloWidth: 0.11, haloColour: palette.YELLOW_GREEN, roughness: 0.075 },
    );
    return createAppleTwig({ layers: [blotches] }, random);
  },
  'fe-deficiency': ({ selectByStage, random }) => {
    const layers = [createVeinNet(selectByStage(0xe0dc5c, 0xf1e588), selectByStage(0.65, 0.42))];
    return createAppleTwig({ layers }, random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const rim = selectMargin(selectByStage(0.12, 0.3), selectByStage(0.24, 0.42));
    const layers = [createNecrosis(0x9a4526, rim)];
    return createAppleTwig(
      { layers, curl: selectByStage(110, 175), widthScale: 1.25, ruffle: 0.09 },
      random,
    );
  },
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(palette.PALE_GREEN, 0xcdcf5c))];
    return createAppleTwig({ layers, sizeScale: selectByStage(0.75, 0.55) }, random);
  },
  'mn-toxicity': ({ selectByStage, random }) => {
    const branch = traceArc([0, 0], 40, 2, -12);
    const density = selectByStage(0.45, 0.95);
    const layers = [
      createBlemishes(0xb98a5e, {
        spacing: 0.42,
        radius: 0.36,
        height: 0.012,
        density: () => density,
      }),
      createBlemishes(palette.BLACK, { spacing: 0.27, radius: 0.3, density: () => density * 0.6 }),
    ];
    const chlorosis = createInterveinalChlorosis(palette.YELLOW_GREEN, selectByStage(0.14, 0.09));
    const leaf = { length: 0.72, layers: [chlorosis] };
    return [
      ...createLeaf(
        APPLE,
        { ...leaf, base: getPathPoint(branch, 0.5), heading: -28, bend: 12, sizeScale: 1.1 },
        random,
      ),
      ...createLeaf(
        APPLE,
        { ...leaf, base: getPathPoint(branch, 0.45), heading: 106, bend: -14 },
        random,
      ),
      createStem(branch, { colour: 0x8a5540, radius: 0.19, endRadius: 0.16, layers }),
    ];
  },
};
