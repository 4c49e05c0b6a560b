import fc from 'fast-check';

import { buildEvent } from '../../../../test/records';
import { getLocalDate, parseIsoDate } from '../../calendar/epochDays';
import { getAllDayRange } from '../../calendar/expandOccurrences';
import { listEditScopes } from '../editScopes';
import type { EditScope } from '../editScopes';
import { createOccurrenceDraft } from '../eventDraft';
import type { EventDraft } from '../eventDraft';
import { NO_REPEAT } from '../repeatRule';
import {
  applyEdit,
  BERLIN,
  buildSeries,
  buildTimes,
  listDates,
  listOccurrences,
  planDeletion,
  planUpdate,
} from './seriesEdits';

const weekly = buildSeries('2027-01-04');
const withException = buildSeries('2027-01-04', { excludedDates: ['2027-01-25'] });
const exception = buildSeries('2027-01-26', {
  id: 'exception',
  repeat: 'none',
  seriesId: 'series',
});
const twiceWeekly = buildSeries('2027-01-05', { repeatWeekdays: [2, 4] });

describe('editing this event', () => {
  test('moves only the opened occurrence', () => {
    const edits = planUpdate(weekly, '2027-01-18', 'single', {
      times: buildTimes('2027-01-18', 17),
    });

    expect(listOccurrences([weekly], edits)).toEqual([
      '01-04 16h Piano',
      '01-11 16h Piano',
      '01-18 17h Piano',
      '01-25 16h Piano',
    ]);
  });

  test.each(['single', 'following'] as const)(
    'creates first, with the inherited owner, for scope %s',
    (scope) => {
      const edits = planUpdate(weekly, '2027-01-18', scope, { title: 'Violin' });

      expect(edits.slice(0, 2)).toMatchObject([
        { action: 'create', fields: { seriesId: 'series', ownerId: undefined } },
        { action: 'update', id: 'series', dependsOnId: edits[0].id },
      ]);
    },
  );

  test('creates the same record for any edit of one shared occurrence', () => {
    const [firstCreate] = planUpdate(weekly, '2027-01-18', 'single', { title: 'Violin' });
    const [secondCreate] = planUpdate(weekly, '2027-01-18', 'single', { title: 'Cello' });

    expect(firstCreate).toEqual(secondCreate);
  });

  test('gives each occurrence its own id', () => {
    const [firstCreate] = planUpdate(weekly, '2027-01-18', 'single', { title: 'Violin' });
    const [secondCreate] = planUpdate(weekly, '2027-01-25', 'single', { title: 'Violin' });

    expect(firstCreate.id).not.toBe(secondCreate.id);
  });

  test('never writes a personal edit to the record that other members create', () => {
    const changes = { visibility: 'personal' as const, note: 'Secret' };

    const edits = planUpdate(weekly, '2027-01-18', 'single', changes);

    expect(edits).toMatchObject([
      { action: 'create', id: 'new', fields: changes },
      { id: 'series' },
    ]);
  });
});

describe('editing this and following events', () => {
  test('leaves the earlier occurrences unchanged', () => {
    const edits = planUpdate(weekly, '2027-01-18', 'following', {
      times: buildTimes('2027-01-19', 17),
    });

    expect(listOccurrences([weekly], edits)).toEqual([
      '01-04 16h Piano',
      '01-11 16h Piano',
      '01-19 17h Piano',
      '01-26 17h Piano',
    ]);
  });

  test('renames a later occurrence that was edited alone, without duplicating it', () => {
    const events = [withException, exception];

    const edits = planUpdate(withException, '2027-01-18', 'following', { title: 'Violin' }, events);

    expect(listOccurrences(events, edits).slice(2)).toEqual([
      '01-18 16h Violin',
      '01-26 16h Violin',
    ]);
  });

  test('updates the series itself from its first occurrence', () => {
    const edits = planUpdate(weekly, '2027-01-04', 'following', { title: 'Violin' });

    expect(edits).toEqual([
      { action: 'update', recordType: 'events', id: 'series', fields: { title: 'Violin' } },
    ]);
  });

  test('keeps the 31st when a monthly series is split on 28 February', () => {
    const monthly = buildSeries('2027-01-31', { repeat: 'monthly' });

    const edits = planUpdate(monthly, '2027-02-28', 'following', { title: 'Violin' });

    expect(listDates([monthly], edits, '2027-04-30')).toEqual(['01-31', '02-28', '03-31', '04-30']);
  });

  test('does not duplicate a weekday that the opened occurrence moves back across', () => {
    const edits = planUpdate(twiceWeekly, '2027-01-14', 'following', {
      times: buildTimes('2027-01-11', 16),
    });

    expect(listDates([twiceWeekly], edits, '2027-01-21')).toEqual([
      '01-05',
      '01-07',
      '01-11',
      '01-12',
      '01-18',
      '01-19',
    ]);
  });
});

