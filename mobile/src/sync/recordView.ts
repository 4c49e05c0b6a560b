import type { RecordOf, RecordType } from '../api/types';
import { applyMutation, type Author } from './applyMutation';
import type { Mutation } from './mutation';
import type { MutationQueue } from './mutationQueue';
import type { RecordCache } from './recordCache';
import { type AnyRecord, getParentId, isSameValue, RECORD_RULES } from './recordTypes';

/** The cache with the queued mutations applied. Results keep their identity until they change. */
export interface RecordView {
  /** Returns the records in no particular order. */
  getRecords<Type extends RecordType>(recordType: Type): readonly RecordOf<Type>[];
  getRecord<Type extends RecordType>(recordType: Type, id: string): RecordOf<Type> | undefined;
}

/** The records that queued mutations affect, by id. A deleted record is undefined. */
type Overlay = ReadonlyMap<string, AnyRecord | undefined>;

/** Caches the result of `compute` for each record type until one of its inputs changes. */
function memoizeByType<Result>(
  getInputs: (recordType: RecordType) => unknown[],
  compute: (recordType: RecordType, previousResult?: Result) => Result,
): (recordType: RecordType) => Result {
  const entries = new Map<RecordType, { inputs: unknown[]; result: Result }>();
  return (recordType) => {
    const inputs = getInputs(recordType);
    const entry = entries.get(recordType);
    if (entry && isSameValue(entry.inputs, inputs)) return entry.result;
    const result = compute(recordType, entry?.result);
    entries.set(recordType, { inputs, result });
    return result;
  };
}

export function createRecordView(
  cache: RecordCache,
  queue: MutationQueue,
  author: Author,
): RecordView {
  const applications = new WeakMap<Mutation, { input?: AnyRecord; output?: AnyRecord }>();

  const getOverlay = memoizeByType<Overlay>(
    (recordType) => [cache.getBuckets(recordType), queue.getMutations(recordType)],
    (recordType) => {
      const overlay = new Map<string, AnyRecord | undefined>();
      const findRecord = (id: string): AnyRecord | undefined =>
        lookUpRecord(overlay, recordType, id);
      for (const mutation of queue.getMutations(recordType)) {
        const input = findRecord(mutation.id);
        let application = applications.get(mutation);
        if (!application || application.input !== input) {
          application = { input, output: applyMutation(input, mutation, author, findRecord) };
          applications.set(mutation, application);
        }
        overlay.set(mutation.id, application.output);
      }
      return overlay;
    },
  );

  function lookUpRecord(
    overlay: Overlay,
    recordType: RecordType,
    id: string,
  ): AnyRecord | undefined {
    return overlay.has(id) ? overlay.get(id) : cache.getRecord(recordType, id);
  }

  function getParentOverlay(recordType: RecordType): Overlay | undefined {
    const { parent } = RECORD_RULES[recordType];
    return parent && getOverlay(parent.recordType);
  }

  const getRecords = memoizeByType<readonly AnyRecord[]>(
    (recordType) => [getOverlay(recordType), getParentOverlay(recordType)],
    (recordType, previousRecords) => {
      const overlay = getOverlay(recordType);
      const parentOverlay = getParentOverlay(recordType);
      const records: AnyRecord[] = [];
      const addRecord = (record: AnyRecord | undefined): void => {
        if (record && !isParentDeleted(parentOverlay, recordType, record)) records.push(record);
      };
      for (const bucket of cache.getBuckets(recordType)) {
        bucket.forEach((record, id) => addRecord(overlay.has(id) ? overlay.get(id) : record));
      }
      overlay.forEach((record, id) => {
        if (!cache.getRecord(recordType, id)) addRecord(record);
      });
      return previousRecords && isSameValue(previousRecords, records) ? previousRecords : records;
    },
  );

  return {
    getRecords: <Type extends RecordType>(recordType: Type) =>
      getRecords(recordType) as readonly RecordOf<Type>[],

    getRecord<Type extends RecordType>(recordType: Type, id: string) {
      const record = lookUpRecord(getOverlay(recordType), recordType, id);
      const isVisible =
        record && !isParentDeleted(getParentOverlay(recordType), recordType, record);
      return isVisible ? (record as RecordOf<Type>) : undefined;
    },
  };
}

function isParentDeleted(
  parentOverlay: Overlay | undefined,
  recordType: RecordType,
  record: AnyRecord,
): boolean {
  if (!parentOverlay?.size) return false;
  const parentId = getParentId(recordType, record);
  return parentId !== undefined && parentOverlay.has(parentId) && !parentOverlay.get(parentId);
}
