import { buildJsonResponse, TEST_API_URL } from '../../../test/createTestEngine';
import { createApiClient } from '../createApiClient';
import { ApiError, NetworkError, StorageError } from '../errors';
import { getErrorMessage } from '../getErrorMessage';
import { downloadPhoto } from '../photos';
import { unwrapResponse } from '../unwrapResponse';

beforeEach(() => jest.useFakeTimers());

function createClient(fetch) {
  return createApiClient({ apiUrl: TEST_API_URL, fetch, getHeaders: () => ({}) });
}

function hangUntilAborted(_, { signal }) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

async function stallBody(_, { signal }) {
  const start = (stream) => signal.addEventListener('abort', () => stream.error(signal.reason));
  return new Response(new ReadableStream({ start }));
}

test('an error response becomes an ApiError with its details', async () => {
  const body = { code: 'validation_failed', message: 'email is invalid', field: 'email' };
  const api = createClient(async () => buildJsonResponse(body, 422));

  const result = unwrapResponse(api.POST('/auth/code', { body: { email: 'noor' } }));

  await expect(result).rejects.toMatchObject({ status: 422, code: body.code, field: 'email' });
});

test('an image keeps its bytes', async () => {
  const bytes = new Uint8Array([0xff, 0xd8, 0xff]);
  const api = createClient(
    async () => new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } }),
  );

  const buffer = await unwrapResponse(
    api.GET('/family/members/id/photo', { parseAs: 'arrayBuffer' }),
  );

  expect([...new Uint8Array(buffer)]).toEqual([...bytes]);
});

test('a photo that is shorter than its Content-Length is rejected', async () => {
  const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': '9000' };
  const api = createClient(async () => new Response(new Uint8Array(4000), { headers }));

  const result = downloadPhoto(api, 'id', 1, new AbortController().signal);

  await expect(result).rejects.toBeInstanceOf(NetworkError);
});

test.each([
  ['a request without a response', 10, hangUntilAborted, (api) => api.GET('/me')],
  ['a stalled download', 30, stallBody, (api) => api.GET('/me')],
  ['a photo upload', 60, hangUntilAborted, (api) => api.PUT('/me/photo')],
])('%s fails after %i seconds', async (_, expectedSeconds, fetch, sendRequest) => {
  const startTime = Date.now();
  const result = unwrapResponse(sendRequest(createClient(fetch))).catch((error) => error);

  await jest.runAllTimersAsync();

  expect(await result).toBeInstanceOf(NetworkError);
  expect(Date.now() - startTime).toBe(expectedSeconds * 1000);
});

test.each([
  [new ApiError(400, { code: 'invalid_code' }), 'Code invalid or expired'],
  [new ApiError(429, { code: 'rate_limited' }, 90), 'Too many attempts. Try again in 2 minutes.'],
  [new ApiError(429, { code: 'rate_limited' }, 7200), 'Too many attempts. Try again in 2 hours.'],
  [new NetworkError('timeout'), 'Can’t reach Kinweek. Check your connection and try again.'],
  [new StorageError('full'), 'Couldn’t save on this phone. Free up some storage and try again.'],
  [new TypeError('undefined is not a function'), 'Something went wrong. Please try again.'],
])('the user’s text for %s', (error, expected) => {
  expect(getErrorMessage(error)).toBe(expected);
});
