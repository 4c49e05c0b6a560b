/** Caches `computeValue` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Input extends object, Value>(
  computeValue: (input: Input) => Value,
): (input: Input) => Value {
  const cache = new WeakMap<Input, Value>();
  return (input) => {
    let value = cache.get(input);
    if (value === undefined) {
      value = computeValue(input);
      cache.set(input, value);
    }
    return value;
  };
}
