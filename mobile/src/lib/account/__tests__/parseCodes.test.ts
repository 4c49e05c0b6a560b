import { parseInviteCode, parseInviteLink, parseSignInCode } from '../parseCodes';

test.each([
  ' 004 217 ',
  '004-217',
  '００４２１７',
  'Your code is 004217. It works for 10 minutes.',
  '99004217',
])('parseSignInCode reads 004217 from %j', (text) => {
  expect(parseSignInCode(text)).toBe('004217');
});

test.each([
  'k7m4qx',
  ' K7M-4QX ',
  'Or enter the code K7M4QX in the app.',
  'Code: k7m4qx',
  'Join Home on Kinweek: https://kinweek.example/invite/K7M4QX',
])('parseInviteCode reads K7M4QX from %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7M4QX');
});

test.each([
  ['kinweek://join/k7m4qx', 'K7M4QX'],
  ['kinweek://join/K7M4QXZ', null],
  ['kinweek://', null],
])('parseInviteLink(%j) is %j', (url, expected) => {
  expect(parseInviteLink(url)).toBe(expected);
});
