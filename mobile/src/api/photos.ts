import type { ApiClient } from './createApiClient';
import { NetworkError } from './errors';
import { unwrapResponse } from './unwrapResponse';

export async function uploadPhoto(api: ApiClient, photo: Blob): Promise<void> {
  // The generated type of a binary field is `string`, so `body` carries only the file name.
  const request = api.PUT('/me/photo', {
    body: { file: 'photo' },
    bodySerializer: ({ file: fileName }) => {
      const form = new FormData();
      form.append('file', photo, fileName);
      return form;
    },
  });
  await unwrapResponse(request);
}

/** Returns a member's photo as a data URI. */
export async function downloadPhoto(
  api: ApiClient,
  userId: string,
  photoVersion: number,
  signal: AbortSignal,
): Promise<string> {
  const request = api.GET('/family/members/{userId}/photo', {
    params: { path: { userId } },
    // Each version has its own URL, so an HTTP cache cannot return the previous photo.
    querySerializer: () => `v=${photoVersion}`,
    parseAs: 'arrayBuffer',
    signal,
  });
  const buffer = await unwrapResponse(request);
  const { headers } = (await request).response;
  const contentType = headers.get('Content-Type');
  if (!contentType?.startsWith('image/')) {
    throw new NetworkError(`The photo of userId ${userId} has Content-Type ${contentType}`);
  }
  // On Android, Expo's fetch resolves with a partial body if the connection is lost.
  if (buffer.byteLength < Number(headers.get('Content-Length'))) {
    throw new NetworkError(`The photo of userId ${userId} is shorter than its Content-Length`);
  }
  const characters = Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte));
  return `data:${contentType};base64,${btoa(characters.join(''))}`;
}
