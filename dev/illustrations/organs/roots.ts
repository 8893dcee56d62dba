import { sampleNoise } from '../math/noise';
import { getPathHeading, getPathPoint, tracePath, type Path, type Point } from '../math/path';
import type { Random } from '../math/random';
import { createArray, lerp, smoothstep } from '../math/scalar';
import type { Colour, Surface } from '../raster/surface';

import { createStem, type StemLayer } from './stem';

export interface RootSystem {
  crown: Point;
  rootCount: number;
  length: number;
  radius: number;
  /** Ratio of the radius at the tip to the radius at the crown. */
  tipRatio: number;
  lateralCount: number;
  lateralLength: number;
  colour: Colour;
  tipColour: Colour;
  /** Length of the discoloured tip of a main root. */
  tipLength: number;
}

/** Builds the fibrous roots of a grass, fanning downward from `system.crown`. */
export function createRoots(system: RootSystem, random: Random): Surface[] {
  const traceRoot = (start: Point, heading: number, length: number, bend: number): Path => {
    const noiseOffset = random(0, 16);
    return tracePath(
      start,
      length,
      (along) => heading + bend * along + sampleNoise(noiseOffset, along * length * 4) * 22,
    );
  };
  const createRoot = (path: Path, radius: number, tipFraction: number): Surface => {
    const paintTip: StemLayer = ({ along }, material) =>
      material.blend(system.tipColour, smoothstep(1 - tipFraction, 1 - tipFraction * 0.4, along));
    const endRadius = radius * system.tipRatio;
    return createStem(path, { colour: system.colour, radius, endRadius, layers: [paintTip] });
  };
  return createArray(system.rootCount, (index) => {
    const spread = lerp(-78, 78, index / (system.rootCount - 1)) + random(-4, 4);
    const length = system.length * random(0.78, 1.05);
    const path = traceRoot(system.crown, 180 + spread, length, -spread * 0.4);
    const laterals = createArray(system.lateralCount, (lateralIndex) => {
      const position = lerp(0.35, 0.85, (lateralIndex + random()) / system.lateralCount);
      const heading = getPathHeading(path, position) + (lateralIndex % 2 ? 55 : -55);
      const lateralLength = system.lateralLength * random(0.7, 1.2);
      const lateral = traceRoot(getPathPoint(path, position), heading, lateralLength, 0);
      return createRoot(lateral, system.radius * 0.5, 0.5);
    });
    return [...laterals, createRoot(path, system.radius, system.tipLength / length)];
  }).flat();
}
