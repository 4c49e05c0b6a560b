import type { RecordOf, RecordType } from '../api/types';
import type { RootStackParamList } from './types';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns the route that shows `record`. An item or gift idea is shown by its parent's screen. */
export function getRecordRoute(
  recordType: RecordType,
  record: RecordOf<RecordType>,
  occurrenceStart?: string,
): Route {
  const { id } = record;
  switch (recordType) {
    case 'events':
      return { name: 'EventEditor', params: { mode: 'edit', eventId: id, occurrenceStart } };
    case 'tasks':
      return { name: 'TaskEditor', params: { taskId: id } };
    case 'lists':
    case 'listItems':
      return {
        name: 'ListDetail',
        params: 'listId' in record ? { listId: record.listId, itemId: id } : { listId: id },
      };
    case 'birthdays':
    case 'giftIdeas':
      return {
        name: 'BirthdayDetail',
        params: { birthdayId: 'birthdayId' in record ? record.birthdayId : id },
      };
    case 'calendarFeeds':
      return { name: 'FeedEditor', params: { feedId: id } };
  }
}
