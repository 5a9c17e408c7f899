import { groupBy } from "@tjd/core/group-by";
import type { SchemaEditor } from "../schema-editor";
import { json, nullable } from "../table";

type Db = SchemaEditor["db"];

interface Change {
  until: number;
  /** Only the fields that changed. */
  before: Record<string, unknown>;
}

/** Each subject's, oldest first. */
async function changesOf(db: Db, subjectKind: string): Promise<Map<string, Change[]>> {
  const entries = await db
    .selectFrom("auditEntries")
    .select(["subjectId", "at", "before"])
    .where("subjectKind", "=", subjectKind)
    .where("action", "=", "changed")
    .orderBy("at")
    .orderBy("id")
    .execute();
  const changes = entries.map(({ subjectId, at, before }) => ({
    id: String(subjectId),
    until: Number(at),
    before: JSON.parse(String(before)) ?? {},
  }));
  return groupBy(changes, ({ id }) => id);
}

async function recoverFirmZones(db: Db): Promise<void> {
  for (const [id, changes] of await changesOf(db, "organisation")) {
    const former = changes.flatMap(({ until, before: { timezone } }) =>
      timezone ? { timezone, until } : [],
    );
    if (former.length === 0) continue;
    const formerZones = JSON.stringify(former);
    // eslint-disable-next-line no-restricted-syntax -- no caller holds this column
    await db.updateTable("organisations").set({ formerZones }).where("id", "=", id).execute();
  }
}

async function firstOnRecordAt(db: Db, driverId: string): Promise<number> {
  let first = Infinity;
  for (const table of ["shifts", "workRestEntries"]) {
    const { at } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.min("receivedAt").as("at"))
      .where("driverId", "=", driverId)
      .executeTakeFirstOrThrow();
    first = Math.min(first, Number(at ?? Infinity));
  }
  return first;
}

async function recoverDriverSettings(db: Db): Promise<void> {
  const byDriver = await changesOf(db, "fatigue settings");
  for (const today of await db.selectFrom("fatigueDrivers").selectAll().execute()) {
    const id = String(today.driverId);
    const changes = byDriver.get(id);
    if (!changes) continue;
    const since = await firstOnRecordAt(db, id);
    let settings = { baseZone: today.baseZone, writtenDiary: today.writtenDiary === 1 };
    const former: object[] = [];
    for (const { until, before } of changes.toReversed()) {
      settings = { ...settings, ...before };
      if (until >= since) former.unshift({ ...settings, until });
    }
    if (former.length === 0) continue;
    await db
      .updateTable("fatigueDrivers")
      .set({ formerChoices: JSON.stringify(former) })
      .where("driverId", "=", id)
      .execute();
  }
}

/** Earlier zones and diary settings are in the audit log. */
export async function up(schema: SchemaEditor): Promise<void> {
  await schema.addColumn("organisations", "formerZones", nullable(json()));
  await schema.addColumn("fatigueDrivers", "formerChoices", nullable(json()));
  await recoverFirmZones(schema.db);
  await recoverDriverSettings(schema.db);
}
