import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createInterveinalChlorosis,
  createNecrosis,
  createTint,
  createVeinNet,
  selectTip,
} from '../leaf/symptoms';
import { getPathPoint, movePoint, traceArc } from '../math/path';
import type { Random } from '../math/random';
import { createArray, lerp, smoothstep } from '../math/scalar';
import { createCutNut, createGumDrop, createHull } from '../organs/almond';
import { createWrinkles } from '../organs/blemishes';
import { createLeaf, createShoot, type LeafCondition } from '../organs/shoot';
import { createStem, type StemLayer } from '../organs/stem';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const ALMOND: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.14,
    baseExponent: 0.7,
    tipExponent: 1.1,
    serrations: [{ count: 36, depth: 0.06 }],
    primaryVeinRadius: 0.007,
    venation: { count: 10, angle: 56, curvature: 140 },
  }),
  colour: 0x45863c,
  petioleColour: 0x9aa550,
  petioleLength: 0.13,
  petioleRadius: 0.009,
  gloss: 0.2,
  rugosity: 0.4,
  veinOpacity: 0.25,
};

const HULL_GREEN = 0x94b068;

/** Drops along the suture, positioned relative to the centre of a nut. */
const GUM_DROPS = [
  { heading: 160, distance: 0.22, radius: 0.068 },
  { heading: 30, distance: 0.11, radius: 0.05 },
  { heading: 115, distance: 0.09, radius: 0.056 },
  { heading: -10, distance: 0.26, radius: 0.046 },
];

function createSprig(condition: LeafCondition, random: Random): Surface[] {
  const nodes = [
    { position: 0.22, angle: 60, length: 0.92 },
    { position: 0.42, angle: -54, length: 0.9 },
    { position: 0.68, angle: 36, length: 1 },
    { position: 0.86, angle: -30, length: 0.86 },
    { position: 1, angle: 8, length: 0.92 },
  ].map((node) => ({ ...node, ...condition }));
  const stem = { colour: 0x86714a, radius: 0.017 };
  return createShoot(ALMOND, { path: traceArc([0, 0], 30, 0.55, -10), stem, nodes }, random);
}

/** Blackens the outer `length` fraction of a shoot. */
function createDieback(length: number): StemLayer {
  return ({ along }, material) =>
    material.blend(palette.BLACK, smoothstep(0.95 - length, 1.05 - length, along));
}

export const almondRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(palette.PALE_GREEN, 0xd0d05c))];
    return createSprig({ layers, sizeScale: selectByStage(0.8, 0.62) }, random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const burntTip = selectTip(selectByStage(0.14, 0.26), 0.14);
    const layers = [createTint(0x7fa844), createNecrosis(0x774221, burntTip, { haloWidth: 0.7 })];
    const boatShape = {
      curl: selectByStage(140, 195),
      widthScale: 1.25,
      hook: selectByStage(-50, -85),
      bend: -8,
    };
    return createSprig({ layers, ...boatShape }, random);
  },
  'zn-deficiency': ({ selectByStage, random }) => {
    const layers = [createInterveinalChlorosis(0xe2d850, selectByStage(0.11, 0.08))];
    const mainShoot = traceArc([0, 0], 14, 1, -16);
    const shoots = [
      mainShoot,
      traceArc(getPathPoint(mainShoot, 0.2), 58, 0.66, -26),
      traceArc(getPathPoint(mainShoot, 0.32), -52, 0.5, 22),
    ];
    return shoots.flatMap((path) => {
      const nodes = createArray(9, (index) => ({
        position: lerp(0.76, 1, index / 8),
        angle: (index % 2 ? 1 : -1) * (lerp(80, 12, index / 8) + random(-14, 14)),
        length: selectByStage(0.34, 0.28) * random(0.6, 1.05),
        bend: random(-60, 50),
        ruffle: 0.4,
        widthScale: 1.1,
        layers,
      }));
      const stem = { colour: palette.BARK, radius: 0.017, endRadius: 0.01 };
      return createShoot(ALMOND, { path, stem, nodes }, random);
    });
  },
  'fe-deficiency': ({ selectByStage, random }) => {
    const layers = [createVeinNet(selectByStage(0xe2dd5e, 0xf1e588), selectByStage(0.65, 0.42))];
    return createSprig({ layers }, random);
  },
  'b-deficiency': ({ selectByStage, random }) => {
    const dieback = createDieback(selectByStage(0.18, 0.36));
    const deadLeaf = { layers: [createNecrosis(palette.DARK_BROWN, selectTip(2))], curl: 130 };
    const nodes = [
      { position: 0.3, angle: -34, length: 0.6 },
      { position: 0.88, angle: -40, length: 0.28, bend: 70, ...deadLeaf },
      { position: 1, angle: 25, length: 0.28, bend: 90, ...deadLeaf },
    ];
    const stem = { colour: palette.BARK, radius: 0.026, layers: [dieback] };
    return [
      ...createShoot(ALMOND, { path: traceArc([-0.62, 0.2], 42, 1.2, 34), stem, nodes }, random),
      createHull({ centre: [-0.34, -0.02], radius: 0.27, heading: -12 }, HULL_GREEN),
      createCutNut({ centre: [0.34, -0.06], radius: 0.4, heading: -18 }, selectByStage(0.32, 0.62)),
    ];
  },
  'salinity-toxicity': ({ selectByStage, random }) => {
    const deadTip = selectTip(selectByStage(0.24, 0.48), 0.12);
    return createSprig(
      { layers: [createNecrosis(0xa87340, deadTip, { haloWidth: 0.06 })] },
      random,
    );
  },
  'b-toxicity': ({ selectByStage, random }) => {
    const branch = traceArc([0, 0], 56, 1.6, 18);
    const dieback = createDieback(selectByStage(0.12, 0.3));
    const leaves = [0.1, 0.3, 0.5].flatMap((position) => {
      const pose = { heading: lerp(-14, 44, position), length: 0.6, bend: 18 };
      return createLeaf(ALMOND, { ...pose, base: getPathPoint(branch, position) }, random);
    });
    const nuts = [0.2, 0.48, 0.76].flatMap((position) => {
      const centre = movePoint(getPathPoint(branch, position), 168, 0.25);
      const hull = createHull(
        { centre, radius: 0.19, heading: -12 },
        selectByStage(HULL_GREEN, 0x8d7550),
        [createWrinkles(selectByStage(0, 0.1))],
      );
      const drops = GUM_DROPS.slice(0, selectByStage(2, 4)).map(({ heading, distance, radius }) =>
        createGumDrop(movePoint(centre, heading, distance), radius * random(0.85, 1.15)),
      );
      return [hull, ...drops];
    });
    const stem = createStem(branch, {
      colour: palette.BARK,
      radius: 0.036,
      endRadius: 0.016,
      layers: [dieback],
    });
    return [...leaves, stem, ...nuts];
  },
};
