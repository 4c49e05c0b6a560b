import fc from 'fast-check';

import { buildBirthday, buildEvent } from '../../../../test/records';
import { buildAgenda } from '../agendaRows';
import { formatIsoDate, getLocalDate, parseIsoDate } from '../epochDays';
import { layOutMonthWeek } from '../monthLayout';
import { listBlocksInRange, MIN_GROUP_MINUTES } from '../timeGridLayout';
import { layOutWeek } from '../weekLayout';
import {
  buildAllDayEvent,
  buildContent,
  buildDueTask,
  buildTimedEvent,
  listTitles,
} from './contentBuilders';

const MONDAY = parseIsoDate('2027-01-11');
const WHOLE_DAY = { startMinute: 0, endMinute: 1440 };

/** Builds events on Monday from "HH:mm-HH:mm" strings, which are also their titles. */
function buildMondayEvents(...times) {
  return times.map((time) => {
    const [start, end] = time.split('-');
    return buildTimedEvent(time, `2027-01-11T${start}`, `2027-01-11T${end}`);
  });
}

function layOutMonday(events) {
  return layOutWeek(buildContent({ events }), MONDAY).columns[0];
}

function listMondayBlocks(events) {
  return listBlocksInRange(layOutMonday(events).groups, WHOLE_DAY);
}

/** Runs `assertEvents` on seeded random events that start on Monday. */
function checkRandomMondays(assertEvents) {
  const minutePairs = fc.array(fc.tuple(fc.nat(1439), fc.nat(300)), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(minutePairs, (startsAndDurations) => {
      assertEvents(
        startsAndDurations.map(([start, duration], index) =>
          buildTimedEvent(
            `Event ${index}`,
            getLocalDate(MONDAY, start),
            getLocalDate(MONDAY, start + duration),
          ),
        ),
      );
    }),
    { seed: 1 },
  );
}

describe.each([
  [
    'month',
    (content, weekStart) =>
      layOutMonthWeek(content, weekStart).cells.filter(
        (cell) => cell.chips.length + cell.bars.length > 0,
      ),
  ],
  [
    'week',
    (content, weekStart) => {
      const { columns, allDayBars } = layOutWeek(content, weekStart);
      return columns.filter(
        ({ day, groups }) =>
          groups.length > 0 || allDayBars.some((bar) => bar.firstDay <= day && day <= bar.lastDay),
      );
    },
  ],
  [
    'agenda',
    (content, firstDay) =>
      buildAgenda(content, { firstDay, lastDay: firstDay + 6 }, Infinity).rows.filter(
        (row) => row.type === 'item',
      ),
  ],
])('the %s view', (_view, listOccupiedDays) => {
  function listDates(event, weekStartDate) {
    const days = listOccupiedDays(buildContent({ events: [event] }), parseIsoDate(weekStartDate));
    return days.map(({ day }) => formatIsoDate(day));
  }

  test('shows an all-day event from Berlin on its own date only', () => {
    const midnight = '2027-06-11T22:00:00.000Z';
    const event = buildEvent({
      allDay: true,
      start: midnight,
      end: midnight,
      timeZone: 'Europe/Berlin',
    });

    expect(listDates(event, '2027-06-07')).toEqual(['2027-06-12']);
  });

  test('shows an event that ends at midnight on one day', () => {
    const event = buildTimedEvent('Party', '2027-02-05T21:00', '2027-02-06T00:00');

    expect(listDates(event, '2027-02-01')).toEqual(['2027-02-05']);
  });

  test('shows an event that ends after midnight on both days', () => {
    const event = buildTimedEvent('Party', '2027-02-05T21:00', '2027-02-06T01:00');

    expect(listDates(event, '2027-02-01')).toEqual(['2027-02-05', '2027-02-06']);
  });

  test('shows the days in May of a yearly event that starts in April', () => {
    const event = buildAllDayEvent('Trip', '2026-04-29', '2026-05-03', { repeat: 'yearly' });

    expect(listDates(event, '2027-05-01')).toEqual(['2027-05-01', '2027-05-02', '2027-05-03']);
  });
});

