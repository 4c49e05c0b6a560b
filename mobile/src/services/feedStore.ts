import { queryOptions } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';

import type { CalendarFeed } from '../api/types';
import type { FeedCopy } from '../lib/ics/feedCopy';
import type { SyncEngine } from '../sync/createSyncEngine';
import { parseStoredValue } from '../sync/storage';
import type { AppServices } from './AppServices';
import { downloadFeed } from './downloadFeed';

/** The device's copies of the subscribed calendars. Its state is in the engine's query client. */
export interface FeedStore {
  /** The stored copy, or null if there is none for the feed's current address. */
  getCopyQuery(feed: CalendarFeed): UseQueryOptions<FeedCopy | null>;
  /** A download that replaces the copy. If it fails, the copy stays. */
  getRefreshQuery(feed: CalendarFeed): UseQueryOptions<null>;
  refreshFeed(feed: CalendarFeed): Promise<void>;
  refreshAllFeeds(): Promise<void>;
  /** Refreshes the feeds that have no copy from today. */
  refreshStaleFeeds(): Promise<void>;
  deleteUnusedCopies(): Promise<void>;
}

export function createFeedStore(
  { calendarFiles, getLocaleSettings }: Pick<AppServices, 'calendarFiles' | 'getLocaleSettings'>,
  engine: SyncEngine,
): FeedStore {
  const { queryClient } = engine;
  const getFeeds = (): readonly CalendarFeed[] => engine.getRecords('calendarFeeds');

  function getCopyQuery({ id, url }: CalendarFeed): UseQueryOptions<FeedCopy | null> {
    return queryOptions<FeedCopy | null>({
      queryKey: ['feedCopy', id, url],
      queryFn: async () => {
        const copy = parseStoredValue<FeedCopy>(await calendarFiles.readFeedCopy(id));
        return copy?.url === url ? copy : null;
      },
      staleTime: Infinity,
    });
  }

  function getRefreshQuery(feed: CalendarFeed): UseQueryOptions<null> {
    return queryOptions<null>({
      queryKey: ['feedRefresh', feed.id, feed.url],
      queryFn: async () => {
        const copy = await downloadFeed(feed.url, getLocaleSettings().timeZone);
        const isStillSubscribed = engine.getRecord('calendarFeeds', feed.id)?.url === feed.url;
        if (isStillSubscribed) {
          queryClient.setQueryData(getCopyQuery(feed).queryKey, copy);
          await calendarFiles.writeFeedCopy(feed.id, JSON.stringify(copy));
        }
        return null;
      },
    });
  }

  function refreshFeed(feed: CalendarFeed): Promise<void> {
    return queryClient.prefetchQuery(getRefreshQuery(feed));
  }

  async function refreshIfStale(feed: CalendarFeed): Promise<void> {
    const copy = await queryClient.ensureQueryData(getCopyQuery(feed)).catch(() => null);
    if (!copy || !isToday(copy.fetchedAt)) await refreshFeed(feed);
  }

  return {
    getCopyQuery,
    getRefreshQuery,
    refreshFeed,
    async refreshAllFeeds() {
      await Promise.all(getFeeds().map(refreshFeed));
    },
    async refreshStaleFeeds() {
      await Promise.all(getFeeds().map(refreshIfStale));
    },
    async deleteUnusedCopies() {
      const feedIds = await calendarFiles.listFeedCopyIds();
      const unusedIds = feedIds.filter((id) => !engine.getRecord('calendarFeeds', id));
      await Promise.allSettled(unusedIds.map((id) => calendarFiles.deleteFeedCopy(id)));
    },
  };
}
