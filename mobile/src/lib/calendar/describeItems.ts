import { format } from 'date-fns/format';

import type { Task } from '../../api/types';
import type { Formats } from '../format/createFormats';
import { isTaskOverdue } from '../tasks/taskStatus';
import { getItemTitle, isMultiDayEvent } from './calendarItems';
import type { BirthdayItem, CalendarItem, EventItem } from './calendarItems';
import { describeRepeat } from './describeRepeat';
import { getLocalDate } from './epochDays';
import type { EpochDay } from './epochDays';
import type { MonthCell } from './monthLayout';
import type { BlockGroup } from './timeGridLayout';
import type { WeekColumn } from './weekLayout';

const MAX_NAMED_ITEM_COUNT = 3;

/** Returns the start and end that fall on `day`. Neither does if the event fills that day. */
export function getStartAndEndOnDay(item: EventItem, day: EpochDay): { start?: Date; end?: Date } {
  if (item.record.allDay) {
    return {};
  }
  return {
    start: day === item.firstDay ? new Date(item.start) : undefined,
    end: day === item.lastDay && item.end > item.start ? new Date(item.end) : undefined,
  };
}

/** Returns "9:00 to 10:00", "from 21:00", "until 1:00" or "all day". */
export function describeTimesOnDay(item: EventItem, day: EpochDay, formats: Formats): string {
  const { start, end } = getStartAndEndOnDay(item, day);
  if (start && end) {
    return `${formats.formatTime(start)} to ${formats.formatTime(end)}`;
  }
  if (start) {
    return `from ${formats.formatTime(start)}`;
  }
  return end ? `until ${formats.formatTime(end)}` : 'all day';
}

export function describeBirthday({ record, age }: BirthdayItem): string {
  return age ? `${record.name} turns ${age}` : `${record.name}’s birthday`;
}

/** Returns the accessible name of an item in the month or week grid. */
function describeItem(item: CalendarItem): string {
  if (item.recordType === 'birthdays') {
    return describeBirthday(item);
  }
  return item.recordType === 'tasks' ? `Task: ${getItemTitle(item)}` : getItemTitle(item);
}

/** Returns "Thursday 14 January" or "Today, Wednesday 13 January". */
export function describeDay(day: EpochDay, today: EpochDay, formats: Formats): string {
  const date = formats.formatLongDate(getLocalDate(day));
  return day === today ? `Today, ${date}` : date;
}

/** Returns the accessible name of a cell: its day, then what it shows. */
export function describeMonthCell(cell: MonthCell, today: EpochDay, formats: Formats): string {
  const items = [...cell.bars.map((bar) => bar.item), ...cell.chips, ...cell.markers];
  const overflow = cell.hiddenCount > 0 ? [`${cell.hiddenCount} more`] : [];
  return [describeDay(cell.day, today, formats), ...items.map(describeItem), ...overflow].join(
    ', ',
  );
}

/** Returns "Swim, Piano, Vet, 2 more". */
function listItemNames(items: readonly CalendarItem[]): string {
  const names = items.slice(0, MAX_NAMED_ITEM_COUNT).map(describeItem);
  if (items.length > names.length) names.push(`${items.length - names.length} more`);
  return names.join(', ');
}

/** Returns "Vet, Friday 15 January, 9:00 to 10:00", or "Vet, Swim, Friday 15 January, from 9:00". */
export function describeBlockGroup(
  { blocks }: BlockGroup,
  day: EpochDay,
  formats: Formats,
): string {
  const [first] = blocks;
  const times =
    first && blocks.length === 1
      ? describeTimesOnDay(first.item, day, formats)
      : `from ${formats.formatTime(getLocalDate(day, first?.startMinute))}`;
  const names = listItemNames(blocks.map((block) => block.item));
  return `${names}, ${formats.formatLongDate(getLocalDate(day))}, ${times}`;
}

/** Returns "Ski trip, Rosa turns 70, Saturday 16 January". */
export function describeAllDayCell({ day, allDayItems }: WeekColumn, formats: Formats): string {
  return `${listItemNames(allDayItems)}, ${formats.formatLongDate(getLocalDate(day))}`;
}

/** Returns "Today" with "Wednesday 13 January", or "Saturday" with "16 January". */
export function getAgendaHeading(
  day: EpochDay,
  today: EpochDay,
  formats: Formats,
): { title: string; detail: string } {
  const date = getLocalDate(day);
  const todayDate = getLocalDate(today);
  if (Math.abs(day - today) <= 1) {
    return {
      title: formats.formatRelativeDate(date, todayDate),
      detail: formats.formatLongDate(date),
    };
  }
  const isCurrentYear = date.getFullYear() === todayDate.getFullYear();
  return {
    title: format(date, 'EEEE'),
    detail: isCurrentYear ? formats.formatLongDayMonth(date) : formats.formatFullDate(date),
  };
}

/** Returns what an agenda row says of an event: which of its days this is, and its location or rule. */
export function getEventDetails(item: EventItem, day: EpochDay): string[] {
  const { record: event, firstDay, lastDay } = item;
  const details = [
    isMultiDayEvent(item) ? `Day ${day - firstDay + 1} of ${lastDay - firstDay + 1}` : '',
    event.location || (event.repeat === 'none' ? '' : describeRepeat(event)),
  ];
  return details.filter((detail) => detail !== '');
}

/** Returns "done", "overdue", "due 18:00" or "to do", for a row beneath the task's due date. */
export function describeTaskStatus(task: Task, now: Date, formats: Formats): string {
  if (task.status === 'done') {
    return 'done';
  }
  if (isTaskOverdue(task, now)) {
    return 'overdue';
  }
  return task.dueAt && task.hasDueTime
    ? `due ${formats.formatTime(new Date(task.dueAt))}`
    : 'to do';
}
