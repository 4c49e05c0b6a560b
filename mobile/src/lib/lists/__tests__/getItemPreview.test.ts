import { getItemPreview } from '../getItemPreview';
import { indexItemHistory } from '../itemHistory';

function previewText(text, ...earlierNames) {
  const entries = earlierNames.map((name) => ({ name, category: null, itemId: name, useCount: 1 }));
  return getItemPreview(text, {
    listId: 'list',
    listItems: [],
    history: indexItemHistory(entries),
  });
}

describe('getItemPreview', () => {
  test.each(['Omega 3', 'Coke 0', 'Lego 75192'])('offers %j as typed', (text) => {
    expect(previewText(text).literalItem).toEqual({ name: text, quantity: null, unit: null });
  });

  test.each(['Milk', 'Milk 2\nEggs', 'a'.repeat(61)])('does not offer %j as typed', (text) => {
    expect(previewText(text).literalItem).toBeUndefined();
  });

  test('gives a suggestion the typed amount', () => {
    expect(previewText('tom 500g', 'Tomatoes').suggestions).toEqual([
      { name: 'Tomatoes', quantity: 500, unit: 'g' },
    ]);
  });

  test('does not turn a number in a suggested name into its amount', () => {
    expect(previewText('Omega 3', 'Omega 3 capsules').suggestions).toEqual([
      { name: 'Omega 3 capsules', quantity: null, unit: null },
    ]);
  });
});
