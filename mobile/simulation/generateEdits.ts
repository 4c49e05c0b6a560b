import { millisecondsInHour } from 'date-fns/constants';

import type { CreateFields, RecordOf, RecordType, UpdateFields } from '../src/api/types';
import type { RecordEdit } from '../src/lib/records/recordEdit';
import { compareStrings } from '../src/lib/text/compareStrings';
import type { SyncEngine } from '../src/sync/createSyncEngine';
import { RECORD_TYPES } from '../src/sync/recordTypes';
import type { Random } from './random';

// Most edits go to a few records, so that devices often edit the same one.
const CONTESTED_RECORD_COUNT = 3;

interface FieldGenerator<Type extends RecordType> {
  /** Returns undefined if the device has no parent for the record. */
  getCreateFields(): CreateFields<Type> | undefined;
  /** Returns alternative updates, each of which changes `record`. */
  listUpdates(record: RecordOf<Type>): UpdateFields<Type>[];
}

function pickRecord<Type extends RecordType>(
  random: Random,
  engine: SyncEngine,
  recordType: Type,
): RecordOf<Type> | undefined {
  const records = engine
    .getRecords(recordType)
    .toSorted((first, second) => compareStrings(first.id, second.id));
  if (records.length === 0) return undefined;
  return random.pickItem(
    random.getBoolean(0.7) ? records.slice(0, CONTESTED_RECORD_COUNT) : records,
  );
}

export function generateEventFields(random: Random): CreateFields<'events'> {
  const start = Date.UTC(2027, 0, 1) + random.getInteger(2 ** 32);
  return {
    title: random.createId(),
    start: new Date(start).toISOString(),
    end: new Date(start + millisecondsInHour).toISOString(),
  };
}

function createFieldGenerators(
  random: Random,
  engine: SyncEngine,
): { [Type in RecordType]: FieldGenerator<Type> } {
  const createText = random.createId;
  const pickMemberId = (excludedId?: string | null): string =>
    random.pickItem(engine.getMembers().filter(({ id }) => id !== excludedId)).id;

  return {
    events: {
      getCreateFields: () => ({
        ...generateEventFields(random),
        repeat: random.pickItem(['none', 'weekly'] as const),
        visibility: random.getBoolean(0.8) ? 'shared' : 'personal',
      }),
      listUpdates: ({ visibility, seriesId }) => [
        generateEventFields(random),
        { title: createText() },
        { note: createText() },
        seriesId
          ? { location: createText() }
          : { visibility: visibility === 'shared' ? 'personal' : 'shared' },
      ],
    },
    tasks: {
      getCreateFields: () => ({ title: createText(), assigneeId: pickMemberId() }),
      listUpdates: ({ assigneeId, status }) => [
        { title: createText(), note: createText() },
        { assigneeId: pickMemberId(assigneeId) },
        { status: status === 'open' ? 'done' : 'open' },
      ],
    },
    lists: {
      getCreateFields: () => ({ name: createText() }),
      listUpdates: () => [{ name: createText() }, { icon: createText() }],
    },
    listItems: {
      getCreateFields() {
        const list = pickRecord(random, engine, 'lists');
        return list && { listId: list.id, name: createText() };
      },
      listUpdates: ({ bought, listId, quantity }) => [
        { name: createText() },
        { bought: !bought },
        { quantity: (quantity ?? 0) + 1 },
        ...engine
          .getRecords('lists')
          .filter(({ id }) => id !== listId)
          .map(({ id }) => ({ listId: id })),
      ],
    },
    birthdays: {
      getCreateFields: () => ({
        name: createText(),
        month: 1,
        day: 31,
        shared: random.getBoolean(0.8),
      }),
      listUpdates: ({ linkedUserId, month, ownerId, shared }) => [
        { name: createText() },
        month === 1 ? { month: 2, day: 28 } : { month: 1, day: 31 },
        { shared: !shared },
        { linkedUserId: linkedUserId ? null : pickMemberId(ownerId) },
      ],
    },
    giftIdeas: {
      getCreateFields() {
        const birthday = pickRecord(random, engine, 'birthdays');
        return birthday && { birthdayId: birthday.id, text: createText() };
      },
      listUpdates: ({ status }) => [
        { text: createText() },
        { status: status === 'idea' ? 'bought' : 'idea' },
      ],
    },
    calendarFeeds: {
      getCreateFields: () => ({
        name: createText(),
        url: 'https://school.example/term.ics',
        colour: '#4CBF73',
      }),
      listUpdates: () => [{ name: createText() }],
    },
  };
}

function generateRecordEdits<Type extends RecordType>(
  random: Random,
  engine: SyncEngine,
  recordType: Type,
): object[] {
  const generator = createFieldGenerators(random, engine)[recordType];
  const record = pickRecord(random, engine, recordType);
  if (!record || random.getBoolean(0.25)) {
    const fields = generator.getCreateFields();
    return fields ? [{ action: 'create', recordType, id: random.createId(), fields }] : [];
  }
  const { id } = record;
  if (random.getBoolean(0.85)) {
    return [
      { action: 'update', recordType, id, fields: random.pickItem(generator.listUpdates(record)) },
    ];
  }
  const deletion = { action: 'delete', recordType, id };
  const canRestore = recordType === 'listItems' || recordType === 'giftIdeas';
  return canRestore && random.getBoolean()
    ? [deletion, { action: 'restore', recordType, id, record }]
    : [deletion];
}

/** Returns the pair of edits that moves one occurrence of a repeating event. */
function generateOccurrenceEdits(random: Random, engine: SyncEngine): RecordEdit[] {
  const series = pickRecord(random, engine, 'events');
  if (!series || series.repeat === 'none') return [];
  const id = random.createId();
  const fields = {
    ...generateEventFields(random),
    seriesId: series.id,
    visibility: series.visibility,
  };
  const excludedDates = [new Date(random.getInteger(2 ** 32) * 1000).toISOString().slice(0, 10)];
  return [
    { action: 'create', recordType: 'events', id, fields },
    {
      action: 'update',
      recordType: 'events',
      id: series.id,
      fields: { excludedDates },
      dependsOnId: id,
    },
  ];
}

/** Returns the edits of one user action on the records that `engine` shows. */
export function generateEdits(random: Random, engine: SyncEngine): RecordEdit[] {
  const edits = random.getBoolean(0.05)
    ? generateOccurrenceEdits(random, engine)
    : (generateRecordEdits(random, engine, random.pickItem(RECORD_TYPES)) as RecordEdit[]);
  return edits.length > 0 ? edits : generateEdits(random, engine);
}
