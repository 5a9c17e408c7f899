import type { Db } from "./schema";

const lifted = new WeakSet<Db>();

export const hasDeadlines = (db: Db): boolean => !lifted.has(db);

/** For work that grows with the data, in a process that is not serving: a migration or a restore. */
export async function withoutDeadlines<Result>(
  db: Db,
  run: () => Promise<Result>,
): Promise<Result> {
  if (lifted.has(db)) return run();
  lifted.add(db);
  return run().finally(() => lifted.delete(db));
}
