import { buildListItem } from '../../../../test/records';
import { indexItemHistory, MAX_HISTORY_ENTRY_COUNT, mergeItemHistory } from '../itemHistory';
import { suggestItemNames } from '../suggestItemNames';

/** Returns the history after the device has seen each array of items in turn. */
function buildHistory(...snapshots) {
  return snapshots.reduce(mergeItemHistory, []);
}

function buildItems(...names) {
  return names.map((name) => buildListItem({ name, listId: 'weekly' }));
}

function buildNumberedItems(prefix, count) {
  return Array.from({ length: count }, (_, index) => buildListItem({ name: `${prefix} ${index}` }));
}

describe('mergeItemHistory', () => {
  test('keeps the name of a cleared item', () => {
    expect(buildHistory(buildItems('Milk'), [])).toMatchObject([{ name: 'Milk' }]);
  });

  test('keeps the corrected aisle of a cleared item', () => {
    const item = buildListItem({ name: 'Tofu' });

    const history = buildHistory([item], [{ ...item, category: 'produce' }], []);

    expect(history).toMatchObject([{ name: 'Tofu', category: 'produce' }]);
  });

  test('counts each new item with the same name', () => {
    expect(buildHistory(buildItems('Milk'), buildItems('milk'))).toMatchObject([{ useCount: 2 }]);
  });

  test('drops a name that was corrected', () => {
    const item = buildListItem({ name: 'Mlik' });

    expect(buildHistory([item], [{ ...item, name: 'Milk' }])).toMatchObject([{ name: 'Milk' }]);
  });

  test('returns the same history after a tick', () => {
    const item = buildListItem();
    const history = buildHistory([item]);

    expect(mergeItemHistory(history, [{ ...item, bought: true }])).toBe(history);
  });

  test('returns the same history for unchanged items that exceed its limit', () => {
    const items = buildNumberedItems('Item', MAX_HISTORY_ENTRY_COUNT + 5);
    const history = buildHistory(items);

    expect(mergeItemHistory(history, items)).toBe(history);
  });

  test('evicts the names that were removed first', () => {
    const history = buildHistory(
      buildItems('Old'),
      buildNumberedItems('New', MAX_HISTORY_ENTRY_COUNT),
      [],
    );

    expect(history.map((entry) => entry.name)).not.toContain('Old');
  });
});

describe('suggestItemNames', () => {
  const history = indexItemHistory(
    buildHistory(
      buildItems('Cherry tomatoes', 'Tomato purée', 'Bottom sheet', 'Tea'),
      buildItems('Tea'),
    ),
  );

  function suggestNames(typedName, listItems = [], listId = 'weekly') {
    return suggestItemNames(typedName, { listId, listItems, history });
  }

  test('ranks a match at the start above a match at a later word', () => {
    expect(suggestNames('tom')).toEqual(['Tomato purée', 'Cherry tomatoes']);
  });

  test('ignores case and accents', () => {
    expect(suggestNames('PUREE')).toEqual(['Tomato purée']);
  });

  test('starts with the most used name for empty text', () => {
    expect(suggestNames('')[0]).toBe('Tea');
  });

  test.each([
    ['', []],
    ['te', ['Tea']],
  ])('offers names from other lists only for typed text: %j', (typedName, expected) => {
    expect(suggestNames(typedName, [], 'hardware')).toEqual(expected);
  });

  test('omits a name that is still to buy', () => {
    expect(suggestNames('te', buildItems('tea'))).toEqual([]);
  });

  test('offers a name that is already bought', () => {
    expect(suggestNames('te', [buildListItem({ name: 'Tea', bought: true })])).toEqual(['Tea']);
  });
});
