import { sql } from "kysely";
import { expect, test } from "vitest";
import { serverForFile } from "../testing/server-for-file";
import { oneOffRows, prepared } from "./prepared";
import { readServerFact } from "./server-facts";

const { db } = await serverForFile();
const insertFact = prepared((trx, fact: { name: string; value: string }) =>
  trx.insertInto("serverFacts").values(fact),
);

test("a prepared query takes each call's values, and differs by the arguments given", async () => {
  const find = prepared((trx, { name, value }: { name: string; value?: string }) =>
    trx
      .selectFrom("serverFacts")
      .select("value")
      .where("name", "=", name)
      .$if(value !== undefined, (facts) => facts.where("value", "=", value!)),
  );
  await insertFact.rows(db, { name: "a", value: "1" });
  await insertFact.send(db, { name: "b", value: "2" });
  expect(await find.rows(db, { name: "a" })).toEqual([{ value: "1" }]);
  expect(await find.rows(db, { name: "b", value: undefined })).toEqual([{ value: "2" }]);
  expect(await find.rows(db, { name: "b", value: "1" })).toEqual([]);
});

test.each(["commit", "next statement"])(
  "a sent statement that fails undoes its transaction, and is thrown by the %s",
  async (name) => {
    const writing = db.transaction().execute(async (trx) => {
      await insertFact.send(trx, { name, value: "first" });
      await insertFact.send(trx, { name, value: "second" });
      if (name !== "commit") await readServerFact(trx, name);
    });
    await expect(writing).rejects.toThrow(/unique/i);
    expect(await readServerFact(db, name)).toBeUndefined();
  },
);

test("a limit is part of the SQL, and not a bound value", () => {
  expect(db.selectFrom("serverFacts").select("value").limit(7).compile()).toMatchObject({
    sql: expect.stringMatching(/limit 7$/),
    parameters: [],
  });
});

test.runIf(process.env.TEST_DATABASE_URL)("PostgreSQL keeps no plan for a one-off query", () =>
  db.connection().execute(async (one) => {
    await sql`select ${"a"} as kept_plan`.execute(one);
    expect(await oneOffRows(one, sql`select ${"a"} as lone_plan`)).toEqual([{ lone_plan: "a" }]);
    const kept = sql`select statement from pg_prepared_statements where statement like '%_plan'`;
    expect((await kept.execute(one)).rows).toEqual([{ statement: "select $1 as kept_plan" }]);
  }),
);

test.runIf(process.env.TEST_DATABASE_URL)(
  "plans are still kept after a thousand others",
  async () => {
    for (let form = 0; form < 1_000; form++) await sql`select ${"a"}, ${sql.lit(form)}`.execute(db);
    await db.connection().execute(async (one) => {
      await sql`select ${"a"} as late_comer`.execute(one);
      const kept = sql`select name from pg_prepared_statements where statement like '%_comer'`;
      expect((await kept.execute(one)).rows).toHaveLength(1);
    });
  },
);
