import { createFormats } from '../createFormats';

const british = createFormats({ languageTag: 'en-GB', uses24HourClock: true, currencyCode: 'GBP' });
const american = createFormats({
  languageTag: 'en-US',
  uses24HourClock: false,
  currencyCode: 'USD',
});
const DATE = new Date(2027, 0, 14, 16, 30);
const TODAY = new Date(2027, 0, 13);

test.each([
  ['formatTime', '16:30', '4:30 pm'],
  ['formatCompactTime', '16:30', '4:30p'],
  ['formatShortDate', 'Thu 14 Jan', 'Thu Jan 14'],
  ['formatFullDate', '14 January 2027', 'January 14, 2027'],
  ['formatRelativeDate', 'Tomorrow', 'Tomorrow'],
])('%s follows the device settings', (method, expectedBritish, expectedAmerican) => {
  expect(british[method](DATE, TODAY)).toBe(expectedBritish);
  expect(american[method](DATE, TODAY)).toBe(expectedAmerican);
});

test('a short date in another year includes the year', () => {
  expect(british.formatShortDate(new Date(2028, 1, 29), TODAY)).toBe('Tue 29 Feb 2028');
});

test.each([
  [35, '£35'],
  [12.5, '£12.50'],
])('formatMoney(%d) is %s', (amount, expected) => {
  expect(british.formatMoney(amount)).toBe(expected);
});
