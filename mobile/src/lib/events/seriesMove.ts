import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

import { getIsoWeekday, getLocalDate, getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { listRepeatDays } from '../calendar/recurrence';
import type { RepeatRule } from '../calendar/recurrence';
import { listFirstRepeatDays } from './repeatRule';

export interface SeriesMoveRequest {
  rule: RepeatRule;
  seriesStartDay: EpochDay;
  /** The first day of the part of the series that moves. */
  firstDay: EpochDay;
  /** The day of the opened occurrence before the edit. */
  sourceDay: EpochDay;
  /** The day of the opened occurrence after the edit. */
  targetDay: EpochDay;
}

export interface SeriesMove {
  rule: RepeatRule;
  startDay: EpochDay;
  /** Days that `rule` yields from `startDay` but that precede the moved part. */
  leadingDays: EpochDay[];
  /** Maps the day of an occurrence to its day after the move. */
  moveDay: (day: EpochDay) => EpochDay;
}

function moveByDays({ rule, firstDay, sourceDay, targetDay }: SeriesMoveRequest): SeriesMove {
  const moveDay = (day: EpochDay): EpochDay => day + targetDay - sourceDay;
  const repeatWeekdays = rule.repeatWeekdays.map((weekday) =>
    weekday === getIsoWeekday(sourceDay) ? getIsoWeekday(targetDay) : weekday,
  );
  return {
    rule: { ...rule, repeatWeekdays: [...new Set(repeatWeekdays)].sort() },
    startDay: moveDay(firstDay),
    leadingDays: [],
    moveDay,
  };
}

/** Moves the opened weekday only: Thursday to Friday turns "Tue, Thu" into "Tue, Fri". */
function moveOneWeekday(request: SeriesMoveRequest): SeriesMove {
  const { firstDay, sourceDay } = request;
  const { rule, moveDay: shiftDay } = moveByDays(request);
  const moveDay = (day: EpochDay): EpochDay =>
    getIsoWeekday(day) === getIsoWeekday(sourceDay) ? shiftDay(day) : day;
  const weekdayCount = request.rule.repeatWeekdays.length;
  const firstDays = listFirstRepeatDays(request.rule, firstDay, weekdayCount).map(moveDay);
  const startDay = Math.min(...firstDays);
  const leadingDays = listRepeatDays(rule, startDay, {
    firstDay: startDay,
    lastDay: Math.max(...firstDays),
  }).filter((day) =>
    firstDays.every((first) => first > day || getIsoWeekday(first) !== getIsoWeekday(day)),
  );
  return { rule, startDay, leadingDays, moveDay };
}

function moveByMonths(request: SeriesMoveRequest): SeriesMove {
  const { rule, seriesStartDay, firstDay, sourceDay, targetDay } = request;
  const dayOfMonth = getLocalDate(targetDay === sourceDay ? seriesStartDay : targetDay).getDate();
  const monthShift = differenceInCalendarMonths(getLocalDate(targetDay), getLocalDate(sourceDay));
  const monthStep = rule.repeatInterval * (rule.repeat === 'yearly' ? monthsInYear : 1);

  function shiftMonths(day: EpochDay, monthCount: number): EpochDay {
    const month = addMonths(getLocalDate(day), monthCount);
    return getLocalDay(setDate(month, Math.min(dayOfMonth, getDaysInMonth(month))));
  }

  // The start date carries the day of the month, so a series on the 31st cannot start on
  // 28 February. It starts in an earlier, longer month, and the extra days are excluded.
  const leadingDays: EpochDay[] = [];
  let startDay = shiftMonths(firstDay, monthShift);
  while (getLocalDate(startDay).getDate() < dayOfMonth) {
    startDay = shiftMonths(startDay, -monthStep);
    leadingDays.push(startDay);
  }
  return { rule, startDay, leadingDays, moveDay: (day) => shiftMonths(day, monthShift) };
}

function movesOneWeekday(rule: RepeatRule, sourceDay: EpochDay, targetDay: EpochDay): boolean {
  const hasSeveralWeekdays = rule.repeat === 'weekly' && rule.repeatWeekdays.length > 1;
  return hasSeveralWeekdays && getIsoWeekday(sourceDay) !== getIsoWeekday(targetDay);
}

/** Returns whether one of several weekdays moves to a week that `rule` skips. */
export function movesToSkippedWeek(
  rule: RepeatRule,
  sourceDay: EpochDay,
  targetDay: EpochDay,
): boolean {
  const weekShift = differenceInCalendarISOWeeks(getLocalDate(targetDay), getLocalDate(sourceDay));
  return movesOneWeekday(rule, sourceDay, targetDay) && weekShift % rule.repeatInterval !== 0;
}

/** Describes how a series changes when its occurrences follow the opened one to `targetDay`. */
export function computeSeriesMove(request: SeriesMoveRequest): SeriesMove {
  const { rule, sourceDay, targetDay } = request;
  if (rule.repeat === 'monthly' || rule.repeat === 'yearly') return moveByMonths(request);
  return movesOneWeekday(rule, sourceDay, targetDay)
    ? moveOneWeekday(request)
    : moveByDays(request);
}
