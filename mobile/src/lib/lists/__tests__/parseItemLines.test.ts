import { indexItemHistory } from '../itemHistory';
import { parseItemLines } from '../parseItemLines';

const EMPTY_HISTORY = indexItemHistory([]);

describe('parseItemLines', () => {
  test.each([
    'Milk 2\nEggs',
    '\r\nMilk 2\r\n\r\n  Eggs  \r\n',
    '- Milk 2\n• Eggs',
    '1. Milk 2\n2) Eggs',
    '- [ ] Milk 2\n☐ Eggs\n---',
    '☑️ Milk 2\n✅ Eggs',
    'Milk 2,\nEggs;',
  ])('returns one item per line of %j', (text) => {
    expect(parseItemLines(text, EMPTY_HISTORY).items).toEqual([
      { name: 'Milk', quantity: 2, unit: null },
      { name: 'Eggs', quantity: null, unit: null },
    ]);
  });

  test('does not read a leading decimal as numbering', () => {
    expect(parseItemLines('1.5 kg Potatoes', EMPTY_HISTORY).items).toEqual([
      { name: 'Potatoes', quantity: 1.5, unit: 'kg' },
    ]);
  });

  test('never splits an earlier item name', () => {
    const history = indexItemHistory([
      { name: 'Omega 3', category: null, itemId: 'a', useCount: 1 },
    ]);

    expect(parseItemLines('omega 3', history).items).toEqual([
      { name: 'omega 3', quantity: null, unit: null },
    ]);
  });

  test.each([
    ['a long name', 'a'.repeat(61), 'Use at most 60 characters (now 61).'],
    ['a quantity of zero', 'Milk 0', 'The quantity must be more than 0.'],
    ['a large quantity', 'Milk 10000', 'The quantity can be at most 9999.'],
    ['an invalid line', 'Eggs\nMilk 0', 'Item 2: The quantity must be more than 0.'],
    ['too many lines', 'Eggs\n'.repeat(201), 'Add at most 200 items at a time (now 201).'],
    ['a very long line', '1'.repeat(100_000), 'Use at most 60 characters (now 100000).'],
  ])('reports %s', (_description, text, error) => {
    expect(parseItemLines(text, EMPTY_HISTORY)).toEqual({ items: [], error });
  });

  test('counts the length of a name in code points', () => {
    expect(parseItemLines('🥕'.repeat(60), EMPTY_HISTORY).error).toBeUndefined();
  });
});
