import type { Client } from 'openapi-fetch';

import { type ApiClient, buildAuthHeaders, createApiClient } from '../api/createApiClient';
import type { ApiError } from '../api/errors';
import type { Author } from './applyMutation';
import { createMutex, type RunExclusive } from './concurrency';
import type { EngineContext } from './engineOptions';
import { loadMutationQueue, type MutationQueue } from './mutationQueue';
import { addNotices } from './notices';
import { loadRecordCache, type RecordCache } from './recordCache';
import { createRecordView, type RecordView } from './recordView';
import type { RecordPaths } from './sendMutations';
import { createServerClock, type ServerClock } from './serverClock';
import { type KeyValueStorage, openStorageScope } from './storage';
import { createStoredValues, type StoredValues } from './storedValues';

/**
 * One user's copy of one family's data. Its storage keys contain both ids and its requests carry
 * fixed credentials, so no record or edit can pass to another user or family.
 */
export interface Replica {
  author: Author;
  token: string;
  api: ApiClient;
  recordApi: Client<RecordPaths>;
  cache: RecordCache;
  queue: MutationQueue;
  view: RecordView;
  values: StoredValues;
  clock: ServerClock;
  errorByBatchId: Map<string, ApiError>;
  /** Serialises saves, so that each one is planned against the result of the previous one. */
  runSave: RunExclusive;
  notifyListeners(): void;
  /** Aborted by `close`. */
  signal: AbortSignal;
  /** Ends all requests and storage writes of the replica. */
  close(): void;
}

const REPLICAS_SCOPE = 'replicas';

function getScopeName({ userId, familyId }: Author): string {
  return `${userId}/${familyId}`;
}

/** Returns `storage` with writes that reject once `signal` is aborted. */
function guardWrites(storage: KeyValueStorage, signal: AbortSignal): KeyValueStorage {
  const rejectWrite = (): Promise<never> => Promise.reject(new Error('The replica is closed'));
  return {
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    multiSet: (entries) => (signal.aborted ? rejectWrite() : storage.multiSet(entries)),
    multiRemove: (keys) => (signal.aborted ? rejectWrite() : storage.multiRemove(keys)),
  };
}

export async function openReplica(
  context: EngineContext,
  author: Author,
  token: string,
): Promise<Replica> {
  const { apiUrl, fetch, storage, queryClient, notifyListeners } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const scope = openStorageScope(guardWrites(storage, signal))
    .openScope(REPLICAS_SCOPE)
    .openScope(getScopeName(author));
  const values = createStoredValues(scope.openScope('values'), notifyListeners);
  const [cache, queue] = await Promise.all([
    loadRecordCache(scope.openScope('cache'), queryClient),
    loadMutationQueue(scope.openScope('queue')),
    values.load(),
  ]);
  if (queue.corruptEntryCount > 0) {
    await addNotices(values, [{ kind: 'corruptQueue', entryCount: queue.corruptEntryCount }]);
  }
  const getHeaders = (): Record<string, string> => buildAuthHeaders(token, author.familyId);

  return {
    author,
    token,
    api: createApiClient({ apiUrl, fetch, getHeaders, signal }),
    recordApi: createApiClient<RecordPaths>({ apiUrl, fetch, getHeaders, signal }),
    cache,
    queue,
    view: createRecordView(cache, queue, author),
    values,
    clock: createServerClock(context),
    errorByBatchId: new Map(),
    runSave: createMutex(),
    notifyListeners,
    signal,
    close: () => controller.abort(),
  };
}

/** Removes the stored data of every replica except that of `keptAuthor`. */
export async function removeStoredReplicas(
  storage: KeyValueStorage,
  keptAuthor?: Author,
): Promise<void> {
  const scope = openStorageScope(storage).openScope(REPLICAS_SCOPE);
  const keys = await scope.listKeys();
  await scope.tryRemove(
    keys.filter((key) => !keptAuthor || !key.startsWith(`${getScopeName(keptAuthor)}/`)),
  );
}
