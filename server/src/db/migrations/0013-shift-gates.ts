import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";
import { integer, nullable, text, withDefault } from "../table";

interface Rejection {
  id: string;
  summary: string;
  startOdometer: number;
  endOdometer: number | null;
}

/** A rejection used to leave only a line of history, which gives the reading. */
async function markRejectedReadings({ db }: SchemaEditor): Promise<void> {
  const { rows } = await sql<Rejection>`select shifts.id, summary, "startOdometer", "endOdometer"
    from "shiftEvents" join shifts on shifts.id = "shiftId"
    where kind = 'odometer_rejected'`.execute(db);
  const rejectedKm = new Map<string, (number | null)[]>();
  for (const { id, summary, startOdometer, endOdometer } of rows) {
    const readings = [...(rejectedKm.get(id) ?? []), Number(summary.replace(/\D/g, ""))];
    rejectedKm.set(id, readings);
    const wrong = JSON.stringify([
      ...(readings.includes(startOdometer) ? ["start_odometer"] : []),
      ...(readings.includes(endOdometer) ? ["end_odometer"] : []),
    ]);
    await sql`update shifts set "wrongReadings" = ${wrong} where id = ${id}`.execute(db);
  }
}

export async function up(schema: SchemaEditor): Promise<void> {
  await schema.addColumn("issuedCodes", "shown", nullable(text()));
  await schema.addColumn("defects", "droppedNote", nullable(text()));
  await schema.addColumn("shifts", "wrongReadings", withDefault(text(), "[]"));
  for (const column of ["startKm", "endKm", "distanceKm"])
    await schema.addColumn("shifts", column, nullable(integer()));

  await markRejectedReadings(schema);
  await sql`update shifts set
    "startKm" = case when (flags || "wrongReadings") not like '%start_odometer%' then "startOdometer" end,
    "endKm" = case when (flags || "wrongReadings") not like '%end_odometer%' then "endOdometer" end`.execute(
    schema.db,
  );
  await sql`update shifts set "distanceKm" = "endKm" - "startKm" where "endKm" >= "startKm"`.execute(
    schema.db,
  );
}
