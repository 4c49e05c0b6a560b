import { getFeedUrlError, parseFeedUrl } from '../feedUrl';

test.each([
  'https://school.example/Term%201.ics',
  'webcal://school.example/Term%201.ics',
  ' Webcal://school.example/Term%201.ics\n',
  'school.example/Term 1.ics',
])('parseFeedUrl reads %j as an https address', (text) => {
  expect(parseFeedUrl(text)).toBe('https://school.example/Term%201.ics');
});

test.each([
  ['http://school.example/term.ics', /starts with https/],
  ['file:///term.ics', /starts with https/],
  ['https://', /such as/],
  ['term dates', /such as/],
  ['office@school.example', /such as/],
  ['webcal://club.example/matches.ics', /already subscribes/],
])('getFeedUrlError refuses %j', (text, expectedMessage) => {
  expect(getFeedUrlError(text, ['https://club.example/matches.ics'])).toMatch(expectedMessage);
});
