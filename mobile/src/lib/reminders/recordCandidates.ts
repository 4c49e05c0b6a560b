import type { Birthday, GiftIdea, ListItem, ShoppingList, Task } from '../../api/types';
import { getBirthdayInYear } from '../birthdays/getNextBirthday';
import { describeAge, describeCountdown } from '../birthdays/upcomingBirthdays';
import { getLocalDate, getLocalDay } from '../calendar/epochDays';
import { lowerCaseRelativeDay } from '../format/lowerCaseRelativeDay';
import { groupItemsByList } from '../lists/groupItemsByList';
import { describeDueDate } from '../tasks/describeTask';
import { getTaskDueDay } from '../tasks/taskStatus';
import { formatCount } from '../text/formatCount';
import { joinDetails } from '../text/joinDetails';
import { describeChildren, isTaskRecipient } from './recipients';
import { DEFAULT_REMINDER_MINUTE } from './reminderContext';
import type { ReminderCandidate, ReminderContext } from './reminderContext';

const MAX_NAMED_ITEM_COUNT = 4;

function describeDueText(task: Task, fireAt: number, { formats }: ReminderContext): string {
  if (!task.dueAt) return 'Still to do';
  const dueDate = describeDueDate(task, new Date(fireAt), formats);
  return `Due ${lowerCaseRelativeDay(dueDate)}`;
}

function getTaskFireTime(task: Task): number | undefined {
  if (task.reminderAt) return Date.parse(task.reminderAt);
  const dueDay = getTaskDueDay(task);
  return dueDay ? getLocalDate(getLocalDay(dueDay), DEFAULT_REMINDER_MINUTE).getTime() : undefined;
}

export function listTaskCandidates(task: Task, context: ReminderContext): ReminderCandidate[] {
  if (task.status === 'done' || !isTaskRecipient(task, context)) return [];
  const fireAt = getTaskFireTime(task);
  if (fireAt === undefined) return [];
  return [
    {
      fireAt,
      describe: () => ({
        kind: 'task',
        title: task.title,
        body: joinDetails([
          describeDueText(task, fireAt, context),
          describeChildren([task.assigneeId], context),
        ]),
        link: { recordType: 'tasks', id: task.id },
      }),
    },
  ];
}

function describeUnboughtItems(items: readonly ListItem[]): string {
  const names = [...items]
    .sort((first, second) => first.position - second.position)
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(({ name }) => name);
  const suffix = items.length > names.length ? '…' : '';
  return `${formatCount(items.length, 'item')} to buy: ${names.join(', ')}${suffix}`;
}

export function listShoppingCandidates(
  list: ShoppingList,
  allItems: readonly ListItem[],
): ReminderCandidate[] {
  if (!list.reminderAt) return [];
  const items = groupItemsByList(allItems).get(list.id) ?? [];
  const unboughtItems = items.filter(({ bought }) => !bought);
  if (unboughtItems.length === 0) return [];
  return [
    {
      fireAt: Date.parse(list.reminderAt),
      describe: () => ({
        kind: 'list',
        title: list.name,
        body: describeUnboughtItems(unboughtItems),
        link: { recordType: 'lists', id: list.id },
      }),
    },
  ];
}

function describeGiftIdeas(birthday: Birthday, giftIdeas: readonly GiftIdea[]): string | undefined {
  const ideas = giftIdeas.filter(
    ({ birthdayId, status }) => birthdayId === birthday.id && status === 'idea',
  );
  return ideas.length > 0 ? formatCount(ideas.length, 'gift idea') : undefined;
}

/** Returns the next advance reminder and the next reminder on the day itself. */
export function listBirthdayCandidates(
  birthday: Birthday,
  giftIdeas: readonly GiftIdea[],
  { now, formats }: ReminderContext,
): ReminderCandidate[] {
  function findNextCandidate(daysBefore: number, year: number): ReminderCandidate {
    const { date, age } = getBirthdayInYear(birthday, year);
    const fireAt = getLocalDate(getLocalDay(date) - daysBefore, DEFAULT_REMINDER_MINUTE).getTime();
    if (fireAt <= now.getTime()) return findNextCandidate(daysBefore, year + 1);
    return {
      fireAt,
      describe: () => ({
        kind: 'birthday',
        title: `${birthday.name}’s birthday is ${describeCountdown(daysBefore).toLowerCase()}`,
        body: joinDetails([
          formats.formatLongDate(date),
          describeAge(age),
          describeGiftIdeas(birthday, giftIdeas),
        ]),
        link: { recordType: 'birthdays', id: birthday.id },
      }),
    };
  }

  const dayCounts = birthday.remindDaysBefore > 0 ? [birthday.remindDaysBefore, 0] : [0];
  return dayCounts.map((daysBefore) => findNextCandidate(daysBefore, now.getFullYear()));
}
