import { mirrorPath, traceArc, type Path, type Point } from '../math/path';
import { clamp, createArray, lerp } from '../math/scalar';

export interface BranchingPattern {
  /** Secondary veins on each side of a primary vein of length 1. */
  count: number;
  /** Degrees between a secondary vein and its primary vein. */
  angle: number;
  /** Degrees per unit length by which a secondary vein turns towards the tip. */
  curvature: number;
}

/** A flat blade with its base at (0, 0) and its tip at (0, 1). */
export interface LeafShape {
  outline: Path;
  /** The length that `LeafPoint` distances are measured in: half the width of a blade or lobe. */
  unit: number;
  getHalfWidth(y: number): number;
  primaryVeins: readonly Path[];
  primaryVeinRadius: number;
  venation: BranchingPattern | { parallelVeinCount: number };
}

export interface Serration {
  count: number;
  /** Tooth height as a fraction of the local half-width. */
  depth: number;
}

export interface SimpleBlade extends Pick<LeafShape, 'primaryVeinRadius' | 'venation'> {
  halfWidth: number;
  /** Profile exponents: 0.5 gives a round end, 1 a pointed end and more a drawn-out one. */
  baseExponent: number;
  tipExponent: number;
  serrations?: readonly Serration[];
}

/** Returns a wave in [0, 1] of period 1 that rises slowly and falls steeply. */
export function getToothHeight(phase: number): number {
  const fraction = phase - Math.floor(phase);
  return fraction < 0.78 ? Math.sin((fraction / 0.78) * (Math.PI / 2)) : (1 - fraction) / 0.22;
}

/** Builds an unlobed blade with one midrib. */
export function createSimpleShape(blade: SimpleBlade): LeafShape {
  const { halfWidth, baseExponent, tipExponent, serrations = [] } = blade;
  const getProfile = (y: number): number => y ** baseExponent * (1 - y) ** tipExponent;
  const peak = getProfile(baseExponent / (baseExponent + tipExponent));
  const getHalfWidth = (y: number): number => (halfWidth * getProfile(clamp(y))) / peak;
  const stepCount = serrations.length > 0 ? 220 : 70;
  const traceSide = (phase: number): Path =>
    createArray(stepCount + 1, (step): Point => {
      const fraction = step / stepCount;
      const y = lerp(fraction, (1 - Math.cos(fraction * Math.PI)) / 2, 0.5);
      const toothOffset = serrations.reduce(
        (sum, { count, depth }) => sum + depth * (getToothHeight(fraction * count + phase) - 0.7),
        0,
      );
      const offset = getHalfWidth(y) * toothOffset;
      return [getHalfWidth(y) + offset, y + offset * lerp(-0.5, 1.6, Math.sqrt(y))];
    });
  return {
    outline: [...traceSide(0), ...[...mirrorPath(traceSide(0.3))].reverse()],
    unit: halfWidth,
    getHalfWidth,
    primaryVeins: [traceArc([0, 0], 0, 0.985)],
    primaryVeinRadius: blade.primaryVeinRadius,
    venation: blade.venation,
  };
}
