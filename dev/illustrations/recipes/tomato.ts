import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createInterveinalChlorosis,
  createNecrosis,
  createTint,
  createVeinNet,
  selectMargin,
  softenRegion,
} from '../leaf/symptoms';
import { movePoint, traceArc, type Point } from '../math/path';
import type { Random } from '../math/random';
import { createArray, smoothstep } from '../math/scalar';
import { createFruitTint } from '../organs/blemishes';
import { createCompoundLeaf } from '../organs/compoundLeaf';
import { createFruit, type FruitLayer, type FruitPoint } from '../organs/fruit';
import { createLeaf, type LeafCondition } from '../organs/shoot';
import { createStem } from '../organs/stem';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const TOMATO: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.285,
    baseExponent: 0.55,
    tipExponent: 1.1,
    serrations: [
      { count: 6, depth: 0.3 },
      { count: 18, depth: 0.06 },
    ],
    primaryVeinRadius: 0.011,
    venation: { count: 6, angle: 50, curvature: 50 },
  }),
  colour: 0x3c7f37,
  petioleColour: palette.STEM_GREEN,
  petioleLength: 0.1,
  petioleRadius: 0.016,
  gloss: 0.08,
  rugosity: 0.9,
  veinOpacity: 0.3,
};

const SEPAL: LeafSpecies = { ...TOMATO, petioleLength: 0, veinOpacity: 0, colour: 0x4c8636 };
const RACHIS = traceArc([0, 0], 18, 1.02, -14);
const RIPE_FRUIT = { colour: 0xd63a22, gloss: 0.45, elongation: 1.08 };

function createTomatoLeaf(leaflets: LeafCondition, random: Random, species = TOMATO): Surface[] {
  return createCompoundLeaf(species, { rachis: RACHIS, leaflets }, random);
}

function createCalyx(base: Point, heading: number, length: number, random: Random): Surface[] {
  const sepals = createArray(5, (index) => {
    const pose = { base, heading: heading + index * 72 - 144, length, widthScale: 0.45, bend: 25 };
    return createLeaf(SEPAL, pose, random);
  });
  const stalk = traceArc(base, heading, length * 0.85, 40);
  return [...sepals.flat(), createStem(stalk, { colour: 0x6c9640, radius: length * 0.1 })];
}

/** Builds a fruit that shows its blossom end, with a lesion of `lesionSize` in `polar` units. */
function createBlossomEndRot(lesionSize: number, colour: number, lesionColour: number): Surface {
  const getDepth = (point: FruitPoint): number =>
    point.polar - 1 + lesionSize + point.noise * 0.008;
  const paintLesion: FruitLayer = (point, material) => {
    const depth = getDepth(point);
    const opacity = smoothstep(-0.006, 0.006, depth);
    const ring = Math.sin(depth * 130 + point.noise * 3);
    material.blend(0xc98a30, smoothstep(-0.05, 0, depth) * 0.7);
    material.blend(palette.BROWN, opacity);
    material.blend(lesionColour, smoothstep(0, 0.045, depth + ring * 0.004));
    material.gloss *= 1 - opacity * 0.8;
    material.relief += opacity * (ring * 0.005 + point.noise * 0.012);
  };
  return createFruit({
    ...RIPE_FRUIT,
    colour,
    centre: [0, 0],
    radius: 1,
    heading: -38,
    tilt: -44,
    getProfile: (point) => 1 - smoothstep(-0.02, lesionSize, getDepth(point)) * lesionSize * 1.05,
    layers: [paintLesion],
  });
}

export const tomatoRecipes: CropRecipes = {
  'ca-deficiency': ({ selectByStage, random }) => [
    ...createCalyx(movePoint([0, 0], -38, 1.03), -38, 0.62, random),
    selectByStage(
      createBlossomEndRot(0.13, 0xe0622a, 0x6a3d1e),
      createBlossomEndRot(0.24, RIPE_FRUIT.colour, 0x38251a),
    ),
  ],
  'k-deficiency': ({ selectByStage, random }) => {
    const rim = selectMargin(selectByStage(-0.12, 0.06), selectByStage(0.08, 0.22));
    const layers = [createNecrosis(palette.BROWN, rim, { haloWidth: 0.34 })];
    const shoulderEnd = selectByStage(0.3, 0.42);
    const shoulders = createFruitTint(0xe6c53a, ({ polar, noise }) =>
      smoothstep(shoulderEnd + 0.07, shoulderEnd - 0.07, polar + noise * 0.05),
    );
    const fruit = { centre: [1.28, -0.02] as const, radius: 0.4, tilt: 35, layers: [shoulders] };
    return [
      ...createTomatoLeaf({ layers, curl: -30 }, random),
      createFruit({ ...RIPE_FRUIT, ...fruit }),
      ...createCalyx([1.28, 0.33], 0, 0.2, random),
    ];
  },
  'mg-deficiency': ({ selectByStage, random }) => {
    const colour = selectByStage(0xcfcf52, palette.YELLOW);
    const deadDistance = selectByStage(1, 0.21);
    const layers = [
      createInterveinalChlorosis(colour, selectByStage(0.115, 0.085)),
      createNecrosis(palette.BROWN, (point) => point.veinDistance - deadDistance, {
        roughness: 0.05,
      }),
    ];
    return createTomatoLeaf({ layers }, random);
  },
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(palette.PALE_GREEN, 0xd0d05c))];
    return createTomatoLeaf({ layers, sizeScale: selectByStage(0.95, 0.86) }, random);
  },
  'p-deficiency': ({ selectByStage, random }) => {
    const spread = selectByStage(0.15, 0.3);
    const layers = [
      createTint(0x4f7458),
      createTint(0x74477c, (point) =>
        smoothstep(spread, 0, point.veinDistance + point.coarseNoise * 0.05),
      ),
      createTint(0x4e1c5e, (point) => smoothstep(0.04, 0.01, point.veinDistance)),
    ];
    const underside = { ...TOMATO, petioleColour: 0x6f3a70, rugosity: -0.8, veinColour: 0x54205f };
    return createTomatoLeaf({ layers }, random, underside);
  },
  'fe-deficiency': ({ selectByStage, random }) => {
    const extent = selectByStage(0.52, 0.92);
    const basalPart = softenRegion(({ along }) => extent - along, 0.22);
    const layers = [
      createTint(0x589a3c),
      createVeinNet(selectByStage(0xe8df5e, 0xf1e790), 0.55, basalPart),
    ];
    return createTomatoLeaf({ layers }, random);
  },
  'salinity-toxicity': ({ selectByStage, random }) => {
    const rim = selectMargin(selectByStage(0.04, 0.14), selectByStage(0.16, 0.32));
    const layers = [
      createTint(0x1f5034),
      createNecrosis(0xcfb082, rim, { borderColour: palette.BROWN }),
    ];
    return createTomatoLeaf({ layers, sizeScale: 0.82, curl: 55, ruffle: 0.12 }, random);
  },
};
