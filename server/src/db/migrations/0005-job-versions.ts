import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";
import { flag, instant, integer, nullable, real, table, text } from "../table";

const terms = {
  assigneeOrgId: text(),
  driverId: nullable(text()),
  vehicleId: nullable(text()),
  trailerIds: text(),
  plannedStart: instant(),
  workMinutes: nullable(integer()),
  customer: text(),
  reference: text(),
  pickupAddress: text(),
  pickupLat: nullable(real()),
  pickupLng: nullable(real()),
  pickupContactName: text(),
  pickupContactPhone: text(),
  dropAddress: text(),
  dropLat: nullable(real()),
  dropLng: nullable(real()),
  dropContactName: text(),
  dropContactPhone: text(),
  timezone: text(),
  windowStart: instant(),
  pickupBy: nullable(instant()),
  deliverFrom: nullable(instant()),
  windowEnd: instant(),
  loadDesc: text(),
  weightKg: real(),
  expectedItemCount: nullable(integer()),
  dangerousGoods: flag(),
  instructions: text(),
};

export async function up(schema: SchemaEditor): Promise<void> {
  await schema.createTables({
    jobVersions: table({
      ownerOrgId: text(),
      number: integer(),
      version: integer(),
      ...terms,
      at: instant(),
      byUserId: nullable(text()),
      byOrgId: nullable(text()),
    })
      .keyedBy("ownerOrgId", "number", "version")
      .appendOnly(),
  });
  const copied = sql.join(
    ["ownerOrgId", "number", "version", ...Object.keys(terms)].map((name) => sql.id(name)),
  );
  await sql`insert into "jobVersions" (${copied}, at) select ${copied}, "createdAt" from jobs`.execute(
    schema.db,
  );

  for (const records of ["jobEvents", "loadChecks", "proofs", "failedDeliveries"]) {
    await schema.addColumn(records, "jobVersion", nullable(integer()));
    await schema.addColumn(records, "jobVersionInferred", nullable(flag()));
    const fill = (): Promise<unknown> =>
      sql`update ${sql.id(records)} set "jobVersionInferred" = 1,
        "jobVersion" = (select version from jobs where jobs.id = "jobId")`.execute(schema.db);
    await (records === "loadChecks" ? fill() : schema.whileUpdatable(records, fill));
    await schema.requireColumn(records, "jobVersion");
    await schema.requireColumn(records, "jobVersionInferred");
  }
}
