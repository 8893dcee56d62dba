import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import {
  createEvenChlorosis,
  createNecrosis,
  createPuckering,
  createSpots,
  createTint,
  selectMargin,
  selectTip,
  softenRegion,
} from '../leaf/symptoms';
import { sampleNoise } from '../math/noise';
import { getPathPoint, traceArc, type Path } from '../math/path';
import type { Random } from '../math/random';
import { smoothstep } from '../math/scalar';
import { createBlemishes, createFruitTint } from '../organs/blemishes';
import { createCompoundLeaf } from '../organs/compoundLeaf';
import { createFruit, type FruitPoint } from '../organs/fruit';
import type { LeafCondition } from '../organs/shoot';
import { createStem, type StemPoint } from '../organs/stem';
import * as palette from '../palette';
import type { Surface } from '../raster/surface';

import type { CropRecipes } from './recipe';

const POTATO: LeafSpecies = {
  shape: createSimpleShape({
    halfWidth: 0.31,
    baseExponent: 0.55,
    tipExponent: 0.85,
    primaryVeinRadius: 0.012,
    venation: { count: 6, angle: 58, curvature: 85 },
  }),
  colour: 0x3a7d35,
  petioleColour: palette.STEM_GREEN,
  petioleLength: 0.08,
  petioleRadius: 0.018,
  gloss: 0.12,
  rugosity: 1,
  veinOpacity: 0.32,
};

const RACHIS = traceArc([0, 0], 16, 1.1, -12);

function createPotatoLeaf(leaflets: LeafCondition, random: Random, rachis = RACHIS): Surface[] {
  return createCompoundLeaf(POTATO, { rachis, leaflets }, random);
}

/** Builds the cut face of a tuber with rust flecks inside the vascular ring. */
function createCutTuber(fleckDensity: number): Surface[] {
  const getRadius = ({ x, y }: FruitPoint): number => Math.hypot(x, y);
  const outline = {
    radius: 0.68,
    elongation: 1.3,
    heading: 62,
    gloss: 0.06,
    getProfile: ({ x, y }: FruitPoint) => 1 + sampleNoise(x * 0.45 + 3, y * 0.45) * 0.1,
  };
  const flecks = [0.2, 0.085].map((spacing) =>
    createBlemishes<FruitPoint>(0x9c5426, {
      spacing,
      radius: 0.36,
      roughness: 0.7,
      density: (point) => smoothstep(0.76, 0.45, getRadius(point)) * fleckDensity * (spacing * 4),
    }),
  );
  const skinSpots = createBlemishes(0x7d5630, { spacing: 0.1, radius: 0.2, density: () => 0.6 });
  const flesh = [
    createFruitTint(0xdcc574, (point) =>
      smoothstep(0.05, 0, Math.abs(getRadius(point) - 0.8 + point.noise * 0.02)),
    ),
    ...flecks,
    createFruitTint(0xa87c46, (point) => smoothstep(0.975, 0.988, getRadius(point))),
  ];
  return [
    createFruit({
      ...outline,
      radius: 0.76,
      centre: [0.69, 0.02],
      colour: 0xc09558,
      layers: [skinSpots],
    }),
    createFruit({
      ...outline,
      centre: [0.6, 0.2],
      colour: 0xf3e3a1,
      thickness: 0.03,
      layers: flesh,
    }),
  ];
}

function createStreakedStem(path: Path, density: number): Surface {
  const streaks = createBlemishes<StemPoint>(palette.BLACK, {
    spacing: 0.6,
    radius: 0.4,
    elongation: 4.5,
    density: () => density,
  });
  return createStem(path, { colour: 0x9ab457, radius: 0.15, endRadius: 0.12, layers: [streaks] });
}

