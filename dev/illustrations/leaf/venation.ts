import {
  getPathHeading,
  getPathPoint,
  measureDistance,
  measureLength,
  movePoint,
  traceSpline,
  type Path,
  type Point,
} from '../math/path';
import type { Random } from '../math/random';
import { createArray, getItem, lerp } from '../math/scalar';

import type { DistanceField } from './distanceField';
import type { BranchingPattern, LeafShape } from './shape';

function findNearestPoint(points: Path, target: Point): Point {
  return points.reduce((nearest, point) =>
    measureDistance(point, target) < measureDistance(nearest, target) ? point : nearest,
  );
}

export function traceParallelVeins(shape: LeafShape, countPerSide: number): Path[] {
  return createArray(countPerSide * 2, (index) => {
    const across = ((index % 2 ? 1 : -1) * (Math.floor(index / 2) + 1)) / (countPerSide + 0.3);
    return createArray(41, (step): Point => [shape.getHalfWidth(step / 40) * across, step / 40]);
  });
}

/** Grows each vein until it nears the margin or the territory of another primary vein. */
export function traceSecondaryVeins(
  shape: LeafShape,
  pattern: BranchingPattern,
  margin: DistanceField,
  random: Random,
): Path[] {
  const stepLength = shape.unit / 12;
  return shape.primaryVeins.flatMap((primary) => {
    const otherPoints = shape.primaryVeins.filter((vein) => vein !== primary).flat();
    const canGrow = (point: Point): boolean => {
      const clearance = measureDistance(point, findNearestPoint(primary, point)) * 1.25;
      return (
        margin.sample(...point) > shape.unit * 0.06 &&
        otherPoints.every((other) => measureDistance(other, point) > clearance)
      );
    };
    const count = Math.round(pattern.count * measureLength(primary));
    const firstFraction = otherPoints.length > 0 ? 0.18 : 0.03;
    return createArray(count * 2, (index) => {
      const side = index % 2 ? 1 : -1;
      const position = (Math.floor(index / 2) + random(0, 0.45)) / count;
      const fraction = lerp(firstFraction, 0.92, position);
      const vein = [getPathPoint(primary, fraction)];
      let angle = pattern.angle * lerp(1.15, 0.85, fraction);
      for (let point = getItem(vein, 0); canGrow(point); vein.push(point)) {
        point = movePoint(point, getPathHeading(primary, fraction) + side * angle, stepLength);
        angle = Math.max(8, angle - pattern.curvature * stepLength + random(-2, 2));
      }
      return vein;
    }).filter((vein) => vein.length > 2);
  });
}

/** Joins random points of the blade to their nearest vein, which gives a branching network. */
export function traceTertiaryVeins(
  shape: LeafShape,
  parentVeins: readonly Path[],
  margin: DistanceField,
  random: Random,
): Path[] {
  const veinPoints = parentVeins.flat();
  const veins: Path[] = [];
  const attemptCount = 1600;
  const halfWidth = shape.getHalfWidth(0.45) * 1.2;
  const bottom = Math.min(...shape.outline.map(([, y]) => y));
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const end: Point = [random(-halfWidth, halfWidth), random(bottom, 1)];
    const start = findNearestPoint(veinPoints, end);
    const length = measureDistance(start, end);
    const minimumLength = shape.unit * lerp(0.13, 0.075, attempt / attemptCount);
    if (length < minimumLength || length > shape.unit * 0.4 || margin.sample(...end) <= 0) continue;
    const middle = movePoint(getPathPoint([start, end], 0.5), random(0, 360), length * 0.16);
    const vein = traceSpline([start, middle, end], 3);
    veins.push(vein);
    veinPoints.push(...vein);
  }
  return veins;
}
