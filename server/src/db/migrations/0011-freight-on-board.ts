import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";
import { instant, integer, nullable, ref, table } from "../table";

export async function up(schema: SchemaEditor): Promise<void> {
  await schema.createTables({
    formerDrivers: table({
      jobId: ref("jobs"),
      driverId: ref("users"),
      jobVersion: integer(),
      hadFreightAt: nullable(instant()),
    })
      .keyedBy("jobId", "driverId")
      .index("byDriver", ["driverId", "hadFreightAt"]),
  });
  await schema.addColumn("jobs", "failedAt", nullable(instant()));
  await sql`update jobs
    set "failedAt" = (select max(at) from "failedDeliveries" where "jobId" = jobs.id)
    where id in (select "jobId" from "failedDeliveries")`.execute(schema.db);
}
