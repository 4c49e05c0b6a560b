import { buildBirthday, buildEvent, buildTask, USER_ID } from '../../../../test/records';
import { getLocalDate, parseIsoDate } from '../epochDays';
import { memoizeWeekLayout } from '../memoizeWeekLayout';
import { layOutMonthWeek } from '../monthLayout';

const WEEK_START = parseIsoDate('2027-01-11');

function getInstant(dayOffset) {
  return getLocalDate(WEEK_START + dayOffset).toISOString();
}

const CONTENT = {
  events: [buildEvent({ start: getInstant(0) })],
  tasks: [],
  birthdays: [],
  coloursById: new Map(),
};

function addEvent(fields) {
  return { events: [...CONTENT.events, buildEvent(fields)] };
}

test.each([0, 6])('matches the uncached layout for 20 weeks from day offset %i', (dayOffset) => {
  const getLayout = memoizeWeekLayout(layOutMonthWeek);
  const events = Array.from({ length: 150 }, (_, index) =>
    buildEvent({ start: getInstant(index) }),
  );
  const content = { ...CONTENT, events };
  const weekStarts = Array.from({ length: 20 }, (_, index) => WEEK_START + dayOffset + 7 * index);

  expect(weekStarts.map((weekStart) => getLayout(content, weekStart))).toEqual(
    weekStarts.map((weekStart) => layOutMonthWeek(content, weekStart)),
  );
});

test.each([
  ['an event', addEvent({ start: getInstant(14) })],
  ['a task', { tasks: [buildTask({ dueAt: getInstant(-7) })] }],
])('does not lay a week out again for %s in another week', (_, changes) => {
  const getLayout = memoizeWeekLayout(layOutMonthWeek);
  const previousLayout = getLayout(CONTENT, WEEK_START);

  expect(getLayout({ ...CONTENT, ...changes }, WEEK_START)).toBe(previousLayout);
});

test.each([
  ['a new event', addEvent({ start: getInstant(6) })],
  ['a series that began long before', addEvent({ start: getInstant(-400), repeat: 'weekly' })],
  ['an event that spans the week', addEvent({ start: getInstant(-20), end: getInstant(20) })],
  ['a deleted event', { events: [] }],
  ['a new task', { tasks: [buildTask({ dueAt: getInstant(0) })] }],
  ['a new birthday', { birthdays: [buildBirthday({ month: 1, day: 12 })] }],
  ['a new colour', { coloursById: new Map([[USER_ID, '#F5A13D']]) }],
])('updates the layout for %s', (_, changes) => {
  const getLayout = memoizeWeekLayout(layOutMonthWeek);
  getLayout(CONTENT, WEEK_START);
  const content = { ...CONTENT, ...changes };

  expect(getLayout(content, WEEK_START)).toEqual(layOutMonthWeek(content, WEEK_START));
});
