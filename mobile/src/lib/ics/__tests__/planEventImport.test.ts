import { buildEvent, createId } from '../../../../test/records';
import { planEventImport } from '../planEventImport';
import { parseEvents } from './parseEvents';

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

test('does not change a shared series in a personal import', () => {
  const sharedSeries = buildEvent({ ...series, visibility: 'shared' });

  const { seriesEdits } = planImport(parseEvents(SERIES, MOVED_OCCURRENCE).events, [sharedSeries]);

  expect(seriesEdits).toEqual([]);
});
