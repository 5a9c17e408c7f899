import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { withoutDeadlines } from "./deadlines";
import { openPostgres } from "./postgres";

const url = process.env.TEST_DATABASE_URL;

function connect(deadlineMs?: number) {
  const db = openPostgres(url, deadlineMs);
  onTestFinished(() => db.destroy());
  return db;
}

describe.runIf(url)("on PostgreSQL", () => {
  test("a statement fails at its deadline, unless that is lifted", async () => {
    const db = connect(200);
    await expect(sql`select pg_sleep(5)`.execute(db)).rejects.toThrow("PostgreSQL did not answer");
    const { rows } = await withoutDeadlines(db, () => sql`select pg_sleep(0.4)`.execute(db));
    expect(rows).toHaveLength(1);
  });

  test("a transaction whose process has gone quiet gives up its locks", async () => {
    const lock = sql`select pg_advisory_xact_lock(7, 7)`;
    const abandoned = await connect(1_000).startTransaction().execute();
    await lock.execute(abandoned);
    expect((await lock.execute(connect())).rows).toHaveLength(1);
    await abandoned.rollback().execute();
  });

  test("a connection that has become read-only is not used again", async () => {
    const db = connect();
    const write = sql`create temporary table scratch (id integer)`;
    await sql`set default_transaction_read_only = on`.execute(db);
    await expect(write.execute(db)).rejects.toThrow("read-only");
    await write.execute(db);
  });
});
