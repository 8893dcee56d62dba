import type { LeafSpecies } from '../leaf/blade';
import { traceArc } from '../math/path';
import type { Random } from '../math/random';
import type { Colour, Surface } from '../raster/surface';

import { createShoot, type LeafCondition } from './shoot';

/** Builds a short twig with a large leaf between two smaller ones. */
export function createTwig(
  species: LeafSpecies,
  stemColour: Colour,
  condition: LeafCondition,
  random: Random,
  spreadAngle = 58,
): Surface[] {
  const nodes = [
    { position: 0.3, angle: -spreadAngle, length: 0.8 },
    { position: 0.68, angle: spreadAngle, length: 0.8 },
    { position: 1, angle: -2, length: 0.96 },
  ].map((node) => ({ ...node, ...condition }));
  const stem = { colour: stemColour, radius: 0.021 };
  return createShoot(species, { path: traceArc([0, 0], 16, 0.34, -6), stem, nodes }, random);
}
