export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Eases from 0 at `zeroEdge` to 1 at `oneEdge`. The edges may be in either order. */
export function smoothstep(zeroEdge: number, oneEdge: number, value: number): number {
  const fraction = clamp((value - zeroEdge) / (oneEdge - zeroEdge));
  return fraction * fraction * (3 - 2 * fraction);
}

export function createArray<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Returns the element at `index`, and throws a RangeError if there is none. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}
