const CONCURRENCY = 4;

/** Runs `task` for the items in order, a few at a time, so that screens' requests get through. */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) await task(item);
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
}
