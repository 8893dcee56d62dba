import { clamp, createArray, getItem } from '../math/scalar';

import { Material, type Surface, type Vector } from './surface';

export interface Vertex {
  u: number;
  v: number;
  x: number;
  y: number;
  z: number;
  normalX: number;
  normalY: number;
  normalZ: number;
}

export interface Mesh {
  surface: Surface;
  /** `surface.rowCount + 1` rows of `surface.columnCount + 1` vertices. */
  rows: Vertex[][];
}

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

function computeNormal(first: Vector, second: Vector): Vector {
  const x = first[1] * second[2] - first[2] * second[1];
  const y = first[2] * second[0] - first[0] * second[2];
  const z = first[0] * second[1] - first[1] * second[0];
  const length = Math.hypot(x, y, z);
  return length > 1e-14 ? [x / length, y / length, z / length] : [0, 0, 1];
}

export function createMesh(surface: Surface): Mesh {
  const { columnCount, rowCount } = surface;
  const positions = createArray(rowCount + 1, (row) =>
    createArray(columnCount + 1, (column) =>
      surface.getPosition(column / columnCount, row / rowCount),
    ),
  );
  const getPosition = (column: number, row: number): Vector =>
    getItem(getItem(positions, clamp(row, 0, rowCount)), clamp(column, 0, columnCount));
  const rows = positions.map((rowPositions, row) =>
    rowPositions.map(([x, y, z], column) => {
      const [normalX, normalY, normalZ] = computeNormal(
        subtractVectors(getPosition(column + 1, row), getPosition(column - 1, row)),
        subtractVectors(getPosition(column, row + 1), getPosition(column, row - 1)),
      );
      return { u: column / columnCount, v: row / rowCount, x, y, z, normalX, normalY, normalZ };
    }),
  );
  return { surface, rows };
}

/** Returns the bounding box of the opaque vertices of `meshes`. */
export function measureBounds(meshes: readonly Mesh[]): Bounds {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  const material = new Material();
  for (const { surface, rows } of meshes) {
    for (const { u, v, x, y } of rows.flat()) {
      const isEnclosed = x > bounds.left && x < bounds.right && y > bounds.bottom && y < bounds.top;
      if (isEnclosed || !surface.paint(u, v, material, false)) continue;
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.min(bounds.bottom, y);
      bounds.top = Math.max(bounds.top, y);
    }
  }
  return bounds;
}
