import { ACTOR, buildActivity } from '../../../../test/activityEntries';
import { formats } from '../../../../test/formats';
import { buildMember, createId, USER_ID } from '../../../../test/records';
import { buildActivityRows } from '../buildActivityRows';
import { describeChange, getActorName, getBurstLink } from '../describeActivity';
import { planChangeNotifications } from '../planChangeNotifications';

const LIST_ID = createId();
const otherMember = buildMember({ displayName: 'Rosa' });
const context = {
  userId: USER_ID,
  familyName: 'Home',
  members: [ACTOR, otherMember],
  formats,
  today: new Date(2027, 0, 9),
};

const getTimeAfterNoon = (minutes) => new Date(2027, 0, 9, 12, minutes).toISOString();

function buildPurchase(overrides = {}) {
  return buildActivity({
    action: 'bought',
    recordType: 'listItems',
    parentId: LIST_ID,
    title: 'Milk',
    ...overrides,
  });
}

describe('describeChange', () => {
  test.each([
    [
      { recordType: 'events', title: 'Dentist', startsAt: new Date(2027, 0, 11, 9).toISOString() },
      'Tom added Dentist, Mon 11 Jan at 9:00',
    ],
    [
      {
        recordType: 'events',
        title: 'Fair',
        startsAt: '2027-06-11T22:00:00.000Z',
        allDay: true,
        timeZone: 'Europe/Berlin',
      },
      'Tom added Fair, Sat 12 Jun',
    ],
    [{ action: 'completed' }, 'Tom completed “Pack lunches”'],
    [{ action: 'deleted', recordType: 'lists', title: 'DIY' }, 'Tom removed the list DIY'],
    [
      { action: 'updated', recordType: 'birthdays', title: 'Priya' },
      'Tom changed Priya’s birthday',
    ],
    [
      { action: 'imported', recordType: 'events', recordId: null, count: 250 },
      'Tom imported 250 events',
    ],
    [{ action: 'joined', recordType: null, recordId: null }, 'Tom joined the family'],
  ])('describes %j as %j', (fields, expectedText) => {
    expect(describeChange([buildActivity(fields)], context)).toBe(expectedText);
  });

  test('names the latest of unlike changes and counts the others', () => {
    const burst = [buildActivity(), buildPurchase(), buildPurchase()];

    expect(describeChange(burst, context)).toBe(
      'Tom added “Pack lunches” and made 2 other changes',
    );
  });

  test('treats a creation and its correction as one addition', () => {
    const creation = buildActivity({ title: 'Pack lunhces' });
    const correction = buildActivity({ action: 'updated', recordId: creation.recordId });

    expect(describeChange([correction, creation], context)).toBe('Tom added “Pack lunches”');
  });
});

test.each([
  [{ actorId: USER_ID }, 'You'],
  [{ actorId: createId() }, 'A former member'],
  [{ actorId: createId(), action: 'left', recordType: null, title: 'Ben' }, 'Ben'],
])('getActorName gives %j the name %j', (fields, expectedName) => {
  expect(getActorName(buildActivity(fields), context)).toBe(expectedName);
});

test.each([
  [
    'the list of its items',
    [buildPurchase(), buildPurchase()],
    { recordType: 'lists', id: LIST_ID },
  ],
  ['nothing for a deleted record', [buildActivity({ action: 'deleted' })], undefined],
  ['nothing for several records', [buildActivity(), buildActivity()], undefined],
])('getBurstLink links to %s', (_, burst, expectedLink) => {
  expect(getBurstLink(burst)).toEqual(expectedLink);
});

describe('planChangeNotifications', () => {
  const planFirstBatch = (entries) => planChangeNotifications(entries, new Map(), context);

  test('merges a burst into one notification', () => {
    const { notifications } = planFirstBatch(Array.from({ length: 12 }, () => buildPurchase()));

    expect(notifications).toMatchObject([
      { title: 'Home', body: 'Tom bought 12 items', isSilent: false },
    ]);
  });

  test('gives each member a notification', () => {
    const { notifications } = planFirstBatch([
      buildPurchase(),
      buildPurchase({ actorId: otherMember.id }),
    ]);

    expect(notifications.map(({ body }) => body)).toEqual(['Tom bought Milk', 'Rosa bought Milk']);
  });

  test('omits an entry that the server does not mark for notification', () => {
    expect(planFirstBatch([buildActivity({ shouldNotify: false })]).notifications).toEqual([]);
  });

  test('silently replaces the notification of a burst that continues', () => {
    const first = planFirstBatch([buildPurchase()]);

    const second = planChangeNotifications(
      [buildPurchase({ createdAt: getTimeAfterNoon(3) })],
      first.notifiedBursts,
      context,
    );

    expect(second.notifications).toMatchObject([
      { id: first.notifications[0].id, body: 'Tom bought 2 items', isSilent: true },
    ]);
  });

  test('starts a new notification after a pause', () => {
    const first = planFirstBatch([buildPurchase()]);

    const second = planChangeNotifications(
      [buildPurchase({ createdAt: getTimeAfterNoon(30) })],
      first.notifiedBursts,
      context,
    );

    expect(second.notifications).toMatchObject([{ body: 'Tom bought Milk', isSilent: false }]);
  });

  test('silently updates the count of a running import', () => {
    const entry = buildActivity({
      action: 'imported',
      recordType: 'events',
      recordId: null,
      count: 100,
    });
    const first = planFirstBatch([entry]);

    const second = planChangeNotifications(
      [{ ...entry, count: 5000, shouldNotify: false }],
      first.notifiedBursts,
      context,
    );

    expect(second.notifications).toMatchObject([
      { id: first.notifications[0].id, body: 'Tom imported 5000 events', isSilent: true },
    ]);
  });

  test('keeps a "Remind" request out of the burst', () => {
    const { notifications } = planFirstBatch([
      buildActivity({ action: 'reminded' }),
      buildPurchase(),
    ]);

    expect(notifications).toMatchObject([
      { kind: 'task', title: 'Pack lunches', body: 'Tom sent you a reminder' },
      { kind: 'change', body: 'Tom bought Milk' },
    ]);
  });
});

describe('buildActivityRows', () => {
  const listRowSizes = (entries) =>
    buildActivityRows(entries).map((row) => (row.type === 'day' ? 'day' : row.burst.length));

  test('lists the newest day first', () => {
    const older = buildActivity({ createdAt: new Date(2027, 0, 8, 23, 59).toISOString() });
    const newer = buildActivity({ createdAt: new Date(2027, 0, 9, 0, 1).toISOString() });

    expect(buildActivityRows([older, newer])).toMatchObject([
      { type: 'day' },
      { burst: [newer] },
      { type: 'day' },
      { burst: [older] },
    ]);
  });

  test.each([
    ['items of one list in one row', [buildPurchase(), buildPurchase()], ['day', 2]],
    [
      'items of two lists in two rows',
      [buildPurchase(), buildPurchase({ parentId: createId() })],
      ['day', 1, 1],
    ],
    ['each task in its own row', [buildActivity(), buildActivity()], ['day', 1, 1]],
  ])('puts %s', (_, entries, expectedSizes) => {
    expect(listRowSizes(entries)).toEqual(expectedSizes);
  });
});
