import { formats } from '../../../../test/formats';
import {
  buildBirthday,
  buildEvent,
  buildGiftIdea,
  buildList,
  buildListItem,
  buildMember,
  buildTask,
  createId,
  USER_ID,
} from '../../../../test/records';
import { deriveReminders } from '../deriveReminders';

const DEVICE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const owner = buildMember({ id: USER_ID, displayName: 'Noor' });
const partner = buildMember({ displayName: 'Sam' });
const grandparent = buildMember({ displayName: 'Rosa' });
const child = buildMember({ displayName: 'Ivy', isChild: true });
const members = [owner, partner, grandparent, child];

/** Converts a time in the device's zone, such as "2027-01-11T14:30". */
const toInstant = (localTime) => new Date(localTime).toISOString();

function deriveFor(records, { userId = USER_ID, now = '2027-01-11T14:00' } = {}) {
  return deriveReminders(
    { events: [], tasks: [], lists: [], listItems: [], birthdays: [], giftIdeas: [], ...records },
    { userId, familyOwnerId: owner.id, members, formats, now: new Date(now) },
  );
}

function listFireTimes(records, options?) {
  return deriveFor(records, options).map(({ fireAt }) => new Date(fireAt).toISOString());
}

function listRecipients(records) {
  return [owner, partner, grandparent].filter(
    ({ id }) => deriveFor(records, { userId: id }).length > 0,
  );
}

function buildRemindingEvent(overrides = {}) {
  return buildEvent({
    start: toInstant('2027-01-11T14:30'),
    timeZone: DEVICE_ZONE,
    reminderOffsets: [10],
    ...overrides,
  });
}

describe('event reminders', () => {
  test('omits an offset that has already passed', () => {
    const events = [buildRemindingEvent({ reminderOffsets: [60, 10, 0] })];

    expect(listFireTimes({ events })).toEqual(
      ['2027-01-11T14:20', '2027-01-11T14:30'].map(toInstant),
    );
  });

  test('counts the offsets of an all-day event back from 09:00', () => {
    const midnight = '2027-01-13T23:00:00.000Z';
    const events = [
      buildEvent({
        allDay: true,
        start: midnight,
        end: midnight,
        timeZone: 'Europe/Berlin',
        reminderOffsets: [0, 30, 1440],
      }),
    ];

    expect(listFireTimes({ events })).toEqual(
      ['2027-01-13T09:00', '2027-01-14T08:30', '2027-01-14T09:00'].map(toInstant),
    );
  });

  test('reminds of an all-day event on the morning that it has begun', () => {
    const midnight = toInstant('2027-01-11T00:00');
    const events = [buildRemindingEvent({ allDay: true, start: midnight, end: midnight })];

    expect(listFireTimes({ events }, { now: '2027-01-11T07:00' })).toEqual([
      toInstant('2027-01-11T08:50'),
    ]);
  });

  test('reminds of each occurrence of a series except an excluded one', () => {
    const events = [
      buildRemindingEvent({
        repeat: 'weekly',
        repeatUntil: '2027-01-25',
        excludedDates: ['2027-01-18'],
      }),
    ];

    expect(listFireTimes({ events })).toEqual(
      ['2027-01-11T14:20', '2027-01-25T14:20'].map(toInstant),
    );
  });

  test('includes a four-week offset among more frequent reminders', () => {
    const dailyEvents = Array.from({ length: 70 }, () => buildRemindingEvent({ repeat: 'daily' }));
    const trip = buildRemindingEvent({
      title: 'Trip',
      start: toInstant('2027-02-08T14:05'),
      reminderOffsets: [40_320],
    });

    expect(deriveFor({ events: [...dailyEvents, trip] })[0].title).toBe('Trip');
  });

  test('states the day relative to the reminder, the location and the child', () => {
    const event = buildRemindingEvent({
      start: toInstant('2027-01-14T16:00'),
      reminderOffsets: [1440],
      location: 'Mill Road',
      participantIds: [child.id],
    });

    expect(deriveFor({ events: [event] })[0].body).toBe('Tomorrow at 16:00 · Mill Road · For Ivy');
  });

  test('links to the occurrence', () => {
    const event = buildRemindingEvent({ repeat: 'daily' });

    expect(deriveFor({ events: [event] })[1].link).toEqual({
      recordType: 'events',
      id: event.id,
      occurrenceStart: toInstant('2027-01-12T14:30'),
    });
  });

  test.each([
    ['a personal event', { visibility: 'personal' }, [owner]],
    ['a shared event without participants', {}, [owner, partner, grandparent]],
    ['an event with a participant', { participantIds: [partner.id] }, [owner, partner]],
    [
      'a child’s event',
      { ownerId: child.id, participantIds: [child.id], updatedBy: partner.id },
      [partner],
    ],
  ])('selects the recipients of %s', (_, fields, expectedRecipients) => {
    expect(listRecipients({ events: [buildRemindingEvent(fields)] })).toEqual(expectedRecipients);
  });
});

