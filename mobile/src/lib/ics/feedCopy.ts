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
