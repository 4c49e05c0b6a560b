import type { Fetch } from '../src/api/fetchWithTimeout';
import type { Family, Member, RecordType, SyncPage, User } from '../src/api/types';
import { createSyncEngine, type SyncEngine } from '../src/sync/createSyncEngine';
import type { EngineOptions } from '../src/sync/engineOptions';
import {
  createMemoryStorage,
  createMemoryTokenStorage,
  openIdleSocket,
  staticNetwork,
} from './memoryServices';
import { buildFamily, buildMember, buildSyncPage, buildUser } from './records';

export const TEST_API_URL = 'https://api.kinweek.test';

export interface FamilyData extends Partial<Pick<SyncPage, RecordType | 'subscriptionStatus'>> {
  user?: User;
  family?: Family;
  members?: Member[];
}

export interface TestEngineOptions
  extends FamilyData, Partial<Pick<EngineOptions, 'storage' | 'fetch'>> {
  isSignedIn?: boolean;
}

export function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

export function buildJsonResponse(body: unknown, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

/** Returns the page of a first sync. Without `members`, the user is the only member. */
export function buildFirstSyncPage({ user = buildUser(), ...data }: FamilyData): SyncPage {
  const { id, displayName, colour } = user;
  const members = data.members ?? [buildMember({ id, displayName, colour })];
  const usage = {
    members: members.length,
    lists: data.lists?.length ?? 0,
    birthdays: data.birthdays?.length ?? 0,
  };
  const definedData = Object.entries(data).filter(([, value]) => value !== undefined);
  return buildSyncPage({
    user,
    members,
    family: buildFamily({ usage }),
    ...Object.fromEntries(definedData),
  });
}

/**
 * Returns a real engine on memory storage that is signed in and has synced the given data once.
 * Every later request, `/sync` included, goes to `fetch`; without it, the engine is offline.
 */
export async function createTestEngine({
  fetch,
  storage = createMemoryStorage(),
  isSignedIn = true,
  ...data
}: TestEngineOptions = {}): Promise<SyncEngine> {
  const page = buildFirstSyncPage(data);
  let currentFetch: Fetch = async ({ url }) =>
    buildJsonResponse(url.endsWith('/me') ? page.user : page);
  const engine = createSyncEngine({
    apiUrl: TEST_API_URL,
    storage,
    tokenStorage: createMemoryTokenStorage(isSignedIn ? 'token' : null),
    network: staticNetwork,
    openSocket: openIdleSocket,
    // A test that sets the system time does not thereby simulate a change of the device's clock.
    getMonotonicTime: () => Date.now(),
    fetch: (request, init) => currentFetch(request, init),
  });
  await engine.synchronize();

  currentFetch = fetch ?? failRequest;
  if (!fetch) await engine.synchronize();
  return engine;
}
