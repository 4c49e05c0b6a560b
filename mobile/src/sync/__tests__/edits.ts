import { createId } from '../../../test/records';

export function buildCreate(recordType, fields, options = {}) {
  return { action: 'create', recordType, id: createId(), fields, ...options };
}

export function buildUpdate(recordType, { id }, fields, options = {}) {
  return { action: 'update', recordType, id, fields, ...options };
}

export function buildDelete(recordType, { id }) {
  return { action: 'delete', recordType, id };
}

export function buildItemCreate(name, listId = createId()) {
  return buildCreate('listItems', { listId, name });
}

export function getItemNames({ engine }) {
  return engine
    .getRecords('listItems')
    .map(({ name }) => name)
    .sort();
}
