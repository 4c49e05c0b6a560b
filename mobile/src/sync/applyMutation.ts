import type { RecordOf, RecordType } from '../api/types';
import { NO_REPEAT } from '../lib/events/repeatRule';
import type { Mutation } from './mutation';
import { type AnyRecord, type Fields, listChangedFields } from './recordTypes';

export interface Author {
  userId: string;
  familyId: string;
}

/** Returns another record of the mutation's type. */
type FindRecord = (id: string) => Fields | undefined;

/** Returns the values that the server gives to the fields that a create request omits. */
export function getDefaultFields(userId: string): {
  [Type in RecordType]: Partial<RecordOf<Type>>;
} {
  return {
    events: {
      ...NO_REPEAT,
      ownerId: userId,
      allDay: false,
      timeZone: 'UTC',
      visibility: 'shared',
      participantIds: [],
      repeatUntil: null,
      excludedDates: [],
      reminderOffsets: [],
      location: '',
      note: '',
      seriesId: null,
      sourceRef: null,
    },
    tasks: {
      ...NO_REPEAT,
      creatorId: userId,
      assigneeId: null,
      note: '',
      dueAt: null,
      hasDueTime: true,
      timeZone: 'UTC',
      reminderAt: null,
      status: 'open',
      completedAt: null,
      completedBy: null,
      repeatAnchorAt: null,
      rotationIds: [],
    },
    lists: { createdBy: userId, icon: 'cart', reminderAt: null },
    listItems: {
      quantity: null,
      unit: null,
      category: null,
      bought: false,
      boughtBy: null,
      position: 0,
    },
    birthdays: {
      ownerId: userId,
      year: null,
      shared: true,
      remindDaysBefore: 3,
      source: 'manual',
      sourceRef: null,
      linkedUserId: null,
    },
    giftIdeas: { priceEstimate: null, status: 'idea' },
    calendarFeeds: { createdBy: userId },
  };
}

/** Returns the fields that a new record takes from its series or its predecessor. */
function getInheritedFields({ seriesId, predecessorId }: Fields, findRecord: FindRecord): Fields {
  const series = typeof seriesId === 'string' ? findRecord(seriesId) : undefined;
  const predecessor = typeof predecessorId === 'string' ? findRecord(predecessorId) : undefined;
  return {
    ...(series && { ownerId: series.ownerId }),
    ...(predecessor && { creatorId: predecessor.creatorId }),
  };
}

/** Returns the fields that the server derives from a write and its author. */
function getDerivedFields({ recordType, fields, updatedAt }: Mutation, userId: string): Fields {
  const version = { updatedAt, updatedBy: userId };
  if (recordType === 'listItems' && 'bought' in fields) {
    return { ...version, boughtBy: fields.bought ? userId : null };
  }
  if (recordType === 'tasks' && 'status' in fields) {
    return fields.status === 'done'
      ? { ...version, completedAt: updatedAt, completedBy: userId }
      : { ...version, completedAt: null, completedBy: null };
  }
  return version;
}

/**
 * Returns `record` as it will be when the server has accepted `mutation`, or undefined if it will
 * not exist. Returns `record` itself if it already has the mutation's values.
 */
export function applyMutation(
  record: AnyRecord | undefined,
  mutation: Mutation,
  author: Author,
  findRecord: FindRecord,
): AnyRecord | undefined {
  const { action, recordType, id, fields, updatedAt } = mutation;
  switch (action) {
    case 'create':
      return (
        record ??
        ({
          id,
          familyId: author.familyId,
          serverUpdatedAt: updatedAt,
          ...getDefaultFields(author.userId)[recordType],
          ...getInheritedFields(fields, findRecord),
          // The server treats null in a create request like an omitted field.
          ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
          ...getDerivedFields(mutation, author.userId),
        } as AnyRecord)
      );
    case 'update':
      return record && listChangedFields(record, fields).length > 0
        ? {
            ...record,
            ...fields,
            ...getDerivedFields(mutation, author.userId),
            ...mergeExcludedDates(record, fields),
          }
        : record;
    case 'delete':
      return undefined;
    case 'restore':
      return record ?? ({ ...fields, updatedAt } as AnyRecord);
  }
}

function mergeExcludedDates(record: AnyRecord, { excludedDates }: Fields): Fields {
  return 'excludedDates' in record && Array.isArray(excludedDates)
    ? { excludedDates: [...new Set([...record.excludedDates, ...excludedDates])].sort() }
    : {};
}
