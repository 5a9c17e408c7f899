/** For faults that the app carries on through, which would otherwise leave no trace. */
export function reportFault(error: unknown): undefined {
  console.error(error);
}
