import { formatCount } from '../lib/text/formatCount';
import { ApiError, NetworkError, StorageError } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGE_BY_CODE: Record<Exclude<ApiError['code'], 'rate_limited'>, string> = {
  invalid_code: 'Code invalid or expired',
  invalid_receipt: 'The purchase couldn’t be verified.',
  unauthorized: 'Your session has ended. Please sign in again.',
  not_family_member: 'You are no longer a member of this family.',
  limit_reached: 'Your family has reached the limit of its plan.',
  forbidden: 'You don’t have permission to do that.',
  not_found: 'It has been deleted or is no longer shared.',
  edit_conflict: 'Someone else changed it in the meantime.',
  record_deleted: 'It has been deleted.',
  payload_too_large: 'That is too large to send.',
  validation_failed: 'Some of the details weren’t accepted.',
  internal_error: DEFAULT_MESSAGE,
  service_unavailable: 'Kinweek is unavailable at the moment. Please try again.',
};

function describeDelay(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes > 60
    ? formatCount(Math.ceil(minutes / 60), 'hour')
    : formatCount(minutes, 'minute');
}

/** Returns the text that a user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'Can’t reach Kinweek. Check your connection and try again.';
  }
  if (error instanceof StorageError) {
    return 'Couldn’t save on this phone. Free up some storage and try again.';
  }
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  if (error.code === 'rate_limited') {
    return `Too many attempts. Try again in ${describeDelay(error.retryAfterSeconds)}.`;
  }
  return MESSAGE_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
