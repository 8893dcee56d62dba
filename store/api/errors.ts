import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { ErrorResponse } from './generated/publicApi';

/** The server's error code, `network_error` if no response arrived, or else `unknown_error`. */
export function getErrorCode(error: unknown): string {
  const { status, data } = (error ?? {}) as Partial<FetchBaseQueryError>;
  if (status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR') return 'network_error';
  return (data as Partial<ErrorResponse> | undefined)?.code ?? 'unknown_error';
}