describe('task reminders', () => {
  const dueAt = toInstant('2027-01-13T18:00');

  test.each([
    ['at reminderAt', { dueAt, reminderAt: toInstant('2027-01-12T20:00') }, ['2027-01-12T20:00']],
    ['at 09:00 on the due day', { dueAt, hasDueTime: true }, ['2027-01-13T09:00']],
    [
      'on a date-only task’s own date',
      { dueAt: '2027-02-10T22:59:59.999Z', timeZone: 'Europe/Berlin', hasDueTime: false },
      ['2027-02-10T09:00'],
    ],
    ['never without a date', {}, []],
    ['never once done', { dueAt, status: 'done' }, []],
  ])('fires %s', (_, fields, expectedTimes) => {
    expect(listFireTimes({ tasks: [buildTask(fields)] })).toEqual(expectedTimes.map(toInstant));
  });

  test('states the due time', () => {
    expect(deriveFor({ tasks: [buildTask({ dueAt, hasDueTime: true })] })[0].body).toBe(
      'Due today, 18:00',
    );
  });

  test.each([
    ['the assignee', { assigneeId: partner.id }, partner],
    ['the family’s owner without an assignee', { assigneeId: null, updatedBy: partner.id }, owner],
    ['the last editor for a child', { assigneeId: child.id, updatedBy: partner.id }, partner],
    ['the owner if that editor has left', { assigneeId: child.id, updatedBy: createId() }, owner],
  ])('reminds %s', (_, fields, expectedRecipient) => {
    expect(listRecipients({ tasks: [buildTask({ dueAt, ...fields })] })).toEqual([
      expectedRecipient,
    ]);
  });
});

describe('list reminders', () => {
  const list = buildList({ reminderAt: toInstant('2027-01-11T17:00') });
  const boughtItem = buildListItem({ listId: list.id, name: 'Jam', bought: true });
  const unboughtItem = buildListItem({ listId: list.id, name: 'Milk' });

  test('names the unbought items', () => {
    expect(deriveFor({ lists: [list], listItems: [boughtItem, unboughtItem] })).toMatchObject([
      { title: 'Groceries', body: '1 item to buy: Milk' },
    ]);
  });

  test('reminds every member', () => {
    expect(listRecipients({ lists: [list], listItems: [unboughtItem] })).toEqual([
      owner,
      partner,
      grandparent,
    ]);
  });

  test('does not fire once everything is bought', () => {
    expect(deriveFor({ lists: [list], listItems: [boughtItem] })).toEqual([]);
  });
});

describe('birthday reminders', () => {
  test.each([
    [
      'across the new year',
      { month: 1, day: 2, remindDaysBefore: 5 },
      '2026-12-20T12:00',
      ['2026-12-28T09:00', '2027-01-02T09:00'],
    ],
    [
      'once for 0 days before',
      { month: 3, day: 14, remindDaysBefore: 0 },
      '2027-01-11T12:00',
      ['2027-03-14T09:00'],
    ],
    [
      'on 28 February for a leap day',
      { month: 2, day: 29, remindDaysBefore: 1 },
      '2027-01-11T12:00',
      ['2027-02-27T09:00', '2027-02-28T09:00'],
    ],
    [
      'next year once the advance day has passed',
      { month: 1, day: 12, remindDaysBefore: 3 },
      '2027-01-11T12:00',
      ['2027-01-12T09:00', '2028-01-09T09:00'],
    ],
  ])('fires %s', (_, fields, now, expectedTimes) => {
    expect(listFireTimes({ birthdays: [buildBirthday(fields)] }, { now })).toEqual(
      expectedTimes.map(toInstant),
    );
  });

  test.each([
    [['idea', 'bought', 'given'], 'Saturday 16 January · turning 70 · 1 gift idea'],
    [['idea', 'idea'], 'Saturday 16 January · turning 70 · 2 gift ideas'],
    [['bought'], 'Saturday 16 January · turning 70'],
  ])('counts the unbought gifts among %j', (statuses, expectedBody) => {
    const birthday = buildBirthday({ month: 1, day: 16, year: 1957, remindDaysBefore: 3 });
    const giftIdeas = statuses.map((status) => buildGiftIdea({ birthdayId: birthday.id, status }));

    expect(deriveFor({ birthdays: [birthday], giftIdeas })[0]).toMatchObject({
      title: 'Grandma’s birthday is in 3 days',
      body: expectedBody,
    });
  });
});

describe('the schedule', () => {
  function buildDailyTasks(count) {
    return Array.from({ length: count }, (_, index) =>
      buildTask({
        title: `Task ${index}`,
        reminderAt: new Date(2027, 0, 12 + index, 8).toISOString(),
      }),
    );
  }

  test('has the soonest 60 of 100 reminders', () => {
    const tasks = buildDailyTasks(100);

    const titles = deriveFor({ tasks: [...tasks].reverse() }).map(({ title }) => title);

    expect(titles).toEqual(tasks.slice(0, 60).map(({ title }) => title));
  });

  test.each([
    [60, 'Still to do'],
    [61, 'Still to do\nOpen Kinweek to keep your reminders coming.'],
  ])('of %i reminders ends with the body %j', (taskCount, expectedBody) => {
    expect(deriveFor({ tasks: buildDailyTasks(taskCount) }).at(-1).body).toBe(expectedBody);
  });

  test.each([
    [
      'an event’s start',
      {
        events: [
          buildRemindingEvent({
            start: '2027-01-11Tnoon',
            end: '2027-01-11Tnoon',
            repeat: 'daily',
          }),
        ],
      },
    ],
    [
      'an event’s excluded dates',
      { events: [buildRemindingEvent({ repeat: 'daily', excludedDates: null })] },
    ],
    ['an event’s offset', { events: [buildRemindingEvent({ reminderOffsets: [NaN] })] }],
    ['an event’s offset list', { events: [buildRemindingEvent({ reminderOffsets: null })] }],
    ['a task’s reminder', { tasks: [buildTask({ reminderAt: 'soon' })] }],
    ['a birthday’s month', { birthdays: [buildBirthday({ month: NaN })] }],
  ])('keeps the other reminders if %s is unusable', (_, records) => {
    const events = [...(records.events ?? []), buildRemindingEvent({ title: 'Piano' })];

    expect(deriveFor({ ...records, events })).toMatchObject([{ title: 'Piano' }]);
  });
});
