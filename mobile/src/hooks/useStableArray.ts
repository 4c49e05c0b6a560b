import { useState } from 'react';

import { haveSameElements } from '../lib/records/haveSameElements';

/** Returns the array of an earlier render for as long as `values` has the same elements. */
export function useStableArray<Value>(values: readonly Value[]): readonly Value[] {
  const [stableValues, setStableValues] = useState(values);
  if (haveSameElements(stableValues, values)) return stableValues;
  setStableValues(values);
  return values;
}
