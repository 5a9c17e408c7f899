import { sql } from "kysely";
import { recordingInto, type Change } from "../db/changes";
import type { Scope, Work } from "./context";
import { hook } from "./hook";

/** Fired last in every transaction, with all that it wrote. */
export const beforeCommit = hook<[work: Work, changes: Change[]]>();

export async function transact<Outer extends Scope, Result>(
  scope: Outer,
  run: (work: Outer & Work) => Promise<Result>,
): Promise<Result> {
  const onceCommitted: (() => void)[] = [];
  const afterCommit = (step: () => void): void => void onceCommitted.push(step);
  const result = await scope.db.transaction().execute(async (db) => {
    const changes: Change[] = [];
    const work = { ...scope, db, afterCommit, heldRows: new Map() };
    const outcome = await run({ ...work, db: recordingInto(changes, db) });
    await beforeCommit(work, changes);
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

/**
 * Marks a point in a transaction, and gives the means to undo all that is written after it.
 * Rows read in between are stale once it is undone: lock them again before changing them.
 */
export async function savepoint({ db, heldRows }: Work): Promise<() => Promise<unknown>> {
  await sql`savepoint attempt`.execute(db);
  return () => {
    heldRows.clear();
    return sql`rollback to savepoint attempt`.execute(db);
  };
}

/** Gives what `run` would, and keeps nothing that it writes. */
export function rehearse<Result>(
  scope: Scope,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  return transact(scope, async (work) => {
    const undo = await savepoint(work);
    const result = await run(work);
    await undo();
    return result;
  });
}
