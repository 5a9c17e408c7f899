import { can } from "@tjd/core/access/roles";
import type { AuditEntry, AuditQuery } from "@tjd/core/contracts/audit";
import type { Page } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow } from "../db/schema";
import { fromJson, type Json } from "../db/table";
import type { Caller, Read } from "../http/context";

type Values = Record<string, unknown>;

/** Compliance reads the log, but pricing is for dispatchers and admins alone. */
function valuesFor(caller: Caller, stored: Json<Values> | null): Values | null {
  const values = stored && fromJson(stored);
  if (values && !can(caller, "dispatch")) delete values.pricingNotes;
  return values;
}

export function listAuditEntries(
  { db, caller }: Read,
  query: z.output<typeof AuditQuery>,
): Promise<Page<AuditEntry>> {
  const entries = db
    .selectFrom("auditEntries")
    .selectAll("auditEntries")
    .select(nameOf<string | null>("userId", "at").as("userName"))
    .where("auditEntries.orgId", "=", caller.orgId)
    .$if(!!query.subjectKind, (found) => found.where("subjectKind", "=", query.subjectKind!))
    .$if(!!query.subjectId, (found) => found.where("subjectId", "=", query.subjectId!))
    .$if(!!query.userId, (found) => found.where("userId", "=", query.userId!));
  return readPage(entries, { by: "auditEntries.at", direction: "desc" }, query, (row) => ({
    ...row,
    at: iso(row.at),
    before: valuesFor(caller, row.before),
    after: valuesFor(caller, row.after),
  }));
}

export async function insertAuditEntry(db: Db, entry: NewRow<"auditEntries">): Promise<void> {
  await db.insertInto("auditEntries").values(entry).execute();
}
