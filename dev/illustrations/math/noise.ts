import { Grid } from './grid';
import { hashIntegers } from './random';
import { clamp, lerp, smoothstep } from './scalar';

const TILE_SIZE = 512;
const NOISE_PERIOD = 16;
const CELL_PERIOD = 16;

function computeGradientNoise(x: number, y: number, period: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const getCorner = (cornerX: number, cornerY: number): number => {
    const angle = 2 * Math.PI * hashIntegers((cornerX % period) + period, cornerY % period);
    return Math.cos(angle) * (x - cornerX) + Math.sin(angle) * (y - cornerY);
  };
  const weightX = smoothstep(0, 1, x - column);
  return lerp(
    lerp(getCorner(column, row), getCorner(column + 1, row), weightX),
    lerp(getCorner(column, row + 1), getCorner(column + 1, row + 1), weightX),
    smoothstep(0, 1, y - row),
  );
}

function computeFractalNoise(x: number, y: number): number {
  return [1, 2, 4].reduce(
    (sum, octave) =>
      sum + (1.7 * computeGradientNoise(x * octave, y * octave, NOISE_PERIOD * octave)) / octave,
    0,
  );
}

function computeCellBorderDistance(x: number, y: number): number {
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let row = Math.floor(y) - 1; row <= y + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column++) {
      const key = (column & (CELL_PERIOD - 1)) + CELL_PERIOD * (row & (CELL_PERIOD - 1));
      const offsetX = column + hashIntegers(key, 1) - x;
      const offsetY = row + hashIntegers(key, 2) - y;
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      nearest = Math.min(nearest, distance);
    }
  }
  return secondNearest - nearest;
}

type Texture = (x: number, y: number) => number;

/** Precomputes one `period` of a repeating texture, because it is read for every pixel. */
function cacheTexture(computeValue: Texture, period: number): Texture {
  const scale = TILE_SIZE / period;
  const tile = new Grid(TILE_SIZE + 1, TILE_SIZE + 1).fill((column, row) =>
    computeValue(column / scale, row / scale),
  );
  const wrap = (value: number): number => (value - Math.floor(value / period) * period) * scale;
  return (x, y) => tile.sample(wrap(x), wrap(y));
}

/** Fractal noise in about [-1, 1], with features about one unit wide. */
export const sampleNoise = cacheTexture(computeFractalNoise, NOISE_PERIOD);

/** Distance to the nearest border of Voronoi cells that are about one unit wide. */
export const sampleCellBorder = cacheTexture(computeCellBorderDistance, CELL_PERIOD);

/**
 * Returns the distance to the nearest spot in spot radii, so values under 1 are inside a spot.
 * A fraction `density` of the unit cells holds a spot, whose radius is at most `radius`.
 */
export function sampleSpots(x: number, y: number, radius: number, density: number): number {
  let nearest = Infinity;
  if (density <= 0) return nearest;
  for (let row = Math.floor(y) - 1; row <= y + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column++) {
      const key = column + row * 4099;
      const presence = clamp((density - hashIntegers(key, 3)) * 8);
      if (presence === 0) continue;
      const offsetX = column + hashIntegers(key, 4) - x;
      const offsetY = row + hashIntegers(key, 5) - y;
      const spotRadius = radius * presence * lerp(0.55, 1, hashIntegers(key, 6));
      nearest = Math.min(nearest, Math.sqrt(offsetX * offsetX + offsetY * offsetY) / spotRadius);
    }
  }
  return nearest;
}
