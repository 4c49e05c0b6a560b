import { parseDecimal } from '../parseDecimal';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  [' 12 ', 12],
  ['12.', 12],
  [',5', 0.5],
  ['0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '-1', '1e3', '1.2.3', '12 kg'])('returns null for %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
