import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";
import { instant, integer, table, text, withDefault } from "../table";

/** A driver is shown a week of alerts. */
const IS_SHOWN = `(audience <> 'driver' or "createdAt" > (select max("createdAt") - 604800000 from alerts))`;

const alerted = (column = "refId"): string =>
  `id in (select "${column}" from alerts where "resolvedAt" is null and "acknowledgedAt" is null
    and ${IS_SHOWN})`;

/** For each subject, its table and the rows whose alerts may be wrong, or are still to come. */
const TO_CHECK = [
  ["job", "jobs", `"finishedAt" is null or ${alerted("jobId")}`],
  ["shift", "shifts", alerted()],
  ["register item", "complianceItems", `status = 'current'`],
  [
    "induction record",
    "inductionRecords",
    `(stage = 'approved' and overtaken = 0) or ${alerted()}`,
  ],
] as const;

const OWN_DUE_TIMES = [
  ["jobs", "lateAt"],
  ["loadChecks", "alertDueAt"],
  ["complianceItems", "alertDueAt"],
  ["inductionRecords", "alertDueAt"],
] as const;

/** Due times move to one table, from which the first sweep brings every alert into line. */
export async function up(schema: SchemaEditor): Promise<void> {
  const { db } = schema;
  await schema.addColumn("alerts", "recurrence", withDefault(integer(), 0));
  await schema.dropIndex("alerts", "byOccasion");
  await schema.addUnique("alerts", "byOccasion", [
    "refId",
    "kind",
    "occasion",
    "orgId",
    "recurrence",
  ]);
  await schema.createTables({
    alertChecks: table({ subject: text(), subjectId: text(), dueAt: instant() })
      .keyedBy("subject", "subjectId")
      .index("byDue", ["dueAt"]),
  });
  for (const [subject, from, which] of TO_CHECK) {
    await sql`insert into "alertChecks" (subject, "subjectId", "dueAt")
      select ${sql.lit(subject)}, id, 0 from ${sql.id(from)} where ${sql.raw(which)}`.execute(db);
  }

  const firstReached = sql`(select min("occurredAt") from alerts
    where "refId" = "fatigueDrivers"."driverId" and kind = 'fatigue_breach'
      and "resolvedAt" is null and "acknowledgedAt" is null and detail like '%"state":"reached"%')`;
  await sql`update "fatigueDrivers" set "dueAt" = 0, "checkFrom" = ${firstReached}
    where ${firstReached} <= coalesce("checkFrom", ${firstReached})`.execute(db);

  for (const [name, column] of OWN_DUE_TIMES) {
    await schema.dropIndex(name, "byAlertDue");
    await db.schema.alterTable(name).dropColumn(column).execute();
  }
  await db.schema.alterTable("complianceItems").dropColumn("odometerAlerted").execute();
}
