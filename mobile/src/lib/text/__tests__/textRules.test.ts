import openApiDocument from '../../../../../server/openapi.json';
import { normalizeText } from '../normalizeText';
import { getLengthError, MAX_LENGTHS } from '../textLimits';

function getMaxLength(schema) {
  const [stringSchema] = schema.anyOf ?? [schema];
  return stringSchema.maxLength;
}

test.each(Object.entries(MAX_LENGTHS))(
  'the limits of %s equal those of the API',
  (name, limits) => {
    const { properties } = openApiDocument.components.schemas[`${name}Create`];

    const apiLimits = Object.keys(limits).map((field) => [field, getMaxLength(properties[field])]);

    expect(Object.fromEntries(apiLimits)).toEqual(limits);
  },
);

test('a length limit counts code points', () => {
  expect(getLengthError('🎂🎂', 2)).toBeUndefined();
});

test('a length error names the limit and the length', () => {
  expect(getLengthError('abc', 2)).toBe('Use at most 2 characters (now 3).');
});

test.each([
  ['  Parents’   Evening ', "parents' evening"],
  ['CRÈME brûlée', 'creme brulee'],
  ['Straße', 'strasse'],
  ['Søren Łukasz', 'soren lukasz'],
  ['美咲', '美咲'],
])('normalizeText(%j) is %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
