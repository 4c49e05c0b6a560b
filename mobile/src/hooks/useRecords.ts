import { useEffect, useState } from 'react';

import type { RecordOf, RecordType } from '../api/types';
import { useEngineValue } from './useEngineValue';

const ONLINE_PENDING_DELAY_MS = 1_000;

/** Returns the records with the queued edits applied, in no particular order. */
export function useRecords<Type extends RecordType>(recordType: Type): readonly RecordOf<Type>[] {
  return useEngineValue((engine) => engine.getRecords(recordType));
}

export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): RecordOf<Type> | undefined {
  return useEngineValue((engine) => (id ? engine.getRecord(recordType, id) : undefined));
}

/** Returns the record as it was at the first render, so that a sync never unmounts its editor. */
export function useInitialRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): RecordOf<Type> | undefined {
  const [initialRecord] = useState(useRecord(recordType, id));
  return initialRecord;
}

/** Whether the record has an unsent edit: at once when offline, after a delay when online. */
export function useIsPending(recordType: RecordType, id: string): boolean {
  const editState = useEngineValue((engine) => {
    if (!engine.hasUnsentEdit(recordType, id)) return 'sent';
    return engine.getSyncStatus().isOnline ? 'sending' : 'offline';
  });
  const isUnsent = editState !== 'sent';
  // An id instead of a flag, because a list recycles its rows.
  const [pendingId, setPendingId] = useState<string>();

  useEffect(() => {
    if (!isUnsent) return undefined;
    const timer = setTimeout(() => setPendingId(id), ONLINE_PENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, isUnsent]);

  const isPending = editState === 'offline' || (isUnsent && pendingId === id);
  // Once shown, the badge stays until the edit is sent, also when the connection returns.
  const nextPendingId = isPending ? id : undefined;
  if (nextPendingId !== pendingId) setPendingId(nextPendingId);
  return isPending;
}
