import type { RecordType } from '../src/api/types';
import { groupByKey } from '../src/lib/records/groupByKey';
import type { RecordEdit } from '../src/lib/records/recordEdit';
import { type Fields, getParentId, isSameValue, listChangedFields } from '../src/sync/recordTypes';
import type { DeviceHistory, ObservedWrite } from './history';

export type Outcome = 'applied' | 'superseded' | 'reported' | 'lost';

interface FinalState {
  /** The records that the server shows to at least one member, by id. */
  records: ReadonlyMap<string, Fields>;
  /** Returns the writes of all devices that the server applied, or may have applied. */
  getWrites(id: string): readonly ObservedWrite[];
}

/** Compares by `updatedAt`, which the server caps at the time of arrival. */
function isLater(other: ObservedWrite, write: ObservedWrite): boolean {
  const latestOtherTime = Math.min(other.updatedAt, other.lastResponseTime);
  return other !== write && latestOtherTime >= Math.min(write.updatedAt, write.firstRequestTime);
}

function containsValue(record: Fields, name: string, value: unknown): boolean {
  const storedValue = record[name];
  return name === 'excludedDates' && Array.isArray(value) && Array.isArray(storedValue)
    ? value.every((date) => storedValue.includes(date))
    : isSameValue(storedValue, value);
}

function classifyAcceptedWrite(
  write: ObservedWrite,
  recordType: RecordType,
  { records, getWrites }: FinalState,
): Outcome {
  const record = records.get(write.id);
  const laterWrites = getWrites(write.id).filter((other) => isLater(other, write));
  // A record follows its parent's deletion, and an occurrence its series' visibility.
  const parentWrites = getWrites(write.id).flatMap(({ fields }) =>
    getWrites(getParentId(recordType, fields) ?? ''),
  );

  if (write.action === 'delete') {
    if (!record) return 'applied';
    return laterWrites.some(({ action }) => action === 'restore') ? 'superseded' : 'lost';
  }
  const competingWrites = [...laterWrites, ...parentWrites];
  if (!record) {
    return competingWrites.some(({ action }) => action === 'delete') ? 'superseded' : 'lost';
  }
  const replacedNames = Object.keys(write.fields).filter(
    (name) => !containsValue(record, name, write.fields[name]),
  );
  if (replacedNames.length === 0) return 'applied';
  const hasCompetingValue = (name: string): boolean =>
    competingWrites.some(({ fields }) => isSameValue(fields[name], record[name]));
  return replacedNames.every(hasCompetingValue) ? 'superseded' : 'lost';
}

function isWriteOf(edit: RecordEdit, write: ObservedWrite): boolean {
  const fields = 'fields' in edit ? edit.fields : {};
  return (
    edit.action === write.action &&
    edit.id === write.id &&
    listChangedFields(write.fields, fields).length === 0
  );
}

function classifyDeviceEdits(
  { savedEdits, notices, writes }: DeviceHistory,
  finalState: FinalState,
): { edit: RecordEdit; outcome: Outcome }[] {
  const remainingWrites = [...writes.values()];
  const noticesById = groupByKey(notices, (notice) => ('id' in notice ? notice.id : ''));

  return savedEdits.map((edit) => {
    // Only the next write can match, so an edit that was sent out of order counts as lost.
    const write =
      remainingWrites[0] && isWriteOf(edit, remainingWrites[0])
        ? remainingWrites.shift()
        : undefined;
    if (write?.isAccepted) {
      return { edit, outcome: classifyAcceptedWrite(write, edit.recordType, finalState) };
    }
    const outcome: Outcome = noticesById.get(edit.id)?.shift() ? 'reported' : 'lost';
    return { edit, outcome };
  });
}

/** Explains every saved edit from the server's final `records` and the devices' `histories`. */
export function classifyEdits(
  histories: readonly DeviceHistory[],
  records: FinalState['records'],
): { edit: RecordEdit; outcome: Outcome }[] {
  const writes = histories.flatMap((history) => [...history.writes.values()]);
  const writesById = groupByKey(
    writes.filter(({ isAccepted, isUncertain }) => isAccepted || isUncertain),
    ({ id }) => id,
  );
  const getWrites = (id: string): ObservedWrite[] => writesById.get(id) ?? [];
  return histories.flatMap((history) => classifyDeviceEdits(history, { records, getWrites }));
}
