import { isFeedEvent } from '../ics/feedEvent';
import type { CalendarContent } from './calendarItems';

/** Filter ids that are not the id of a member or a feed. */
export const TASKS_FILTER_ID = 'tasks';
export const BIRTHDAYS_FILTER_ID = 'birthdays';

/**
 * Removes what `hiddenIds` switches off. An event stays while its owner or any participant is on,
 * and a task while it is unassigned or its assignee is on.
 */
export function filterContent(
  content: CalendarContent,
  hiddenIds: ReadonlySet<string>,
): CalendarContent {
  if (hiddenIds.size === 0) {
    return content;
  }
  const isVisible = (id: string | null): boolean => id === null || !hiddenIds.has(id);
  return {
    ...content,
    events: content.events.filter((event) =>
      isFeedEvent(event)
        ? isVisible(event.feedId)
        : isVisible(event.ownerId) || event.participantIds.some(isVisible),
    ),
    tasks: isVisible(TASKS_FILTER_ID)
      ? content.tasks.filter((task) => isVisible(task.assigneeId))
      : [],
    birthdays: isVisible(BIRTHDAYS_FILTER_ID) ? content.birthdays : [],
  };
}
