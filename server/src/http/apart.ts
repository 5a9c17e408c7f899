/** The single faults within one that may gather several. */
export function faultsIn(fault: unknown): Error[] {
  if (fault instanceof AggregateError) return fault.errors.flatMap(faultsIn);
  return [fault instanceof Error ? fault : new Error(String(fault))];
}

/** Only an id is told, as the rest of a row does not belong in a log. */
function naming(item: unknown, fault: Error): Error {
  const id = typeof item === "string" ? item : (item as { id?: unknown } | null)?.id;
  if (typeof id !== "string") return fault;
  return Object.assign(new Error(`${id}: ${fault.message}`), { stack: `${id}: ${fault.stack}` });
}

/** Runs each item in turn. One's fault stops no other: all are thrown together at the end. */
export async function eachApart<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  run: (item: Item) => Promise<unknown>,
): Promise<void> {
  const faults: Error[] = [];
  for await (const item of items) {
    try {
      await run(item);
    } catch (thrown) {
      for (const fault of faultsIn(thrown)) faults.push(naming(item, fault));
    }
  }
  if (faults.length > 0)
    throw new AggregateError(faults, `${faults.length} failed, the first: ${faults[0]!.message}`);
}

/** One step made of several, none of which can stop another. */
export function stepsApart<Given>(
  ...steps: ((given: Given) => Promise<unknown>)[]
): (given: Given) => Promise<void> {
  return (given) => eachApart(steps, (step) => step(given));
}
