/** Returns the fields of `current` whose JSON value differs from that in `initial`. */
export function pickChangedFields<Fields extends object>(
  initial: NoInfer<Partial<Fields>>,
  current: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in current) {
    if (JSON.stringify(current[name]) !== JSON.stringify(initial[name])) {
      changedFields[name] = current[name];
    }
  }
  return changedFields;
}

export function hasChangedFields<Fields extends object>(initial: Fields, current: Fields): boolean {
  return Object.keys(pickChangedFields(initial, current)).length > 0;
}
