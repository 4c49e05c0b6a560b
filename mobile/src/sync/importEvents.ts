import type { CreateFields } from '../api/types';
import type { RecordEdit } from '../lib/records/recordEdit';
import type { Replica } from './replica';
import { saveEdits } from './saveEdits';
import type { SyncLoop } from './syncLoop';

const MAX_BATCH_EVENT_COUNT = 100;
// The server accepts 256 KB; the margin covers the fields that the request adds to each event.
const MAX_BATCH_BYTES = 240_000;

export type BatchEvent = CreateFields<'events'> & { id: string };

interface ImportContext {
  replica: Replica;
  syncLoop: SyncLoop;
  subscribe(listener: () => void): () => void;
}

function splitIntoBatches(events: readonly BatchEvent[]): BatchEvent[][] {
  const encoder = new TextEncoder();
  const batches: BatchEvent[][] = [];
  let batchBytes = 0;
  for (const event of events) {
    const eventBytes = encoder.encode(JSON.stringify(event)).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_BATCH_EVENT_COUNT &&
      batchBytes + eventBytes <= MAX_BATCH_BYTES
    ) {
      batch.push(event);
      batchBytes += eventBytes;
    } else {
      batches.push([event]);
      batchBytes = eventBytes;
    }
  }
  return batches;
}

function waitUntil(subscribe: ImportContext['subscribe'], isDone: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribe(checkCondition);
    function checkCondition(): void {
      if (!isDone()) return;
      unsubscribe();
      resolve();
    }
    checkCondition();
  });
}

/**
 * Queues `events` in batches, each after the server has accepted the previous one, so that other
 * edits wait for one batch at most. Offline, it pauses until the connection returns; the last
 * batch counts as imported once it is queued. Throws the ApiError of a refused batch.
 */
export async function importEvents(
  { replica, syncLoop, subscribe }: ImportContext,
  events: readonly BatchEvent[],
  onProgress?: (importedCount: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  let importedCount = 0;
  for (const batch of splitIntoBatches(events)) {
    if (signal?.aborted) return;
    const edits = batch.map(({ id, ...fields }): RecordEdit => ({
      action: 'create',
      recordType: 'events',
      id,
      fields,
    }));
    const batchId = String(batch[0]?.id);
    const isLastBatch = importedCount + batch.length === events.length;
    replica.errorByBatchId.delete(batchId);
    await saveEdits(replica, edits, batchId);
    void syncLoop.requestCycle();
    await waitUntil(
      subscribe,
      () =>
        replica.signal.aborted ||
        (isLastBatch && !syncLoop.isOnline()) ||
        !batch.some(({ id }) => replica.queue.hasUnsentMutation('events', id)),
    );

    if (replica.signal.aborted) throw new Error('The replica was closed during the import');
    const error = replica.errorByBatchId.get(batchId);
    if (error) throw error;
    importedCount += batch.length;
    onProgress?.(importedCount);
  }
}
