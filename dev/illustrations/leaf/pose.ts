import { sampleNoise } from '../math/noise';
import { getPathHeading, getPathPoint, movePoint, tracePath, type Point } from '../math/path';
import { clamp, RADIANS_PER_DEGREE, smoothstep } from '../math/scalar';
import type { Vector } from '../raster/surface';

import type { LeafShape } from './shape';

/** Deformations of a blade. Angles are in degrees. */
export interface LeafDeformation {
  /** Turn of the midrib from base to tip. */
  bend?: number;
  /** Additional turn of the last third of the midrib. */
  hook?: number;
  /** Slope at the margin: positive curls it towards the viewer, and over 90 shows the underside. */
  curl?: number;
  /** Additional `curl` at the tip. */
  tipCurl?: number;
  /** Rotation of the outer half of the blade about its midrib. */
  tipTwist?: number;
  /** Amplitude of the waves along the margin, in half-widths. */
  ruffle?: number;
  widthScale?: number;
}

export interface LeafPose extends LeafDeformation {
  base: Point;
  heading: number;
  length: number;
}

const CURL_STEP_COUNT = 10;
const FOLD_ANGLE = 9;

/** Integrates the cross-section from the midrib to `x`, and returns its offset and height. */
function traceCrossSection(x: number, halfWidth: number, curl: number): Point {
  let offset = 0;
  let height = 0;
  for (let step = 0.5; step < CURL_STEP_COUNT; step++) {
    const across = clamp(((Math.abs(x) / halfWidth) * step) / CURL_STEP_COUNT, 0, 1.2);
    const slope = (FOLD_ANGLE * (1 - 2 * across) + curl * across ** 2.5) * RADIANS_PER_DEGREE;
    offset += (Math.cos(slope) * x) / CURL_STEP_COUNT;
    height += (Math.sin(slope) * Math.abs(x)) / CURL_STEP_COUNT;
  }
  return [offset, height];
}

/** Returns the function that maps a point of the flat `shape` to its position in `pose`. */
export function createPoseTransform(
  shape: LeafShape,
  pose: LeafPose,
  noiseOffset: number,
): (x: number, y: number) => Vector {
  const { bend = 0, hook = 0, curl = 0, tipCurl = 0, tipTwist = 0 } = pose;
  const { ruffle = 0.04, widthScale = 1, length } = pose;
  const midrib = tracePath(
    pose.base,
    length,
    (y) => pose.heading + bend * y + hook * smoothstep(0.62, 1.05, y),
  );
  return (x, y) => {
    const halfWidth = Math.max(shape.getHalfWidth(y), shape.unit * 0.25);
    const wave =
      ruffle *
      Math.min(1.3, (x / halfWidth) ** 2) *
      shape.unit *
      Math.sin(y * 24 + noiseOffset + Math.sign(x) + 2 * Math.sin(y * 9 + noiseOffset * 3));
    const localCurl = curl + tipCurl * smoothstep(0.45, 0.8, y);
    const [offset, height] = traceCrossSection(x + wave * 0.3, halfWidth, localCurl);
    const undulation = sampleNoise(x * 1.1 + noiseOffset, y * 1.1) * shape.unit * 0.07;
    const elevation = height + wave + undulation * clamp(Math.abs(x) / shape.unit + 0.3);
    const twist = tipTwist * clamp((y - 0.5) * 2) ** 1.3 * RADIANS_PER_DEGREE;
    const helixOffset = Math.sin(twist) * shape.unit * 0.45;
    const lateral = offset * Math.cos(twist) - elevation * Math.sin(twist) + helixOffset;
    const depth = offset * Math.sin(twist) + elevation * Math.cos(twist);
    const normalHeading = getPathHeading(midrib, y) + 90;
    const position = movePoint(
      getPathPoint(midrib, y),
      normalHeading,
      lateral * length * widthScale,
    );
    return [...position, depth * length * widthScale];
  };
}
