import { useCallback } from 'react';

import { useEngine } from '../store/EngineProvider';
import type { StoredValues } from '../sync/storedValues';
import { useEngineValue } from './useEngineValue';

type StoredState<Value> = [value: Value, setValue: (value: Value) => void];

function useStoredValue<Value>(
  values: StoredValues,
  key: string,
  defaultValue: Value,
): StoredState<Value> {
  const value = useEngineValue(() => values.get<Value>(key));
  const setValue = useCallback((newValue: Value) => void values.set(key, newValue), [key, values]);
  return [value === undefined ? defaultValue : value, setValue];
}

/** A JSON value that survives sign-out. */
export function useDeviceValue<Value>(key: string, defaultValue: Value): StoredState<Value> {
  return useStoredValue(useEngine().deviceValues, key, defaultValue);
}

/** A JSON value that sign-out and any change of family clear. */
export function useFamilyValue<Value>(key: string, defaultValue: Value): StoredState<Value> {
  return useStoredValue(useEngine().familyValues, key, defaultValue);
}
