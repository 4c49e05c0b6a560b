import { buildCalendarFeed } from '../../../../test/records';
import { buildFeedEvent } from '../feedEvent';
import { parseEvents } from './parseEvents';

const INTERVIEW = [
  'SUMMARY:Interview',
  'LOCATION:Town hall',
  'DESCRIPTION:Room 4',
  'DTSTART:20270120T090000Z',
];

test.each([
  ['PUBLIC', { title: 'Interview', location: 'Town hall', note: 'Room 4' }],
  ['PRIVATE', { title: 'Private event', location: '', note: '' }],
])('shows an event with CLASS:%s as %j', (value, expectedText) => {
  const [event] = parseEvents([...INTERVIEW, `CLASS:${value}`]).events;

  expect(buildFeedEvent(buildCalendarFeed(), event)).toMatchObject({
    ...expectedText,
    start: '2027-01-20T09:00:00.000Z',
  });
});
