import { Grid } from '../math/grid';
import { clamp } from '../math/scalar';

import type { FragmentBuffer } from './fragmentBuffer';

/** Unit vector towards the light, which is at the upper left. */
const LIGHT = { x: -0.45, y: 0.55, z: 0.7 };
/** Unit vector halfway between `LIGHT` and the viewer. */
const HALF_VECTOR = { x: -0.244, y: 0.298, z: 0.923 };
const AMBIENT = 0.6;
const DIFFUSE = 0.6;
const SHININESS = 36;
const SHADOW_GRID_SIZE = 120;
const SHADOW_OPACITY = 0.24;

/** Writes the lit fragments to the RGBA `pixels`. `scale` is in pixels per unit of relief. */
export function drawFragments(
  pixels: Uint8ClampedArray,
  fragments: FragmentBuffer,
  scale: number,
): void {
  const measureBump = (column: number, row: number, stepX: number, stepY: number): number => {
    if (!fragments.isCovered(column + stepX, row + stepY)) return 0;
    const { relief } = fragments;
    const rise = relief.get(column + stepX, row + stepY) - relief.get(column, row);
    return clamp(rise * scale, -1.5, 1.5);
  };
  fragments.forEachFragment((column, row) => {
    const normalX = -fragments.slopeX.get(column, row) - measureBump(column, row, 1, 0);
    const normalY = -fragments.slopeY.get(column, row) - measureBump(column, row, 0, 1);
    const length = Math.sqrt(normalX * normalX + normalY * normalY + 1);
    const incidence = (normalX * LIGHT.x + normalY * LIGHT.y + LIGHT.z) / length;
    const reflection = (normalX * HALF_VECTOR.x + normalY * HALF_VECTOR.y + HALF_VECTOR.z) / length;
    const brightness = AMBIENT + DIFFUSE * Math.max(-0.1, incidence);
    const highlight = fragments.gloss.get(column, row) * Math.max(0, reflection) ** SHININESS;
    const gain = brightness * (1 - highlight);
    const offset = (row * fragments.size + column) * 4;
    pixels[offset] = fragments.red.get(column, row) * gain + 255 * highlight;
    pixels[offset + 1] = fragments.green.get(column, row) * gain + 255 * highlight;
    pixels[offset + 2] = fragments.blue.get(column, row) * gain + 245 * highlight;
    pixels[offset + 3] = 255;
  });
}

function blurGrid(grid: Grid, stepX: number, stepY: number): Grid {
  return new Grid(grid.width, grid.height).fill(
    (column, row) =>
      (grid.get(column - stepX, row - stepY) +
        grid.get(column, row) +
        grid.get(column + stepX, row + stepY)) /
      3,
  );
}

/** Darkens the premultiplied RGBA `pixels` with the soft drop shadow of the fragments. */
export function drawShadow(pixels: Uint8ClampedArray, fragments: FragmentBuffer): void {
  const cellSize = fragments.size / SHADOW_GRID_SIZE;
  const coverage = new Grid(SHADOW_GRID_SIZE, SHADOW_GRID_SIZE);
  fragments.forEachFragment((column, row) => {
    const cellX = Math.floor(column / cellSize + 1.1);
    const cellY = Math.floor(row / cellSize - 0.5);
    coverage.set(cellX, cellY, coverage.get(cellX, cellY) + SHADOW_OPACITY / cellSize ** 2);
  });
  const shadow = blurGrid(blurGrid(blurGrid(blurGrid(coverage, 1, 0), 0, 1), 1, 0), 0, 1);
  shadow.values.forEach((_, cellIndex) => {
    const cellX = cellIndex % SHADOW_GRID_SIZE;
    const cellY = Math.floor(cellIndex / SHADOW_GRID_SIZE);
    if (shadow.sample(cellX + 0.5, cellY + 0.5) < 0.001) return;
    for (let row = Math.ceil(cellY * cellSize); row < (cellY + 1) * cellSize; row++) {
      for (let column = Math.ceil(cellX * cellSize); column < (cellX + 1) * cellSize; column++) {
        if (fragments.isCovered(column, row)) continue;
        const transmittance = 1 - shadow.sample(column / cellSize, row / cellSize);
        const offset = (row * fragments.size + column) * 4;
        for (let channel = offset; channel < offset + 3; channel++) {
          pixels[channel] = (pixels[channel] ?? 0) * transmittance;
        }
        pixels[offset + 3] = 255 - (255 - (pixels[offset + 3] ?? 0)) * transmittance;
      }
    }
  });
}