export const potatoRecipes: CropRecipes = {
  'n-deficiency': ({ selectByStage, random }) => {
    const layers = [createEvenChlorosis(selectByStage(palette.PALE_GREEN, 0xd2d05a))];
    return createPotatoLeaf({ layers, sizeScale: selectByStage(0.95, 0.85) }, random);
  },
  'p-deficiency': ({ selectByStage, random }) => {
    const layers = [
      createTint(0x2b5537),
      createPuckering(0, 0.03),
      createTint(0x522a4c, softenRegion(selectMargin(selectByStage(0.14, 0.3)), 0.22)),
    ];
    return createPotatoLeaf(
      { layers, sizeScale: 0.78, widthScale: 1.35, curl: selectByStage(170, 220) },
      random,
    );
  },
  'k-deficiency': ({ selectByStage, random }) => {
    const bronzing = selectByStage(0.55, 0.9);
    const rim = selectMargin(selectByStage(0.02, 0.15), selectByStage(0.15, 0.32));
    const layers = [
      createTint(0x2c6430),
      createTint(0x85702c, (point) => smoothstep(0, 0.13, point.veinDistance) * bronzing),
      createPuckering(0.05, 0.4),
      createNecrosis(0x6a3d1e, rim, { haloWidth: 0.12, haloColour: 0xb59a36 }),
    ];
    return createPotatoLeaf({ layers, curl: -60, ruffle: 0.1 }, random);
  },
  'mg-deficiency': ({ selectByStage, random }) => {
    const centre = softenRegion((point) => point.marginDistance - selectByStage(0.36, 0.22), 0.14);
    const patchDistance = selectByStage(0.15, 0.075);
    const layers = [
      createTint(
        palette.YELLOW,
        (point) => centre(point) * (0.45 + 0.55 * smoothstep(0.01, 0.08, point.veinDistance)),
      ),
      createNecrosis(
        0x7d4824,
        (point) => Math.min(point.veinDistance - patchDistance, (point.marginDistance - 0.4) * 0.5),
        { roughness: 0.04 },
      ),
    ];
    return createPotatoLeaf({ layers }, random);
  },
  'mn-deficiency': ({ selectByStage, random }) => {
    const reach = selectByStage(0.45, 0.9);
    const layers = [
      createEvenChlorosis(selectByStage(0x9dbd58, 0xbcc868)),
      createSpots(palette.BLACK, {
        spacing: 0.085,
        radius: 0.46,
        density: (point) =>
          smoothstep(0.085, 0.055, point.veinDistance) *
          smoothstep(0, 0.02, point.veinDistance) *
          smoothstep(reach, reach * 0.6, point.primaryDistance),
      }),
    ];
    return createPotatoLeaf({ layers }, random);
  },
  'ca-deficiency': ({ selectByStage, random }) => {
    const layers = [createNecrosis(palette.DARK_BROWN, selectTip(selectByStage(0.14, 0.28), 0.08))];
    const leaflets = { layers, sizeScale: 0.58, hook: selectByStage(55, 95), tipCurl: 110 };
    return [
      ...createPotatoLeaf(leaflets, random, traceArc([0.1, 0.5], -16, 0.85, -8)),
      ...createCutTuber(selectByStage(0.65, 1.3)),
    ];
  },
  'mn-toxicity': ({ selectByStage, random }) => {
    const stem = traceArc([0, 0], 6, 2.3, -10);
    const specks = createSpots(palette.BLACK, { spacing: 0.18, radius: 0.25, density: () => 0.5 });
    const rachisLayers = [
      createBlemishes(palette.BLACK, {
        spacing: 1.1,
        radius: 0.45,
        elongation: 3,
        density: () => 0.7,
      }),
    ];
    const livingLeaflets = { sizeScale: 0.62, layers: [createTint(0x77a03e), specks] };
    const deadLeaflets = {
      sizeScale: 0.66,
      curl: selectByStage(70, 150),
      ruffle: 0.25,
      layers: [
        createNecrosis(0x84562e, selectTip(selectByStage(0.45, 1.2), 0.3), {
          haloWidth: 6,
          haloColour: palette.YELLOW_GREEN,
        }),
      ],
    };
    const livingRachis = traceArc(getPathPoint(stem, 0.36), 62, 1.15, -42);
    const deadRachis = traceArc(getPathPoint(stem, 0.82), -72, 1.4, -125);
    return [
      ...createCompoundLeaf(
        POTATO,
        { rachis: livingRachis, rachisLayers, leaflets: livingLeaflets, firstPosition: 0.58 },
        random,
      ),
      ...createCompoundLeaf(
        POTATO,
        {
          rachis: deadRachis,
          rachisLayers,
          leaflets: deadLeaflets,
          firstPosition: 0.6,
          leafletAngle: 38,
        },
        random,
      ),
      createStreakedStem(stem, selectByStage(0.55, 1)),
    ];
  },
};
