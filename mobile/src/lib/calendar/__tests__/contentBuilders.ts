import { buildEvent, buildTask } from '../../../../test/records';
import { getItemTitle } from '../calendarItems';

const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function buildContent(overrides = {}) {
  return { events: [], tasks: [], birthdays: [], coloursById: new Map(), ...overrides };
}

/** `start` and `end` are `YYYY-MM-DDTHH:mm` in the device's zone. */
export function buildTimedEvent(title, start, end, overrides = {}) {
  return buildEvent({
    id: title,
    title,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    timeZone: DEVICE_TIME_ZONE,
    ...overrides,
  });
}

export function buildAllDayEvent(title, firstDate, lastDate = firstDate, overrides = {}) {
  return buildTimedEvent(title, `${firstDate}T00:00`, `${lastDate}T00:00`, {
    allDay: true,
    ...overrides,
  });
}

export function buildDueTask(title, dueAt, overrides = {}) {
  return buildTask({ title, dueAt: new Date(dueAt).toISOString(), hasDueTime: true, ...overrides });
}

export function listTitles(items) {
  return items.map(getItemTitle);
}