describe('this and following, with a linked part that began earlier', () => {
  const fridays = buildSeries('2027-01-08', { id: 'fridays', seriesId: 'series' });
  const events = [weekly, fridays];

  test('renames the later occurrences of that part', () => {
    const edits = planUpdate(weekly, '2027-01-18', 'following', { title: 'Violin' }, events);

    expect(listOccurrences(events, edits, '2027-01-22').slice(3)).toEqual([
      '01-15 16h Piano',
      '01-18 16h Violin',
      '01-22 16h Violin',
    ]);
  });

  test('keeps a cancelled date of that part cancelled', () => {
    const parts = [weekly, { ...fridays, excludedDates: ['2027-01-22'] }];

    const edits = planUpdate(weekly, '2027-01-18', 'following', { title: 'Violin' }, parts);

    expect(listDates(parts, edits)).toEqual(listDates(parts, []));
  });

  test('does not split that part for a change that it does not take', () => {
    const changes = { times: buildTimes('2027-01-18', 17) };

    const edits = planUpdate(weekly, '2027-01-18', 'following', changes, events);

    expect(edits.map(({ id }) => id)).toEqual(['new', 'series']);
  });

  test.each([
    ['2027-01-11', weekly, ['01-04', '01-08']],
    ['2027-01-15', fridays, ['01-04', '01-08', '01-11']],
  ])('deleting from %s ends both parts', (date, event, expected) => {
    expect(listDates(events, planDeletion(event, date, 'following', events))).toEqual(expected);
  });
});

describe('editing all events', () => {
  test('keeps the earlier occurrences when renamed from a later one', () => {
    const edits = planUpdate(weekly, '2027-01-18', 'all', { title: 'Violin' });

    expect(listOccurrences([weekly], edits, '2027-01-18')).toEqual([
      '01-04 16h Violin',
      '01-11 16h Violin',
      '01-18 16h Violin',
    ]);
  });

  test('applies a time chosen in summer to the winter occurrences', () => {
    const edits = planUpdate(weekly, '2027-06-07', 'all', { times: buildTimes('2027-06-07', 17) });

    expect(listOccurrences([weekly], edits, '2027-01-04')).toEqual(['01-04 17h Piano']);
  });

  test('keeps a cancelled week cancelled on the new weekday', () => {
    const edits = planUpdate(withException, '2027-01-18', 'all', {
      times: buildTimes('2027-01-20', 16),
    });

    expect(listDates([withException], edits)).toEqual(['01-06', '01-13', '01-20']);
  });

  test('moves only the opened weekday of several', () => {
    const edits = planUpdate(twiceWeekly, '2027-01-14', 'all', {
      times: buildTimes('2027-01-15', 16),
    });

    expect(listDates([twiceWeekly], edits, '2027-01-17')).toEqual([
      '01-05',
      '01-08',
      '01-12',
      '01-15',
    ]);
  });

  test('moves a monthly series to the chosen day of the month', () => {
    const monthly = buildSeries('2027-02-15', { repeat: 'monthly' });

    const edits = planUpdate(monthly, '2027-03-15', 'all', { times: buildTimes('2027-03-31', 16) });

    expect(listDates([monthly], edits, '2027-04-30')).toEqual(['02-28', '03-31', '04-30']);
  });

  test('keeps the opened occurrence when the repeat is removed', () => {
    const edits = planUpdate(weekly, '2027-01-18', 'all', { rule: NO_REPEAT });

    expect(listDates([weekly], edits)).toEqual(['01-18']);
  });

  test('does not copy the note of a personal series to its shared occurrence', () => {
    const personal = { ...withException, visibility: 'personal' as const };

    const edits = planUpdate(personal, '2027-01-18', 'all', { note: 'Secret' }, [
      personal,
      exception,
    ]);

    expect(edits.map(({ id }) => id)).toEqual(['series']);
  });

  test('sends repeatUntil without the times and the rule', () => {
    const edits = planUpdate(weekly, '2027-01-18', 'all', { repeatUntil: '2027-03-01' });

    expect(edits).toEqual([expect.objectContaining({ fields: { repeatUntil: '2027-03-01' } })]);
  });
});

