import { JOB_TERMS } from "@tjd/core/jobs/versions";
import type { Db } from "@tjd/server/db/schema";
import { sql } from "kysely";

const TERMS = JOB_TERMS.map((term) => `"${term}"`).join();

/** Ways to spoil a server's database under it, to show that the checks can fail. */
export const SABOTAGES = {
  "no receipts": `delete from receipts`,
  "today's names": `delete from "formerNames"`,
  "today's bookings": `update "jobVersions" as old set (${TERMS}) = (
    select ${TERMS} from jobs where "ownerOrgId" = old."ownerOrgId" and number = old.number)`,
  "today's questions": `update "checklistAnswers" set text = coalesce((
    select item.value ->> 'text' from "checklistResponses" response
    join "checklistTemplates" template using ("orgId", kind), json_each(template.items) item
    where response.id = "responseId" and item.value ->> 'id' = "itemId"
    order by template.version desc limit 1), text)`,
  "today's shift times": `update "shiftAmendments" set "fromAt" = (
    select iif(edge = 'end', "endAt", "workStartAt") from shifts where id = "shiftId")`,
};

export type Sabotage = keyof typeof SABOTAGES;

/** Drops the triggers that keep evidence from being changed. */
export async function unguard(db: Db): Promise<void> {
  const triggers = sql<{ name: string }>`select name from sqlite_master where type = 'trigger'`;
  for (const { name } of (await triggers.execute(db)).rows)
    await sql`drop trigger ${sql.id(name)}`.execute(db);
}

export async function spoil(db: Db, sabotage: Sabotage): Promise<void> {
  await sql.raw(SABOTAGES[sabotage]).execute(db);
}
