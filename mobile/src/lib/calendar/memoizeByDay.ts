import type { EpochDay } from './epochDays';

/** Returns a function that calls `computeValue` once for each day. */
export function memoizeByDay<Value>(
  computeValue: (day: EpochDay) => Value,
): (day: EpochDay) => Value {
  const values = new Map<EpochDay, Value>();
  return (day) => {
    const value = values.get(day) ?? computeValue(day);
    values.set(day, value);
    return value;
  };
}
