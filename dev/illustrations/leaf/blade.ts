import { sampleCellBorder, sampleNoise } from '../math/noise';
import type { Random } from '../math/random';
import { lerp, smoothstep } from '../math/scalar';
import type { Colour, Layer, Material, Surface } from '../raster/surface';

import { getAnatomy } from './anatomy';
import { createPoseTransform, type LeafPose } from './pose';
import type { LeafShape } from './shape';

export interface LeafSpecies {
  shape: LeafShape;
  colour: Colour;
  petioleColour: Colour;
  /** Petiole length and radius, as fractions of the blade length. */
  petioleLength: number;
  petioleRadius: number;
  hasWingedPetiole?: boolean;
  gloss: number;
  /** How far the tissue bulges between the veins, in [0, 1]. */
  rugosity: number;
  /** Opacity of the secondary veins, in [0, 1]. */
  veinOpacity: number;
  veinColour?: Colour;
}

/** One point of a blade. Distances and texture coordinates are in `LeafShape.unit`. */
export interface LeafPoint {
  /** 0 at the base and 1 at the tip. */
  along: number;
  /** 0 on the midrib and 1 at the margin. */
  across: number;
  marginDistance: number;
  primaryDistance: number;
  /** Distance to the nearest primary or secondary vein. */
  veinDistance: number;
  /** Distance to the nearest vein of any order. */
  networkDistance: number;
  textureX: number;
  textureY: number;
  coarseNoise: number;
  fineNoise: number;
  /** The world length of one `LeafShape.unit`, which scales `Material.relief`. */
  scale: number;
}

export type LeafLayer = Layer<LeafPoint>;

const VEIN_COLOUR = 0xd9e6a0;
const UNDERSIDE_COLOUR = 0xb9c496;

function paintVeins(species: LeafSpecies, point: LeafPoint, material: Material): void {
  const { primaryDistance, veinDistance, networkDistance } = point;
  const opacity = Math.max(
    smoothstep(0.008, -0.006, primaryDistance) * 0.7,
    smoothstep(0.008, -0.005, veinDistance) * species.veinOpacity,
    smoothstep(0.007, -0.003, networkDistance) * species.veinOpacity * 0.4,
  );
  material.blend(species.veinColour ?? VEIN_COLOUR, opacity);
  const bulge =
    -0.034 * Math.exp(-Math.max(0, veinDistance) * 11) -
    0.006 * Math.exp(-Math.max(0, networkDistance) * 26);
  const ridge = 0.008 * smoothstep(0.004, -0.03, primaryDistance);
  material.relief += (bulge * species.rugosity + ridge + point.fineNoise * 0.002) * point.scale;
  material.scaleBrightness(
    lerp(0.84, 1, smoothstep(0, 0.022, point.marginDistance)) + point.coarseNoise * 0.035,
  );
}

export function createBlade(
  species: LeafSpecies,
  pose: LeafPose,
  layers: readonly LeafLayer[],
  random: Random,
): Surface {
  const { shape } = species;
  const { bounds, margin, primary, secondary, tertiary } = getAnatomy(shape);
  const noiseOffset = random(0, 16);
  const mirror = random() < 0.5 ? -1 : 1;
  const isParallelVeined = 'parallelVeinCount' in shape.venation;
  const grainLength = isParallelVeined ? 4 : 1;
  const transformPoint = createPoseTransform(shape, pose, noiseOffset);
  return {
    columnCount: isParallelVeined ? 32 : 64,
    rowCount: isParallelVeined ? 200 : 100,
    getPosition: (u, v) =>
      transformPoint(lerp(bounds.left, bounds.right, u), lerp(bounds.bottom, bounds.top, v)),
    paint(u, v, material, isBackFace) {
      const x = lerp(bounds.left, bounds.right, u) * mirror;
      const y = lerp(bounds.bottom, bounds.top, v);
      const marginDistance = margin.sample(x, y) / shape.unit;
      if (marginDistance <= 0) return false;
      const textureX = x / shape.unit + noiseOffset;
      const textureY = y / shape.unit + noiseOffset * 3;
      const fineNoise = sampleNoise(textureX * 9, (textureY * 9) / grainLength);
      const primaryDistance = primary.sample(x, y) / shape.unit;
      const veinDistance = Math.min(primaryDistance, secondary.sample(x, y) / shape.unit);
      const areoleDistance = isParallelVeined
        ? Infinity
        : sampleCellBorder(textureX * 9 + fineNoise * 0.12, textureY * 9) / 16 + 0.004;
      const point: LeafPoint = {
        along: y,
        across: Math.abs(x) / (shape.getHalfWidth(y) + 1e-4),
        marginDistance,
        primaryDistance,
        veinDistance,
        networkDistance: Math.min(veinDistance, tertiary.sample(x, y) / shape.unit, areoleDistance),
        textureX,
        textureY,
        coarseNoise: sampleNoise(textureX * 2.2, (textureY * 2.2) / grainLength),
        fineNoise,
        scale: shape.unit * pose.length,
      };
      material.reset(species.colour, species.gloss);
      for (const paintLayer of layers) paintLayer(point, material);
      paintVeins(species, point, material);
      if (isBackFace) material.blend(UNDERSIDE_COLOUR, 0.25);
      return true;
    },
  };
}
