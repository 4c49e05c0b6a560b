import { buildEvent } from '../../../../test/records';
import type { CalendarEvent } from '../../../api/types';
import { formatIsoDate, parseIsoDate } from '../../calendar/epochDays';
import { expandOccurrences } from '../../calendar/expandOccurrences';
import { toTimestamp, toWallClockTime } from '../../calendar/timeZones';
import type { RecordEdit } from '../../records/recordEdit';
import type { EditScope } from '../editScopes';
import type { EventDraft } from '../eventDraft';
import { planEventDeletion, planEventUpdate } from '../planEventEdits';

export const BERLIN = 'Europe/Berlin';
const HOUR = 3_600_000;
const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function buildTimes(date: string, hour: number) {
  const start = toTimestamp(parseIsoDate(date), hour * HOUR, BERLIN);
  return { allDay: false, start: new Date(start), end: new Date(start + HOUR) };
}

export function buildSeries(date: string, overrides: Partial<CalendarEvent> = {}) {
  const { start, end } = buildTimes(date, 16);
  return buildEvent({
    id: 'series',
    title: 'Piano',
    start: start.toISOString(),
    end: end.toISOString(),
    timeZone: BERLIN,
    repeat: 'weekly',
    ...overrides,
  });
}

export function planUpdate(
  event: CalendarEvent,
  date: string,
  scope: EditScope,
  changes: Partial<EventDraft>,
  events = [event],
) {
  const occurrenceDay = parseIsoDate(date);
  return planEventUpdate({
    event,
    events,
    occurrenceDay,
    scope,
    changes,
    deviceTimeZone,
    newEventId: 'new',
  });
}

export function planDeletion(
  event: CalendarEvent,
  date: string,
  scope: EditScope,
  events = [event],
) {
  return planEventDeletion({ event, events, occurrenceDay: parseIsoDate(date), scope });
}

export function applyEdit(events: CalendarEvent[], edit: RecordEdit): CalendarEvent[] {
  if (edit.recordType !== 'events') throw new Error(`Unexpected recordType ${edit.recordType}`);
  if (edit.action === 'delete') return events.filter(({ id }) => id !== edit.id);
  if (edit.action === 'create')
    return [...events, Object.assign(buildEvent({ id: edit.id }), edit.fields)];
  return events.map((event) =>
    event.id === edit.id ? Object.assign({ ...event }, edit.fields) : event,
  );
}

/** Lists the occurrences from December 2026 to `lastDate` as "MM-DD hour title", in Berlin time. */
export function listOccurrences(
  events: CalendarEvent[],
  edits: RecordEdit[],
  lastDate = '2027-01-31',
) {
  const range = { start: new Date('2026-12-01'), end: buildTimes(lastDate, 23).end };
  return expandOccurrences(edits.reduce(applyEdit, events), range)
    .sort((first, second) => first.start.getTime() - second.start.getTime())
    .map(({ event, start }) => {
      const { day, timeOfDay } = toWallClockTime(start.getTime(), BERLIN);
      return `${formatIsoDate(day).slice(5)} ${timeOfDay / HOUR}h ${event.title}`;
    });
}

export function listDates(events: CalendarEvent[], edits: RecordEdit[], lastDate?: string) {
  return listOccurrences(events, edits, lastDate).map((line) => line.slice(0, 5));
}
