/** What `after` holds that `before` does not. */
export function differences<Values extends object>(before: Values, after: Values): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

export function differs<Values extends object>(before: Values, after: Values): boolean {
  return Object.keys(differences(before, after)).length > 0;
}
