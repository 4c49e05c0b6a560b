import { useQuery } from '@tanstack/react-query';

import type { CalendarFeed } from '../../api/types';
import { useFeedStore } from '../../hooks/useFeedStore';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { lowerCaseRelativeDay } from '../../lib/format/lowerCaseRelativeDay';
import { describeCalendarError } from '../../lib/ics/describeProblems';
import type { ImportedEvent } from '../../lib/ics/importedEvent';
import { formatCount } from '../../lib/text/formatCount';

interface FeedStatus {
  /** "42 events · updated today at 9:41", or what happened instead. */
  summary: string;
  /** Why the latest refresh failed. */
  failureCause: string | undefined;
  isRefreshing: boolean;
  events: readonly ImportedEvent[];
  skippedCount: number;
}

export function useFeedStatus(feed: CalendarFeed): FeedStatus {
  const { getCopyQuery, getRefreshQuery } = useFeedStore();
  const { formatRelativeDate, formatTime } = useFormats();
  const today = useToday();
  const { data: copy } = useQuery(getCopyQuery(feed));
  const { error, isFetching } = useQuery({ ...getRefreshQuery(feed), enabled: false });
  const failureCause = error && !isFetching ? describeCalendarError(error) : undefined;

  function getSummary(): string {
    if (isFetching) return 'Updating…';
    if (!copy) return failureCause ? 'Couldn’t load this calendar' : 'Waiting to load';
    const date = new Date(copy.fetchedAt);
    const copyTime = `${lowerCaseRelativeDay(formatRelativeDate(date, today))} at ${formatTime(date)}`;
    return failureCause
      ? `Couldn’t update · showing the copy from ${copyTime}`
      : `${formatCount(copy.events.length, 'event')} · updated ${copyTime}`;
  }

  return {
    summary: getSummary(),
    failureCause,
    isRefreshing: isFetching,
    events: copy?.events ?? [],
    skippedCount: copy?.skippedCount ?? 0,
  };
}
