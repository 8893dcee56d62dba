import { lerp } from './scalar';

/** A two-dimensional array of numbers in row-major order. */
export class Grid {
  readonly values: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.values = new Float32Array(width * height);
  }

  get(column: number, row: number): number {
    return this.values[row * this.width + column] ?? 0;
  }

  set(column: number, row: number, value: number): void {
    this.values[row * this.width + column] = value;
  }

  /** Sets every cell to the result of `getValue`. */
  fill(getValue: (column: number, row: number) => number): this {
    for (let row = 0; row < this.height; row++) {
      for (let column = 0; column < this.width; column++) {
        this.set(column, row, getValue(column, row));
      }
    }
    return this;
  }

  /** Interpolates bilinearly at a fractional cell position. */
  sample(x: number, y: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    return lerp(
      lerp(this.get(column, row), this.get(column + 1, row), x - column),
      lerp(this.get(column, row + 1), this.get(column + 1, row + 1), x - column),
      y - row,
    );
  }
}
