import { describeReachedLimit, isPremiumStatus, isWithinFreeLimit } from '../capacity';
import { getContactUrl } from '../getContactUrl';
import { isUnverifiedEntitlement } from '../isUnverifiedEntitlement';

test.each([
  ['none', false],
  ['active', true],
  ['grace', true],
  ['expired', false],
] as const)('isPremiumStatus(%s) is %s', (status, expected) => {
  expect(isPremiumStatus(status)).toBe(expected);
});

test.each([
  [29, 1, true],
  [30, 1, false],
  [25, 5, true],
  [25, 6, false],
  [45, 1, false],
  [45, 0, true],
])('with %i of 30 used, adding %i is within the limit: %s', (usedCount, addedCount, expected) => {
  expect(isWithinFreeLimit({ usedCount, freeLimit: 30 }, addedCount)).toBe(expected);
});

test.each([
  ['lists', 2, 2, 1, 'You’ve used your 2 free lists.'],
  ['lists', 5, 2, 1, 'You’ve used your 2 free lists.'],
  ['members', 3, 3, 1, 'The free plan is full at 3 members.'],
  ['birthdays', 25, 30, 12, 'You’re adding 12 birthdays, and the free plan has room for 5 more.'],
] as const)(
  'the reason for %s with %i of %i used, adding %i',
  (limitName, usedCount, freeLimit, addedCount, expected) => {
    expect(describeReachedLimit(limitName, { usedCount, freeLimit }, addedCount)).toBe(expected);
  },
);

test.each([
  ['a first purchase', '2028-01-13T00:00:00Z', null, true],
  ['a renewal', '2028-01-13T00:00:00Z', '2027-01-14T00:00:00.000Z', true],
  ['a verified purchase', '2028-01-13T00:00:00Z', '2028-01-13T00:00:00.000Z', false],
  ['an expired purchase', '2027-01-01T00:00:00Z', null, false],
])('isUnverifiedEntitlement for %s', (_, expiresAt, premiumUntil, expected) => {
  const now = new Date('2027-01-13T12:00:00Z');

  expect(isUnverifiedEntitlement({ expiresAt }, { premiumUntil }, now)).toBe(expected);
});

test.each([
  ['help@kinweek.example', 'mailto:help@kinweek.example'],
  ['https://kinweek.example/help', 'https://kinweek.example/help'],
  ['Sam on 020 7946 0000', undefined],
  ['javascript:run@once', undefined],
])('the contact "%s" opens %s', (contact, expected) => {
  expect(getContactUrl(contact)).toBe(expected);
});
