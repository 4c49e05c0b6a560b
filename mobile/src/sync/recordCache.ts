import type { QueryClient } from '@tanstack/react-query';

import type { Family, Member, RecordType, SubscriptionStatus, SyncPage } from '../api/types';
import { type AnyRecord, RECORD_TYPES } from './recordTypes';
import { parseStoredValue, type StorageScope } from './storage';

// At 100,000 records of one type, a bucket stays below Android's limit of 2 MB per key.
const BUCKET_COUNT = 64;
const CHECKPOINT_KEY = 'checkpoint';

type Bucket = ReadonlyMap<string, AnyRecord>;
type Buckets = readonly Bucket[];

/** The part of the sync state that is not records. It is stored after the records it covers. */
export interface Checkpoint {
  cursor: string | null;
  /** Whether the last page of the first sync has arrived. */
  isComplete: boolean;
  family: Family | null;
  members: readonly Member[];
  subscriptionStatus: SubscriptionStatus;
}

const EMPTY_BUCKETS: Buckets = Array(BUCKET_COUNT).fill(new Map());

export const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: null,
  isComplete: false,
  family: null,
  members: [],
  subscriptionStatus: 'none',
};

/** What `/sync` returned: React Query data that is stored in buckets by record id. */
export interface RecordCache {
  getCheckpoint(): Checkpoint;
  /** The result keeps its identity until a record of `recordType` changes. */
  getBuckets(recordType: RecordType): Buckets;
  getRecord(recordType: RecordType, id: string): AnyRecord | undefined;
  applyPage(page: SyncPage): void;
  /** Makes the next page replace all records. They stay readable until then. */
  resetCursor(): void;
  /** Stores what changed since the last successful call. */
  persistChanges(): Promise<void>;
}

function getBucketIndex(id: string): number {
  return parseInt(id.slice(-2), 16) & (BUCKET_COUNT - 1);
}

/** Orders new `ids` so that each batch of an import changes a few buckets instead of most. */
export function sortIdsByBucket(ids: readonly string[]): string[] {
  return [...ids].sort((first, second) => getBucketIndex(first) - getBucketIndex(second));
}

function parseBucket(text: string | null | undefined): Bucket | undefined {
  const records = parseStoredValue<AnyRecord[]>(text);
  const isValid = Array.isArray(records) && records.every((record) => record?.id);
  return isValid ? new Map(records.map((record) => [record.id, record])) : undefined;
}

function applyChanges(buckets: Buckets, records: AnyRecord[], removedIds: string[]): Buckets {
  const copies = new Map<number, Map<string, AnyRecord>>();
  const copyBucket = (index: number): Map<string, AnyRecord> => {
    const copy = copies.get(index) ?? new Map(buckets[index]);
    copies.set(index, copy);
    return copy;
  };
  for (const id of removedIds) {
    const index = getBucketIndex(id);
    if (buckets[index]?.has(id)) copyBucket(index).delete(id);
  }
  for (const record of records) {
    copyBucket(getBucketIndex(record.id)).set(record.id, record);
  }
  return copies.size > 0 ? buckets.map((bucket, index) => copies.get(index) ?? bucket) : buckets;
}

export async function loadRecordCache(
  scope: StorageScope,
  queryClient: QueryClient,
): Promise<RecordCache> {
  // `getQueryData` hashes its key on every call, and every mounted row reads after every change.
  const queryCache = queryClient.getQueryCache();
  const checkpointQuery = queryCache.build<Checkpoint>(queryClient, { queryKey: [CHECKPOINT_KEY] });
  // A deep comparison would cost O(all records) per page. The checkpoint keeps the default, which
  // preserves the identity of an unchanged family and of unchanged members.
  const recordQueries = new Map(
    RECORD_TYPES.map((recordType) => {
      const options = { queryKey: ['records', recordType], structuralSharing: false };
      return [recordType, queryCache.build<Buckets>(queryClient, options)];
    }),
  );
  const getCheckpoint = (): Checkpoint => checkpointQuery.state.data ?? EMPTY_CHECKPOINT;
  const setCheckpoint = (value: Checkpoint): void => void checkpointQuery.setData(value);
  const getBuckets = (recordType: RecordType): Buckets =>
    recordQueries.get(recordType)?.state.data ?? EMPTY_BUCKETS;
  const setBuckets = (recordType: RecordType, buckets: Buckets): void =>
    void recordQueries.get(recordType)?.setData(buckets);

  const texts = await scope.readAvailable();
  const storedBuckets = new Map<RecordType, readonly (Bucket | undefined)[]>();
  for (const recordType of RECORD_TYPES) {
    const buckets = EMPTY_BUCKETS.map((emptyBucket, index) => {
      const key = `${recordType}/${index}`;
      return texts.has(key) ? parseBucket(texts.get(key)) : emptyBucket;
    });
    storedBuckets.set(recordType, buckets);
    setBuckets(
      recordType,
      buckets.map((bucket) => bucket ?? new Map()),
    );
  }
  const checkpoint = {
    ...EMPTY_CHECKPOINT,
    ...parseStoredValue<Checkpoint>(texts.get(CHECKPOINT_KEY)),
  };
  texts.clear();
  if ([...storedBuckets.values()].some((buckets) => buckets.includes(undefined))) {
    // A bucket is corrupt. The others stay readable until a full sync replaces them.
    checkpoint.cursor = null;
    checkpoint.isComplete = false;
  }
  setCheckpoint(checkpoint);
  let storedCheckpoint = getCheckpoint();

  return {
    getCheckpoint,
    getBuckets,
    getRecord: (recordType, id) => getBuckets(recordType)[getBucketIndex(id)]?.get(id),

    applyPage(page) {
      const previous = getCheckpoint();
      for (const recordType of RECORD_TYPES) {
        const removedIds = page.removed
          .filter((removal) => removal.recordType === recordType)
          .map((removal) => removal.id);
        const buckets = previous.cursor === null ? EMPTY_BUCKETS : getBuckets(recordType);
        setBuckets(recordType, applyChanges(buckets, page[recordType], removedIds));
      }
      setCheckpoint({
        cursor: page.cursor,
        isComplete: previous.isComplete || !page.hasMore,
        family: page.family ?? previous.family,
        members: page.members ?? previous.members,
        subscriptionStatus: page.subscriptionStatus,
      });
    },

    resetCursor() {
      setCheckpoint({ ...getCheckpoint(), cursor: null });
    },

    async persistChanges() {
      const currentCheckpoint = getCheckpoint();
      if (currentCheckpoint === storedCheckpoint) return;
      // A full sync replaces the buckets, so the cursor that covered the old ones goes first.
      if (storedCheckpoint.cursor === null && !(await scope.tryRemove([CHECKPOINT_KEY]))) return;

      for (const recordType of RECORD_TYPES) {
        const buckets = getBuckets(recordType);
        const changedEntries = buckets.flatMap((bucket, index) => {
          const storedBucket = storedBuckets.get(recordType)?.[index];
          const isStored = bucket === storedBucket || (!bucket.size && storedBucket?.size === 0);
          return isStored ? [] : [[`${recordType}/${index}`, [...bucket.values()]] as const];
        });
        if (!(await scope.tryWrite(changedEntries))) {
          // A failed write may have stored some of its entries.
          storedBuckets.delete(recordType);
          return;
        }
        storedBuckets.set(recordType, buckets);
      }
      if (await scope.tryWrite([[CHECKPOINT_KEY, currentCheckpoint]])) {
        storedCheckpoint = currentCheckpoint;
      }
    },
  };
}
