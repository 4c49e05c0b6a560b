import createClient, { type Client } from 'openapi-fetch';

import { type Fetch, fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  getHeaders(): Record<string, string>;
  /** Aborts every current and future request of the client. */
  signal?: AbortSignal;
}

export function buildAuthHeaders(token: string, familyId?: string | null): Record<string, string> {
  return { Authorization: `Bearer ${token}`, ...(familyId && { 'X-Family-Id': familyId }) };
}

export function createApiClient<Paths extends object = paths>({
  apiUrl,
  fetch,
  getHeaders,
  signal,
}: ApiClientOptions): Client<Paths> {
  return createClient<Paths>({
    baseUrl: apiUrl,
    fetch(request) {
      for (const [name, value] of Object.entries(getHeaders())) {
        request.headers.set(name, value);
      }
      return fetchWithTimeout(fetch, request, signal);
    },
  });
}
