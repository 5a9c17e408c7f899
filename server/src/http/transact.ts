import { raisePullVersions } from "../workset/queries";
import type { Scope, Work } from "./context";

export function transact<Outer extends Scope, Result>(
  scope: Outer,
  run: (work: Outer & Work) => Promise<Result>,
): Promise<Result> {
  return scope.db.transaction().execute(async (db) => {
    const changedIds = new Set<string>();
    const note = (id: string | null): void => void (id && changedIds.add(id));
    const result = await run({ ...scope, db, changed: { driver: note, firm: note } });
    // Last of all, so that these shared rows are held only for the commit.
    await raisePullVersions(db, [...changedIds]);
    return result;
  });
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
