import { useCallback } from 'react';

import type { RecordEdit } from '../lib/records/recordEdit';
import { useEngine } from '../store/EngineProvider';
import { buildErrorToast, useToast } from './useToast';

/** The returned function resolves true once `edits` are stored, or shows why they are not. */
export function useSaveEdits(): (edits: readonly RecordEdit[]) => Promise<boolean> {
  const engine = useEngine();
  const showToast = useToast();

  return useCallback(
    async (edits) => {
      try {
        await engine.saveEdits(edits);
        return true;
      } catch (error) {
        showToast(buildErrorToast(error));
        return false;
      }
    },
    [engine, showToast],
  );
}
