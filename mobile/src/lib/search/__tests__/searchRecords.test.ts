import {
  buildBirthday,
  buildEvent,
  buildList,
  buildListItem,
  buildTask,
} from '../../../../test/records';
import { buildSearchRows } from '../buildSearchRows';
import {
  indexBirthdays,
  indexEvents,
  indexListItems,
  indexLists,
  indexTasks,
} from '../searchIndex';
import { getSearchTerms, searchRecords } from '../searchRecords';
import { getMatchExcerpt, splitByMatches } from '../splitByMatches';

const NOW = new Date('2027-01-13T12:00:00Z');

function findRecords(index, query) {
  return searchRecords(index, getSearchTerms(query)).map((result) => result.record);
}

function buildEventOn(date, overrides = {}) {
  const times = { start: `${date}T09:00:00.000Z`, end: `${date}T10:00:00.000Z` };
  return buildEvent({ title: 'Dentist', ...times, ...overrides });
}

describe('searchRecords', () => {
  test.each([
    ['CAFE', 'Café supplies'],
    ['café', 'Cafe supplies'],
    ["rosa's", 'Rosa’s party'],
    ['  party  rosa ', 'Rosa’s party'],
    ['strasse', 'Straßenfest'],
    ['ПРОДУКТ', 'Продукты'],
    ['买菜', '周末买菜'],
    ['(a+', 'Batteries (A+)'],
  ])('finds %j in %j', (query, name) => {
    const list = buildList({ name });

    expect(findRecords(indexLists([list, buildList({ name: 'Zoo' })]), query)).toEqual([list]);
  });

  test.each(['', '   ', 'party tom'])('finds nothing for %j', (query) => {
    expect(findRecords(indexLists([buildList({ name: 'Rosa’s party' })]), query)).toEqual([]);
  });

  test.each(['location', 'note'])('ranks a match in the title above a match in the %s', (field) => {
    const detailMatch = buildEventOn('2027-02-01', {
      title: 'Check-up',
      [field]: 'At the dentist',
    });
    const titleMatch = buildEventOn('2027-03-01');

    const records = findRecords(indexEvents([detailMatch, titleMatch], NOW), 'dentist');

    expect(records).toEqual([titleMatch, detailMatch]);
  });

  test('orders upcoming events soonest first and then past events latest first', () => {
    const dates = ['2026-01-01', '2027-06-01', '2026-12-01', '2027-02-01'];
    const events = dates.map((date) => buildEventOn(date));

    const records = findRecords(indexEvents(events, NOW), 'dentist');

    expect(records).toEqual([events[3], events[1], events[2], events[0]]);
  });

  test('orders tasks by due date, then those with none, then done ones', () => {
    const done = buildTask({ title: 'Bins', status: 'done', dueAt: '2027-01-01T09:00:00.000Z' });
    const undated = buildTask({ title: 'Bins', dueAt: null });
    const due = buildTask({ title: 'Bins', dueAt: '2027-01-20T09:00:00.000Z' });

    expect(findRecords(indexTasks([done, undated, due]), 'bins')).toEqual([due, undated, done]);
  });

  test('orders items to buy before bought items', () => {
    const bought = buildListItem({ name: 'Milk', bought: true, position: 0 });
    const toBuy = buildListItem({ name: 'Oat milk', position: 1 });

    expect(findRecords(indexListItems([bought, toBuy]), 'milk')).toEqual([toBuy, bought]);
  });

  test('orders birthdays by next occurrence', () => {
    const passed = buildBirthday({ name: 'Aunt Zoë', month: 1, day: 2 });
    const upcoming = buildBirthday({ name: 'Aunt Ann', month: 7, day: 1 });

    expect(findRecords(indexBirthdays([passed, upcoming], NOW), 'aunt')).toEqual([
      upcoming,
      passed,
    ]);
  });
});

describe('buildSearchRows', () => {
  const items = Array.from({ length: 6 }, (_, position) =>
    buildListItem({ name: 'Tea', position }),
  );
  const sections = [
    { title: 'Lists', index: indexLists([buildList({ name: 'Hardware' })]) },
    { title: 'Items', index: indexListItems(items) },
  ];

  function getRowTypes(query, expandedTitles) {
    return buildSearchRows(sections, [query], expandedTitles).map((row) => row.type);
  }

  test('omits a section with no results', () => {
    expect(getRowTypes('hard', [])).toEqual(['heading', 'result']);
  });

  test('collapses a long section', () => {
    expect(getRowTypes('tea', [])).toEqual(['heading', ...Array(4).fill('result'), 'showAll']);
  });

  test('lists every result of an expanded section', () => {
    expect(getRowTypes('tea', ['Items'])).toEqual(['heading', ...Array(6).fill('result')]);
  });
});

describe('splitByMatches', () => {
  test.each([
    ['Crème fraîche', 'fraiche', 'Crème [fraîche]'],
    ['Große Straße', 'strasse', 'Große [Straße]'],
    ['🎂 Rosa’s party', 'par ros', '🎂 [Ros]a’s [par]ty'],
    ['Dentist', 'note', 'Dentist'],
  ])('marks %j for the query %j', (text, query, expected) => {
    const segments = splitByMatches(text, getSearchTerms(query));

    expect(segments.map((part) => (part.isMatch ? `[${part.text}]` : part.text)).join('')).toBe(
      expected,
    );
  });
});

describe('getMatchExcerpt', () => {
  test.each([
    ['Bring goggles', 'Bring goggles'],
    ['Meet by the side entrance.\nBring the blue goggles', '…Bring the blue goggles'],
    ['No match here', ''],
  ])('shortens %j', (text, expected) => {
    expect(
      getMatchExcerpt(text, ['goggles'])
        .map((segment) => segment.text)
        .join(''),
    ).toBe(expected);
  });
});
