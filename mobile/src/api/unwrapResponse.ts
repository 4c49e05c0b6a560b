import { ApiError, type ErrorBody, NetworkError } from './errors';

const ERROR_CODE_PATTERN = /^[a-z_]+$/;

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    ERROR_CODE_PATTERN.test(body.code) &&
    'message' in body
  );
}

/** Returns the data of an openapi-fetch call. Throws ApiError or NetworkError. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new NetworkError(`Request failed: ${String(cause)}`, { cause });
  });
  if (response.status === 204 || (response.ok && data)) {
    return data as Data;
  }
  if (isErrorBody(error)) {
    throw new ApiError(response.status, error, Number(response.headers.get('Retry-After')) || 0);
  }
  throw new NetworkError(`Response with status ${response.status} is not an API response`);
}
