import type { LeafLayer, LeafSpecies } from '../leaf/blade';
import type { LeafPose } from '../leaf/pose';
import {
  createEvenChlorosis,
  createNecrosis,
  createPuckering,
  createSpots,
  createTint,
  createVeinNet,
  selectMargin,
  softenRegion,
  type Region,
} from '../leaf/symptoms';
import { createVineShape } from '../leaf/vineShape';
import { sampleNoise } from '../math/noise';
import { getPathPoint, movePoint, traceArc, type Point } from '../math/path';
import type { Random } from '../math/random';
import { createArray, lerp, smoothstep } from '../math/scalar';
import { createFruit } from '../organs/fruit';
import { createLeaf, type LeafCondition } from '../organs/shoot';
import { createStem } from '../organs/stem';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const VINE: LeafSpecies = {
  shape: createVineShape(),
  colour: 0x3f8434,
  petioleColour: 0x93a24a,
  petioleLength: 0.62,
  petioleRadius: 0.018,
  gloss: 0.13,
  rugosity: 0.8,
  veinOpacity: 0.45,
};

function createVineLeaf(condition: LeafCondition, random: Random, species = VINE): Surface[] {
  const pose = { base: [0, 0] as const, heading: random(-7, 7), length: 1, bend: random(-5, 5) };
  return createLeaf(species, { ...pose, ...condition }, random);
}

/** The wedges between the primary veins that lie further than `bandWidth` from them. */
function selectWedges(bandWidth: number): Region {
  return (point) =>
    Math.min(point.primaryDistance, 0.5) * 0.5 +
    Math.min(point.veinDistance, 0.2) * 0.8 -
    smoothstep(0.2, 0, point.marginDistance) * 0.06 -
    bandWidth;
}

/** Builds a loose bunch in which `shotBerryFraction` of the berries have stayed tiny. */
function createBunch(top: Point, shotBerryFraction: number, random: Random): Surface[] {
  const rachis = traceArc(top, 160, 1.35, 30);
  const berries = createArray(46, (index) => {
    const position = lerp(0.26, 0.98, index / 45);
    const start = getPathPoint(rachis, position);
    const spread = Math.sin(index * 2.4) * lerp(0.38, 0.06, position);
    const centre = movePoint(start, 180 - Math.sign(spread) * 70, Math.abs(spread) + 0.03);
    const isShotBerry = (index * 0.43) % 1 < shotBerryFraction;
    const radius = isShotBerry ? random(0.028, 0.042) : random(0.07, 0.085);
    const colour = isShotBerry ? 0x8fb445 : 0x54386e;
    return {
      isShotBerry,
      pedicel: createStem([start, centre], { colour: palette.STEM_GREEN, radius: 0.009 }),
      berry: createFruit({ centre, radius, colour, gloss: 0.4, elongation: 1.06 }),
    };
  }).sort((first, second) => Number(second.isShotBerry) - Number(first.isShotBerry));
  return [
    createStem(rachis, { colour: palette.STEM_GREEN, radius: 0.02, endRadius: 0.008 }),
    ...berries.map(({ pedicel }) => pedicel),
    ...berries.map(({ berry }) => berry),
  ];
}

export const grapevineRecipes = {
  'mg-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createTint(
        selectByStage(0xd3d055, palette.YELLOW),
        softenRegion(selectWedges(selectByStage(0.185, 0.15)), 0.055),
      ),
      createNecrosis(palette.RUST, selectWedges(selectByStage(1, 0.325)), {
        haloWidth: 0.07,
        haloColour: palette.ORANGE,
        borderColour: palette.RUST,
        roughness: 0.05,
      }),
    ];
    return createVineLeaf({ layers }, random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createTint(0x2f7030),
      createPuckering(0.03, 0.34),
      createTint(palette.YELLOW, softenRegion(selectMargin(selectByStage(0.2, 0.36)), 0.2)),
      createTint(0xb5482a, softenRegion(selectMargin(selectByStage(-0.03, 0.15)), 0.11)),
      createNecrosis(palette.BROWN, selectMargin(selectByStage(-0.1, 0.06))),
    ];
    return createVineLeaf({ layers, curl: selectByStage(-35, -62) }, random);
  },
  'fe-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createVeinNet(selectByStage(0xe2dc62, 0xf0e79c), selectByStage(0.7, 0.45)),
      createNecrosis(palette.TAN, selectMargin(selectByStage(-1, 0.01), selectByStage(-1, 0.07)), {
        borderColour: palette.BROWN,
        roughness: 0.12,
      }),
    ];
    return createVineLeaf({ layers }, random);
  },
  'b-deficiency': ({ selectByStage, random }) => {
    const threshold = selectByStage(0.14, -0.08);
    const paintMosaic: LeafLayer = (point, material) => {
      const patch = sampleNoise(point.textureX * 3.6, point.textureY * 3.6);
      const level = patch + Math.min(point.veinDistance, 0.1) * 5 - 0.35 - threshold;
      material.blend(palette.YELLOW, smoothstep(-0.3, 0.35, level));
      material.blend(palette.RUST, smoothstep(0.85, 1.2, level));
    };
    const layers = [paintMosaic, createPuckering(0.03, 0.12)];
    // prettier-ignore
    const zigzag: Point[] = [[-0.5, -0.78], [-0.2, -0.72], [0, -0.4], [0.36, -0.42], [0.48, -0.08], [0.72, 0.1], [0.7, 0.46], [0.98, 0.48], [1.12, 0.76]];
    const pose = { base: [0, -0.4] as const, heading: -20, length: 0.86, ruffle: 0.14 };
    return [
      createStem(zigzag, { colour: 0x8c9444, radius: 0.034, endRadius: 0.018 }),
      ...createLeaf(VINE, { ...pose, layers }, random),
      ...createBunch([0.98, 0.46], selectByStage(0.35, 0.6), random),
    ];
  },
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(palette.PALE_GREEN, 0xd0d160))];
    const petioleColour = selectByStage(0xd08a7c, 0xcb5468);
    const species = { ...VINE, petioleColour, petioleLength: 0.95, petioleRadius: 0.025 };
    return createVineLeaf({ layers }, random, species);
  },
  'cl-toxicity': ({ selectByStage, random }) => {
    const rim = selectMargin(selectByStage(0.12, 0.36));
    return createVineLeaf({ layers: [createNecrosis(0xa56e3a, rim)], ruffle: 0.1 }, random);
  },
  'b-toxicity': ({ selectByStage, random }) => {
    const reach = selectByStage(0.24, 0.44);
    const layers = [
      createTint(0x5c9a3c),
      createTint(palette.YELLOW_GREEN, softenRegion(selectMargin(reach * 0.6), 0.3)),
      createSpots(0x35200f, {
        spacing: 0.105,
        radius: 0.38,
        density: ({ marginDistance }) =>
          smoothstep(0.02, 0.06, marginDistance) * smoothstep(reach, reach * 0.5, marginDistance),
      }),
      createNecrosis(palette.BROWN, selectMargin(selectByStage(-1, 0))),
    ];
    const youngLeaf: LeafCondition & LeafPose = {
      base: [0.74, -0.42],
      heading: 22,
      length: 0.44,
      curl: selectByStage(150, 210),
      layers: [createTint(0x6ba440)],
    };
    return [
      ...createLeaf(VINE, { base: [0, 0], heading: -14, length: 1, curl: 25, layers }, random),
      ...createLeaf(VINE, youngLeaf, random),
    ];
  },
} satisfies CropRecipes;
