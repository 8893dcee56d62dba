import { Grid } from '../math/grid';
import { clamp, getItem } from '../math/scalar';

import type { Mesh, Vertex } from './mesh';
import { Material, type Surface } from './surface';

const EMPTY_DEPTH = -1e9;

/** The visible, unlit fragments of one mesh. Rows count upward, like the y axis. */
export class FragmentBuffer {
  readonly depth: Grid;
  readonly red: Grid;
  readonly green: Grid;
  readonly blue: Grid;
  readonly relief: Grid;
  readonly gloss: Grid;
  readonly slopeX: Grid;
  readonly slopeY: Grid;
  private coveredIndices: number[] = [];
  private readonly material = new Material();

  constructor(readonly size: number) {
    this.depth = new Grid(size, size).fill(() => EMPTY_DEPTH);
    this.red = new Grid(size, size);
    this.green = new Grid(size, size);
    this.blue = new Grid(size, size);
    this.relief = new Grid(size, size);
    this.gloss = new Grid(size, size);
    this.slopeX = new Grid(size, size);
    this.slopeY = new Grid(size, size);
  }

  isCovered(column: number, row: number): boolean {
    return this.depth.get(column, row) > EMPTY_DEPTH;
  }

  forEachFragment(visit: (column: number, row: number) => void): void {
    for (const index of this.coveredIndices) visit(index % this.size, (index / this.size) | 0);
  }

  /** Replaces the content with `mesh`, whose x and y coordinates are in pixels. */
  rasterise({ surface, rows }: Mesh): void {
    this.forEachFragment((column, row) => this.depth.set(column, row, EMPTY_DEPTH));
    this.coveredIndices = [];
    for (let row = 0; row < surface.rowCount; row++) {
      const lower = getItem(rows, row);
      const upper = getItem(rows, row + 1);
      for (let column = 0; column < surface.columnCount; column++) {
        const lowerRight = getItem(lower, column + 1);
        const upperLeft = getItem(upper, column);
        this.rasteriseTriangle(surface, getItem(lower, column), lowerRight, upperLeft);
        this.rasteriseTriangle(surface, lowerRight, getItem(upper, column + 1), upperLeft);
      }
    }
  }

  private rasteriseTriangle(surface: Surface, a: Vertex, b: Vertex, c: Vertex): void {
    const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
    if (Math.abs(area) < 1e-9) return;
    const firstColumn = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
    const lastColumn = Math.min(this.size - 1, Math.max(a.x, b.x, c.x));
    const lastRow = Math.min(this.size - 1, Math.max(a.y, b.y, c.y));
    for (let row = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const weightB = ((column - a.x) * (c.y - a.y) - (c.x - a.x) * (row - a.y)) / area;
        const weightC = ((b.x - a.x) * (row - a.y) - (column - a.x) * (b.y - a.y)) / area;
        const weightA = 1 - weightB - weightC;
        if (Math.min(weightA, weightB, weightC) < -1e-6) continue;
        const depth = a.z * weightA + b.z * weightB + c.z * weightC;
        if (depth <= this.depth.get(column, row)) continue;
        const u = a.u * weightA + b.u * weightB + c.u * weightC;
        const v = a.v * weightA + b.v * weightB + c.v * weightC;
        if (!surface.paint(u, v, this.material, area < 0)) continue;
        const normalX = a.normalX * weightA + b.normalX * weightB + c.normalX * weightC;
        const normalY = a.normalY * weightA + b.normalY * weightB + c.normalY * weightC;
        const normalZ = a.normalZ * weightA + b.normalZ * weightB + c.normalZ * weightC;
        const divisor = -Math.sign(area) * clamp(Math.abs(normalZ), 0.1, 1);
        this.storeFragment(column, row, depth);
        this.slopeX.set(column, row, normalX / divisor);
        this.slopeY.set(column, row, normalY / divisor);
      }
    }
  }

  private storeFragment(column: number, row: number, depth: number): void {
    if (!this.isCovered(column, row)) this.coveredIndices.push(row * this.size + column);
    this.depth.set(column, row, depth);
    this.red.set(column, row, this.material.red);
    this.green.set(column, row, this.material.green);
    this.blue.set(column, row, this.material.blue);
    this.relief.set(column, row, this.material.relief);
    this.gloss.set(column, row, this.material.gloss);
  }
}
