import type { Scope, Work } from "./context";
import { raisePullVersions } from "./pull-version-queries";

export async function transact<Outer extends Scope, Result>(
  scope: Outer,
  run: (work: Outer & Work) => Promise<Result>,
): Promise<Result> {
  const changedIds = new Set<string>();
  const note = (id: string | null): void => void (id && changedIds.add(id));
  const onceCommitted: (() => void)[] = [];
  const result = await scope.db.transaction().execute(async (db) => {
    const outcome = await run({
      ...scope,
      db,
      changed: { driver: note, firm: note },
      afterCommit: (step) => void onceCommitted.push(step),
    });
    // Last of all, so that these shared rows are held only for the commit.
    await raisePullVersions(db, [...changedIds]);
    return outcome;
  });
  for (const step of onceCommitted) step();
  return result;
}

/** Several queries that must see one moment. */
export function readConsistently<Outer extends Scope, Result>(
  scope: Outer,
  run: (read: Outer) => Promise<Result>,
): Promise<Result> {
  return scope.db
    .transaction()
    .setAccessMode("read only")
    .setIsolationLevel("repeatable read")
    .execute((db) => run({ ...scope, db }));
}
