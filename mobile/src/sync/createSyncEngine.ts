import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import { type ApiClient, buildAuthHeaders, createApiClient } from '../api/createApiClient';
import type { Family, Member, RecordType, SubscriptionStatus, User } from '../api/types';
import type { RecordEdit } from '../lib/records/recordEdit';
import { type AccountActions, createAccountActions } from './accountActions';
import type { EngineContext, EngineOptions } from './engineOptions';
import { type BatchEvent, importEvents } from './importEvents';
import { getNotices, type SyncNotice, takeNotices } from './notices';
import { EMPTY_CHECKPOINT, type Checkpoint } from './recordCache';
import type { RecordView } from './recordView';
import type { Replica } from './replica';
import { saveEdits } from './saveEdits';
import { createSessionManager, type Removal } from './session';
import { openStorageScope } from './storage';
import { createStoredValues, type StoredValues } from './storedValues';
import { createSyncLoop } from './syncLoop';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; isExpired: boolean }
  | {
      status: 'signedIn';
      user: User;
      /** Whether the data of the family `user.familyId` is on the device. */
      hasFamily: boolean;
      removal: Removal | undefined;
    };

export interface SyncStatus {
  isOnline: boolean;
  pendingCount: number;
  loadState: 'loading' | 'failed' | 'loaded';
}

