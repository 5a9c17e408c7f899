import type { Db, NewRow } from "../db/schema";

export async function insertAuditEntry(db: Db, entry: NewRow<"auditEntries">): Promise<void> {
  await db.insertInto("auditEntries").values(entry).execute();
}
