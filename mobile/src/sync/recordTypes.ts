import type { paths } from '../api/schema';
import type { RecordOf, RecordType } from '../api/types';
import { haveSameElements } from '../lib/records/haveSameElements';

export type AnyRecord = RecordOf<RecordType>;
export type Fields = Readonly<Record<string, unknown>>;

interface RecordTypeRules<Field extends string> {
  path: keyof paths;
  /** The field that names a record in a message to the user. */
  nameField: Field;
  /** A record is deleted with its parent. */
  parent?: { recordType: RecordType; field: Field };
  /** Fields that are valid only together, so that an update sends all of a group or none. */
  fieldGroups: Field[][];
}

export const RECORD_RULES: {
  [Type in RecordType]: RecordTypeRules<keyof RecordOf<Type> & string>;
} = {
  events: {
    path: '/events',
    nameField: 'title',
    parent: { recordType: 'events', field: 'seriesId' },
    fieldGroups: [
      ['allDay', 'start', 'end', 'timeZone', 'repeat', 'repeatInterval', 'repeatWeekdays'],
    ],
  },
  tasks: {
    path: '/tasks',
    nameField: 'title',
    fieldGroups: [
      [
        'dueAt',
        'hasDueTime',
        'timeZone',
        'repeat',
        'repeatInterval',
        'repeatWeekdays',
        'repeatAnchorAt',
      ],
    ],
  },
  lists: { path: '/lists', nameField: 'name', fieldGroups: [] },
  listItems: {
    path: '/list-items',
    nameField: 'name',
    parent: { recordType: 'lists', field: 'listId' },
    fieldGroups: [['quantity', 'unit']],
  },
  birthdays: { path: '/birthdays', nameField: 'name', fieldGroups: [['month', 'day', 'year']] },
  giftIdeas: {
    path: '/gift-ideas',
    nameField: 'text',
    parent: { recordType: 'birthdays', field: 'birthdayId' },
    fieldGroups: [],
  },
  calendarFeeds: { path: '/calendar-feeds', nameField: 'name', fieldGroups: [] },
};

export const RECORD_TYPES = Object.keys(RECORD_RULES) as RecordType[];

export function getRecordName(recordType: RecordType, fields: Fields): string {
  return String(fields[RECORD_RULES[recordType].nameField] ?? '');
}

export function getParentId(recordType: RecordType, fields: Fields): string | undefined {
  // A repeating event that continues a series ("this and following") is independent of it.
  if (recordType === 'events' && (fields.repeat ?? 'none') !== 'none') return undefined;
  const { parent } = RECORD_RULES[recordType];
  const parentId = parent && fields[parent.field];
  return typeof parentId === 'string' ? parentId : undefined;
}

/** Compares two field values. A value is a JSON primitive or an array of them. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second)
    ? haveSameElements(first, second)
    : first === second;
}

/** Returns the names of the defined `fields` whose value differs in `record`. */
export function listChangedFields(record: Fields, fields: Fields): string[] {
  return Object.keys(fields).filter(
    (name) => fields[name] !== undefined && !isSameValue(record[name], fields[name]),
  );
}

export function pickFields(fields: Fields, names: readonly string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}
