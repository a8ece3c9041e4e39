import { isAxiosError } from 'axios';

import { i18n } from '@/i18n';

import type { ErrorCode, ErrorResponse } from './generated';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

/** Holds only the code, because an axios error carries the request body and its tokens. */
export interface ApiError {
  code: ApiErrorCode;
}

const RETRYABLE_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'service_unavailable',
  'internal_error',
];

/** Accepts an axios error or an `ApiError`. Any other value is an `internal_error`. */
export function getErrorCode(error: unknown): ApiErrorCode {
  if (isAxiosError<Partial<ErrorResponse> | null>(error)) {
    // A proxy's error page has no `code`.
    if (error.response) return error.response.data?.code ?? 'service_unavailable';
    return error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
  }
  const code = (error as Partial<ApiError> | undefined)?.code;
  return code !== undefined && i18n.exists(`errors:${code}`) ? code : 'internal_error';
}

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors:${getErrorCode(error)}`);
}

export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}
