import { formats } from '../../../../test/formats';
import { buildPreviewRows } from '../buildPreviewRows';
import { buildSeries, PARSE_OPTIONS, parseEvents } from './parseEvents';

const WEEKLY = buildSeries('FREQ=WEEKLY');
const SECOND_TUESDAYS = buildSeries('FREQ=MONTHLY;BYDAY=2TU');

test.each([
  ['skipped', 'It repeats too many times', buildSeries('FREQ=MINUTELY')],
  ['expanded', 'Each date is added for the next two years', SECOND_TUESDAYS],
  [
    'expanded',
    'Only the past year and the next two are added',
    buildSeries('FREQ=DAILY;BYHOUR=9,17', '20200101'),
  ],
  [
    'shortened',
    'Long text is cut short and ends with “…”',
    [...WEEKLY, `LOCATION:${'a'.repeat(201)}`],
  ],
  ['private', 'Stays personal: only you will see it', [...WEEKLY, 'CLASS:PRIVATE']],
])('lists an event that is %s with "%s"', (section, detail, lines) => {
  const calendar = parseEvents(lines);

  const rows = buildPreviewRows(calendar, calendar.events, PARSE_OPTIONS.now, formats);

  expect(rows).toContainEqual(expect.objectContaining({ section, title: 'Club', detail }));
});

test('omits a series that is already imported', () => {
  expect(buildPreviewRows(parseEvents(SECOND_TUESDAYS), [], PARSE_OPTIONS.now, formats)).toEqual(
    [],
  );
});
