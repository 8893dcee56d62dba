/** Zoom geometry. Points are relative to the viewport's centre. Every function is a worklet. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Scales `start` so that the content that was under `from` is under `to`. */
export function zoomAboutPoint(
  start: ZoomTransform,
  requestedScale: number,
  from: Point,
  to: Point,
): ZoomTransform {
  'worklet';
  const scale = clampValue(requestedScale, 1, MAX_SCALE);
  const ratio = scale / start.scale;
  return { scale, x: to.x - (from.x - start.x) * ratio, y: to.y - (from.y - start.y) * ratio };
}

/** Keeps an image that is fitted inside `viewport` from leaving a gap at an edge that it covers. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  viewport: Size,
  aspectRatio: number,
): ZoomTransform {
  'worklet';
  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const maxX = Math.max(0, (fittedWidth * scale - viewport.width) / 2);
  const maxY = Math.max(0, ((fittedWidth / aspectRatio) * scale - viewport.height) / 2);
  return { scale, x: maxX && clampValue(x, -maxX, maxX), y: maxY && clampValue(y, -maxY, maxY) };
}
