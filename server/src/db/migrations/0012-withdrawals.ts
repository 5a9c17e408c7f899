import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";
import { nullable, text, withDefault } from "../table";

export async function up(schema: SchemaEditor): Promise<void> {
  await schema.addColumn("inductionFiles", "droppedReason", withDefault(text(), ""));
  await schema.addColumn("complianceItems", "replacedById", nullable(text()));
  // A licence was archived by the write that put its successor in force, which is audited just before.
  await sql`update "complianceItems" set "replacedById" = (
      select newer.id from "complianceItems" newer
      join "auditEntries" entered on entered."subjectId" = newer.id
      join "auditEntries" archived on archived.at = entered.at and archived.id > entered.id
      where newer."subjectId" = "complianceItems"."subjectId" and newer.kind = 'licence'
        and newer.id <> "complianceItems".id and entered.action in ('created', 'accepted')
        and archived."subjectId" = "complianceItems".id and archived.action = 'archived'
      order by entered.id desc limit 1)
    where status = 'archived' and reason = 'Replaced by a newer licence'`.execute(schema.db);
}
