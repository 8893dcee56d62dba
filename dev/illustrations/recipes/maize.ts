import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createNecrosis,
  createTint,
  selectMargin,
  selectTip,
  softenRegion,
  type Mask,
} from '../leaf/symptoms';
import { sampleNoise } from '../math/noise';
import { traceArc } from '../math/path';
import type { Random } from '../math/random';
import { smoothstep } from '../math/scalar';
import { createRoots } from '../organs/roots';
import { createShoot, type LeafCondition, type LeafNode } from '../organs/shoot';
import { createStem } from '../organs/stem';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const MAIZE: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.092,
    baseExponent: 0.58,
    tipExponent: 0.95,
    primaryVeinRadius: 0.0085,
    venation: { parallelVeinCount: 5 },
  }),
  colour: 0x3f8636,
  petioleColour: palette.STEM_GREEN,
  petioleLength: 0,
  petioleRadius: 0,
  gloss: 0.17,
  rugosity: 0.45,
  veinOpacity: 0.22,
};

/** Builds a stalk with two long blades, the way a sample is laid out for inspection. */
function createBladePair(condition: LeafCondition, random: Random): Surface[] {
  const nodes = [
    { position: 0.78, angle: -4, length: 1.08, bend: -46 },
    { position: 0.5, angle: 36, length: 1.2, bend: 40 },
  ].map((node) => ({ ...node, ruffle: 0.13, ...condition }));
  const stem = { colour: palette.STEM_GREEN, radius: 0.036, endRadius: 0.02 };
  return createShoot(MAIZE, { path: traceArc([0, 0], 10, 0.26), stem, nodes }, random);
}

function createSeedling(
  oldLeaves: LeafCondition,
  youngLeaves: LeafCondition,
  stemColour: number,
  random: Random,
): Surface[] {
  const nodes: LeafNode[] = [
    { position: 0.92, angle: -3, length: 0.74, bend: 12, ...youngLeaves },
    { position: 0.92, angle: 12, length: 0.84, bend: 52, ...youngLeaves },
    { position: 0.8, angle: -16, length: 0.82, bend: 58, ...youngLeaves },
    { position: 0.52, angle: 38, length: 0.72, bend: 84, ...oldLeaves },
    { position: 0.34, angle: -44, length: 0.68, bend: 76, ...oldLeaves },
  ].map((node) => ({ ...node, ruffle: 0.12, widthScale: 1.1 }));
  const stem = { colour: stemColour, radius: 0.032, endRadius: 0.016 };
  return createShoot(MAIZE, { path: traceArc([0, 0], 0, 0.38), stem, nodes }, random);
}

const getStripeOpacity: Mask = (point) =>
  smoothstep(0.02, 0.05, point.veinDistance + point.fineNoise * 0.012);

export const maizeRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createTint(0x589a3c),
      createTint(palette.YELLOW, softenRegion(selectTip(selectByStage(0.66, 0.95), -0.62), 0.28)),
      createNecrosis(palette.TAN, selectTip(selectByStage(0.06, 0.52), -0.42), {
        haloWidth: 0.35,
        haloColour: 0xe2b23a,
        borderColour: palette.BROWN,
        roughness: 0.16,
      }),
    ];
    return createBladePair({ layers }, random);
  },
  'p-deficiency': ({ selectByStage, random }) => {
    const createPurpling = (width: number): LeafCondition => ({
      layers: [
        createTint(0x2b6038),
        createTint(0x712d58, softenRegion(selectMargin(width - 0.3, width + 0.35), 0.2)),
      ],
    });
    const oldLeaves = createPurpling(selectByStage(0.36, 0.66));
    const youngLeaves = createPurpling(selectByStage(0.1, 0.36));
    return createSeedling(oldLeaves, youngLeaves, selectByStage(0x6b6048, 0x743a5c), random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const margin = selectMargin(selectByStage(-0.45, -0.02), selectByStage(0.24, 0.5));
    const layers = [createNecrosis(palette.BROWN, margin, { haloWidth: selectByStage(0.5, 0.36) })];
    return createBladePair({ layers, ruffle: 0.2 }, random);
  },
  'zn-deficiency': ({ selectByStage, random }) => {
    const bandEnd = selectByStage(0.5, 0.64);
    const bandEdge = selectByStage(0.62, 0.78);
    const getBandOpacity: Mask = ({ along, across, coarseNoise, fineNoise }) =>
      smoothstep(0.13, 0.22, across) *
      smoothstep(bandEdge + 0.06, bandEdge - 0.08, across + fineNoise * 0.08) *
      smoothstep(bandEnd + 0.1, bandEnd - 0.12, along + coarseNoise * 0.06 + fineNoise * 0.06);
    const layers = [createTint(selectByStage(0xe0e6a4, 0xf6f3da), getBandOpacity)];
    return createBladePair({ layers }, random);
  },
  'mg-deficiency': ({ selectByStage, random }) => {
    const getBeadOpacity: Mask = (point) =>
      smoothstep(-0.55, 0.1, sampleNoise(point.textureX * 5, point.textureY * 4));
    const layers = [
      createTint(
        selectByStage(0xd2d65e, 0xecd95a),
        (point) => getStripeOpacity(point) * (0.4 + 0.6 * getBeadOpacity(point)),
      ),
      createTint(0xa2352f, softenRegion(selectMargin(selectByStage(-1, 0.14)), 0.13)),
    ];
    return createBladePair({ layers }, random);
  },
  's-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createEvenChlorosis(selectByStage(0xa8c452, 0xcbd35e)),
      createTint(0xe9e68a, (point) => getStripeOpacity(point) * 0.5),
    ];
    return createSeedling({}, { layers }, palette.STEM_GREEN, random);
  },
  'al-toxicity': ({ selectByStage, random }) => {
    const nodes = [
      { position: 0.7, angle: -35, length: 0.42, bend: 60 },
      { position: 0.85, angle: 28, length: 0.46, bend: 62 },
      { position: 0.9, angle: -2, length: 0.22 },
    ];
    const stem = { colour: 0xa6b866, radius: 0.034, endRadius: 0.016 };
    return [
      ...createRoots(
        {
          crown: [0, 0.02],
          rootCount: 8,
          length: selectByStage(0.58, 0.44),
          radius: selectByStage(0.016, 0.02),
          tipRatio: selectByStage(0.85, 1.15),
          lateralCount: 4,
          lateralLength: selectByStage(0.07, 0.045),
          colour: selectByStage(0xe6d3a4, 0xd9bd88),
          tipColour: selectByStage(palette.BROWN, 0x5c3319),
          tipLength: selectByStage(0.09, 0.14),
        },
        random,
      ),
      createStem(traceArc([0, 0.05], 180, 0.08), { colour: 0xd0c388, radius: 0.04 }),
      ...createShoot(MAIZE, { path: traceArc([0, 0.02], 0, 0.17), stem, nodes }, random),
    ];
  },
};
