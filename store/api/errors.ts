import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { ErrorResponse } from './generated/publicApi';

/** A body that is not JSON was cut off, or came from a captive portal or a proxy. */
const NETWORK_STATUSES: unknown[] = ['FETCH_ERROR', 'TIMEOUT_ERROR', 'PARSING_ERROR'];

/** The server's error code, `network_error` if it did not answer, or else `unknown_error`. */
export function getErrorCode(error: unknown): string {
  const { status, data } = (error ?? {}) as Partial<FetchBaseQueryError>;
  if (NETWORK_STATUSES.includes(status)) return 'network_error';
  return (data as Partial<ErrorResponse> | undefined)?.code ?? 'unknown_error';
}
