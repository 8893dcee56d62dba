import { sampleNoise, sampleSpots } from '../math/noise';
import { lerp, smoothstep } from '../math/scalar';
import { DARK_BROWN, TAN, VEIN_GREEN, YELLOW } from '../palette';
import type { Colour } from '../raster/surface';

import type { LeafLayer, LeafPoint } from './blade';

/** An opacity or density in [0, 1] for each point of a blade. */
export type Mask = (point: LeafPoint) => number;

/** The depth inside an affected region, in `LeafShape.unit`; negative outside the region. */
export type Region = (point: LeafPoint) => number;

/** The band along the margin, `baseWidth` wide at the base and `tipWidth` wide at the tip. */
export function selectMargin(baseWidth: number, tipWidth = baseWidth): Region {
  return (point) => lerp(baseWidth, tipWidth, Math.max(0, point.along)) - point.marginDistance;
}

/**
 * The outer `length` fraction of the blade. The region reaches `marginLead` further along the
 * margins than along the midrib; a negative value gives a V that points at the base.
 */
export function selectTip(length: number, marginLead = 0): Region {
  return (point) => (point.along - 1 + length + marginLead * point.across) * 4;
}

/** Turns `region` into a mask whose irregular border is `softness` wide. */
export function softenRegion(region: Region, softness: number): Mask {
  return (point) =>
    smoothstep(-1, 1, region(point) / softness + point.coarseNoise * 0.7 + point.fineNoise * 0.25);
}

export function createTint(colour: Colour, mask: Mask = () => 1): LeafLayer {
  return (point, material) => material.blend(colour, mask(point));
}

/** Discolours the whole blade, with only the slight unevenness of living tissue. */
export function createEvenChlorosis(colour: Colour): LeafLayer {
  return createTint(colour, (point) => 0.87 + point.along * 0.1 + point.coarseNoise * 0.06);
}

/** Discolours the tissue that is further than `bandWidth` from the main veins. */
export function createInterveinalChlorosis(
  colour: Colour,
  bandWidth: number,
  mask: Mask = () => 1,
): LeafLayer {
  const betweenVeins = softenRegion(
    (point) =>
      Math.min(point.veinDistance, point.primaryDistance * 0.6) +
      Math.min(point.networkDistance, 0.04) * 0.5 -
      bandWidth,
    bandWidth * 0.6,
  );
  return createTint(colour, (point) => betweenVeins(point) * mask(point));
}

/** Discolours the blade but for a fine green net. `netStrength` fades the smallest veins. */
export function createVeinNet(
  colour: Colour,
  netStrength: number,
  mask: Mask = () => 1,
): LeafLayer {
  return (point, material) => {
    const opacity = mask(point);
    const net = Math.max(
      smoothstep(0.022 + netStrength * 0.04, 0.008, point.veinDistance),
      smoothstep(0.02, 0, point.networkDistance) * netStrength,
      smoothstep(0.16, 0, point.veinDistance) * netStrength * 0.3,
    );
    material.blend(colour, opacity);
    material.blend(VEIN_GREEN, net * opacity);
  };
}

export interface NecrosisOptions {
  /** Width of the chlorotic band between dead and green tissue. */
  haloWidth?: number;
  haloColour?: Colour;
  borderColour?: Colour;
  /** Amplitude of the irregularity of the border. */
  roughness?: number;
}

/** Paints `region` as dry, wrinkled tissue with a dark border. */
export function createNecrosis(
  colour: Colour,
  region: Region,
  options: NecrosisOptions = {},
): LeafLayer {
  const { haloWidth = 0, haloColour = YELLOW, borderColour = DARK_BROWN } = options;
  const { roughness = 0.08 } = options;
  return (point, material) => {
    const depth = region(point) + (point.coarseNoise + point.fineNoise * 0.35) * roughness;
    if (haloWidth > 0) material.blend(haloColour, smoothstep(-haloWidth, -haloWidth * 0.3, depth));
    const opacity = smoothstep(-0.014, 0.01, depth);
    if (opacity === 0) return;
    material.blend(colour, opacity);
    material.blend(TAN, opacity * smoothstep(-0.3, 1.2, point.coarseNoise + depth * 0.5) * 0.3);
    material.blend(borderColour, opacity * smoothstep(0.075, 0, depth) * 0.62);
    material.gloss *= 1 - opacity * 0.85;
    material.relief += opacity * point.scale * (point.coarseNoise * 0.03 + point.fineNoise * 0.004);
  };
}

export interface SpotOptions {
  /** Mean distance between spots at full density. */
  spacing: number;
  density: Mask;
  /** Spot radius as a fraction of `spacing`. */
  radius?: number;
  /** Ratio of spot length to spot width. */
  elongation?: number;
  /** Width of the faded border as a fraction of the radius. */
  softness?: number;
}

export function createSpots(colour: Colour, options: SpotOptions): LeafLayer {
  const { spacing, density, radius = 0.4, elongation = 1, softness = 0.25 } = options;
  return createTint(colour, (point) => {
    const x = point.textureX / spacing;
    const y = point.textureY / spacing / elongation;
    const distance = sampleSpots(x, y, radius, density(point));
    return smoothstep(1 + softness, 1 - softness, distance + sampleNoise(x * 2, y * 2) * 0.3);
  });
}

/** Raises the tissue between the veins by `height` and gives it `gloss`. */
export function createPuckering(height: number, gloss: number): LeafLayer {
  return (point, material) => {
    const bulge = 1 - Math.exp(-Math.max(0, point.veinDistance) * 8) + point.coarseNoise * 0.4;
    material.relief += bulge * height * point.scale;
    material.gloss = gloss;
  };
}
