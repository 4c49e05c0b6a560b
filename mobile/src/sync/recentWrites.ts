import type { RecordType, SyncPage } from '../api/types';
import type { Mutation } from './mutation';
import type { SyncNotice } from './notices';
import {
  type AnyRecord,
  type Fields,
  getRecordName,
  listChangedFields,
  pickFields,
} from './recordTypes';
import type { StoredValues } from './storedValues';

/** The values that this device last wrote to a record. */
interface RecentWrite {
  recordType: RecordType;
  id: string;
  fields: Fields;
  /** When the write reached the server, in epoch milliseconds. */
  acceptedAt: number;
}

const WRITES_KEY = 'recentWrites';
const MAX_WRITE_COUNT = 100;
const CONFLICT_WINDOW_MS = 60_000;

function getWrites(values: StoredValues): RecentWrite[] {
  const writes = values.get<RecentWrite[]>(WRITES_KEY);
  return Array.isArray(writes) ? writes.filter((write) => write?.fields) : [];
}

/** Stores the accepted update `mutation`, with the values of the returned `record`. */
export async function storeRecentWrite(
  values: StoredValues,
  { recordType, id, fields }: Mutation,
  record: AnyRecord,
): Promise<void> {
  // The server stores the union of `excludedDates`, so that field is never overwritten.
  const names = Object.keys(fields).filter((name) => name !== 'excludedDates');
  const earlierWrites = getWrites(values).map((write) => {
    if (write.id !== id) return write;
    const otherNames = Object.keys(write.fields).filter((name) => !names.includes(name));
    return { ...write, fields: pickFields(write.fields, otherNames) };
  });
  const acceptedAt = Date.parse(record.serverUpdatedAt);
  const writes = [
    ...earlierWrites,
    { recordType, id, fields: pickFields(record, names), acceptedAt },
  ];
  await values.set(
    WRITES_KEY,
    writes.filter((write) => Object.keys(write.fields).length > 0).slice(-MAX_WRITE_COUNT),
  );
}

/**
 * Removes the stored writes that `page` overwrites. Returns a notice for each record whose other author
 * cannot have seen this device's write, or had under a minute to see it.
 */
export function detectOverwrites(
  values: StoredValues,
  page: SyncPage,
  userId: string,
): SyncNotice[] {
  const writes = getWrites(values);
  const intactWrites: RecentWrite[] = [];
  const noticeById = new Map<string, SyncNotice>();
  for (const write of writes) {
    const { recordType, id, fields, acceptedAt } = write;
    const record = page[recordType].find((candidate) => candidate.id === id);
    if (!record || listChangedFields(record, fields).length === 0) {
      intactWrites.push(write);
    } else if (
      record.updatedBy !== userId &&
      Date.parse(record.updatedAt) <= acceptedAt + CONFLICT_WINDOW_MS
    ) {
      const recordName = getRecordName(recordType, record);
      const changedBy = record.updatedBy;
      noticeById.set(id, { kind: 'conflict', recordType, id, recordName, changedBy });
    }
  }
  if (intactWrites.length < writes.length) void values.set(WRITES_KEY, intactWrites);
  return [...noticeById.values()];
}
