import type { Activity, Schemas } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import { coalesceRuns } from '../sync/concurrency';
import type { SyncEngine } from '../sync/createSyncEngine';
import { registerBackgroundTask } from './backgroundTask';

export type PushPayload = Schemas['PushPayload'];
export type PushHandler = (entries: readonly Activity[]) => Promise<void>;

export interface PushService {
  /** Lets the device receive while the app is closed. */
  register(): Promise<void>;
  /** Calls `handler` with each batch of new entries. Returns the unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Resolves once the handlers have had the entries up to the latest sync. Never rejects. */
  deliverPending(): Promise<void>;
  send(userIds: string[], payload: PushPayload): Promise<void>;
}

const CURSOR_KEY = 'pushCursor';

/** Push without a vendor: whenever a sync advances, it reads the server's new activity entries. */
export function createServerPush(engine: SyncEngine): PushService {
  const handlers = new Set<PushHandler>();

  async function deliverNewEntries(): Promise<void> {
    const syncCursor = engine.getCursor();
    if (!syncCursor || engine.getSyncStatus().loadState !== 'loaded') return;
    const since = engine.familyValues.get<string>(CURSOR_KEY);
    if (!since) {
      // Entries from before the first sync of this device cause no notification.
      await engine.familyValues.set(CURSOR_KEY, syncCursor);
      return;
    }
    if (since >= syncCursor) return;

    const page = await unwrapResponse(
      engine.api.GET('/activity', { params: { query: { since } } }),
    );
    const hasSessionChanged = engine.familyValues.get(CURSOR_KEY) !== since;
    if (hasSessionChanged || handlers.size === 0) return;
    await engine.familyValues.set(CURSOR_KEY, page.cursor);
    await Promise.all([...handlers].map((handler) => handler(page.entries)));
  }

  // A failed request leaves the cursor unchanged, so the next delivery repeats it.
  const deliverPending = coalesceRuns(() => deliverNewEntries().catch(() => undefined));

  return {
    register: registerBackgroundTask,
    deliverPending,
    onReceive(handler) {
      handlers.add(handler);
      const unsubscribe = engine.subscribe(() => void deliverPending());
      void deliverPending();
      return () => {
        handlers.delete(handler);
        unsubscribe();
      };
    },
    async send(userIds, payload) {
      await unwrapResponse(engine.api.POST('/push', { body: { userIds, payload } }));
    },
  };
}
