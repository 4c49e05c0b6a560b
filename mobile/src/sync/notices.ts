import type { ApiError } from '../api/errors';
import { getErrorMessage } from '../api/getErrorMessage';
import type { Member, RecordType } from '../api/types';
import { getMemberName } from '../lib/family/members';
import { formatCount } from '../lib/text/formatCount';
import type { StoredValues } from './storedValues';

export interface RecordReference {
  recordType: RecordType;
  id: string;
  recordName: string;
}

/** Tells the user about an edit that did not take effect. */
export type SyncNotice =
  | (RecordReference & { kind: 'conflict'; changedBy: string | null })
  | (RecordReference & { kind: 'refusal'; reason: string })
  | { kind: 'corruptQueue'; entryCount: number };

// Notices are stored, because the background task can raise one while no screen is mounted.
const NOTICES_KEY = 'syncNotices';
const NO_NOTICES: readonly SyncNotice[] = [];

export function getNotices(values: StoredValues): readonly SyncNotice[] {
  const notices = values.get<SyncNotice[]>(NOTICES_KEY);
  return Array.isArray(notices) ? notices : NO_NOTICES;
}

export async function addNotices(values: StoredValues, notices: SyncNotice[]): Promise<void> {
  if (notices.length > 0) await values.set(NOTICES_KEY, [...getNotices(values), ...notices]);
}

/** Returns the notices that have not been shown, and removes them. */
export function takeNotices(values: StoredValues): readonly SyncNotice[] {
  const notices = getNotices(values);
  if (notices.length > 0) void values.set(NOTICES_KEY, undefined);
  return notices;
}

export function createErrorNotice(
  { recordType, id, recordName }: RecordReference,
  error: ApiError,
): SyncNotice {
  return error.code === 'edit_conflict' && error.record
    ? { kind: 'conflict', recordType, id, recordName, changedBy: error.record.updatedBy }
    : { kind: 'refusal', recordType, id, recordName, reason: getErrorMessage(error) };
}

/** Returns the text of `notice` for the member with `userId`. */
export function describeNotice(
  notice: SyncNotice,
  members: readonly Member[],
  userId: string | undefined,
): string {
  switch (notice.kind) {
    case 'conflict': {
      if (notice.changedBy === userId) return `Changed on another device: ${notice.recordName}`;
      const member = members.find(({ id }) => id === notice.changedBy);
      return `Changed by ${getMemberName(member)}: ${notice.recordName}`;
    }
    case 'refusal': {
      const subject = notice.recordName ? `“${notice.recordName}”` : 'your change';
      return `Couldn’t save ${subject}. ${notice.reason}`;
    }
    case 'corruptQueue':
      return `${formatCount(notice.entryCount, 'unsent change')} couldn’t be read from this phone’s storage.`;
  }
}
