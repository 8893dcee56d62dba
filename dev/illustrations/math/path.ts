import { clamp, createArray, getItem, lerp, RADIANS_PER_DEGREE } from './scalar';

/** A position whose y axis points up. Headings are in degrees, clockwise from that axis. */
export type Point = readonly [x: number, y: number];
export type Path = readonly Point[];

export function movePoint([x, y]: Point, heading: number, distance: number): Point {
  const angle = heading * RADIANS_PER_DEGREE;
  return [x + Math.sin(angle) * distance, y + Math.cos(angle) * distance];
}

export function measureDistance(start: Point, end: Point): number {
  return Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
}

export function measureHeading(start: Point, end: Point): number {
  return Math.atan2(end[0] - start[0], end[1] - start[1]) / RADIANS_PER_DEGREE;
}

export function measureLength(path: Path): number {
  return path
    .slice(1)
    .reduce((sum, point, index) => sum + measureDistance(getItem(path, index), point), 0);
}

export function mirrorPath(path: Path): Path {
  return path.map(([x, y]) => [-x, y]);
}

/** Returns the point at `fraction` of the vertices. Fractions outside [0, 1] extrapolate. */
export function getPathPoint(path: Path, fraction: number): Point {
  const position = fraction * (path.length - 1);
  const index = clamp(Math.floor(position), 0, path.length - 2);
  const [startX, startY] = getItem(path, index);
  const [endX, endY] = getItem(path, index + 1);
  return [lerp(startX, endX, position - index), lerp(startY, endY, position - index)];
}

export function getPathHeading(path: Path, fraction: number): number {
  return measureHeading(getPathPoint(path, fraction - 0.01), getPathPoint(path, fraction + 0.01));
}

/** Builds a path of `length` from `start`, whose heading is a function of the length fraction. */
export function tracePath(
  start: Point,
  length: number,
  getHeading: (fraction: number) => number,
  stepCount = 100,
): Path {
  const path = [start];
  for (let step = 0; step < stepCount; step++) {
    path.push(movePoint(getItem(path, step), getHeading(step / stepCount), length / stepCount));
  }
  return path;
}

/** Builds a circular arc that turns by `bend` degrees over its `length`. */
export function traceArc(start: Point, heading: number, length: number, bend = 0): Path {
  return tracePath(start, length, (fraction) => heading + bend * fraction);
}

/** Interpolates a Catmull-Rom spline through `controlPoints`. */
export function traceSpline(controlPoints: Path, stepsPerSegment = 16): Path {
  const lastIndex = controlPoints.length - 1;
  return createArray(lastIndex * stepsPerSegment + 1, (step): Point => {
    const index = Math.floor(step / stepsPerSegment);
    const fraction = step / stepsPerSegment - index;
    const interpolateAxis = (axis: 0 | 1): number => {
      const getValue = (offset: number): number =>
        getItem(controlPoints, clamp(index + offset, 0, lastIndex))[axis];
      const startSlope = (getValue(1) - getValue(-1)) / 2;
      const endSlope = (getValue(2) - getValue(0)) / 2;
      const rise = getValue(1) - getValue(0);
      const quadratic = 3 * rise - 2 * startSlope - endSlope;
      const cubic = startSlope + endSlope - 2 * rise;
      return getValue(0) + fraction * (startSlope + fraction * (quadratic + fraction * cubic));
    };
    return [interpolateAxis(0), interpolateAxis(1)];
  });
}
