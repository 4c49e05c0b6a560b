import { useEffect, useState } from 'react';

export const SETTLE_DELAY_MS = 900;
const SETTLING_DURATION_MS = 400;

interface SettledValue<Value> {
  settledValue: Value;
  /** True for `SETTLING_DURATION_MS`, starting with the render in which `settledValue` changes. */
  isSettling: boolean;
}

/** Follows `value` once it has been unchanged, and `isHeld` false, for `SETTLE_DELAY_MS`. */
export function useSettledValue<Value>(
  value: Value,
  isHeld: boolean,
  onBeforeSettle: () => void,
): SettledValue<Value> {
  const [settledValue, setSettledValue] = useState(value);
  const [isSettling, setIsSettling] = useState(false);

  useEffect(() => {
    if (isHeld || value === settledValue) return;
    const timer = setTimeout(() => {
      onBeforeSettle();
      setSettledValue(value);
      setIsSettling(true);
    }, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue, isHeld, onBeforeSettle]);

  useEffect(() => {
    if (!isSettling) return;
    const timer = setTimeout(() => setIsSettling(false), SETTLING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSettling]);

  return { settledValue, isSettling };
}
