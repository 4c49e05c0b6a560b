import { useState } from 'react';

import type { RecordOf, RecordType } from '../api/types';
import { useDiscardGuard } from './useDiscardGuard';
import { useRecord } from './useRecords';

interface EditedRecord<Type extends RecordType> {
  /** The current version, or undefined if the record does not exist. */
  record: RecordOf<Type> | undefined;
  /** Runs `storeEdits` and closes the editor if it resolves to true. */
  closeAfter: (storeEdits: () => Promise<boolean>) => Promise<void>;
  /** Closes the editor without asking, by `navigate` or else by going back. */
  leaveEditor: (navigate?: () => void) => void;
}

/**
 * Follows an editor's record and guards its unsaved changes. `record` keeps its value from the start
 * of `closeAfter` or `leaveEditor`, so the editor does not show its own edit while it closes.
 */
export function useEditedRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
  isDirty: boolean,
): EditedRecord<Type> {
  const currentRecord = useRecord(recordType, id);
  const leaveUnguarded = useDiscardGuard(isDirty);
  const [snapshot, setSnapshot] = useState<RecordOf<Type>>();

  async function closeAfter(storeEdits: () => Promise<boolean>): Promise<void> {
    setSnapshot(currentRecord);
    if (await storeEdits()) leaveUnguarded();
    else setSnapshot(undefined);
  }

  function leaveEditor(navigate?: () => void): void {
    setSnapshot(currentRecord);
    leaveUnguarded(navigate);
  }

  return { record: snapshot ?? currentRecord, closeAfter, leaveEditor };
}
