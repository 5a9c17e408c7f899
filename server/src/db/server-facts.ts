import type { Db } from "./schema";

export async function readServerFact(db: Db, name: string): Promise<string | undefined> {
  const fact = await db
    .selectFrom("serverFacts")
    .select("value")
    .where("name", "=", name)
    .executeTakeFirst();
  return fact?.value;
}

/** Stores the value unless one is there already, and gives the one that stands. */
export async function claimServerFact(db: Db, name: string, value: string): Promise<string> {
  await db
    .insertInto("serverFacts")
    .values({ name, value })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return (await readServerFact(db, name))!;
}

export async function setServerFact(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto("serverFacts")
    .values({ name, value })
    .onConflict((clash) => clash.column("name").doUpdateSet({ value }))
    .execute();
}
