import { useEffect } from 'react';

import { useFeedStore } from './useFeedStore';
import { useForegroundEffect } from './useForegroundEffect';
import { useRecords } from './useRecords';
import { useIsOnline } from './useSyncStatus';
import { useToday } from './useToday';

/** Refreshes each subscribed calendar once a day, and deletes copies that are no longer used. */
export function useFeedUpdates(): void {
  const { refreshStaleFeeds, deleteUnusedCopies } = useFeedStore();
  const feeds = useRecords('calendarFeeds');
  const today = useToday();
  const isOnline = useIsOnline();

  useEffect(() => void refreshStaleFeeds(), [refreshStaleFeeds, feeds, today, isOnline]);
  useForegroundEffect(refreshStaleFeeds);

  useEffect(() => void deleteUnusedCopies(), [deleteUnusedCopies, feeds]);
  // Sign-out unmounts this hook, and then no copy is in use.
  useEffect(() => {
    return () => void deleteUnusedCopies();
  }, [deleteUnusedCopies]);
}
