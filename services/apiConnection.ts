export interface ApiConnection {
  /** The server's address without a trailing slash, such as `https://api.example.com`. */
  origin: string;
  fetch: typeof fetch;
}

export function createApiConnection(origin: string): ApiConnection {
  return { origin, fetch: (input, init) => fetch(input, init) };
}

/** Stored files have root-relative URLs; editors may also link to other hosts. */
export function resolveUrl(origin: string, url: string): string {
  return url.startsWith('/') ? origin + url : url;
}
