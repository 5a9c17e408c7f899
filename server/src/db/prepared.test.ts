import { expect, test } from "vitest";
import { serverForFile } from "../testing/server-for-file";
import { prepared } from "./prepared";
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
  await insertFact.run(db, { name: "a", value: "1" });
  await insertFact.send(db, { name: "b", value: "2" });
  expect((await find.run(db, { name: "a" })).rows).toEqual([{ value: "1" }]);
  expect((await find.run(db, { name: "b", value: undefined })).rows).toEqual([{ value: "2" }]);
  expect((await find.run(db, { name: "b", value: "1" })).rows).toEqual([]);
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
