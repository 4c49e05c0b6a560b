import { millisecondsInDay } from 'date-fns/constants';
import ICAL from 'ical.js';

import type { WallClockTime } from '../calendar/timeZones';
import { SkippedEventError } from './errors';
import { parseSourceTime } from './readProperties';

const MAX_INTERVAL = 1000;
const SUB_DAILY_FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY'];

class UntilPassedError extends Error {}

/** ical.js checks UNTIL only after a match, so a rule that never matches would never return. */
class BoundedRuleIterator extends ICAL.RecurIterator {
  assertBeforeUntil(): void {
    if (this.rule.until && this.last.year > this.rule.until.year) throw new UntilPassedError();
  }

  override check_contracting_rules(): boolean {
    this.assertBeforeUntil();
    return super.check_contracting_rules();
  }

  override increment_month(): void {
    this.assertBeforeUntil();
    super.increment_month();
  }
}

function toFloatingTime({ day, timeOfDay }: WallClockTime): ICAL.Time {
  const isoString = new Date(day * millisecondsInDay + timeOfDay).toISOString();
  return ICAL.Time.fromDateTimeString(isoString.slice(0, 19));
}

function assertIsExpandable(rule: ICAL.Recur): void {
  const hasFilters = Object.keys(rule.parts).length > 0;
  if (SUB_DAILY_FREQUENCIES.includes(rule.freq) && (!rule.isFinite() || hasFilters)) {
    throw new SkippedEventError('unboundedRule');
  }
  // ical.js returns wrong dates for BYWEEKNO.
  if (!rule.freq || rule.interval > MAX_INTERVAL || rule.parts.BYWEEKNO) {
    throw new SkippedEventError('unsupportedRule');
  }
}

/** Yields the wall-clock starts of `rule` from `start` to `until`, which replaces the rule's own. */
export function* expandRule(
  rule: ICAL.Recur,
  start: WallClockTime,
  until: WallClockTime,
): Generator<WallClockTime> {
  assertIsExpandable(rule);
  const boundedRule = rule.clone();
  boundedRule.until = toFloatingTime(until);
  try {
    const iterator = new BoundedRuleIterator({ rule: boundedRule, dtstart: toFloatingTime(start) });
    for (let time = iterator.next(); time; time = iterator.next()) {
      yield parseSourceTime(time.toString());
    }
  } catch (error) {
    if (!(error instanceof UntilPassedError)) throw new SkippedEventError('unsupportedRule');
  }
}
