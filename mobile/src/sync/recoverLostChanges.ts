import type { RecordType } from '../api/types';
import type { Mutation } from './mutation';
import {
  type AnyRecord,
  type Fields,
  getParentId,
  getRecordName,
  RECORD_TYPES,
} from './recordTypes';
import type { Replica } from './replica';

function isAuthor(userId: string, { updatedBy, ownerId, creatorId, createdBy }: Fields): boolean {
  return [updatedBy, ownerId, creatorId, createdBy].includes(userId);
}

/** Returns a create for the case that the server lacks `record`, and an update for an older copy. */
function buildRecoveryMutations(recordType: RecordType, record: AnyRecord): Mutation[] {
  const { id, familyId, updatedAt, updatedBy, serverUpdatedAt, ...content } = record;
  // A continuation of a series must not depend on that series, which may be gone.
  const fields =
    'seriesId' in content
      ? { ...content, seriesId: getParentId(recordType, content) ?? null }
      : content;
  const mutation = {
    recordType,
    id,
    fields,
    updatedAt,
    recordName: getRecordName(recordType, record),
  };
  return [
    { ...mutation, action: 'create' },
    { ...mutation, action: 'update' },
  ];
}

/** Returns the user's records that changed after `backupCursor`, preceded by their parents. */
function listLostRecords(
  { author, cache }: Replica,
  backupCursor: string,
): { recordType: RecordType; record: AnyRecord }[] {
  const backupTime = Date.parse(backupCursor);
  const entries = RECORD_TYPES.flatMap((recordType) =>
    cache
      .getBuckets(recordType)
      .flatMap((bucket) => [...bucket.values()])
      .filter((record) => Date.parse(record.serverUpdatedAt) >= backupTime)
      .map((record) => ({ recordType, record, parentId: getParentId(recordType, record) })),
  );
  const ownEntries = entries.filter(({ record }) => isAuthor(author.userId, record));
  const parentIds = new Set(ownEntries.map(({ parentId }) => parentId));
  return [
    ...entries.filter(({ record }) => parentIds.has(record.id)),
    ...ownEntries.filter(({ record }) => !parentIds.has(record.id)),
  ];
}

/**
 * Handles a server that was restored from a backup that ends at `backupCursor`: queues the lost
 * records, of which the devices hold the only copies, and makes the next pull fetch everything.
 */
export function recoverLostChanges(replica: Replica, backupCursor: string): Promise<void> {
  const { cache, queue } = replica;
  return replica.runSave(async () => {
    const recoveryMutations = listLostRecords(replica, backupCursor).flatMap(
      ({ recordType, record }) => buildRecoveryMutations(recordType, record),
    );
    // The queued edits may concern lost records, so they move to the end, all as unsent.
    const queuedMutations = [...queue.getAccepted(), ...queue.getUnsent()];
    await queue.append([
      ...recoveryMutations,
      ...queuedMutations.map((mutation) => ({ ...mutation })),
    ]);
    await queue.remove(queuedMutations);
    cache.resetCursor();
    await cache.persistChanges();
  });
}