/** Every getter returns the same object until its content changes. */
export interface SyncEngine extends AccountActions, RecordView {
  api: ApiClient;
  queryClient: QueryClient;
  /** Values that survive sign-out. */
  deviceValues: StoredValues;
  /** Values that the teardown clears. Without a family, `set` stores nothing. */
  familyValues: StoredValues;
  /** Reads the session, cache and queue from storage, once. Never rejects. */
  load(): Promise<void>;
  /** Loads, then keeps the device in sync. Returns the function that stops it. */
  start(): () => void;
  /** Loads, flushes the queue and pulls. Never rejects. */
  synchronize(): Promise<void>;
  /** Calls `listener` after the result of any getter may have changed. */
  subscribe(listener: () => void): () => void;
  getSession(): Session;
  getSyncStatus(): SyncStatus;
  getUser(): User | null;
  getFamily(): Family | null;
  getMembers(): readonly Member[];
  getSubscriptionStatus(): SubscriptionStatus;
  getCursor(): string | null;
  /** Counts the records that the server has sent, without the queued edits. */
  getSyncedRecordCount(recordType: RecordType): number;
  hasUnsentEdit(recordType: RecordType, id: string): boolean;
  isFlushing(): boolean;
  getNotices(): readonly SyncNotice[];
  /** Returns the notices and removes them. */
  takeNotices(): readonly SyncNotice[];
  dismissRemoval(): Promise<void>;
  /** Resolves once `edits` are stored, without waiting for the network. Throws StorageError. */
  saveEdits(edits: readonly RecordEdit[]): Promise<void>;
  importEvents(
    events: readonly BatchEvent[],
    onProgress?: (importedCount: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
}

const NO_RECORDS: readonly never[] = [];

/** Returns `getValue` with a result that keeps its identity while its content is equal. */
function stabilizeResult<Value>(getValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => {
    value = replaceEqualDeep(value, getValue());
    return value;
  };
}

export function createSyncEngine({
  apiUrl,
  storage,
  tokenStorage,
  network,
  fetch = (request, init) => globalThis.fetch(request, init),
  openSocket = (url) => new WebSocket(url),
  getDeviceTime = () => Date.now(),
  getMonotonicTime = () => performance.now(),
}: EngineOptions): SyncEngine {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const deviceScope = openStorageScope(storage).openScope('device');
  const deviceValues = createStoredValues(deviceScope, notifyListeners);
  const defaultOptions = { gcTime: Infinity, retry: false, networkMode: 'always' } as const;
  const context: EngineContext = {
    apiUrl,
    storage,
    tokenStorage,
    network,
    fetch,
    openSocket,
    getDeviceTime,
    getMonotonicTime,
    notifyListeners,
    deviceValues,
    queryClient: new QueryClient({
      defaultOptions: { queries: defaultOptions, mutations: defaultOptions },
    }),
  };
  const sessions = createSessionManager(context);
  const syncLoop = createSyncLoop(context, sessions, load);
  const api = createApiClient({ apiUrl, fetch, getHeaders: getAuthHeaders });
  let loadPromise: Promise<void> | undefined;
  let isLoading = true;

  const getReplica = (): Replica | undefined => sessions.getActive()?.replica;
  const getCheckpoint = (): Checkpoint => getReplica()?.cache.getCheckpoint() ?? EMPTY_CHECKPOINT;

  function requireReplica(): Replica {
    const replica = getReplica();
    if (!replica) throw new Error('Editing records requires a session with a family');
    return replica;
  }

  function load(): Promise<void> {
    loadPromise ??= deviceValues
      .load()
      .then(sessions.restore)
      .catch(() => {
        // A locked keychain, for example. Nothing is deleted, and the next cycle tries again.
        loadPromise = undefined;
      })
      .finally(() => {
        isLoading = false;
        notifyListeners();
      });
    return loadPromise;
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function getAuthHeaders(): Record<string, string> {
    const session = sessions.getActive();
    return session ? buildAuthHeaders(session.token, session.user.familyId) : {};
  }

  function buildSession(): Session {
    const session = sessions.getActive();
    if (session) {
      const hasFamily = getCheckpoint().family !== null;
      return { status: 'signedIn', user: session.user, hasFamily, removal: session.removal };
    }
    return isLoading
      ? { status: 'loading' }
      : { status: 'signedOut', isExpired: sessions.isExpired() };
  }

  function buildSyncStatus(): SyncStatus {
    const isOnline = syncLoop.isOnline();
    const incompleteState = isOnline ? 'loading' : 'failed';
    return {
      isOnline,
      pendingCount: getReplica()?.queue.getUnsent().length ?? 0,
      loadState: getCheckpoint().isComplete ? 'loaded' : incompleteState,
    };
  }

  const familyValues: StoredValues = {
    get<Value>(key: string, defaultValue?: Value) {
      const replica = getReplica();
      return replica ? replica.values.get(key, defaultValue) : defaultValue;
    },
    set: async (key, value) => getReplica()?.values.set(key, value) ?? false,
  };

  return {
    ...createAccountActions(api, sessions, syncLoop.synchronize),
    api,
    queryClient: context.queryClient,
    deviceValues,
    familyValues,
    load,
    start: syncLoop.start,
    synchronize: syncLoop.synchronize,
    subscribe,
    getSession: stabilizeResult(buildSession),
    getSyncStatus: stabilizeResult(buildSyncStatus),
    getUser: () => sessions.getActive()?.user ?? null,
    getFamily: () => getCheckpoint().family,
    getMembers: () => getCheckpoint().members,
    getSubscriptionStatus: () => getCheckpoint().subscriptionStatus,
    getCursor: () => getCheckpoint().cursor,
    getRecords: (recordType) => getReplica()?.view.getRecords(recordType) ?? NO_RECORDS,
    getRecord: (recordType, id) => getReplica()?.view.getRecord(recordType, id),
    getSyncedRecordCount: (recordType) =>
      getReplica()
        ?.cache.getBuckets(recordType)
        .reduce((count, { size }) => count + size, 0) ?? 0,
    hasUnsentEdit: (recordType, id) =>
      getReplica()?.queue.hasUnsentMutation(recordType, id) ?? false,
    isFlushing: syncLoop.isFlushing,
    getNotices: () => getNotices(familyValues),
    takeNotices: () => takeNotices(familyValues),
    dismissRemoval: sessions.dismissRemoval,

    async saveEdits(edits) {
      await saveEdits(requireReplica(), edits);
      void syncLoop.requestCycle();
    },

    importEvents: async (events, onProgress, signal) =>
      importEvents({ replica: requireReplica(), syncLoop, subscribe }, events, onProgress, signal),
  };
}
