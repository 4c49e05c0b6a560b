import type { Member, RecordOf } from '../../api/types';
import type { Formats } from '../format/createFormats';
import type { LocalNotification, RecordLink } from './localNotification';

/** The minute of the day, 09:00, of a reminder whose record has no time. */
export const DEFAULT_REMINDER_MINUTE = 9 * 60;

type ReminderRecordType = 'events' | 'tasks' | 'lists' | 'listItems' | 'birthdays' | 'giftIdeas';
export type ReminderRecords = { [Type in ReminderRecordType]: readonly RecordOf<Type>[] };

export interface ReminderContext {
  userId: string;
  familyOwnerId: string;
  members: readonly Member[];
  formats: Formats;
  now: Date;
}

/** A possible reminder. Formatting is slow, so only the selected candidates are described. */
export interface ReminderCandidate {
  fireAt: number;
  describe(): Pick<LocalNotification, 'kind' | 'title' | 'body'> & { link: RecordLink };
}

/** Like `flatMap`, but a record that makes `mapRecord` throw does not affect the others. */
export function flatMapSkippingErrors<Item, Result>(
  records: readonly Item[],
  mapRecord: (record: Item) => Result[],
): Result[] {
  return records.flatMap((record) => {
    try {
      return mapRecord(record);
    } catch {
      return [];
    }
  });
}
