import { buildEvent, createId } from '../../../../test/records';
import { planEventImport } from '../planEventImport';
import { buildSeries, parseEvents } from './parseEvents';

const SERIES = ['UID:1', 'SUMMARY:Club', 'DTSTART:20270112T160000Z', 'RRULE:FREQ=WEEKLY'];
const MOVED_OCCURRENCE = ['UID:1', 'RECURRENCE-ID:20270119T160000Z', 'DTSTART:20270120T160000Z'];
const [series] = parseEvents(SERIES).events;

const planImport = (events, existingEvents) =>
  planEventImport(events, existingEvents, { visibility: 'personal', createId });

test('gives the events the chosen visibility', () => {
  expect(planImport([series], []).creates).toMatchObject([
    { title: 'Club', visibility: 'personal' },
  ]);
});

test('links a moved occurrence to its series', () => {
  const { creates } = planImport(parseEvents(MOVED_OCCURRENCE, SERIES).events, []);

  expect(creates.map(({ seriesId }) => seriesId)).toEqual([null, creates[0].id]);
});

test.each([
  ['was imported and then renamed', { title: 'Chess club' }],
  ['came from another source', { sourceRef: 'other' }],
])('omits an event that %s', (_, changes) => {
  expect(planImport([series], [buildEvent({ ...series, ...changes })])).toEqual({
    creates: [],
    seriesEdits: [],
  });
});

test('removes a newly moved occurrence from the series of an earlier import', () => {
  const existingSeries = buildEvent({ ...series, visibility: 'personal' });

  const { seriesEdits } = planImport(parseEvents(SERIES, MOVED_OCCURRENCE).events, [
    existingSeries,
  ]);

  expect(seriesEdits).toMatchObject([
    { id: existingSeries.id, fields: { excludedDates: ['2027-01-19'] } },
  ]);
});

test.each(['RECURRENCE-ID:20270209T160000Z', 'RECURRENCE-ID;TZID=Europe/Berlin:20270209T000000'])(
  'does not add an imported occurrence of an expanded rule again for %s',
  (recurrenceId) => {
    const expandedSeries = buildSeries('FREQ=MONTHLY;BYDAY=2TU');
    const existingEvents = parseEvents(expandedSeries).events.map((event) => buildEvent(event));

    const { events } = parseEvents(expandedSeries, [
      'UID:1',
      recurrenceId,
      'DTSTART:20270209T180000Z',
    ]);

    expect(planImport(events, existingEvents).creates).toEqual([]);
  },
);

test('omits a moved occurrence that is stored under its RECURRENCE-ID in UTC', () => {
  const [, movedOccurrence] = parseEvents(buildSeries('FREQ=WEEKLY'), MOVED_OCCURRENCE).events;
  const existingEvent = buildEvent({ sourceRef: '1#2027-01-19T16:00:00' });

  expect(planImport([movedOccurrence], [existingEvent]).creates).toEqual([]);
});

test('omits the expanded occurrences of a series that is stored as a repeating event', () => {
  const { events } = parseEvents(buildSeries('FREQ=YEARLY;INTERVAL=2', '20240229'));
  const existingSeries = buildEvent({ sourceRef: '1', repeat: 'yearly', repeatInterval: 2 });

  expect(planImport(events, [existingSeries]).creates).toEqual([]);
});

