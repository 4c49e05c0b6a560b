import type { RecordEdit } from '../lib/records/recordEdit';
import { applyMutation } from './applyMutation';
import { type Mutation, planMutation } from './mutation';
import { addNotices, createErrorNotice, type SyncNotice } from './notices';
import { ApiError } from '../api/errors';
import { type AnyRecord, getRecordName } from './recordTypes';
import type { Replica } from './replica';

/** Reports an update of a record that a sync removed while its editor was open. */
function createMissingRecordNotice(edit: RecordEdit & { action: 'update' }): SyncNotice {
  const recordName = getRecordName(edit.recordType, edit.fields);
  const error = new ApiError(404, { code: 'not_found', message: `No record has id ${edit.id}` });
  return createErrorNotice({ ...edit, recordName }, error);
}

/** Appends `edits` to the stored queue: all of them or, throwing StorageError, none. */
export function saveEdits(
  replica: Replica,
  edits: readonly RecordEdit[],
  batchId?: string,
): Promise<void> {
  const { author, clock, queue, values, view } = replica;
  return replica.runSave(async () => {
    const mutations: Mutation[] = [];
    const notices: SyncNotice[] = [];
    const editedRecords = new Map<string, AnyRecord | undefined>();

    for (const edit of edits) {
      const findRecord = (id: string): AnyRecord | undefined =>
        editedRecords.has(id) ? editedRecords.get(id) : view.getRecord(edit.recordType, id);
      const record = findRecord(edit.id);
      const mutation = planMutation(edit, record, clock.getTime());
      if (mutation) {
        mutations.push({ ...mutation, batchId });
        editedRecords.set(edit.id, applyMutation(record, mutation, author, findRecord));
      } else if (edit.action === 'update' && !record) {
        notices.push(createMissingRecordNotice(edit));
      }
    }

    await queue.append(mutations);
    replica.notifyListeners();
    await addNotices(values, notices);
  });
}
