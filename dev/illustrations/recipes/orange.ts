import type { LeafLayer, LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createInterveinalChlorosis,
  createNecrosis,
  createSpots,
  createTint,
  createVeinNet,
  selectTip,
  softenRegion,
} from '../leaf/symptoms';
import { sampleNoise } from '../math/noise';
import { traceArc } from '../math/path';
import type { Random } from '../math/random';
import { smoothstep } from '../math/scalar';
import { createBlemishes } from '../organs/blemishes';
import { createFruit, type FruitLayer } from '../organs/fruit';
import { createLeaf, createShoot, type LeafCondition } from '../organs/shoot';
import { createStem } from '../organs/stem';
import { createTwig } from '../organs/twig';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const ORANGE: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.25,
    baseExponent: 0.7,
    tipExponent: 0.92,
    primaryVeinRadius: 0.009,
    venation: { count: 8, angle: 62, curvature: 95 },
  }),
  colour: 0x2c7030,
  petioleColour: 0x7fa544,
  petioleLength: 0.17,
  petioleRadius: 0.011,
  hasWingedPetiole: true,
  gloss: 0.32,
  rugosity: 0.35,
  veinOpacity: 0.2,
};

const TWIG_COLOUR = 0x5f8c3c;

function createOrangeTwig(condition: LeafCondition, random: Random): Surface[] {
  return createTwig(ORANGE, TWIG_COLOUR, condition, random);
}

/** Opens the rind from the blossom end, to `width` in fruit radii, down to the pulp. */
function createSplit(width: number, length: number): FruitLayer {
  return (point, material) => {
    const centreX = 0.1 + sampleNoise(2, point.y * 1.6) * 0.06;
    const halfWidth = width * (1 - ((point.y + 0.6) / length) ** 2);
    const depth = halfWidth - Math.abs(point.x - centreX) + point.noise * 0.012;
    const pulpOpacity = smoothstep(0.03, 0.042, depth);
    const vesicles = sampleNoise(point.x * 7, point.y * 20);
    material.blend(0xfbeec6, smoothstep(-0.004, 0.006, depth));
    material.blend(0x8f3a0c, pulpOpacity);
    material.blend(0xe07c14, smoothstep(0.04, 0.13, depth) * (0.75 + vesicles * 0.3));
    material.relief -= smoothstep(0, 0.06, depth) * point.scale * 0.04;
  };
}

export const orangeRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(palette.PALE_GREEN, 0xd6cd4c))];
    return createOrangeTwig({ layers }, random);
  },
  'mg-deficiency': ({ selectByStage, random }) => {
    const height = selectByStage(0.95, 0.64);
    const outsideTriangle = softenRegion(
      ({ along, primaryDistance }) => primaryDistance - (1 - along / height) * 0.95,
      0.13,
    );
    const layers = [createTint(selectByStage(0xcfcb48, 0xe8c93a), outsideTriangle)];
    return createOrangeTwig({ layers }, random);
  },
  'fe-deficiency': ({ selectByStage, random }) => {
    const layers = [createVeinNet(selectByStage(0xe4da58, 0xf2e27a), selectByStage(0.55, 0.36))];
    return createOrangeTwig({ layers }, random);
  },
  'zn-deficiency': ({ selectByStage, random }) => {
    const layers = [createInterveinalChlorosis(0xf0dc3e, selectByStage(0.115, 0.085))];
    const nodes = [0.25, 0.4, 0.58, 0.72, 0.88, 1].map((position, index) => ({
      position,
      angle: (index % 2 ? 1 : -1) * (56 - index * 9.5),
      length: 0.72 - index * 0.025,
      widthScale: selectByStage(0.68, 0.54),
      bend: -14,
      layers,
    }));
    const stem = { colour: TWIG_COLOUR, radius: 0.017 };
    return createShoot(ORANGE, { path: traceArc([0, 0], 6, 0.62, -8), stem, nodes }, random);
  },
  'mn-deficiency': ({ selectByStage, random }) => {
    const colour = selectByStage(0x7fb04a, 0xa5c455);
    const layers = [createInterveinalChlorosis(colour, selectByStage(0.125, 0.11))];
    return createOrangeTwig({ layers }, random);
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const bronzing = softenRegion(selectTip(selectByStage(0.2, 0.42), 0.12), 0.6);
    const leaf = {
      base: [0, 0.56] as const,
      layers: [createTint(0xb08a30, bronzing)],
      tipCurl: 60,
    };
    const oilGlands = createBlemishes(0xe8851a, {
      spacing: 0.045,
      radius: 0.3,
      height: -0.0007,
      density: () => 1,
    });
    const split = createSplit(selectByStage(0.11, 0.22), selectByStage(0.85, 1.3));
    return [
      createStem(traceArc([0, 0.36], -4, 0.42, 24), { colour: TWIG_COLOUR, radius: 0.02 }),
      ...createLeaf(ORANGE, { ...leaf, heading: -58, length: 0.66, bend: -25 }, random),
      ...createLeaf(ORANGE, { ...leaf, heading: 62, length: 0.72, bend: 30 }, random),
      createFruit({
        centre: [0, 0],
        radius: 0.44,
        colour: 0xf2961e,
        gloss: 0.28,
        layers: [oilGlands, split],
      }),
      createFruit({
        centre: [0, 0.43],
        radius: 0.055,
        elongation: 0.45,
        colour: TWIG_COLOUR,
        gloss: 0.1,
      }),
    ];
  },
  'cl-toxicity': ({ selectByStage, random }) => {
    const bronzing = softenRegion(selectTip(selectByStage(0.55, 1), 0.2), 1.2);
    const burntTip = selectTip(selectByStage(0.14, 0.32), 0.08);
    const layers = [
      createTint(0x988634, bronzing),
      createNecrosis(0x84502a, burntTip, { haloWidth: 0.25, haloColour: 0xc9a63a }),
    ];
    return createOrangeTwig({ layers, tipCurl: 45 }, random);
  },
  'b-toxicity': ({ selectByStage, random }) => {
    const length = selectByStage(0.32, 0.58);
    const paintMottle: LeafLayer = (point, material) => {
      const patch = sampleNoise(point.textureX * 4, point.textureY * 4) * 0.7;
      const level = selectTip(length, 0.12)(point) * 0.5 + patch + point.veinDistance * 3 - 0.3;
      material.blend(palette.YELLOW, smoothstep(-0.3, 0.1, level));
      material.blend(0xe88f22, smoothstep(0, 0.5, level));
    };
    const gumDots = createSpots(palette.DARK_BROWN, {
      spacing: 0.15,
      radius: 0.25,
      density: ({ along }) => smoothstep(0.85 - length, 1.2 - length, along) * 0.65,
    });
    const deadTip = createNecrosis(palette.BROWN, selectTip(selectByStage(-0.1, 0.06)));
    return createOrangeTwig({ layers: [paintMottle, gumDots, deadTip] }, random);
  },
};
