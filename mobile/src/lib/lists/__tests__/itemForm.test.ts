import { buildListItem } from '../../../../test/records';
import { getItemFormValues, getQuantityTextError, planItemFormEdits } from '../itemForm';

const TOFU = buildListItem({ name: 'Tofu', listId: 'weekly', position: 0 });
const PARTY_TOFU = buildListItem({ name: 'tofu', listId: 'party', position: 5 });

function planChanges(changes, otherItem = PARTY_TOFU) {
  const initialValues = getItemFormValues(TOFU);
  const edits = planItemFormEdits(TOFU.id, initialValues, { ...initialValues, ...changes }, [
    TOFU,
    otherItem,
  ]);
  return edits.map((edit) => [edit.id, edit.fields ?? edit.action]);
}

describe('planItemFormEdits', () => {
  test.each([
    [{ name: ' Smoked  tofu ' }, { name: 'Smoked tofu' }],
    [
      { quantity: '1,5', unit: 'Kilos' },
      { quantity: 1.5, unit: 'kg' },
    ],
    [{ quantity: ' 1/2 ' }, { quantity: 0.5, unit: null }],
    [{ quantity: '1.125' }, { quantity: 1.125, unit: null }],
  ])('sends only the fields for the change %j', (changes, fields) => {
    expect(planChanges(changes)).toEqual([[TOFU.id, fields]]);
  });

  test('moves an item to the end of another list', () => {
    const edits = planChanges({ listId: 'party' }, { ...PARTY_TOFU, name: 'Crisps' });

    expect(edits).toEqual([[TOFU.id, { listId: 'party', position: 6 }]]);
  });

  test('replaces the item with the same name on the new list', () => {
    expect(planChanges({ listId: 'party' })).toEqual([
      [TOFU.id, expect.objectContaining({ listId: 'party' })],
      [PARTY_TOFU.id, 'delete'],
    ]);
  });

  test.each([
    ['', { quantity: 400, unit: 'g', bought: false }],
    ['2', { quantity: 2, unit: null, bought: false }],
  ])(
    'gives a moved item with the quantity %j that replaces 400 g the fields %j',
    (quantity, expected) => {
      const duplicate = { ...PARTY_TOFU, quantity: 400, unit: 'g' };

      const [[, fields]] = planChanges({ listId: 'party', quantity }, duplicate);

      expect(fields).toMatchObject(expected);
    },
  );

  test('applies an aisle correction to every item with that name', () => {
    expect(planChanges({ aisleId: 'produce' })).toEqual([
      [TOFU.id, { category: 'produce' }],
      [PARTY_TOFU.id, { category: 'produce' }],
    ]);
  });
});

describe('getQuantityTextError', () => {
  test.each([
    [' ', undefined],
    ['1½', undefined],
    ['lots', 'Enter a number such as 2, 1.5 or 1/2.'],
    ['0', 'The quantity must be more than 0.'],
    ['10000', 'The quantity can be at most 9999.'],
  ])('returns the message for %j', (text, expected) => {
    expect(getQuantityTextError(text, '')).toBe(expected);
  });
});
