import { buildBirthday, buildEvent, buildTask } from '../../../../test/records';
import { listCalendarItems } from '../calendarItems';
import { formatIsoDate, parseIsoDate } from '../epochDays';
import { BIRTHDAYS_FILTER_ID, TASKS_FILTER_ID, filterContent } from '../filterContent';
import {
  buildAllDayEvent,
  buildContent,
  buildDueTask,
  buildTimedEvent,
  listTitles,
} from './contentBuilders';

function listItems(records, firstDate, lastDate = firstDate) {
  const range = { firstDay: parseIsoDate(firstDate), lastDay: parseIsoDate(lastDate) };
  return listCalendarItems(buildContent(records), range);
}

describe('listCalendarItems', () => {
  test('orders a day as birthdays, events by start, then tasks', () => {
    const records = {
      tasks: [buildDueTask('Form', '2027-01-13T08:00')],
      events: [
        buildTimedEvent('Vet', '2027-01-13T11:00', '2027-01-13T12:00'),
        buildTimedEvent('Yoga', '2027-01-06T07:30', '2027-01-06T08:30', { repeat: 'weekly' }),
        buildAllDayEvent('Holiday', '2027-01-13'),
      ],
      birthdays: [buildBirthday({ name: 'Rosa', month: 1, day: 13 })],
    };

    const items = listItems(records, '2027-01-13');

    expect(listTitles(items)).toEqual(['Rosa', 'Holiday', 'Yoga', 'Vet', 'Form']);
  });

  test.each([
    ['an event by its owner', { ownerId: 'maya' }, 'blue'],
    ['a feed event by its feed', { ownerId: 'maya', feedId: 'school' }, 'green'],
    ["a former member's event with no colour", { ownerId: 'former' }, undefined],
  ])('colours %s', (_description, overrides, expectedColour) => {
    const events = [buildAllDayEvent('Trip', '2027-01-13', '2027-01-13', overrides)];
    const coloursById = new Map(Object.entries({ maya: 'blue', school: 'green' }));

    const [item] = listItems({ events, coloursById }, '2027-01-13');

    expect(item.colour).toBe(expectedColour);
  });

  test('finds birthdays on both sides of a new year', () => {
    const birthdays = [
      buildBirthday({ id: 'a', month: 12, day: 31, year: 2000 }),
      buildBirthday({ id: 'b', month: 1, day: 2, year: 2000 }),
    ];

    const items = listItems({ birthdays }, '2026-12-28', '2027-01-03');

    expect(items.map((item) => [formatIsoDate(item.firstDay), item.age])).toEqual([
      ['2026-12-31', 26],
      ['2027-01-02', 27],
    ]);
  });

  test('omits a birthday in the years before the birth', () => {
    const birthdays = [buildBirthday({ month: 3, day: 1, year: 2026 })];

    expect(listItems({ birthdays }, '2025-03-01')).toEqual([]);
  });

  test('puts a task with no due time on the date of its own zone', () => {
    const tasks = [
      buildTask({
        dueAt: '2027-02-10T22:59:59.999Z',
        hasDueTime: false,
        timeZone: 'Europe/Berlin',
      }),
    ];

    expect(listItems({ tasks }, '2027-02-10')).toHaveLength(1);
  });
});

describe('filterContent', () => {
  test.each([
    [['maya'], 1],
    [['leo', 'ivy'], 1],
    [['maya', 'leo'], 1],
    [['maya', 'leo', 'ivy'], 0],
  ])("with %j off, keeps Maya's event with Leo and Ivy %i times", (hiddenIds, expectedCount) => {
    const events = [buildEvent({ ownerId: 'maya', participantIds: ['leo', 'ivy'] })];

    const content = filterContent(buildContent({ events }), new Set(hiddenIds));

    expect(content.events).toHaveLength(expectedCount);
  });

  test.each([
    ['events', 'school', { ...buildEvent(), feedId: 'school' }],
    ['tasks', 'leo', buildTask({ assigneeId: 'leo' })],
    ['tasks', TASKS_FILTER_ID, buildTask()],
    ['birthdays', BIRTHDAYS_FILTER_ID, buildBirthday()],
  ])('removes the %s that "%s" switches off', (recordType, hiddenId, record) => {
    const content = filterContent(buildContent({ [recordType]: [record] }), new Set([hiddenId]));

    expect(content[recordType]).toEqual([]);
  });

  test('keeps an unassigned task when its creator is off', () => {
    const tasks = [buildTask({ creatorId: 'maya', assigneeId: null })];

    expect(filterContent(buildContent({ tasks }), new Set(['maya'])).tasks).toEqual(tasks);
  });
});
