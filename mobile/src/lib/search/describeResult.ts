import type { ShoppingList } from '../../api/types';
import { describeAge } from '../birthdays/upcomingBirthdays';
import { describeRepeat } from '../calendar/describeRepeat';
import type { Formats } from '../format/createFormats';
import { formatAmount } from '../lists/quantity';
import { describeDueDate } from '../tasks/describeTask';
import { isTaskOverdue } from '../tasks/taskStatus';
import { joinDetails } from '../text/joinDetails';
import type { SearchResult } from './searchIndex';

interface ResultDescription {
  title: string;
  subtitle: string;
  /** The searchable text other than the title. */
  detail?: string;
  /** The owner, assignee or buyer. */
  memberId?: string | null;
}

interface DescriptionContext {
  now: Date;
  formats: Formats;
  /** The list of an item. */
  list: ShoppingList | undefined;
}

export function describeResult(
  result: SearchResult,
  { now, formats, list }: DescriptionContext,
): ResultDescription {
  switch (result.recordType) {
    case 'events': {
      const { record: event, occurrence } = result;
      const formatStart = event.allDay
        ? formats.formatRelativeDate
        : formats.formatRelativeDateTime;
      return {
        title: event.title,
        subtitle: joinDetails([
          formatStart(occurrence.start, now),
          event.repeat === 'none' ? undefined : describeRepeat(event),
        ]),
        detail: joinDetails([event.location, event.note]),
        memberId: event.ownerId,
      };
    }
    case 'tasks': {
      const task = result.record;
      const overdueText = isTaskOverdue(task, now) ? 'Overdue' : undefined;
      const dueText = joinDetails([overdueText, describeDueDate(task, now, formats)]);
      const subtitle = task.status === 'done' ? 'Done' : dueText;
      return { title: task.title, subtitle, detail: task.note, memberId: task.assigneeId };
    }
    case 'lists':
      return { title: result.record.name, subtitle: 'Shopping list' };
    case 'listItems': {
      const item = result.record;
      const status = item.bought ? 'Bought' : 'To buy';
      const subtitle = joinDetails([list?.name, formatAmount(item), status]);
      return { title: item.name, subtitle, memberId: item.boughtBy };
    }
    case 'birthdays': {
      const date = formats.formatRelativeDate(result.date, now);
      return { title: result.record.name, subtitle: joinDetails([date, describeAge(result.age)]) };
    }
  }
}
