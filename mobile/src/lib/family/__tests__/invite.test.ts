import { buildFamily } from '../../../../test/records';
import { buildInviteMessage, describeInviteExpiry, isInviteExpired } from '../invite';

const NOW = new Date('2027-01-13T12:00:00Z');

test.each([
  ['2027-01-20T12:00:30Z', 'expires in 7 days'],
  ['2027-01-20T11:59:00Z', 'expires in 7 days'],
  ['2027-01-14T13:00:00Z', 'expires in 1 day'],
  ['2027-01-14T11:59:00Z', 'expires in 23 hours'],
  ['2027-01-13T13:30:00Z', 'expires in 1 hour'],
  ['2027-01-13T12:01:00Z', 'expires within the hour'],
])('a code valid until %s %s', (inviteExpiresAt, expected) => {
  expect(describeInviteExpiry(inviteExpiresAt, NOW)).toBe(expected);
});

test.each([
  ['2027-01-13T12:00:01Z', false],
  ['2027-01-13T12:00:00Z', true],
])('isInviteExpired(%s) is %s', (inviteExpiresAt, expected) => {
  expect(isInviteExpired(inviteExpiresAt, NOW)).toBe(expected);
});

test('the invite message has the link on its own line, and the code', () => {
  const inviteUrl = 'https://kinweek.example/invite/K7M4QX';

  const message = buildInviteMessage(buildFamily({ inviteCode: 'K7M4QX', inviteUrl }));

  expect(message.split('\n').slice(1)).toEqual([inviteUrl, 'Or enter the code K7M4QX in the app.']);
});
