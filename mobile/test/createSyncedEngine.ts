import { act } from '@testing-library/react-native';

import type { SyncPage } from '../src/api/types';
import { buildJsonResponse, createTestEngine, failRequest } from './createTestEngine';
import type { FamilyData } from './createTestEngine';
import { buildSyncPage } from './records';

const LATER_CURSOR = '2026-02-01T00:00:00.000Z';

/** Returns an offline engine, and a function that delivers one sync page to it. */
export async function createSyncedEngine(data: FamilyData) {
  const pages: SyncPage[] = [];
  const engine = await createTestEngine({
    ...data,
    fetch: async () => (pages.length > 0 ? buildJsonResponse(pages.shift()) : failRequest()),
  });

  function receiveSyncPage(changes: Partial<SyncPage>) {
    pages.push(buildSyncPage({ cursor: LATER_CURSOR, ...changes }));
    return act(() => engine.synchronize());
  }
  return { engine, receiveSyncPage };
}
