import type { CalendarEvent, CalendarFeed } from '../../api/types';
import type { ImportedEvent } from './importedEvent';

/** A read-only event of a subscribed calendar. It exists only on the device. */
export type FeedEvent = CalendarEvent & { feedId: string };

// The whole family sees a feed, so a private event shows only its time.
const PRIVATE_EVENT_TEXT = { title: 'Private event', location: '', note: '' };

export function isFeedEvent(event: CalendarEvent | FeedEvent): event is FeedEvent {
  return 'feedId' in event;
}

export function buildFeedEvent(feed: CalendarFeed, event: ImportedEvent): FeedEvent {
  return {
    id: `${feed.id}/${event.sourceRef}`,
    feedId: feed.id,
    familyId: feed.familyId,
    ownerId: feed.createdBy,
    updatedAt: feed.updatedAt,
    updatedBy: feed.updatedBy,
    serverUpdatedAt: feed.serverUpdatedAt,
    visibility: 'shared',
    participantIds: [],
    seriesId: null,
    ...event,
    ...(event.isPrivate && PRIVATE_EVENT_TEXT),
    reminderOffsets: [],
  };
}
