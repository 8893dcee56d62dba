import {
  getPathHeading,
  measureDistance,
  measureHeading,
  mirrorPath,
  movePoint,
  traceArc,
  traceSpline,
  type Path,
} from '../math/path';
import { getItem, smoothstep } from '../math/scalar';

import { getToothHeight, type LeafShape } from './shape';

/** The right half of the margin, as arcs that each run from a sinus to the tip of a lobe. */
// prettier-ignore
const MARGIN_ARCS: readonly Path[] = [
  [[0.225, 0.42], [0.215, 0.47], [0.27, 0.58], [0.25, 0.72], [0.13, 0.85], [0, 1]],
  [[0.225, 0.42], [0.27, 0.43], [0.36, 0.54], [0.49, 0.6], [0.61, 0.6], [0.74, 0.62]],
  [[0.5, 0.07], [0.53, 0.105], [0.64, 0.16], [0.71, 0.3], [0.71, 0.46], [0.74, 0.62]],
  [[0.5, 0.07], [0.53, 0.04], [0.63, 0], [0.69, -0.11], [0.74, -0.27]],
  [[0, -0.02], [0.05, -0.07], [0.075, -0.2], [0.11, -0.36], [0.24, -0.47], [0.42, -0.45], [0.58, -0.34], [0.74, -0.27]],
];

function traceToothedArc(controlPoints: Path, arcIndex: number, toothLength: number): Path {
  const arc = traceSpline(controlPoints, 12);
  const isReversed = arcIndex % 2 === 0;
  const tip = getItem(arc, arc.length - 1);
  let arcLength = 0;
  const points = arc.map((point, index) => {
    arcLength += measureDistance(getItem(arc, Math.max(0, index - 1)), point);
    const phase = arcLength / toothLength;
    const fade =
      smoothstep(0.08, 0.2, arcLength) *
      smoothstep(0.3, 0.42, Math.hypot(...point)) *
      smoothstep(0.02, 0.08, measureDistance(point, tip));
    const height = (getToothHeight(phase) - 0.5) * fade * (Math.floor(phase) % 2 ? 0.032 : 0.022);
    const normal = getPathHeading(arc, index / (arc.length - 1)) + (isReversed ? 90 : -90);
    return movePoint(movePoint(point, normal, height), measureHeading([0, 0], point), height * 0.8);
  });
  return isReversed ? points.reverse() : points;
}

function traceHalfOutline(toothLength: number): Path {
  return MARGIN_ARCS.flatMap((arc, index) => traceToothedArc(arc, index, toothLength));
}

/** Builds the five-lobed, toothed blade of Vitis vinifera. */
export function createVineShape(): LeafShape {
  const lateralVeins = [traceArc([0, 0], 54, 0.94, -8), traceArc([0, 0], 103, 0.76, 14)];
  const basalVein = traceArc([0.07, -0.017], 135, 0.49, 38);
  const rightVeins = [...lateralVeins, basalVein];
  return {
    outline: [...traceHalfOutline(0.088), ...[...mirrorPath(traceHalfOutline(0.095))].reverse()],
    unit: 0.3,
    getHalfWidth: () => 0.75,
    primaryVeins: [traceArc([0, -0.02], 0, 1), ...rightVeins, ...rightVeins.map(mirrorPath)],
    primaryVeinRadius: 0.0095,
    venation: { count: 6, angle: 46, curvature: 32 },
  };
}
