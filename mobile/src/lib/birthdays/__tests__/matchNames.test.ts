import { buildMember } from '../../../../test/records';
import { findMatchingMember } from '../matchNames';

test.each([
  [' ZOE ', 'Zoë'],
  ['Tom Hart', 'Tom'],
  ['Tom Junior', 'Tom Junior'],
  ['Tomas', undefined],
  ['', undefined],
])('the name %j matches the member %j', (name, expected) => {
  const members = ['Zoë', 'Tom', 'Tom Junior'].map((displayName) => buildMember({ displayName }));

  expect(findMatchingMember(name, members)?.displayName).toBe(expected);
});
