import { buildListItem } from '../../../../test/records';
import { AISLE_KEYWORDS } from '../aisleKeywords';
import { detectAisle, getItemAisle } from '../aisles';
import { groupItems } from '../groupItems';

describe('detectAisle', () => {
  test.each([
    ['BANANAS', 'produce'],
    ['Strawberries', 'produce'],
    ['Tomatoes', 'produce'],
    ['Peaches', 'produce'],
    ['Cookies', 'snacks'],
    ['Crème fraîche', 'dairy'],
    ['Chocolate milk', 'dairy'],
    ['Milk chocolate', 'snacks'],
    ['Peanut butter', 'pantry'],
    ['Tomato purée', 'pantry'],
    ['Orange juice', 'drinks'],
    ['Frozen spinach', 'frozen'],
    ['Tinned tomatoes', 'pantry'],
    ['Tuna in spring water', 'pantry'],
    ['Lemons (for the cake)', 'produce'],
    ['Washing-up liquid', 'household'],
    ['Toilet rolls', 'household'],
    ['Cat food', 'pets'],
    ['Hammer', 'other'],
    ['constructor', 'other'],
    ['豆腐', 'other'],
  ])('assigns %j to %s', (name, aisleId) => {
    expect(detectAisle(name).id).toBe(aisleId);
  });

  test.each(Object.entries(AISLE_KEYWORDS))(
    'assigns every %s keyword to its own aisle',
    (aisleId, keywords) => {
      expect(keywords.split(',').filter((keyword) => detectAisle(keyword).id !== aisleId)).toEqual(
        [],
      );
    },
  );
});

describe('getItemAisle', () => {
  test('prefers the aisle that a member chose', () => {
    expect(getItemAisle({ name: 'Milk', category: 'drinks' }).id).toBe('drinks');
  });

  test('ignores an unknown category', () => {
    expect(getItemAisle({ name: 'Milk', category: 'garden' }).id).toBe('dairy');
  });
});

describe('groupItems', () => {
  function getAisleNames(items) {
    return groupItems(items).toBuy.map((group) => [
      group.aisle?.label,
      group.items.map((item) => item.name),
    ]);
  }

  test('orders items by aisle and then by position', () => {
    const items = [
      buildListItem({ name: 'String', position: 0 }),
      buildListItem({ name: 'Eggs', position: 3 }),
      buildListItem({ name: 'Milk', position: 1 }),
      buildListItem({ name: 'Apples', position: 2 }),
    ];

    expect(getAisleNames(items)).toEqual([
      ['Fruit & veg', ['Apples']],
      ['Dairy & eggs', ['Milk', 'Eggs']],
      ['Other', ['String']],
    ]);
  });

  test('has no aisle headings when no item is recognised', () => {
    expect(getAisleNames([buildListItem({ name: 'Screws' })])).toEqual([[undefined, ['Screws']]]);
  });

  test('puts the latest bought item first', () => {
    const earlier = buildListItem({ bought: true, updatedAt: '2027-01-13T10:00:00.000Z' });
    const later = buildListItem({ bought: true, updatedAt: '2027-01-13T10:05:00.000Z' });

    expect(groupItems([earlier, later]).bought).toEqual([later, earlier]);
  });
});