describe('a split series', () => {
  const LATER_START = 'DTSTART:20270119T170000Z';
  const RANGE = ['UID:1', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270119T160000Z', LATER_START];
  const ENDED_SERIES = [...SERIES.slice(0, -1), 'RRULE:FREQ=WEEKLY;UNTIL=20270118'];
  const existingSeries = buildEvent({ ...series, visibility: 'personal' });

  test('links a moved occurrence to the part that it belongs to', () => {
    const { creates } = planImport(parseEvents(SERIES, RANGE, MOVED_OCCURRENCE).events, []);

    expect(creates.map(({ seriesId }) => seriesId)).toEqual([null, creates[0].id, creates[1].id]);
  });

  test.each([
    ['THISANDFUTURE', [SERIES, [...RANGE, 'SUMMARY:Late club']]],
    ['an expanded rule', [SERIES, [...RANGE, 'RRULE:FREQ=MONTHLY;BYDAY=3TU']]],
    ['a new UID', [ENDED_SERIES, ['UID:2', 'SUMMARY:Club', LATER_START, 'RRULE:FREQ=WEEKLY']]],
  ])('ends the series of an earlier import where %s continues it', (_, components) => {
    const { seriesEdits } = planImport(parseEvents(...components).events, [existingSeries]);

    expect(seriesEdits).toMatchObject([
      { id: existingSeries.id, fields: { repeatUntil: '2027-01-18' } },
    ]);
  });

  test('keeps a later end if nothing continues the series', () => {
    expect(planImport(parseEvents(ENDED_SERIES).events, [existingSeries]).seriesEdits).toEqual([]);
  });

  test.each([
    ['a series that overlaps it', ['UID:2', 'DTSTART:20270114T090000Z', 'RRULE:FREQ=WEEKLY']],
    [
      'a series that starts weeks later',
      ['UID:2', 'DTSTART:20270202T160000Z', 'RRULE:FREQ=WEEKLY'],
    ],
    ['a single event', ['UID:2', LATER_START]],
    ['its postponed last occurrence', ['UID:1', 'RECURRENCE-ID:20270112T160000Z', LATER_START]],
  ])('keeps a later end if the new event with its title is %s', (_, lines) => {
    const { events } = parseEvents(ENDED_SERIES, ['SUMMARY:Club', ...lines]);

    expect(planImport(events, [existingSeries]).seriesEdits).not.toContainEqual(
      expect.objectContaining({ fields: expect.objectContaining({ repeatUntil: '2027-01-18' }) }),
    );
  });

  test.each(['a@google.com', 'a_R20270112T160000@google.com'])(
    'ends the series %s where Google continues it with another title',
    (uid) => {
      const { events } = parseEvents(
        [`UID:${uid}`, ...ENDED_SERIES.slice(1)],
        ['UID:a_R20270119T160000@google.com', 'SUMMARY:Chess', LATER_START, 'RRULE:FREQ=WEEKLY'],
      );

      const { seriesEdits } = planImport(events, [{ ...existingSeries, sourceRef: uid }]);

      expect(seriesEdits).toMatchObject([{ fields: { repeatUntil: '2027-01-18' } }]);
    },
  );

  test('adds no second series if the range begins at the first occurrence', () => {
    const range = ['UID:1', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270112T160000Z', LATER_START];

    expect(planImport(parseEvents(SERIES, range).events, [existingSeries]).creates).toEqual([]);
  });
});

test('does not change a shared series in a personal import', () => {
  const sharedSeries = buildEvent({ ...series, visibility: 'shared' });

  const { seriesEdits } = planImport(parseEvents(SERIES, MOVED_OCCURRENCE).events, [sharedSeries]);

  expect(seriesEdits).toEqual([]);
});

describe('a shared import', () => {
  const PRIVATE_SERIES = [...SERIES, 'CLASS:PRIVATE'];
  const planSharedImport = (components, existingEvents = []) =>
    planEventImport(parseEvents(...components).events, existingEvents, {
      visibility: 'shared',
      createId,
    });
  const listVisibilities = (...components) =>
    planSharedImport(components).creates.map(({ visibility }) => visibility);

  test.each([
    ['PUBLIC', 'shared'],
    ['PRIVATE', 'personal'],
    ['confidential', 'personal'],
    ['X-UNKNOWN', 'personal'],
  ])('makes an event with CLASS:%s %s', (value, expected) => {
    expect(listVisibilities([...SERIES, `CLASS:${value}`])).toEqual([expected]);
  });

  test('keeps an unmarked occurrence of a private series personal', () => {
    expect(listVisibilities(PRIVATE_SERIES, MOVED_OCCURRENCE)).toEqual(['personal', 'personal']);
  });

  test('keeps a private occurrence of a public series personal', () => {
    expect(listVisibilities(SERIES, [...MOVED_OCCURRENCE, 'CLASS:PRIVATE'])).toEqual([
      'shared',
      'personal',
    ]);
  });

  test('removes a newly moved occurrence from the private series of an earlier import', () => {
    const existingSeries = buildEvent({ ...series, visibility: 'personal' });

    const { seriesEdits } = planSharedImport([PRIVATE_SERIES, MOVED_OCCURRENCE], [existingSeries]);

    expect(seriesEdits).toMatchObject([{ id: existingSeries.id }]);
  });
});
