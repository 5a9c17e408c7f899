import type { Db } from "../db/schema";

/**
 * People, vehicles and organisations share one space of ids, as documents and names are looked up
 * by id alone. A partner knows some of ours, and must not be able to give one to a record of theirs.
 */
export async function isPartyIdTaken(db: Db, id: string): Promise<boolean> {
  const holders = await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", id)
    .unionAll(db.selectFrom("vehicles").select("id").where("id", "=", id))
    .unionAll(db.selectFrom("organisations").select("id").where("id", "=", id))
    .execute();
  return holders.length > 0;
}
