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

interface ExpansionRange {
  /** The rule's DTSTART. */
  start: FloatingTime;
  /** Only the starts from this time on count towards the limit of one rule. */
  recentStart: FloatingTime;
  /** Inclusive. */
  until: FloatingTime;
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

/** Returns whether a rule gives so many `starts` that only its recent ones may become events. */
export function exceedsRuleLimit(starts: FloatingTime[]): boolean {
  return starts.length > MAX_OCCURRENCES_PER_RULE;
}

function countPeriods({ freq, interval }: ICAL.Recur, duration: number): number {
  const periodDuration = PERIOD_DURATIONS[freq];
  if (!periodDuration) throw new SkippedEventError('unsupportedRule');
  return Math.max(0, duration / (periodDuration * interval));
}

/** Returns whether `pattern` is known to have too many occurrences, without expanding it. */
function isTooFrequent(
  pattern: ICAL.Recur,
  { start, recentStart, until }: ExpansionRange,
): boolean {
  const hasFilters = Object.keys(pattern.parts).length > 0;
  const totalCount = Math.min(pattern.count || Infinity, countPeriods(pattern, until - start));
  const recentCount = totalCount - countPeriods(pattern, recentStart - start);
  return (
    !hasFilters && (totalCount > MAX_ITERATIONS_PER_RULE || recentCount > MAX_OCCURRENCES_PER_RULE)
  );
}

function formatUtcTime(time: FloatingTime): string {
  return `${formatFloatingTime(time).replace(/[-:]/g, '')}Z`;
}

/** Returns undefined if `pattern` exceeds the limit of occurrences or iterations of one rule. */
function findStarts(
  pattern: ICAL.Recur,
  { start, recentStart, until }: ExpansionRange,
): FloatingTime[] | undefined {
  // ical.js's own iterator gives wrong dates for BYWEEKNO and for many combinations of BY parts.
  // In UTC, rrule-temporal needs no `Intl` and keeps the times that a DST transition skips.
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${formatUtcTime(start)}\nRRULE:${pattern};UNTIL=${formatUtcTime(until)}`,
    maxIterations: MAX_ITERATIONS_PER_RULE,
    maxCandidateEvaluations: MAX_ITERATIONS_PER_RULE,
  });
  try {
    let recentCount = 0;
    const times = rule.all((time) => {
      if (time.epochMilliseconds >= recentStart) recentCount += 1;
      return recentCount <= MAX_OCCURRENCES_PER_RULE;
    });
    if (recentCount > MAX_OCCURRENCES_PER_RULE) return undefined;
    return times.map((time) => time.epochMilliseconds);
  } catch {
    return undefined;
  }
}

/** Returns the starts of `pattern` from `range.start` to `range.until`. Throws SkippedEventError. */
export function expandRule(
  pattern: ICAL.Recur,
  range: ExpansionRange,
  budget: ExpansionBudget,
): FloatingTime[] {
  const { start, recentStart, until } = range;
  const isBudgetExhausted = budget.occurrenceCount <= 0 || budget.iterationCount <= 0;
  if (isBudgetExhausted || isTooFrequent(pattern, range)) {
    throw new SkippedEventError('unboundedRule');
  }
  const starts = findStarts(pattern, range);
  if (!starts) {
    budget.iterationCount -= MAX_ITERATIONS_PER_RULE;
    throw new SkippedEventError('unboundedRule');
  }
  const searchEnd = pattern.count ? (starts[pattern.count - 1] ?? until) : until;
  budget.iterationCount -= Math.min(
    Math.max(countPeriods(pattern, searchEnd - start), starts.length),
    MAX_ITERATIONS_PER_RULE,
  );
  budget.occurrenceCount -= exceedsRuleLimit(starts)
    ? starts.filter((time) => time >= recentStart).length
    : starts.length;
  return starts;
}
