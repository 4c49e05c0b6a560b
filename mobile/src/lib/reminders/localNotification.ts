import type { RecordType } from '../../api/types';

/** Android has one notification channel for each kind. */
export type NotificationKind = 'event' | 'task' | 'list' | 'birthday' | 'change';

/** The record that a tap opens. */
export interface RecordLink {
  recordType: RecordType;
  id: string;
  /** Selects one occurrence of a repeating event. */
  occurrenceStart?: string;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  link?: RecordLink;
  /** Updates the notification centre without a banner or sound. */
  isSilent?: boolean;
}

export interface Reminder extends LocalNotification {
  /** Milliseconds since the epoch. */
  fireAt: number;
}
