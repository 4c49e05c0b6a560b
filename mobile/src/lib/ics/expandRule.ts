import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import type ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';

import { SkippedEventError } from './errors';
import { formatFloatingTime } from './floatingTime';
import type { FloatingTime } from './floatingTime';

/** What the rules of one file may still use. It bounds the time and the result of a parse. */
export interface ExpansionBudget {
  occurrenceCount: number;
  iterationCount: number;
}

const MAX_OCCURRENCES_PER_RULE = 5000;
const MAX_OCCURRENCES_PER_FILE = 30_000;
const MAX_ITERATIONS_PER_RULE = 50_000;
const MAX_ITERATIONS_PER_FILE = 1_000_000;

const PERIOD_DURATIONS: Record<string, number> = {
  SECONDLY: millisecondsInSecond,
  MINUTELY: millisecondsInMinute,
  HOURLY: millisecondsInHour,
  DAILY: millisecondsInDay,
  WEEKLY: 7 * millisecondsInDay,
  MONTHLY: 31 * millisecondsInDay,
  YEARLY: 366 * millisecondsInDay,
};

export function createExpansionBudget(): ExpansionBudget {
  return { occurrenceCount: MAX_OCCURRENCES_PER_FILE, iterationCount: MAX_ITERATIONS_PER_FILE };
}

function countPeriods({ freq, interval }: ICAL.Recur, duration: number): number {
  const periodDuration = PERIOD_DURATIONS[freq];
  if (!periodDuration) throw new SkippedEventError('unsupportedRule');
  return Math.max(0, duration / (periodDuration * interval));
}

/** Returns whether `pattern` is known to have too many occurrences, without expanding it. */
function isTooFrequent(pattern: ICAL.Recur, duration: number): boolean {
  const hasFilters = Object.keys(pattern.parts).length > 0;
  const occurrenceCount = Math.min(pattern.count || Infinity, countPeriods(pattern, duration));
  return !hasFilters && occurrenceCount > MAX_OCCURRENCES_PER_RULE;
}

function formatUtcTime(time: FloatingTime): string {
  return `${formatFloatingTime(time).replace(/[-:]/g, '')}Z`;
}

/** Returns undefined if `pattern` exceeds the limit of occurrences or iterations of one rule. */
function findStarts(
  pattern: ICAL.Recur,
  start: FloatingTime,
  until: FloatingTime,
): FloatingTime[] | undefined {
  // ical.js's own iterator gives wrong dates for BYWEEKNO and for many combinations of BY parts.
  // In UTC, rrule-temporal needs no `Intl` and keeps the times that a DST transition skips.
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${formatUtcTime(start)}\nRRULE:${pattern};UNTIL=${formatUtcTime(until)}`,
    maxIterations: MAX_ITERATIONS_PER_RULE,
    maxCandidateEvaluations: MAX_ITERATIONS_PER_RULE,
  });
  try {
    const times = rule.all((_, index) => index <= MAX_OCCURRENCES_PER_RULE);
    if (times.length > MAX_OCCURRENCES_PER_RULE) return undefined;
    return times.map((time) => time.epochMilliseconds);
  } catch {
    return undefined;
  }
}

/** Returns the starts of `pattern` from `start` to `until`, inclusive. Throws SkippedEventError. */
export function expandRule(
  pattern: ICAL.Recur,
  start: FloatingTime,
  until: FloatingTime,
  budget: ExpansionBudget,
): FloatingTime[] {
  const isBudgetExhausted = budget.occurrenceCount <= 0 || budget.iterationCount <= 0;
  if (isBudgetExhausted || isTooFrequent(pattern, until - start)) {
    throw new SkippedEventError('unboundedRule');
  }
  const starts = findStarts(pattern, start, until);
  if (!starts) {
    budget.iterationCount -= MAX_ITERATIONS_PER_RULE;
    throw new SkippedEventError('unboundedRule');
  }
  const searchEnd = pattern.count ? (starts[pattern.count - 1] ?? until) : until;
  budget.iterationCount -= Math.min(
    countPeriods(pattern, searchEnd - start),
    MAX_ITERATIONS_PER_RULE,
  );
  budget.occurrenceCount -= starts.length;
  return starts;
}
