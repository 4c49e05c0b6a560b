import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildLargeCalendar } from '../../../../test/calendarFiles';
import { parseCalendarFile, parseCalendarFileAsync } from '../parseCalendarFile';
import { PARSE_OPTIONS, parseEvents } from './parseEvents';

const START = 'DTSTART:20270111T080000Z';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
const parseText = (text) => parseCalendarFile(text, PARSE_OPTIONS);

describe('exports', () => {
  test('reads a Google export', () => {
    expect(parseText(readFixture('google.ics'))).toMatchObject({
      name: 'Home, school and clubs',
      skipped: [],
      events: [
        {
          title: 'Swimming',
          location: 'Müllerstraße 5, Berlin',
          note: '',
          start: '2027-01-05T16:00:00.000Z',
          timeZone: 'Europe/Berlin',
          repeat: 'weekly',
          repeatUntil: '2027-06-29',
          excludedDates: ['2027-01-19', '2027-02-16'],
          reminderOffsets: [30],
        },
        { title: 'Swimming (late session)', start: '2027-01-19T17:00:00.000Z', repeat: 'none' },
        {
          title: 'Dentist',
          end: '2027-01-11T08:45:00.000Z',
          note: 'Bring the insurance card.\nAsk about the brace, and book the next appointment.',
        },
        { title: 'Winter holidays', allDay: true, end: '2027-02-04T23:00:00.000Z' },
      ],
    });
  });

  test('reads an Apple export', () => {
    expect(parseText(readFixture('apple.ics')).events).toMatchObject([
      {
        title: 'Parents’ evening',
        location: 'Hillside Primary, 2 Mill Road',
        start: '2027-01-14T16:30:00.000Z',
      },
      { title: 'Wedding anniversary', allDay: true, repeat: 'yearly', reminderOffsets: [1440] },
    ]);
  });

  test('reads an Outlook export', () => {
    expect(parseText(readFixture('outlook.ics')).events).toMatchObject([
      { title: 'Car service', start: '2027-07-05T07:00:00.000Z', timeZone: 'Europe/Berlin' },
      {
        title: 'Call with Aunt Jo',
        start: '2027-03-16T16:00:00.000Z',
        timeZone: 'America/New_York',
      },
      {
        title: 'Summer fair',
        allDay: true,
        start: '2027-06-11T22:00:00.000Z',
        end: '2027-06-11T22:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['blank lines', (text) => `\n${text.replaceAll('\n', '\n\n')}`],
    ['lines folded every 20 characters', (text) => text.replace(/.{20}(?=.)/g, '$&\n ')],
    ['lower-case names', (text) => text.replace(/^[A-Z-]+/gm, (name) => name.toLowerCase())],
    ['no final line break', (text) => text.trimEnd()],
  ])('gives the same result with %s', (_, rewriteFile) => {
    const text = readFixture('google.ics');

    expect(parseText(rewriteFile(text))).toEqual(parseText(text));
  });

  test.each([
    ['notCalendar', ''],
    ['notCalendar', '<!doctype html><title>Sign in</title>'],
    ['notCalendar', 'BEGIN:VCARD\nFN:Priya\nEND:VCARD'],
    ['zipArchive', 'PK\u0003\u0004'],
    ['truncated', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Den'],
  ])('reports %s for %j', (code, text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
  });

  test('refuses more than 20 MB, counted in bytes', () => {
    const text = 'é'.repeat(10 * 1024 * 1024 + 1);

    expect(() => parseText(text)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
  });
});

describe('a large file', () => {
  const text = buildLargeCalendar(1000);

  afterEach(() => jest.restoreAllMocks());

  test('gives the same result with lines folded every 3 characters', () => {
    const foldedText = text.replace(/^(?!.*VCALENDAR).+/gm, (line) =>
      line.replace(/.{3}(?=.)/g, '$&\r\n '),
    );

    expect(parseText(foldedText)).toEqual(parseText(text));
  });

  test('gives the same result when parsed asynchronously', async () => {
    expect(await parseCalendarFileAsync(text, PARSE_OPTIONS)).toEqual(parseText(text));
  });

  test('lets a timer run during an asynchronous parse', async () => {
    let elapsedTime = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (elapsedTime += 0.1));
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await parseCalendarFileAsync(text, PARSE_OPTIONS);

    expect(onTimeout).toHaveBeenCalled();
  });
});

describe('times', () => {
  test.each(['America/New_york', 'america/new_york'])(
    'corrects the spelling of TZID=%s',
    (zoneId) => {
      const { events } = parseEvents([`DTSTART;TZID=${zoneId}:20270111T090000`]);

      expect(events).toMatchObject([{ timeZone: 'America/New_York' }]);
    },
  );

  test.each([
    [
      'a floating time',
      ['DTSTART:20270705T090000', 'DTEND:20270705T100000'],
      '2027-07-05T07:00',
      '2027-07-05T08:00',
    ],
    [
      'a Windows zone',
      ['DTSTART;TZID=GMT Standard Time:20270705T090000', 'DURATION:PT1H'],
      '2027-07-05T08:00',
      '2027-07-05T09:00',
    ],
    [
      'a vendor’s zone path',
      ['DTSTART;TZID=/vendor.example/2005/America/New_York:20270111T090000'],
      '2027-01-11T14:00',
      '2027-01-11T14:00',
    ],
    [
      'an end in another zone',
      ['DTSTART;TZID=Europe/London:20270111T090000', 'DTEND;TZID=America/New_York:20270111T120000'],
      '2027-01-11T09:00',
      '2027-01-11T17:00',
    ],
    ['a missing DTEND', [START], '2027-01-11T08:00', '2027-01-11T08:00'],
    [
      'properties without a value',
      [START, 'DTEND:', 'RRULE:', 'EXDATE;VALUE=DATE:', 'RECURRENCE-ID: '],
      '2027-01-11T08:00',
      '2027-01-11T08:00',
    ],
    ['DURATION', [START, 'DURATION:PT1H30M'], '2027-01-11T08:00', '2027-01-11T09:30'],
    [
      'a day of DURATION across DST',
      ['DTSTART:20270327T120000', 'DURATION:P1D'],
      '2027-03-27T11:00',
      '2027-03-28T10:00',
    ],
  ])('reads %s', (_, lines, start, end) => {
    expect(parseEvents(lines).events).toMatchObject([
      { allDay: false, start: `${start}:00.000Z`, end: `${end}:00.000Z` },
    ]);
  });

  test.each([
    [
      'an exclusive end',
      ['DTSTART;VALUE=DATE:20270612', 'DTEND;VALUE=DATE:20270615'],
      '2027-06-13',
    ],
    ['no end', ['DTSTART;VALUE=DATE:20270612'], '2027-06-11'],
    [
      'an end equal to the start',
      ['DTSTART;VALUE=DATE:20270612', 'DTEND;VALUE=DATE:20270612'],
      '2027-06-11',
    ],
    ['DURATION', ['DTSTART;VALUE=DATE:20270612', 'DURATION:P1W'], '2027-06-17'],
    ['no VALUE parameter', ['DTSTART:20270612', 'DTEND:20270613'], '2027-06-11'],
  ])('stores the local midnights of an all-day event with %s', (_, lines, utcEndDate) => {
    expect(parseEvents(lines).events).toMatchObject([
      {
        allDay: true,
        timeZone: 'Europe/Berlin',
        start: '2027-06-11T22:00:00.000Z',
        end: `${utcEndDate}T22:00:00.000Z`,
      },
    ]);
  });
});

describe('text', () => {
  test.each([
    ['title', 'SUMMARY', 80],
    ['location', 'LOCATION', 200],
    ['note', 'DESCRIPTION', 1000],
  ])('shortens a long %s by code points, with an ellipsis', (field, property, maxLength) => {
    const { events } = parseEvents([START, `${property}:${'🎂'.repeat(maxLength + 1)}`]);

    expect(events[0][field]).toBe(`${'🎂'.repeat(maxLength - 1)}…`);
  });

  test('lists a shortened event', () => {
    const calendar = parseEvents([START, 'SUMMARY:Trip', `DESCRIPTION:${'a'.repeat(1001)}`]);

    expect(calendar.shortenedTitles).toEqual(['Trip']);
  });

  test.each([
    ['SUMMARY:', 'Untitled event'],
    ['SUMMARY:Sports\u0000 day\\n(Year 3)', 'Sports day (Year 3)'],
    ['SUMMARY:<b>Fish & chips</b>', '<b>Fish & chips</b>'],
  ])('reads %j as the title %j', (line, expectedTitle) => {
    expect(parseEvents([START, line]).events[0].title).toBe(expectedTitle);
  });
});

describe('identity', () => {
  test('gives an event without a UID the same sourceRef each time', () => {
    const [first] = parseEvents([START, 'SUMMARY:Trip']).events;
    const [, second] = parseEvents([START, 'SUMMARY:Play'], [START, 'SUMMARY:Trip']).events;

    expect(second.sourceRef).toBe(first.sourceRef);
  });

  test.each([
    ['the latest revision', ['SUMMARY:Old', 'SEQUENCE:1'], ['SUMMARY:New', 'SEQUENCE:2'], ['New']],
    ['one of two copies', ['SUMMARY:Trip'], ['SUMMARY:Trip'], ['Trip']],
    ['both of two different events', ['SUMMARY:Trip'], ['SUMMARY:Play'], ['Trip', 'Play']],
  ])('keeps %s with one UID', (_, firstLines, secondLines, expectedTitles) => {
    const { events } = parseEvents(
      ['UID:1', START, ...firstLines],
      ['UID:1', START, ...secondLines],
    );

    expect(events.map(({ title }) => title)).toEqual(expectedTitles);
  });

  describe('different events with one UID', () => {
    const TRIP = ['UID:1', 'SUMMARY:Trip', 'SEQUENCE:0', 'DTSTART:20270125T170000'];
    const PLAY = ['UID:1', 'SUMMARY:Play', 'SEQUENCE:1', 'DTSTART:20270126T170000'];
    const FAIR = ['UID:1', 'SUMMARY:Fair', 'SEQUENCE:0', 'DTSTART:20270127T170000'];

    test('are all kept if two have the same SEQUENCE', () => {
      const { events } = parseEvents(TRIP, PLAY, FAIR);

      expect(events.map(({ title }) => title).sort()).toEqual(['Fair', 'Play', 'Trip']);
    });

    test('leave the UID as the sourceRef of the one with the highest SEQUENCE', () => {
      const { events } = parseEvents(TRIP, PLAY, FAIR);

      expect(events.filter(({ sourceRef }) => sourceRef === '1')).toMatchObject([
        { title: 'Play' },
      ]);
    });

    test('are listed as superseded if they can be earlier revisions', () => {
      expect(parseEvents(TRIP, PLAY).skipped).toEqual([{ title: 'Trip', reason: 'superseded' }]);
    });
  });
});

describe('skipped events', () => {
  test.each([
    ['cancelled', [START, 'STATUS:CANCELLED']],
    ['invalidDate', []],
    ['invalidDate', ['DTSTART:20270230T090000']],
    ['invalidDate', ['DTSTART:next Tuesday']],
    ['invalidDate', ['UID:1', 'DTSTART:20271301']],
    ['dateOutOfRange', ['DTSTART;VALUE=DATE:16040314']],
    ['endBeforeStart', [START, 'DTEND:20270110T080000Z']],
    ['unknownTimeZone', ['DTSTART;TZID=School time:20270111T090000']],
    ['unsupportedRule', [START, 'RECURRENCE-ID;RANGE=THISANDPRIOR:20270111T080000Z']],
    ['malformed', [START, 'RRULE:FREQ=SOMETIMES']],
  ])('lists the reason %s for %j and keeps the other events', (reason, lines) => {
    const calendar = parseEvents(['SUMMARY:Trip', ...lines], ['UID:1', 'SUMMARY:Play', START]);

    expect(calendar).toMatchObject({
      events: [{ title: 'Play' }],
      skipped: [{ title: 'Trip', reason }],
    });
  });

  test('lists a to-do', () => {
    const { skipped } = parseText(
      'BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Pay\nEND:VTODO\nEND:VCALENDAR',
    );

    expect(skipped).toEqual([{ title: 'Pay', reason: 'notEvent' }]);
  });
});
