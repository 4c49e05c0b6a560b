import type { CalendarEvent } from '../../api/types';

/** A read-only event of a subscribed calendar. It exists only on the device. */
export type FeedEvent = CalendarEvent & { feedId: string };
