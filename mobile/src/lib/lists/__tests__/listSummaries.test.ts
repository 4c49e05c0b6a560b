import { buildList, buildListItem } from '../../../../test/records';
import { formatListMessage, summarizeLists } from '../listSummaries';

const WEEKLY = buildList({ name: 'Weekly shop' });
const ITEMS = [
  buildListItem({ listId: WEEKLY.id, name: 'Milk', quantity: 2, unit: 'l' }),
  buildListItem({ listId: WEEKLY.id, name: 'Apples' }),
  buildListItem({ listId: WEEKLY.id, name: 'Jam', bought: true }),
];

describe('summarizeLists', () => {
  test('counts the items and previews those to buy', () => {
    expect(summarizeLists([WEEKLY], ITEMS)).toEqual([
      { list: WEEKLY, boughtCount: 1, itemCount: 3, preview: 'Apples, Milk' },
    ]);
  });

  test('orders by name, with completed lists last', () => {
    const completed = buildList({ name: 'Hardware' });
    const empty = buildList({ name: 'party' });
    const items = [...ITEMS, buildListItem({ listId: completed.id, bought: true })];

    const summaries = summarizeLists([completed, WEEKLY, empty], items);

    expect(summaries.map((summary) => summary.list)).toEqual([empty, WEEKLY, completed]);
  });
});

describe('formatListMessage', () => {
  test('lists the items to buy with their amounts', () => {
    expect(formatListMessage(WEEKLY, ITEMS)).toBe('Weekly shop\n• Apples\n• Milk 2 L');
  });
});
