import { traceSpline, type Path, type Point } from '../math/path';
import { createArray } from '../math/scalar';

/** Scenes use SVG coordinates: the origin is at the top left and y points down. */
export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 675;

export const INK = '#21202B';
export const SUN = '#FFD65C';
export const WHITE = '#FFFFFF';

/** SVG markup, or a nested list of it from back to front. */
export type Markup = string | readonly Markup[];

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function drawCircle(x: number, y: number, radius: number, fill: string): Markup {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse([x, y]: Point, [radiusX, radiusY]: Point, fill: string): Markup {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRectangle(
  [x, y]: Point,
  [width, height]: Point,
  fill: string,
  cornerRadius = 0,
): Markup {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): Markup {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, colour: string, width: number, dash = 'none'): Markup {
  return `<path d="${pathData}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dash}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function transformMarkup([x, y]: Point, scale: number, content: Markup, angle = 0): Markup {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${joinMarkup(content)}</g>`;
}

export function drawBackground(fill: string): Markup {
  return drawRectangle([0, 0], [SCENE_WIDTH, SCENE_HEIGHT], fill);
}

/** Returns a smooth line across the scene through the evenly spaced y coordinates `levels`. */
export function traceRidge(levels: readonly number[]): Path {
  return traceSpline(levels.map((y, index) => [(index * SCENE_WIDTH) / (levels.length - 1), y]));
}

/** Fills the scene below the ridge through `levels`, and clips `content` to that area. */
export function drawHill(levels: readonly number[], fill: string, content: Markup = ''): Markup {
  const pathData = `M${traceRidge(levels).join('L')}V${SCENE_HEIGHT}H0Z`;
  const clipId = `hill-${levels.join('-')}`;
  return [
    fillPath(pathData, fill),
    `<clipPath id="${clipId}"><path d="${pathData}"/></clipPath>`,
    `<g clip-path="url(#${clipId})">${joinMarkup(content)}</g>`,
  ];
}

/** Draws dotted crop rows that converge on `vanishingPoint`. */
export function drawFurrows([x, y]: Point, colour: string): Markup {
  return createArray(19, (index) =>
    strokePath(`M${x} ${y}L${x + (index - 9) * 230} ${SCENE_HEIGHT + 40}`, colour, 7, '7 22'),
  );
}
