import ICAL from 'ical.js';

import { SkippedEventError } from './errors';
import { parseSourceTime, readValues } from './readProperties';
import type { Component, SourceTime } from './readProperties';

interface SourceRule {
  /** The rule without its UNTIL. */
  pattern: ICAL.Recur;
  until: SourceTime | undefined;
}

interface JcalRule {
  freq?: string;
  until?: string;
  rscale?: string;
  skip?: string;
}

/** Throws SkippedEventError for a rule that needs RFC 7529, such as a lunar one. */
export function readRules(component: Component, name: 'rrule' | 'exrule'): SourceRule[] {
  return readValues(component, name).map((value) => {
    const { until, rscale = 'GREGORIAN', skip = 'OMIT', ...parts } = value as JcalRule;
    if (rscale !== 'GREGORIAN' || skip !== 'OMIT') {
      throw new SkippedEventError('unsupportedRule');
    }
    return {
      pattern: ICAL.Recur.fromData(parts),
      until: until ? parseSourceTime(until) : undefined,
    };
  });
}
