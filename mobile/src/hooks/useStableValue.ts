import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the value of an earlier render for as long as `value`, which is JSON data, equals it. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (replaceEqualDeep(stableValue, value) === stableValue) return stableValue;
  setStableValue(value);
  return value;
}
