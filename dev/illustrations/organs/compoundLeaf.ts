import type { LeafSpecies } from '../leaf/blade';
import type { Path } from '../math/path';
import type { Random } from '../math/random';
import { lerp } from '../math/scalar';
import type { Surface } from '../raster/surface';

import { createShoot, type LeafCondition } from './shoot';
import type { StemLayer } from './stem';

export interface CompoundLeaf {
  rachis: Path;
  rachisLayers?: readonly StemLayer[];
  leaflets: LeafCondition;
  /** Position of the lowest pair of leaflets on the rachis. */
  firstPosition?: number;
  /** Degrees between the rachis and the upper pair of leaflets. */
  leafletAngle?: number;
}

/** Builds a leaf of the nightshade family: a terminal leaflet and large and small pairs. */
export function createCompoundLeaf(
  species: LeafSpecies,
  leaf: CompoundLeaf,
  random: Random,
): Surface[] {
  const { rachis, rachisLayers = [], firstPosition = 0.3, leafletAngle = 66 } = leaf;
  const pairs = [
    { position: lerp(firstPosition, 0.86, 0.52), angle: leafletAngle + 12, length: 0.24 },
    { position: firstPosition, angle: leafletAngle + 26, length: 0.88 },
    { position: 0.86, angle: leafletAngle, length: 1 },
  ];
  const nodes = [
    ...pairs.flatMap((node) => [node, { ...node, angle: -node.angle }]),
    { position: 1, angle: 0, length: 1 },
  ].map((node) => ({ ...node, ...leaf.leaflets }));
  const stem = {
    colour: species.petioleColour,
    radius: 0.034,
    endRadius: 0.018,
    layers: rachisLayers,
  };
  return createShoot(species, { path: rachis, stem, nodes }, random);
}
