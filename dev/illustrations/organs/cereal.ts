import type { LeafSpecies } from '../leaf/blade';
import { createSimpleShape } from '../leaf/shape';
import { getPathHeading, getPathPoint, movePoint, traceArc, type Path } from '../math/path';
import type { Random } from '../math/random';
import { createArray, lerp } from '../math/scalar';
import { STEM_GREEN } from '../palette';
import type { Colour, Surface } from '../raster/surface';

import { createFruit } from './fruit';
import { createShoot, type LeafCondition, type LeafNode } from './shoot';
import { createStem } from './stem';

export interface Tiller {
  oldLeaves?: LeafCondition;
  youngLeaves?: LeafCondition;
  sheathColour?: Colour;
}

/** Returns the strap-shaped leaf of a small-grain cereal. */
export function createCerealSpecies(colour: Colour, halfWidth: number): LeafSpecies {
  return {
    shape: createSimpleShape({
      halfWidth,
      baseExponent: 0.45,
      tipExponent: 0.8,
      primaryVeinRadius: 0.0026,
      venation: { parallelVeinCount: 3 },
    }),
    colour,
    petioleColour: STEM_GREEN,
    petioleLength: 0,
    petioleRadius: 0,
    gloss: 0.12,
    rugosity: 0.5,
    veinOpacity: 0.2,
  };
}

/** Builds a tiller whose inner blades are young and whose outer blades are old. */
export function createTiller(
  species: LeafSpecies,
  layout: { young: readonly LeafNode[]; old: readonly LeafNode[] },
  tiller: Tiller,
  random: Random,
): Surface[] {
  const nodes = [
    ...layout.young.map((node) => ({ ...node, ...tiller.youngLeaves })),
    ...layout.old.map((node) => ({ ...node, ...tiller.oldLeaves })),
  ];
  const stem = { colour: tiller.sheathColour ?? STEM_GREEN, radius: 0.021, endRadius: 0.011 };
  return createShoot(species, { path: traceArc([0, 0], 22, 0.36), stem, nodes }, random);
}

/** Builds an awned wheat ear on the end of `culm`. Its top `emptyFraction` is white and thin. */
export function createWheatEar(culm: Path, emptyFraction: number): Surface[] {
  const spikeletCount = 19;
  const spikelets = createArray(spikeletCount, (index) => {
    const position = lerp(1, 0.62, index / (spikeletCount - 1));
    const isEmpty = index < emptyFraction * spikeletCount;
    const side = index === 0 ? 0 : (index % 2) * 2 - 1;
    const heading = getPathHeading(culm, position) + side * (isEmpty ? 17 : 27);
    const centre = movePoint(getPathPoint(culm, position), heading, 0.042);
    const colour = isEmpty ? 0xdcca98 : 0x93b252;
    const radius = isEmpty ? 0.013 : 0.022;
    return [
      createStem(traceArc(centre, heading, 0.13, side * -12), { colour, radius: 0.0022 }),
      createFruit({ centre, radius, elongation: 0.042 / radius, heading, colour, gloss: 0.1 }),
    ];
  });
  return [createStem(culm, { colour: STEM_GREEN, radius: 0.009 }), ...spikelets.flat()];
}
