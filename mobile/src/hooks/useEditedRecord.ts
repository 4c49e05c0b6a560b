import { useState } from 'react';

import type { RecordOf, RecordType } from '../api/types';
import { useDiscardGuard } from './useDiscardGuard';
import { useRecord } from './useRecords';

interface EditedRecord<Type extends RecordType> {
  /** The current version, or undefined if the record does not exist. */
  record: RecordOf<Type> | undefined;
  /** Runs `storeEdits` and closes the editor if it resolves to true. */
  closeAfter: (storeEdits: () => Promise<boolean>) => Promise<void>;
}

/**
 * Follows an editor's record and guards its unsaved changes. `record` keeps its value from the start
 * of `closeAfter`, so the editor does not show its own edit during the closing transition.
 */
export function useEditedRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
  isDirty: boolean,
): EditedRecord<Type> {
  const currentRecord = useRecord(recordType, id);
  const leaveEditor = useDiscardGuard(isDirty);
  const [snapshot, setSnapshot] = useState<RecordOf<Type>>();

  async function closeAfter(storeEdits: () => Promise<boolean>): Promise<void> {
    setSnapshot(currentRecord);
    if (await storeEdits()) leaveEditor();
    else setSnapshot(undefined);
  }

  return { record: snapshot ?? currentRecord, closeAfter };
}
