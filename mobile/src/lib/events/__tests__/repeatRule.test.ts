import { describeRepeat } from '../../calendar/describeRepeat';
import type { RepeatRule } from '../../calendar/recurrence';
import { toggleRepeatWeekday } from '../repeatRule';

test.each<[RepeatRule['repeat'], number, number[], string]>([
  ['none', 1, [], 'Never'],
  ['daily', 1, [], 'Every day'],
  ['weekly', 2, [], 'Every 2 weeks'],
  ['weekly', 1, [3], 'Every Wednesday'],
  ['weekly', 1, [4, 2], 'Every Tue, Thu'],
  ['weekly', 1, [1, 2, 3, 4, 5], 'Every weekday'],
  ['weekly', 2, [6, 7], 'Every 2 weeks on Sat, Sun'],
  ['monthly', 3, [], 'Every 3 months'],
])(
  'describes %s, interval %i, weekdays %j as "%s"',
  (repeat, repeatInterval, repeatWeekdays, expected) => {
    expect(describeRepeat({ repeat, repeatInterval, repeatWeekdays })).toBe(expected);
  },
);

test.each([
  [[], 4, [2, 4]],
  [[], 2, []],
  [[2, 4], 4, []],
  [[2, 4], 2, [4]],
])(
  'in a series from a Tuesday, turns %j with weekday %i toggled into %j',
  (repeatWeekdays, weekday, expected) => {
    const rule = toggleRepeatWeekday(
      { repeat: 'weekly', repeatInterval: 1, repeatWeekdays },
      weekday,
      2,
    );

    expect(rule.repeatWeekdays).toEqual(expected);
  },
);
