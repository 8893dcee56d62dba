import type { LeafLayer } from '../leaf/blade';
import {
  createEvenChlorosis,
  createNecrosis,
  createSpots,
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
import { createCerealSpecies, createTiller, createWheatEar, type Tiller } from '../organs/cereal';
import type { LeafCondition } from '../organs/shoot';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const WHEAT = createCerealSpecies(0x3f8248, 0.058);

const LAYOUT = {
  young: [
    { position: 0.9, angle: -12, length: 0.85, bend: -14 },
    { position: 0.85, angle: 12, length: 0.92, bend: 30 },
  ],
  old: [
    { position: 0.5, angle: -24, length: 0.95, bend: 30 },
    { position: 0.28, angle: 30, length: 1, bend: 42 },
  ],
};

function createWheatTiller(tiller: Tiller, random: Random): Surface[] {
  return createTiller(WHEAT, LAYOUT, tiller, random);
}

export const wheatRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const paleBlade = createEvenChlorosis(palette.PALE_GREEN);
    const yellowing = softenRegion(selectTip(selectByStage(0.55, 1)), 1);
    const oldLeaves = { layers: [paleBlade, createTint(palette.YELLOW, yellowing)] };
    const youngLeaves = { layers: [createTint(selectByStage(0x5c9a46, 0x7cab4a))] };
    return createWheatTiller({ oldLeaves, youngLeaves }, random);
  },
  's-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(0xc0cd56, 0xe6dc62))];
    return createWheatTiller({ youngLeaves: { layers } }, random);
  },
  'p-deficiency': ({ selectByStage, random }) => {
    const darkBlade = createTint(0x28553c);
    const createPurpling = (length: number): LeafLayer =>
      createTint(palette.PURPLE, softenRegion(selectTip(length, 0.3), 0.8));
    const dyingTip = softenRegion(selectTip(selectByStage(0.16, 0.45)), 0.4);
    const oldLayers = [createPurpling(selectByStage(0.3, 0.65)), createTint(0xc4772c, dyingTip)];
    return createWheatTiller(
      {
        oldLeaves: { layers: [darkBlade, ...oldLayers] },
        youngLeaves: { layers: [darkBlade, createPurpling(selectByStage(-0.1, 0.12))] },
        sheathColour: 0x7a3d60,
      },
      random,
    );
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const margin = selectMargin(selectByStage(-0.35, 0), selectByStage(0.3, 0.62));
    const layers = [createNecrosis(palette.BROWN, margin, { haloWidth: 0.55 })];
    const youngLayers = [createTint(palette.YELLOW, softenRegion(selectMargin(-0.4, 0.3), 0.15))];
    const hook = selectByStage(35, 75);
    return createWheatTiller(
      { oldLeaves: { layers, hook, ruffle: 0.16 }, youngLeaves: { layers: youngLayers, hook } },
      random,
    );
  },
  'mn-deficiency': ({ selectByStage, random }) => {
    const threshold = selectByStage(0.1, -0.15);
    const getFleckOpacity: Mask = (point) =>
      smoothstep(0.02, 0.07, point.veinDistance) *
      smoothstep(0.92, 0.7, point.along) *
      smoothstep(0, 0.2, sampleNoise(point.textureX * 3.4, point.textureY * 1.5) - threshold);
    const layers = [
      createTint(selectByStage(0x5f9a48, 0x7fa548)),
      createTint(0xe9e8d8, getFleckOpacity),
    ];
    return createWheatTiller({ youngLeaves: { layers, widthScale: 1.25 } }, random);
  },
  'cu-deficiency': ({ selectByStage, random }) => {
    const deadTip = selectTip(selectByStage(0.34, 0.47));
    const youngLeaves = {
      layers: [createNecrosis(0xeadcb2, deadTip, { borderColour: palette.TAN, haloWidth: 0.15 })],
      tipTwist: selectByStage(560, 740),
      tipCurl: 70,
    };
    return [
      ...createWheatEar(traceArc([0.09, 0.23], 0, 0.88, -10), selectByStage(0.25, 0.5)),
      ...createTiller(
        WHEAT,
        {
          young: [
            { position: 0.9, angle: 0, length: 0.98, bend: 12 },
            { position: 0.7, angle: 22, length: 1.08, bend: 26 },
          ],
          old: [{ position: 0.4, angle: 48, length: 0.9, bend: 36 }],
        },
        { youngLeaves },
        random,
      ),
    ];
  },
  'b-toxicity': ({ selectByStage, random }) => {
    const createDamage = (length: number): LeafCondition => ({
      layers: [
        createTint(palette.YELLOW_GREEN, softenRegion(selectTip(length, 0.3), 0.4)),
        createSpots(0x5c3319, {
          spacing: 0.5,
          elongation: 1.6,
          density: ({ along, across }) =>
            smoothstep(0.25, 0.6, across) * smoothstep(0.4 - length, 0.8 - length, along),
        }),
        createNecrosis(palette.TAN, selectTip(length * 0.8, 0.04)),
      ],
    });
    const oldLeaves = { ...createDamage(selectByStage(0.17, 0.34)), widthScale: 1.2 };
    const youngLeaves = selectByStage({}, createDamage(0.08));
    return createWheatTiller({ oldLeaves, youngLeaves }, random);
  },
};
