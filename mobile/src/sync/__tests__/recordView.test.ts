import openApi from '../../../../server/openapi.json';
import { createTestEngine } from '../../../test/createTestEngine';
import {
  buildBirthday,
  buildEvent,
  buildGiftIdea,
  buildList,
  buildListItem,
  buildTask,
  createId,
  USER_ID,
} from '../../../test/records';
import { buildCreate, buildDelete, buildUpdate } from './edits';

const OTHER_ID = createId();
const TIMES = { start: '2027-01-18T16:00:00.000Z', end: '2027-01-18T17:00:00.000Z' };

describe.each([
  ['events', 'Event'],
  ['tasks', 'Task'],
  ['lists', 'ShoppingList'],
  ['listItems', 'ListItem'],
  ['birthdays', 'Birthday'],
  ['giftIdeas', 'GiftIdea'],
  ['calendarFeeds', 'CalendarFeed'],
])('a queued create of %s with only the required fields', (recordType, schemaName) => {
  const { schemas } = openApi.components;
  const createSchema = schemas[`${schemaName}Create`];

  async function createRecord() {
    const engine = await createTestEngine();
    const names = createSchema.required.filter((name) => name !== 'id' && name !== 'updatedAt');
    await engine.saveEdits([
      buildCreate(recordType, Object.fromEntries(names.map((name) => [name, 'value']))),
    ]);
    return engine.getRecords(recordType)[0];
  }

  test('has every field of the API record', async () => {
    const record = await createRecord();

    expect(Object.keys(record).sort()).toEqual(Object.keys(schemas[schemaName].properties).sort());
  });

  test('has the defaults of the API', async () => {
    const record = await createRecord();

    const defaults = Object.entries(createSchema.properties)
      .filter(([, property]) => 'default' in property)
      .map(([name, property]) => [name, property.default]);
    expect(record).toMatchObject(Object.fromEntries(defaults));
  });
});

test.each([
  ['listItems', buildListItem(), { bought: true }, { boughtBy: USER_ID }],
  [
    'listItems',
    buildListItem({ bought: true, boughtBy: OTHER_ID }),
    { bought: false },
    { boughtBy: null },
  ],
  [
    'listItems',
    buildListItem({ bought: true, boughtBy: OTHER_ID }),
    { name: 'Jam' },
    { boughtBy: OTHER_ID },
  ],
  [
    'tasks',
    buildTask(),
    { status: 'done' },
    { completedBy: USER_ID, completedAt: expect.any(String) },
  ],
  [
    'tasks',
    buildTask({ status: 'done', completedBy: OTHER_ID }),
    { status: 'open' },
    { completedBy: null },
  ],
  ['events', buildEvent({ updatedBy: OTHER_ID }), { title: 'Vet' }, { updatedBy: USER_ID }],
  [
    'events',
    buildEvent({ excludedDates: ['2027-01-18'] }),
    { excludedDates: ['2027-01-25'] },
    { excludedDates: ['2027-01-18', '2027-01-25'] },
  ],
])(
  'a queued update of %s shows the fields that the server derives (%#)',
  async (recordType, record, fields, expected) => {
    const engine = await createTestEngine({ [recordType]: [record] });

    await engine.saveEdits([buildUpdate(recordType, record, fields)]);

    expect(engine.getRecord(recordType, record.id)).toMatchObject(expected);
  },
);

test('a queued occurrence has the owner of its series', async () => {
  const series = buildEvent({ repeat: 'weekly', ownerId: OTHER_ID });
  const engine = await createTestEngine({ events: [series] });
  const edit = buildCreate('events', { title: 'Piano', ...TIMES, seriesId: series.id });

  await engine.saveEdits([edit]);

  expect(engine.getRecord('events', edit.id).ownerId).toBe(OTHER_ID);
});

test('a queued successor has the creator of its predecessor', async () => {
  const task = buildTask({ creatorId: OTHER_ID });
  const engine = await createTestEngine({ tasks: [task] });
  const edit = buildCreate('tasks', { title: task.title, predecessorId: task.id });

  await engine.saveEdits([edit]);

  expect(engine.getRecord('tasks', edit.id).creatorId).toBe(OTHER_ID);
});

test('a create with the id of a cached record changes nothing', async () => {
  const task = buildTask();
  const engine = await createTestEngine({ tasks: [task] });

  await engine.saveEdits([buildCreate('tasks', { title: 'Other' }, { id: task.id })]);

  expect(engine.getRecords('tasks')).toEqual([task]);
});

test.each([
  ['lists', buildList, 'listItems', (listId) => buildListItem({ listId })],
  ['birthdays', buildBirthday, 'giftIdeas', (birthdayId) => buildGiftIdea({ birthdayId })],
])(
  'a queued delete in %s hides its children',
  async (parentType, buildParent, childType, buildChild) => {
    const parent = buildParent();
    const otherChild = buildChild(createId());
    const engine = await createTestEngine({
      [parentType]: [parent],
      [childType]: [buildChild(parent.id), otherChild],
    });

    await engine.saveEdits([buildDelete(parentType, parent)]);

    expect(engine.getRecords(childType)).toEqual([otherChild]);
  },
);

test('a queued delete of a series hides its edited occurrence but not its continuation', async () => {
  const series = buildEvent({ repeat: 'weekly' });
  const occurrence = buildEvent({ seriesId: series.id });
  const continuation = buildEvent({ seriesId: series.id, repeat: 'weekly' });
  const engine = await createTestEngine({ events: [series, occurrence, continuation] });

  await engine.saveEdits([buildDelete('events', series)]);

  expect(engine.getRecords('events')).toEqual([continuation]);
});

test('a queued restore shows the record again', async () => {
  const item = buildListItem();
  const engine = await createTestEngine();

  await engine.saveEdits([
    { action: 'restore', recordType: 'listItems', id: item.id, record: item },
  ]);

  expect(engine.getRecord('listItems', item.id).name).toBe(item.name);
});

test('an edit keeps the identity of the other records of its type', async () => {
  const [cached, edited, ticked] = [buildListItem(), buildListItem(), buildListItem()];
  const engine = await createTestEngine({ listItems: [cached, edited, ticked] });
  await engine.saveEdits([buildUpdate('listItems', edited, { name: 'Jam' })]);
  const previousItems = engine.getRecords('listItems');

  await engine.saveEdits([buildUpdate('listItems', ticked, { bought: true })]);

  const changedItems = engine
    .getRecords('listItems')
    .filter((item) => !previousItems.includes(item));
  expect(changedItems.map(({ id }) => id)).toEqual([ticked.id]);
});

test('renaming a list keeps the identity of the items array', async () => {
  const list = buildList();
  const engine = await createTestEngine({
    lists: [list],
    listItems: [buildListItem({ listId: list.id })],
  });
  const previousItems = engine.getRecords('listItems');

  await engine.saveEdits([buildUpdate('lists', list, { name: 'Market' })]);

  expect(engine.getRecords('listItems')).toBe(previousItems);
});
