import {
  createEvenChlorosis,
  createNecrosis,
  createSpots,
  createTint,
  selectMargin,
  selectTip,
  softenRegion,
} from '../leaf/symptoms';
import type { Random } from '../math/random';
import { smoothstep } from '../math/scalar';
import { createCerealSpecies, createTiller, type Tiller } from '../organs/cereal';
import { createRoots } from '../organs/roots';
import type { LeafCondition } from '../organs/shoot';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const RICE = createCerealSpecies(0x47933a, 0.052);

const LAYOUT = {
  young: [
    { position: 0.9, angle: -12, length: 0.88, bend: 2 },
    { position: 0.9, angle: 7, length: 0.94, bend: 5 },
  ],
  old: [
    { position: 0.42, angle: -24, length: 1, bend: 16 },
    { position: 0.6, angle: 24, length: 1.05, bend: 18 },
    { position: 0.22, angle: 38, length: 1, bend: 28 },
  ],
};

function createRiceTiller(tiller: Tiller, random: Random): Surface[] {
  return createTiller(RICE, LAYOUT, tiller, random);
}

export const riceRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createEvenChlorosis(palette.PALE_GREEN),
      createTint(0xe8c93e, softenRegion(selectTip(selectByStage(0.5, 0.95)), 0.9)),
    ];
    const youngLeaves = { layers: [createTint(selectByStage(0x62a23e, 0x7fb046))] };
    return createRiceTiller({ oldLeaves: { layers }, youngLeaves }, random);
  },
  'p-deficiency': ({ selectByStage, random }) => {
    const erectLeaf = { bend: 0, widthScale: selectByStage(0.75, 0.6) };
    const darkBlade = createTint(0x1f4c36);
    const purpling = softenRegion(selectTip(selectByStage(0.05, 0.4), 0.2), 0.9);
    const erectLayout = {
      young: LAYOUT.young.map((node) => ({ ...node, angle: node.angle * 0.55 })),
      old: LAYOUT.old.map((node) => ({ ...node, angle: node.angle * 0.6 })),
    };
    const tiller = {
      oldLeaves: { ...erectLeaf, layers: [darkBlade, createTint(0x5e2a4e, purpling)] },
      youngLeaves: { ...erectLeaf, layers: [darkBlade] },
      sheathColour: selectByStage(0x4c6244, 0x66404f),
    };
    return createTiller(RICE, erectLayout, tiller, random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const margin = selectMargin(selectByStage(-0.5, -0.15), selectByStage(0.4, 0.75));
    const layers = [
      createTint(0x357c36),
      createNecrosis(0xbd8535, margin, { haloWidth: 0.5, borderColour: palette.RUST }),
      createSpots(palette.RUST, {
        spacing: 0.34,
        radius: 0.3,
        elongation: 1.5,
        density: ({ along }) => smoothstep(0.2, 0.8, along) * selectByStage(0.35, 0.6),
      }),
    ];
    return createRiceTiller({ oldLeaves: { layers } }, random);
  },
  'zn-deficiency': ({ selectByStage, random }) => {
    const bleachedLength = selectByStage(0.55, 0.75);
    const bleaching = softenRegion(
      ({ along, across }) => bleachedLength - along * 0.85 - across * 0.5,
      0.12,
    );
    const blotches = createSpots(0x8a5530, {
      spacing: 0.7,
      radius: 0.5,
      elongation: 2,
      softness: 0.5,
      density: ({ along }) => smoothstep(0.1, 0.4, along) * selectByStage(0.45, 0.95),
    });
    return createRiceTiller(
      {
        youngLeaves: { layers: [createTint(0xf5f2d2, bleaching)], widthScale: 1.2 },
        oldLeaves: { layers: [createTint(0x6c9a40), blotches] },
      },
      random,
    );
  },
  's-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(0xbdd062, 0xdfe07c))];
    return createRiceTiller({ youngLeaves: { layers } }, random);
  },
  'fe-toxicity': ({ selectByStage, random }) => {
    const length = selectByStage(0.25, 0.6);
    const layers = [
      createTint(0xb8772e, softenRegion(selectTip(length), 0.8)),
      createSpots(0x5e2a14, {
        spacing: 0.19,
        radius: 0.36,
        density: ({ along }) => smoothstep(0.4 - length, 1.1 - length, along),
      }),
      createTint(0x7c431f, softenRegion(selectTip(length * 0.35), 0.5)),
    ];
    const roots = createRoots(
      {
        crown: [0.004, 0.015],
        rootCount: 11,
        length: 0.24,
        radius: 0.008,
        tipRatio: 0.5,
        lateralCount: 3,
        lateralLength: 0.04,
        colour: selectByStage(0x7c431f, 0x3d271b),
        tipColour: palette.BLACK,
        tipLength: 0.1,
      },
      random,
    );
    return [...roots, ...createRiceTiller({ oldLeaves: { layers, widthScale: 1.2 } }, random)];
  },
  'salinity-toxicity': ({ selectByStage, random }) => {
    const createWhiteTip = (length: number): LeafCondition => ({
      layers: [createNecrosis(0xeee3c0, selectTip(length, 0.06), { borderColour: palette.TAN })],
      tipCurl: selectByStage(130, 210),
      hook: selectByStage(18, 42),
    });
    const oldLeaves = createWhiteTip(selectByStage(0.28, 0.5));
    const youngLeaves = selectByStage({}, { ...createWhiteTip(0.22), hook: 10 });
    return createRiceTiller({ oldLeaves, youngLeaves }, random);
  },
};
