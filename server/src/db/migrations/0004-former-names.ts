import { pagesOf } from "../any-table";
import type { SchemaEditor } from "../schema-editor";
import { instant, table, text } from "../table";

const NAME_FIELDS: Record<string, string> = { user: "name", organisation: "name", vehicle: "rego" };
const AUDIT_COLUMNS = ["action", "subjectKind", "subjectId", "before", "at"];

/** Earlier renames are in the audit log, whose entries hold only the fields that changed. */
export async function up(schema: SchemaEditor): Promise<void> {
  await schema.createTables({
    formerNames: table({ id: text(), partyId: text(), formerName: text(), usedUntil: instant() })
      .appendOnly()
      .index("byParty", ["partyId", "usedUntil", "id"]),
  });
  for await (const entries of pagesOf(schema.db, "auditEntries", AUDIT_COLUMNS)) {
    const rows = entries.flatMap(({ id, action, subjectKind, subjectId, before, at }) => {
      const field = action === "changed" && NAME_FIELDS[String(subjectKind)];
      const formerName = field && JSON.parse(String(before))?.[field];
      return formerName ? { id, partyId: subjectId, formerName, usedUntil: at } : [];
    });
    if (rows.length > 0) await schema.db.insertInto("formerNames").values(rows).execute();
  }
}
