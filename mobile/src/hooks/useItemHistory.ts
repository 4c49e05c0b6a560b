import { useDeferredValue, useEffect, useMemo } from 'react';

import { indexItemHistory, mergeItemHistory } from '../lib/lists/itemHistory';
import type { ItemHistory, ItemHistoryIndex } from '../lib/lists/itemHistory';
import { useRecords } from './useRecords';
import { useFamilyValue } from './useStoredValue';

const STORAGE_KEY = 'itemHistory';
const EMPTY_HISTORY: ItemHistory = [];

/** Returns the item names and aisle corrections that this device has seen. */
export function useItemHistory(): ItemHistoryIndex {
  const [history] = useFamilyValue(STORAGE_KEY, EMPTY_HISTORY);
  return useMemo(() => indexItemHistory(history), [history]);
}

/** Adds every member's items to the history. The app mounts it once. */
export function useItemHistoryRecorder(): void {
  // Deferred, so that a tick is painted before the items are scanned.
  const items = useDeferredValue(useRecords('listItems'));
  const [history, setHistory] = useFamilyValue(STORAGE_KEY, EMPTY_HISTORY);

  useEffect(() => {
    const mergedHistory = mergeItemHistory(history, items);
    if (mergedHistory !== history) setHistory(mergedHistory);
  }, [history, items, setHistory]);
}
