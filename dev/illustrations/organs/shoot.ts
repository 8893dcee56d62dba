import { createBlade, type LeafLayer, type LeafSpecies } from '../leaf/blade';
import type { LeafDeformation, LeafPose } from '../leaf/pose';
import { createTint } from '../leaf/symptoms';
import { getPathHeading, getPathPoint, traceArc, type Path } from '../math/path';
import type { Random } from '../math/random';
import type { Surface } from '../raster/surface';

import { createStem, type StemStyle } from './stem';

/** What a disorder does to a leaf. */
export interface LeafCondition extends LeafDeformation {
  layers?: readonly LeafLayer[];
  /** Factor applied to the length of a healthy leaf. */
  sizeScale?: number;
}

/** One leaf of a shoot. */
export interface LeafNode extends LeafCondition {
  /** Position on the stem, from 0 at its start to 1 at its end. */
  position: number;
  /** Degrees between the stem and the leaf. */
  angle: number;
  length: number;
}

export interface Shoot {
  path: Path;
  stem: StemStyle;
  /** Leaves from back to front. */
  nodes: readonly LeafNode[];
}

/** Builds a petiole that starts at `leaf.base`, and the blade at its end. */
export function createLeaf(
  species: LeafSpecies,
  leaf: LeafPose & LeafCondition,
  random: Random,
): Surface[] {
  const length = leaf.length * (leaf.sizeScale ?? 1);
  const bend = random(-12, 12);
  const petiole = traceArc(leaf.base, leaf.heading - bend, species.petioleLength * length, bend);
  const pose = { ...leaf, length, base: getPathPoint(petiole, 0.9) };
  const blade = createBlade(species, pose, leaf.layers ?? [], random);
  if (species.petioleLength === 0) return [blade];
  const style = { colour: species.petioleColour, radius: species.petioleRadius * length };
  if (!species.hasWingedPetiole) return [createStem(petiole, style), blade];
  const wingPose = {
    base: pose.base,
    heading: leaf.heading + 180,
    length: length * 0.14,
    widthScale: 0.8,
  };
  const wing = createBlade(species, wingPose, [createTint(species.petioleColour)], random);
  return [createStem(petiole, style), wing, blade];
}

/** Builds a stem with leaves, or the rachis of a compound leaf with its leaflets. */
export function createShoot(species: LeafSpecies, shoot: Shoot, random: Random): Surface[] {
  const leaves = shoot.nodes.flatMap((node) => {
    const base = getPathPoint(shoot.path, node.position * 0.985);
    const heading = getPathHeading(shoot.path, node.position) + node.angle + random(-3, 3);
    const side = node.angle < 0 ? -1 : 1;
    const bend = (node.bend ?? random(2, 16)) * side;
    const hook = (node.hook ?? 0) * side;
    return createLeaf(species, { ...node, base, heading, bend, hook }, random);
  });
  const stem = createStem(shoot.path, shoot.stem);
  // A blade without a petiole emerges from behind its sheath.
  return species.petioleLength === 0 ? [...leaves, stem] : [stem, ...leaves];
}
