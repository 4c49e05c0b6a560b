import type { RecordType } from '../api/types';
import type { RecordEdit } from '../lib/records/recordEdit';
import {
  type AnyRecord,
  type Fields,
  getParentId,
  getRecordName,
  listChangedFields,
  pickFields,
  RECORD_RULES,
} from './recordTypes';

/** An edit as it is stored and sent. */
export interface Mutation {
  action: RecordEdit['action'];
  recordType: RecordType;
  id: string;
  /** The request's fields; for a restore, the record to show until the server confirms it. */
  fields: Fields;
  updatedAt: string;
  /** Names the record in a notice, also when the record is gone by then. */
  recordName: string;
  dependsOnId?: string;
  /** Event creates with the same `batchId` are sent in one request. */
  batchId?: string;
}

/** Returns the changed `fields`, with the rest of each field group that they belong to. */
function selectUpdateFields(recordType: RecordType, record: AnyRecord, fields: Fields): Fields {
  const changedNames = listChangedFields(record, fields);
  const fieldGroups: string[][] = RECORD_RULES[recordType].fieldGroups;
  const groupedNames = fieldGroups
    .filter((group) => group.some((name) => changedNames.includes(name)))
    .flat();
  return { ...pickFields(record, groupedNames), ...pickFields(fields, changedNames) };
}

/** Returns the mutation's fields, or undefined if `edit` changes nothing. */
function selectFields(edit: RecordEdit, record: AnyRecord | undefined): Fields | undefined {
  switch (edit.action) {
    case 'create':
      return record ? undefined : pickFields(edit.fields, listChangedFields({}, edit.fields));
    case 'update': {
      const fields = record ? selectUpdateFields(edit.recordType, record, edit.fields) : {};
      return Object.keys(fields).length > 0 ? fields : undefined;
    }
    case 'delete':
      return record ? {} : undefined;
    case 'restore':
      return record ? undefined : edit.record;
  }
}

function getEditTime(
  edit: RecordEdit,
  record: AnyRecord | undefined,
  earliestTime: number,
): number {
  const getTimeAfter = ({ updatedAt }: AnyRecord): number =>
    Math.max(earliestTime, Date.parse(updatedAt) + 1);
  // A restore must be later than the delete of the same version.
  if (edit.action === 'restore') return getTimeAfter(edit.record) + 1;
  return record ? getTimeAfter(record) : earliestTime;
}

/**
 * Converts `edit` of `record`, as the user sees it, into a mutation that is stamped at
 * `earliestTime` or just after the edited version. Returns undefined if `edit` changes nothing.
 */
export function planMutation(
  edit: RecordEdit,
  record: AnyRecord | undefined,
  earliestTime: number,
): Mutation | undefined {
  const fields = selectFields(edit, record);
  if (!fields) return undefined;
  const { action, recordType, id, dependsOnId } = edit;
  return {
    action,
    recordType,
    id,
    fields,
    updatedAt: new Date(getEditTime(edit, record, earliestTime)).toISOString(),
    recordName: getRecordName(recordType, { ...record, ...fields }),
    dependsOnId,
  };
}

/** Returns those of `laterMutations` that need one of `refused`, directly or not. */
export function listDependentMutations(
  refused: readonly Mutation[],
  laterMutations: readonly Mutation[],
): Mutation[] {
  const missingIds = new Set<string | undefined>(
    refused.filter(({ action }) => action === 'create').map(({ id }) => id),
  );
  const dependents: Mutation[] = [];
  for (const mutation of laterMutations) {
    const { action, recordType, id, fields, dependsOnId } = mutation;
    const requiredIds = [id, dependsOnId, getParentId(recordType, fields)];
    const isPaired = mutation === laterMutations[0] && dependsOnId === refused.at(-1)?.id;
    if (isPaired || requiredIds.some((requiredId) => missingIds.has(requiredId))) {
      dependents.push(mutation);
      if (action === 'create') missingIds.add(id);
    }
  }
  return dependents;
}
