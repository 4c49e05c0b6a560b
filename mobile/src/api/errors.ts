import type { RecordOf, RecordType, Schemas } from './types';

export type ErrorBody = Schemas['ErrorResponse'];

/** An error response of our API. `message` is technical; getErrorMessage gives the user's text. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorBody['code'];
  readonly field: string | undefined;
  readonly limit: NonNullable<ErrorBody['limit']> | undefined;
  /** The winning record of an `edit_conflict`. */
  readonly record: RecordOf<RecordType> | undefined;
  readonly retryAfterSeconds: number;

  constructor(status: number, body: ErrorBody, retryAfterSeconds = 0) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.field = body.field ?? undefined;
    this.limit = body.limit ?? undefined;
    this.record = body.record ?? undefined;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** No response of our API arrived: no connection, a timeout, a captive portal or a proxy error. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** A write to device storage failed. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function isMembershipError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_family_member';
}
