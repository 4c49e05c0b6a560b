import fc from 'fast-check';

import { parseItemText } from '../parseItemText';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 300 };

describe('parseItemText', () => {
  test.each([
    ['Milk 2', 'Milk', 2, null],
    ['Milk x2', 'Milk', 2, null],
    [' Milk  2 ', 'Milk', 2, null],
    ['Milk\u00a0×\u00a02', 'Milk', 2, null],
    ['Milk 2x', 'Milk', 2, null],
    ['2x Milk', 'Milk', 2, null],
    ['Milk, 2', 'Milk', 2, null],
    ['Milk - 2 litres', 'Milk', 2, 'l'],
    ['Milk (2 pints)', 'Milk', 2, 'pints'],
    ['Potatoes 1,5 kg', 'Potatoes', 1.5, 'kg'],
    ['Potatoes 1.5KG', 'Potatoes', 1.5, 'kg'],
    ['1.5 kg Potatoes', 'Potatoes', 1.5, 'kg'],
    ['Potatoes 1 1/2 kg', 'Potatoes', 1.5, 'kg'],
    ['Potatoes 1½ kg', 'Potatoes', 1.5, 'kg'],
    ['Potatoes .5 kg', 'Potatoes', 0.5, 'kg'],
    ['Cream 1/4 l', 'Cream', 0.25, 'l'],
    ['Flour 1,000 g', 'Flour', 1000, 'g'],
    ['Mince 1,250 kg', 'Mince', 1.25, 'kg'],
    ['Mince 0.125 kg', 'Mince', 0.125, 'kg'],
    ['2 tins of chickpeas', 'chickpeas', 2, 'tins'],
    ['2 x Cola 500ml', 'Cola 500ml', 2, null],
    ['6 eggs', 'eggs', 6, null],
    ['2 lemons', 'lemons', 2, null],
    ['7up 2', '7up', 2, null],
    ['Omega 3', 'Omega', 3, null],
    ['Omega 3 x 2', 'Omega 3', 2, null],
    ['Weetabix 2', 'Weetabix', 2, null],
    ['Молоко 2', 'Молоко', 2, null],
  ])('splits %j', (text, name, quantity, unit) => {
    expect(parseItemText(text)).toEqual({ name, quantity, unit });
  });

  test.each([
    '7up',
    '5 spice mix',
    '5 spice',
    'Vitamin B12',
    '42',
    '4 2',
    '2 kg',
    '00 flour',
    'Flour 00',
    'Milk 3.5%',
    'Bread 50/50',
    'Cream 1/0',
    'Nappies size 4',
    'Screws 40mm',
    'Timber 2x4',
    'Beer 6 x 330ml',
  ])('keeps %j as the name', (text) => {
    expect(parseItemText(text)).toEqual({ name: text, quantity: null, unit: null });
  });

  test('recovers name, quantity and unit whatever the order, spacing, case and decimal mark', () => {
    const input = fc.record({
      name: fc.constantFrom('Milk', '7up', 'Vitamin B12', 'Crème fraîche', '5 spice mix', '豆腐'),
      quantity: fc.integer({ min: 1, max: 99_999 }).map((hundredths) => hundredths / 100),
      unit: fc.mixedCase(fc.constantFrom('kg', 'g', 'l', 'ml', 'oz', 'packs')),
      decimalMark: fc.constantFrom('.', ','),
      separator: fc.constantFrom(' ', '   ', '\t', '\u00a0'),
      unitSeparator: fc.constantFrom('', ' '),
      isAmountFirst: fc.boolean(),
    });

    fc.assert(
      fc.property(input, ({ name, quantity, unit, separator, ...style }) => {
        const amount =
          String(quantity).replace('.', style.decimalMark) + style.unitSeparator + unit;
        const parts = style.isAmountFirst ? [amount, name] : [name, amount];

        const item = parseItemText(separator + parts.join(separator) + separator);

        expect(item).toEqual({ name, quantity, unit: unit.toLowerCase() });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('takes a non-empty name from any sequence of words, numbers and units', () => {
    const token = fc.constantFrom(
      'Milk',
      'x',
      '2',
      '0',
      '1/2',
      '1/0',
      '½',
      '1,5',
      'kg',
      'of',
      '-',
      '(2)',
    );

    fc.assert(
      fc.property(fc.array(token, { minLength: 1, maxLength: 6 }), (tokens) => {
        const text = tokens.join(' ');

        const { name } = parseItemText(text);

        expect(name.trim()).not.toBe('');
        expect(text).toContain(name);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
