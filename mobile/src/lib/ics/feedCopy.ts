import type { CalendarFeed } from '../../api/types';
import type { FeedEvent } from './feedEvent';
import type { ImportedEvent } from './importedEvent';

/** The result of a feed's latest successful download. */
export interface FeedCopy {
  url: string;
  /** Milliseconds since the epoch. */
  fetchedAt: number;
  name?: string;
  events: ImportedEvent[];
  /** The events that cannot be shown, apart from cancelled ones. */
  skippedCount: number;
}

export function buildFeedEvent(feed: CalendarFeed, event: ImportedEvent): FeedEvent {
  return {
    ...event,
    id: `${feed.id}/${event.sourceRef}`,
    feedId: feed.id,
    familyId: feed.familyId,
    ownerId: feed.createdBy,
    updatedAt: feed.updatedAt,
    updatedBy: feed.updatedBy,
    serverUpdatedAt: feed.serverUpdatedAt,
    visibility: 'shared',
    participantIds: [],
    reminderOffsets: [],
    seriesId: null,
  };
}