describe('layOutMonthWeek', () => {
  test('shows the first three events of a day and counts the rest', () => {
    const events = buildMondayEvents(
      '12:00-13:00',
      '08:00-09:00',
      '09:00-10:00',
      '11:00-12:00',
      '10:00-11:00',
    );

    const [monday] = layOutMonthWeek(buildContent({ events }), MONDAY).cells;

    expect(listTitles(monday.chips)).toEqual(['08:00-09:00', '09:00-10:00', '10:00-11:00']);
    expect(monday.hiddenCount).toBe(2);
  });

  test('gives three overlapping multi-day events a row each', () => {
    const events = [
      buildAllDayEvent('Trip', '2027-01-08', '2027-01-14'),
      buildAllDayEvent('Visit', '2027-01-12', '2027-01-14'),
      buildAllDayEvent('Course', '2027-01-13', '2027-01-14'),
    ];

    const { bars } = layOutMonthWeek(buildContent({ events }), MONDAY);

    expect(bars.map((bar) => bar.rowIndex)).toEqual([0, 1, 2]);
  });

  test('puts multi-day events that do not overlap in one row', () => {
    const events = [
      buildAllDayEvent('Trip', '2027-01-11', '2027-01-12'),
      buildAllDayEvent('Visit', '2027-01-13', '2027-01-20'),
    ];

    const { bars } = layOutMonthWeek(buildContent({ events }), MONDAY);

    expect(bars.map((bar) => bar.rowIndex)).toEqual([0, 0]);
  });

  test('draws or counts every multi-day event on each of its days', () => {
    const spans = fc.array(fc.tuple(fc.integer({ min: -3, max: 6 }), fc.nat(8)), { maxLength: 8 });

    fc.assert(
      fc.property(spans, (offsetsAndLengths) => {
        const ranges = offsetsAndLengths.map(([offset, length]) => [
          MONDAY + offset,
          MONDAY + offset + length,
        ]);
        const events = ranges.map((days, index) =>
          buildAllDayEvent(`Event ${index}`, ...days.map(formatIsoDate)),
        );

        for (const cell of layOutMonthWeek(buildContent({ events }), MONDAY).cells) {
          const covering = ranges.filter(([first, last]) => first <= cell.day && cell.day <= last);
          expect(cell.bars.length + cell.chips.length + cell.hiddenCount).toBe(covering.length);
        }
      }),
      { seed: 1 },
    );
  });

  test('marks a birthday and an open task, but not a completed task', () => {
    const content = buildContent({
      birthdays: [buildBirthday({ name: 'Rosa', month: 1, day: 11 })],
      tasks: [
        buildDueTask('Bins', '2027-01-11T08:00', { status: 'done' }),
        buildDueTask('Form', '2027-01-11T18:00'),
      ],
    });

    const [monday] = layOutMonthWeek(content, MONDAY).cells;

    expect(listTitles(monday.markers)).toEqual(['Rosa', 'Form']);
  });
});

