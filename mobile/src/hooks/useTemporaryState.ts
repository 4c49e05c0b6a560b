import { useEffect, useState } from 'react';

type TemporaryState<Value> = [
  value: Value | undefined,
  setValue: (value: Value | undefined) => void,
];

/** Like `useState`, but each value resets to undefined after `durationMs`. */
export function useTemporaryState<Value>(
  durationMs: number,
  initialValue?: Value,
): TemporaryState<Value> {
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    if (value === undefined) return;
    const timer = setTimeout(() => setValue(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);

  return [value, setValue];
}