test('moves no occurrence on a rename, for any rule, occurrence and scope', () => {
  const ruleArbitrary = fc.record({
    repeat: fc.constantFrom('daily' as const, 'weekly' as const, 'monthly' as const),
    repeatInterval: fc.integer({ min: 1, max: 3 }),
    repeatWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  });
  const dateArbitrary = fc.integer({ min: 20, max: 31 }).map((day) => `2027-01-${day}`);
  const scopeArbitrary = fc.constantFrom<EditScope>('single', 'following', 'all');

  fc.assert(
    fc.property(
      ruleArbitrary,
      dateArbitrary,
      scopeArbitrary,
      fc.nat(),
      (rule, date, scope, index) => {
        const series = buildSeries(date, rule);
        const dates = listDates([series], [], '2027-08-31');

        const edits = planUpdate(series, `2027-${dates[index % dates.length]}`, scope, {
          title: 'Violin',
        });

        expect(listDates([series], edits, '2027-08-31')).toEqual(dates);
      },
    ),
    { seed: 20270104, numRuns: 100 },
  );
});

describe('editing an event that does not repeat', () => {
  const allDayEvent = buildEvent({
    allDay: true,
    start: '2027-06-11T22:00:00.000Z',
    end: '2027-06-11T22:00:00.000Z',
    timeZone: BERLIN,
  });
  const june12 = parseIsoDate('2027-06-12');

  test('sends only the changed fields, trimmed', () => {
    const edits = planUpdate(allDayEvent, '2027-06-12', 'single', { location: ' Park ' });

    expect(edits).toEqual([expect.objectContaining({ fields: { location: 'Park' } })]);
  });

  test('removes the participants of an event that becomes personal', () => {
    const event = buildEvent({ visibility: 'shared', participantIds: ['tom'] });

    const edits = planUpdate(event, '2027-06-12', 'single', { visibility: 'personal' });

    expect(edits.reduce(applyEdit, [event])).toMatchObject([
      { visibility: 'personal', participantIds: [] },
    ]);
  });

  test('makes an event personal in a separate edit, which a conflict on its title cannot refuse', () => {
    const changes = { visibility: 'personal' as const, title: 'Interview' };

    const edits = planUpdate(buildEvent({ visibility: 'shared' }), '2027-06-12', 'single', changes);

    expect(edits.map(({ fields }) => fields)).toEqual([
      { visibility: 'personal' },
      { title: 'Interview' },
    ]);
  });

  test('opens an all-day event on its own date in the zone of the device', () => {
    const { times } = createOccurrenceDraft(allDayEvent, june12);

    expect(times).toEqual({
      allDay: true,
      start: getLocalDate(june12, 540),
      end: getLocalDate(june12, 600),
    });
  });

  test('keeps the date of an all-day event that is opened and saved in the zone of the device', () => {
    const edits = planUpdate(
      allDayEvent,
      '2027-06-12',
      'single',
      createOccurrenceDraft(allDayEvent, june12),
    );

    expect(edits.reduce(applyEdit, [allDayEvent]).map(getAllDayRange)).toEqual([
      { firstDay: june12, lastDay: june12 },
    ]);
  });
});

describe('deleting', () => {
  test.each<[EditScope, string[]]>([
    ['single', ['01-04', '01-11', '01-26']],
    ['following', ['01-04', '01-11']],
    ['all', []],
  ])('with scope %s from 18 January leaves %j', (scope, expected) => {
    const events = [withException, exception];

    const edits = planDeletion(withException, '2027-01-18', scope, events);

    expect(listDates(events, edits)).toEqual(expected);
  });

  test('leaves the series when an occurrence that was edited alone is deleted', () => {
    const edits = planDeletion(exception, '2027-01-26', 'single', [withException, exception]);

    expect(edits).toEqual([{ action: 'delete', recordType: 'events', id: 'exception' }]);
  });
});

test.each<[Partial<EventDraft>, EditScope[]]>([
  [{ title: 'Violin' }, ['single', 'following', 'all']],
  [{ rule: NO_REPEAT }, ['following', 'all']],
  [{ repeatUntil: '2027-03-01' }, ['all']],
])('offers for the change %j the scopes %j', (changes, expected) => {
  expect(listEditScopes(weekly, changes)).toEqual(expected);
});
