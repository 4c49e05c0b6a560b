import { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../api/getErrorMessage';

export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (error === null) return undefined;
  if (error instanceof ApiError && error.field === 'email') {
    return 'Enter your e-mail address, like name@example.com.';
  }
  if (error instanceof ApiError && error.status === 503) {
    return 'We couldn’t do that just now. Please try again in a moment.';
  }
  return getErrorMessage(error);
}
