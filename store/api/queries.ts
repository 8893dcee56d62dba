/**
 * The part of a query hook's result that screens use. It has `currentData` and not `data`, which
 * holds the previous argument's result, such as another region's rates.
 */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** One query that has data once all of `queries` have. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Name in keyof Data]: Query<Data[Name]>;
}): Query<Data> {
  const entries: [string, Query<unknown>][] = Object.entries(queries);
  const hasAllData = entries.every(([, query]) => query.currentData !== undefined);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.currentData]));
  return {
    currentData: hasAllData ? (data as Data) : undefined,
    error: entries.find(([, query]) => query.error !== undefined)?.[1].error,
    isFetching: entries.some(([, query]) => query.isFetching),
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
