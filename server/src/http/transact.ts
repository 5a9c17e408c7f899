import { forgetCallers } from "../accounts/callers";
import { raisePullVersions } from "../workset/queries";
import type { Scope, Work } from "./context";

export async function transact<Outer extends Scope, Result>(
  scope: Outer,
  run: (work: Outer & Work) => Promise<Result>,
): Promise<Result> {
  const [people, firms] = [new Set<string>(), new Set<string>()];
  const changed: Work["changed"] = {
    driver: (id) => void (id && people.add(id)),
    firm: (id) => void firms.add(id),
  };
  const result = await scope.db.transaction().execute(async (db) => {
    const outcome = await run({ ...scope, db, changed });
    // Last of all, so that these shared rows are held only for the commit.
    await raisePullVersions(db, [...people, ...firms]);
    return outcome;
  });
  forgetCallers(scope.env, firms.size > 0 ? "everyone" : people);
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
