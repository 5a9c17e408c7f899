import type { Db, NewRow } from "../db/schema";

export async function insertEvent(db: Db, event: NewRow<"jobEvents">): Promise<void> {
  await db.insertInto("jobEvents").values(event).execute();
}
