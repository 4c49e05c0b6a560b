import { formats, LOCALE_SETTINGS } from '../../../../test/formats';
import { buildEvent } from '../../../../test/records';
import { describeOccurrence } from '../describeOccurrence';

test.each([
  [false, '2027-01-07T14:00', '2027-01-07T16:00', 'Thursday 14 January', '14:00 – 16:00'],
  [false, '2027-01-07T14:00', '2027-01-07T14:00', 'Thursday 14 January', '14:00'],
  [false, '2027-01-07T21:00', '2027-01-08T00:00', 'Thursday 14 January', '21:00 – 0:00'],
  [true, '2027-01-07T00:00', '2027-01-09T00:00', 'Thu 14 Jan – Sat 16 Jan', 'All day'],
])('describes the second week of allDay %s from %s to %s', (allDay, start, end, dates, times) => {
  const event = buildEvent({
    allDay,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    timeZone: LOCALE_SETTINGS.timeZone,
    repeat: 'weekly',
  });
  const occurrenceStart = new Date(start.replace('01-07', '01-14'));

  expect(describeOccurrence(event, occurrenceStart, occurrenceStart, formats)).toEqual({
    dates,
    times,
  });
});
