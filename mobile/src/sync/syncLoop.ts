import { MutationObserver } from '@tanstack/react-query';

import { ApiError, isMembershipError, isUnauthorizedError } from '../api/errors';
import { coalesceRuns } from './concurrency';
import type { EngineContext } from './engineOptions';
import { flushMutationQueue } from './flushMutationQueue';
import { createLiveConnection } from './liveConnection';
import { pullChanges } from './pullChanges';
import type { Replica } from './replica';
import type { ActiveSession, SessionManager } from './session';

const POLL_INTERVAL_MS = 5_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/** Decides when to run a cycle: a flush of the queue, then a pull. */
export interface SyncLoop {
  /** False after a cycle failed or the device lost its connection, until a cycle succeeds. */
  isOnline(): boolean;
  isFlushing(): boolean;
  /** Resolves after a cycle that started after the call. Never rejects. */
  requestCycle(): Promise<void>;
  /** Like `requestCycle`, but skips the remaining backoff of a failed flush. */
  synchronize(): Promise<void>;
  /** Starts polling and listening for changes. Returns the function that stops both. */
  start(): () => void;
}

export function createSyncLoop(
  context: EngineContext,
  sessions: SessionManager,
  loadStoredState: () => Promise<void>,
): SyncLoop {
  const { getMonotonicTime, network, queryClient, notifyListeners } = context;
  const requestCycle = coalesceRuns(runCycle);
  const liveConnection = createLiveConnection(context, requestCycle);
  let isOnline = true;
  let flushFailureCount = 0;
  let backoffEndTime = 0;
  let retryAfterTime = 0;

  const flushObserver = new MutationObserver(queryClient, {
    mutationFn: flushMutationQueue,
    retry: false,
    networkMode: 'always',
    gcTime: 0,
  });

  function setOnline(value: boolean): void {
    if (isOnline === value) return;
    isOnline = value;
    notifyListeners();
  }

  function canFlush({ queue }: Replica): boolean {
    const startTime = Math.max(backoffEndTime, retryAfterTime);
    return queue.getUnsent().length > 0 && getMonotonicTime() >= startTime;
  }

  async function flushWithBackoff(replica: Replica): Promise<void> {
    try {
      await flushObserver.mutate(replica);
      flushFailureCount = 0;
    } catch (error) {
      const backoff = Math.min(INITIAL_BACKOFF_MS * 2 ** flushFailureCount, MAX_BACKOFF_MS);
      backoffEndTime = getMonotonicTime() + backoff;
      flushFailureCount += 1;
      // After an API error the pull still runs: it may succeed, or find that access has ended.
      if (!(error instanceof ApiError)) throw error;
      retryAfterTime = getMonotonicTime() + error.retryAfterSeconds * 1000;
    } finally {
      notifyListeners();
    }
  }

  async function synchronizeReplica(replica: Replica): Promise<void> {
    do {
      if (canFlush(replica)) await flushWithBackoff(replica);
      const pulledUser = await pullChanges(replica);
      if (pulledUser) {
        await sessions.updateUser(async (user) => (replica.signal.aborted ? user : pulledUser));
      }
      if (!isOnline) backoffEndTime = 0;
      setOnline(true);
    } while (canFlush(replica));
  }

  async function synchronizeSession({ replica, token }: ActiveSession): Promise<void> {
    try {
      // A user without a family may have joined one on another device.
      await (replica ? synchronizeReplica(replica) : sessions.refreshUser());
    } catch (error) {
      if (isUnauthorizedError(error)) await sessions.expire(token);
      else if (isMembershipError(error)) await sessions.refreshUser();
      else if (!replica?.signal.aborted) throw error;
    }
    if (sessions.getActive()?.replica !== replica) void synchronize();
  }

  async function runCycle(): Promise<void> {
    await loadStoredState();
    const session = sessions.getActive();
    try {
      if (session) await synchronizeSession(session);
      setOnline(true);
    } catch {
      setOnline(false);
    }
  }

  function synchronize(): Promise<void> {
    backoffEndTime = 0;
    return requestCycle();
  }

  function start(): () => void {
    let isStopped = false;
    // Only this function opens the socket, so one that keeps closing is retried at the poll rate.
    async function connectAfter(cycle: Promise<void>): Promise<void> {
      await cycle;
      const replica = sessions.getActive()?.replica;
      if (replica && isOnline && !isStopped) liveConnection.connect(replica);
    }
    const pollTimer = setInterval(() => connectAfter(requestCycle()), POLL_INTERVAL_MS);
    const unsubscribe = network.subscribe((isConnected) => {
      // A socket does not survive a change of network, and often does not notice it.
      liveConnection.disconnect();
      if (isConnected) void connectAfter(synchronize());
      else setOnline(false);
    });
    void connectAfter(synchronize());

    return () => {
      isStopped = true;
      clearInterval(pollTimer);
      unsubscribe();
      liveConnection.disconnect();
    };
  }

  return {
    isOnline: () => isOnline,
    isFlushing: () => flushObserver.getCurrentResult().isPending,
    requestCycle,
    synchronize,
    start,
  };
}
