import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createNecrosis,
  createTint,
  createVeinNet,
  selectTip,
  softenRegion,
} from '../leaf/symptoms';
import { getPathPoint, movePoint, traceArc } from '../math/path';
import type { Random } from '../math/random';
import { smoothstep } from '../math/scalar';
import { createFruitTint, createWrinkles } from '../organs/blemishes';
import { createFruit, type Fruit } from '../organs/fruit';
import { createLeaf, createShoot, type LeafCondition, type LeafNode } from '../organs/shoot';
import { createStem } from '../organs/stem';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const OLIVE: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.11,
    baseExponent: 0.9,
    tipExponent: 0.88,
    primaryVeinRadius: 0.0065,
    venation: { count: 10, angle: 52, curvature: 130 },
  }),
  colour: 0x47703f,
  petioleColour: 0x9aa468,
  petioleLength: 0.07,
  petioleRadius: 0.012,
  gloss: 0.2,
  rugosity: 0.15,
  veinOpacity: 0.1,
};

const TWIG = traceArc([0, 0], 32, 1, -14);

/** Opposite pairs of leaves, from the oldest pair to the leaf at the shoot tip. */
const NODES: readonly LeafNode[] = [
  { position: 0.25, angle: -66, length: 0.92 },
  { position: 0.25, angle: 58, length: 0.98 },
  { position: 0.6, angle: -52, length: 0.95 },
  { position: 0.6, angle: 48, length: 0.98 },
  { position: 0.95, angle: -36, length: 0.76 },
  { position: 0.95, angle: 42, length: 0.8 },
  { position: 1, angle: 4, length: 0.8 },
];

function createSprig(condition: LeafCondition, random: Random, nodes = NODES): Surface[] {
  const stem = { colour: 0x8d8468, radius: 0.019 };
  const affectedNodes = nodes.map((node) => ({ curl: -25, ...condition, ...node }));
  return createShoot(OLIVE, { path: TWIG, stem, nodes: affectedNodes }, random);
}

function createOlive(appearance: Partial<Fruit>): Surface[] {
  const stalk = traceArc(getPathPoint(TWIG, 0.14), 105, 0.3, 25);
  const centre = movePoint(getPathPoint(stalk, 1), 118, 0.17);
  const fruit = { centre, radius: 0.15, elongation: 1.32, heading: -62, gloss: 0.3 };
  return [
    createStem(stalk, { colour: OLIVE.petioleColour, radius: 0.01 }),
    createFruit({ ...fruit, colour: 0x9aab48, ...appearance }),
  ];
}

export const oliveRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(0xa5b856, palette.YELLOW_GREEN))];
    return createSprig({ layers, sizeScale: selectByStage(0.85, 0.72) }, random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const layers = [createNecrosis(0x86502a, selectTip(selectByStage(0.2, 0.35), 0.03))];
    const wrinkles = createWrinkles(selectByStage(0.08, 0.2));
    return [
      ...createSprig({ layers }, random),
      ...createOlive({ colour: selectByStage(0x8f9845, 0x6a4a55), layers: [wrinkles] }),
    ];
  },
  'b-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createTint(palette.YELLOW, softenRegion(selectTip(selectByStage(0.42, 0.6)), 0.25)),
      createNecrosis(palette.BROWN, selectTip(selectByStage(0.13, 0.27))),
    ];
    const broomNodes = [-14, 22].map((angle) => ({ position: 1, angle, length: 0.42 }));
    const getDent = ({ x, y }: { x: number; y: number }): number =>
      smoothstep(selectByStage(0.55, 0.8), 0, Math.hypot(x - 0.45, y + 0.45));
    return [
      ...createSprig({ layers }, random, [...NODES, ...broomNodes]),
      ...createOlive({
        getProfile: (point) => 1 - getDent(point) * 0.3,
        layers: [createFruitTint(palette.DARK_BROWN, (point) => getDent(point) * 0.85)],
      }),
    ];
  },
  'fe-deficiency': ({ selectByStage, random }) => {
    const colour = selectByStage(0xdfdc74, 0xeee297);
    const layers = [createVeinNet(colour, 0.4), createTint(colour, ({ across }) => across * 0.8)];
    const nodes = NODES.map((node) => (node.position < 0.3 ? { ...node, layers: [] } : node));
    return createSprig({ layers }, random, nodes);
  },
  'mg-deficiency': ({ selectByStage, random }) => {
    const yellowing = softenRegion(selectTip(selectByStage(0.16, 0.36), 0.5), 0.4);
    const layers = [
      createTint(
        palette.YELLOW,
        (point) => yellowing(point) * smoothstep(0.04, 0.24, point.primaryDistance),
      ),
    ];
    return createSprig({ layers }, random);
  },
  'salinity-toxicity': ({ selectByStage, random }) => {
    const createScorch = (length: number): LeafCondition => ({
      layers: [createNecrosis(0xd8bb88, selectTip(length, 0.1), { borderColour: palette.BROWN })],
      tipCurl: 50,
    });
    const remainingNodes = NODES.filter((_, index) => index !== 1);
    const fallenLeaf = { base: [0.42, 0.2] as const, heading: 108, length: 0.85, bend: -24 };
    return [
      ...createSprig(createScorch(selectByStage(0.22, 0.55)), random, remainingNodes),
      ...createLeaf(OLIVE, { ...fallenLeaf, ...createScorch(selectByStage(0.4, 0.8)) }, random),
    ];
  },
};
