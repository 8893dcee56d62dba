import { Grid } from '../math/grid';
import type { Path, Point } from '../math/path';
import { clamp, getItem, lerp } from '../math/scalar';
import type { Bounds } from '../raster/mesh';

const CELL_COUNT = 260_000;

/** The distance from each point inside `bounds` to the nearest stroke, capped at `range`. */
export class DistanceField {
  private readonly cellSize: number;
  private readonly grid: Grid;

  constructor(
    private readonly bounds: Bounds,
    private readonly range: number,
  ) {
    const width = bounds.right - bounds.left;
    const height = bounds.top - bounds.bottom;
    this.cellSize = Math.sqrt((width * height) / CELL_COUNT);
    this.grid = new Grid(
      Math.ceil(width / this.cellSize) + 2,
      Math.ceil(height / this.cellSize) + 2,
    ).fill(() => range);
  }

  sample(x: number, y: number): number {
    const { bounds, cellSize } = this;
    return this.grid.sample((x - bounds.left) / cellSize, (y - bounds.bottom) / cellSize);
  }

  /** Adds a stroke that tapers from `startRadius` to `endRadius`. Its inside is negative. */
  addStroke(path: Path, startRadius = 0, endRadius = 0): this {
    const cells = path.map((point) => this.convertToCell(point));
    for (let index = 1; index < cells.length; index++) {
      const radius = lerp(startRadius, endRadius, index / (cells.length - 1));
      this.addSegment(getItem(cells, index - 1), getItem(cells, index), radius);
    }
    return this;
  }

  /** Negates the distance outside the closed `outline`, by the even-odd rule. */
  negateOutside(outline: Path): this {
    const cells = outline.map((point) => this.convertToCell(point));
    for (let row = 0; row < this.grid.height; row++) {
      const crossings = cells.flatMap(([startX, startY], index) => {
        const [endX, endY] = getItem(cells, (index + 1) % cells.length);
        if (startY > row === endY > row) return [];
        return [lerp(startX, endX, (row - startY) / (endY - startY))];
      });
      for (let column = 0; column < this.grid.width; column++) {
        if (crossings.filter((crossing) => crossing < column).length % 2 === 0) {
          this.grid.set(column, row, -this.grid.get(column, row));
        }
      }
    }
    return this;
  }

  private convertToCell([x, y]: Point): Point {
    return [(x - this.bounds.left) / this.cellSize, (y - this.bounds.bottom) / this.cellSize];
  }

  private addSegment([startX, startY]: Point, [endX, endY]: Point, radius: number): void {
    const { grid, cellSize } = this;
    const padding = (this.range + radius) / cellSize;
    const spanX = endX - startX;
    const spanY = endY - startY;
    const inverseSquare = 1 / (spanX * spanX + spanY * spanY + 1e-9);
    const firstColumn = Math.max(0, Math.floor(Math.min(startX, endX) - padding));
    const lastColumn = Math.min(grid.width - 1, Math.max(startX, endX) + padding);
    const firstRow = Math.max(0, Math.floor(Math.min(startY, endY) - padding));
    const lastRow = Math.min(grid.height - 1, Math.max(startY, endY) + padding);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const fraction = clamp(
          ((column - startX) * spanX + (row - startY) * spanY) * inverseSquare,
        );
        const offsetX = column - startX - spanX * fraction;
        const offsetY = row - startY - spanY * fraction;
        const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY) * cellSize - radius;
        if (distance < grid.get(column, row)) grid.set(column, row, distance);
      }
    }
  }
}
