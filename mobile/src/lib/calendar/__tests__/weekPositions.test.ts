import { findWeekAtOffset, listWeeksBetween } from '../weekPositions';

const ANCHOR = { weekStart: 700, top: 1000 };

function getHeight(weekStart) {
  return weekStart < ANCHOR.weekStart ? 150 : 100;
}

test.each([
  [1000, { weekStart: 700, top: 1000 }],
  [1099, { weekStart: 700, top: 1000 }],
  [1200, { weekStart: 714, top: 1200 }],
  [849, { weekStart: 686, top: 700 }],
])('finds the week at offset %i', (offset, expected) => {
  expect(findWeekAtOffset(ANCHOR, offset, getHeight)).toEqual(expected);
});

test('lists the weeks on both sides of the anchor with no gap between them', () => {
  expect(listWeeksBetween(ANCHOR, { top: 900, bottom: 1200 }, getHeight)).toEqual([
    { weekStart: 693, top: 850 },
    { weekStart: 700, top: 1000 },
    { weekStart: 707, top: 1100 },
  ]);
});
