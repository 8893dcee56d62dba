import { createHash } from 'node:crypto';

import type { FakeNetwork } from '../fakes/FakeNetwork';

const API_PREFIX = '/api/v1';

export interface FakeRequest {
  method: string;
  path: string;
  /** Path and query parameters. */
  params: Record<string, string>;
  body: Record<string, unknown>;
  token?: string;
}

/** Returns a JSON body, nothing for a 204, or a Response. */
type Handler = (request: FakeRequest) => unknown;

export function createErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

function parseBody(text: string) {
  return text.startsWith('{') ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text));
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** A `fetch` that serves JSON from registered routes, with ETags. */
export class FakeServer {
  requests: (FakeRequest & { status: number })[] = [];
  private routes: { pattern: RegExp; handler: Handler }[] = [];
  private delays = new Map<string, number>();

  constructor(private network: FakeNetwork) {}

  /** `route` is such as `GET /news/:id`. A later route overrides an earlier one. */
  addRoute(route: string, handler: Handler) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ pattern, handler });
  }

  failRoute(route: string, status = 500, code = 'internal_server_error') {
    this.addRoute(route, () => createErrorResponse(status, code));
  }

  /** The request is handled at once, and its response arrives after `delayMs`. */
  delayRoute(requestLine: string, delayMs: number) {
    this.delays.set(requestLine, delayMs);
  }

  fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    if (!this.network.status.isOnline) throw new TypeError('Network request failed');
    const httpRequest = new Request(input, init);
    const url = new URL(httpRequest.url);
    const request = {
      method: httpRequest.method,
      path: url.pathname.slice(API_PREFIX.length),
      params: Object.fromEntries(url.searchParams),
      body: parseBody(await httpRequest.text()),
      token: httpRequest.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    const response = await this.handleRequest(request, httpRequest.headers.get('If-None-Match'));
    this.requests.push({ ...request, status: response.status });
    const delayMs = this.delays.get(`${request.method} ${request.path}`);
    if (delayMs) await waitUnlessAborted(delayMs, httpRequest.signal);
    return response;
  };

  private async handleRequest(request: FakeRequest, cachedEntityTag: string | null) {
    const requestLine = `${request.method} ${request.path}`;
    const route = this.routes.find(({ pattern }) => pattern.test(requestLine));
    if (!route) return createErrorResponse(404, 'not_found');

    Object.assign(request.params, route.pattern.exec(requestLine)?.groups);
    const result = await route.handler(request);
    if (result instanceof Response) return result;
    if (result === undefined) return new Response(null, { status: 204 });

    const body = JSON.stringify(result);
    const headers = { ETag: `"${createHash('sha1').update(body).digest('hex')}"` };
    return headers.ETag === cachedEntityTag
      ? new Response(null, { status: 304, headers })
      : new Response(body, { headers });
  }
}
