import type { FetchArgs } from '@reduxjs/toolkit/query';

/** Null for the first page, and as the next cursor of the last page. */
export type Cursor = string | null;

export const cursorPageOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

export function buildPageRequest(url: string, cursor: Cursor): FetchArgs {
  return { url, params: { cursor: cursor ?? undefined } };
}

/** Whether `data` is the cached value of an infinite query. */
export function isPagedData(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pages' in data;
}
