import { useEffect, useState } from 'react';

/**
 * Follows `value` once it has been unchanged for `delayMs`. For the data of a FlashList, it replaces
 * `useDeferredValue`, because FlashList 2.0 can throw in a render that React interrupts.
 */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue: Value = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    if (value === debouncedValue) return;
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
