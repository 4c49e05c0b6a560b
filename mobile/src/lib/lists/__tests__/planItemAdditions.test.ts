import { randomUUID } from 'node:crypto';

import { buildListItem } from '../../../../test/records';
import { indexItemHistory } from '../itemHistory';
import { parseItemText } from '../parseItemText';
import { describeAdditions, planItemAdditions } from '../planItemAdditions';

const MILK = buildListItem({ name: 'Milk', quantity: 2, unit: 'l', position: 4 });
const BOUGHT_EGGS = buildListItem({ name: 'Eggs', quantity: 6, bought: true, position: 7 });

function planLines(lines, historyEntries = []) {
  return planItemAdditions(lines.map(parseItemText), {
    listId: 'list',
    listItems: [MILK, BOUGHT_EGGS],
    history: indexItemHistory(historyEntries),
    createId: randomUUID,
  });
}

function getEdits(additions) {
  return additions.flatMap((addition) => addition.edits);
}

describe('planItemAdditions', () => {
  test('creates new items after the last position', () => {
    expect(getEdits(planLines(['Rice 1 kg', 'Jam']))).toMatchObject([
      {
        action: 'create',
        fields: { listId: 'list', name: 'Rice', quantity: 1, unit: 'kg', position: 8 },
      },
      { action: 'create', fields: { listId: 'list', name: 'Jam', position: 9 } },
    ]);
  });

  test('applies the aisle that is remembered for the name', () => {
    const entry = { name: 'Tofu', category: 'produce', itemId: 'a', useCount: 1 };

    expect(getEdits(planLines(['tofu'], [entry]))).toMatchObject([
      { fields: { category: 'produce' } },
    ]);
  });

  test.each([
    ['milk 3 l', MILK, { quantity: 3, unit: 'l' }],
    ['EGGS', BOUGHT_EGGS, { bought: false }],
    ['Eggs 12', BOUGHT_EGGS, { bought: false, quantity: 12, unit: null }],
  ])('updates the existing item for %j', (line, item, fields) => {
    expect(getEdits(planLines([line]))).toEqual([
      { action: 'update', recordType: 'listItems', id: item.id, fields },
    ]);
  });

  test.each(['Milk', 'Milk 2 l'])('plans no edit for %j, which changes nothing', (line) => {
    expect(getEdits(planLines([line]))).toEqual([]);
  });

  test('creates one item for a name that is on several lines', () => {
    expect(getEdits(planLines(['Jam', 'jam 2', 'JAM']))).toMatchObject([
      { fields: { name: 'Jam', quantity: 2 } },
    ]);
  });

  test('plans the reverse of each edit', () => {
    const additions = planLines(['Jam', 'Eggs 12']);

    expect(additions.flatMap((addition) => addition.undoEdits)).toMatchObject([
      { action: 'delete', id: additions[0].itemId },
      { action: 'update', id: BOUGHT_EGGS.id, fields: { bought: true, quantity: 6 } },
    ]);
  });
});

describe('describeAdditions', () => {
  test.each([
    [['Jam'], undefined],
    [['milk'], 'Milk: already on the list'],
    [['milk 3'], 'Changed the quantity of Milk'],
    [['eggs'], 'Eggs: back on the list'],
    [['Jam', 'Eggs'], 'Added 2 items'],
    [['Jam', 'Milk'], 'Added 1 · 1 already on the list'],
  ])('describes %j', (lines, expected) => {
    expect(describeAdditions(planLines(lines))).toBe(expected);
  });
});
