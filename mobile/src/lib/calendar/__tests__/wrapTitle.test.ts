import { wrapTitle } from '../wrapTitle';

test.each([
  ['Yoga', ['Yoga']],
  ['PE kit', ['PE kit']],
  ['Pizza night', ['Pizza', 'night']],
  ['Orthodontist', ['Orthodontist']],
  ['Orthodontist with Leo and Ivy', ['Orthodontist', 'with Leo and Ivy']],
  ['Half-term', ['Half-', 'term']],
  ['Swim\n  gala', ['Swim', 'gala']],
  ['家长会和学校开放日', ['家长会和', '学校开放日']],
])('wraps %j to two lines of 4 em as %j', (title, expectedLines) => {
  expect(wrapTitle(title, 4, 2)).toEqual(expectedLines);
});