describe('layOutWeek', () => {
  test.each([
    ['Berlin', '2027-10-30'],
    ['Los Angeles', '2027-11-06'],
    ['Auckland', '2027-04-03'],
  ])('puts 10:00 at the same offset before and after summer time ends in %s', (_city, date) => {
    const events = [buildTimedEvent('Swim', `${date}T10:00`, `${date}T11:00`, { repeat: 'daily' })];

    const [saturday, sunday] = layOutWeek(buildContent({ events }), parseIsoDate(date)).columns;

    expect([saturday.groups[0].startMinute, sunday.groups[0].startMinute]).toEqual([600, 600]);
  });

  test.each([
    ['09:00-09:05', { startMinute: 540, endMinute: 570 }],
    ['23:50-23:55', { startMinute: 1410, endMinute: 1440 }],
  ])('gives %s a block of 30 minutes within the day', (time, expected) => {
    expect(listMondayBlocks(buildMondayEvents(time))).toMatchObject([expected]);
  });

  test.each([
    [
      ['09:00-10:00', '10:00-11:00'],
      ['full', 'full'],
    ],
    [
      ['11:00-13:00', '11:30-13:00'],
      ['left', 'right'],
    ],
    [
      ['11:00-13:00', '12:00-13:00'],
      ['full', 'indented'],
    ],
    [
      ['09:00-10:00', '09:30-11:00', '10:00-11:00'],
      ['left', 'right', 'indented'],
    ],
  ])('places the blocks of %j as %j', (times, expectedPlacements) => {
    const blocks = listMondayBlocks(buildMondayEvents(...times));

    expect(blocks.map((block) => block.placement)).toEqual(expectedPlacements);
  });

  test('draws the first of three or more simultaneous events and counts the others', () => {
    const events = buildMondayEvents('09:00-12:00', '09:00-11:00', '09:00-10:00', '09:30-10:30');

    expect(listMondayBlocks(events).map((block) => block.hiddenCount)).toEqual([3, 0, 0, 0]);
  });

  test('draws or counts every timed event', () => {
    checkRandomMondays((events) => {
      const drawnBlocks = listMondayBlocks(events).filter((block) => block.placement);
      const hiddenCount = drawnBlocks.reduce((total, block) => total + block.hiddenCount, 0);

      expect(drawnBlocks.length + hiddenCount).toBe(events.length);
    });
  });

  test('makes touch targets of at least the minimum height', () => {
    checkRandomMondays((events) => {
      for (const { startMinute, endMinute } of layOutMonday(events).groups) {
        expect(endMinute - startMinute).toBeGreaterThanOrEqual(MIN_GROUP_MINUTES);
      }
    });
  });

  test('makes touch targets that do not overlap', () => {
    checkRandomMondays((events) => {
      let previousEndMinute = 0;
      for (const { startMinute, endMinute } of layOutMonday(events).groups) {
        expect(startMinute).toBeGreaterThanOrEqual(previousEndMinute);
        previousEndMinute = endMinute;
      }
    });
  });

  test.each([
    [['09:00-10:00', '10:00-11:00'], 2],
    [['09:00-09:30', '10:00-10:30'], 2],
    [['09:00-09:30', '09:30-10:00'], 1],
  ])('gives the blocks of %j %i touch targets', (times, expectedCount) => {
    expect(layOutMonday(buildMondayEvents(...times)).groups).toHaveLength(expectedCount);
  });

  test('lists only the events that lie wholly above the visible hours', () => {
    const { groups } = layOutMonday(buildMondayEvents('06:00-07:00', '07:30-08:30', '09:00-10:00'));

    expect(listBlocksInRange(groups, { startMinute: 0, endMinute: 480 })).toHaveLength(1);
  });

  test('counts the all-day items below the third row', () => {
    const events = ['A', 'B', 'C', 'D', 'E'].map((title) => buildAllDayEvent(title, '2027-01-11'));

    expect(layOutMonday(events).hiddenAllDayCount).toBe(2);
  });
});

describe('buildAgenda', () => {
  const year = { firstDay: MONDAY, lastDay: MONDAY + 364 };

  test('keeps an empty first day and skips other empty days', () => {
    const events = [buildAllDayEvent('Trip', '2027-11-20')];

    const { rows } = buildAgenda(buildContent({ events }), year, 40);

    expect(rows.map((row) => [row.type, formatIsoDate(row.day)])).toEqual([
      ['header', '2027-01-11'],
      ['emptyDay', '2027-01-11'],
      ['header', '2027-11-20'],
      ['item', '2027-11-20'],
    ]);
  });

  test('stops expanding once it has enough rows', () => {
    const events = [buildAllDayEvent('Walk', '2027-01-01', '2027-01-01', { repeat: 'daily' })];

    const agenda = buildAgenda(buildContent({ events }), year, 10);

    expect(agenda.isComplete).toBe(false);
    expect(agenda.rows).toHaveLength(16);
  });
});
