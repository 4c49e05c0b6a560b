import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { FeedCopy } from '../lib/ics/feedCopy';
import { buildFeedEvent, type FeedEvent } from '../lib/ics/feedEvent';
import type { ImportedEvent } from '../lib/ics/importedEvent';
import { useFeedStore } from './useFeedStore';
import { useRecords } from './useRecords';

function selectEventLists(results: UseQueryResult<FeedCopy | null>[]): ImportedEvent[][] {
  return results.map(({ data }) => data?.events ?? []);
}

/** Returns the events of every subscribed calendar, from the device's copies. */
export function useFeedEvents(): readonly FeedEvent[] {
  const feeds = useRecords('calendarFeeds');
  const { getCopyQuery } = useFeedStore();
  const eventLists = useQueries({ queries: feeds.map(getCopyQuery), combine: selectEventLists });

  return useMemo(
    () =>
      feeds.flatMap(
        (feed, index) => eventLists[index]?.map((event) => buildFeedEvent(feed, event)) ?? [],
      ),
    [feeds, eventLists],
  );
}
