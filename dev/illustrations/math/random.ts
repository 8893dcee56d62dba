/** Returns the next number of a seeded sequence, in [minimum, maximum). */
export type Random = (minimum?: number, maximum?: number) => number;

/** Maps two integers to a repeatable number in [0, 1). */
export function hashIntegers(first: number, second: number): number {
  let hash = Math.imul(first, 374761393) + Math.imul(second, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  hash = Math.imul(hash ^ (hash >>> 16), 1597334677);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: string): Random {
  const seedHash = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) | 0, 7);
  let drawCount = 0;
  return (minimum = 0, maximum = 1) =>
    minimum + (maximum - minimum) * hashIntegers(seedHash, drawCount++);
}
