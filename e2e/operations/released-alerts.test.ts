import { HOUR } from "@tjd/core/time/units";
import { openSqlite } from "@tjd/server/db/sqlite";
import { openServer } from "@tjd/server/open-server";
import { readSettings } from "@tjd/server/settings";
import { sweepOnce } from "@tjd/server/sweep/sweep";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { fromRoot } from "../../scripts/lib/paths.js";
import { scratchFolder, withCleanUp } from "../server-rig/rig";

/** Adds alerts to a copy of the release's records, as that release wrote them. Gives the time. */
async function storeAsReleased(db) {
  const licence = await db.selectFrom("complianceItems").selectAll().executeTakeFirstOrThrow();
  const jobs = db.selectFrom("jobs").selectAll().where("ownerOrgId", "=", licence.orgId);
  const [delivered, late, coming] = await jobs.orderBy("number").execute();
  const now = late.windowEnd + HOUR;
  const change = (table, { id }, values) =>
    db.updateTable(table).set(values).where("id", "=", id).execute();
  await change("jobs", late, { lateAt: null });
  await db
    .updateTable("jobs")
    .set({ windowEnd: now + 9 * HOUR })
    .where("lateAt", "is not", null)
    .execute();
  await change("jobs", coming, { windowEnd: now + HOUR, lateAt: now + HOUR });
  await change("complianceItems", licence, { expiresAt: "2020-01-01", alertDueAt: null });

  const common = {
    orgId: licence.orgId,
    occasion: "",
    audience: "office",
    detail: "{}",
    message: "As raised",
  };
  for (const alert of [
    { id: "short", kind: "delivery_exception", refId: delivered.id, jobId: delivered.id },
    { id: "late", kind: "job_late", refId: late.id, jobId: late.id, occasion: `${late.windowEnd}` },
    {
      ...{ id: "silenced", kind: "expiry", refId: licence.id, occasion: "2020-01-01 -1" },
      ...{ resolution: "Its due date was changed", resolvedAt: now },
    },
  ]) {
    await db
      .insertInto("alerts")
      .values({ ...common, ...alert, occurredAt: now, createdAt: now })
      .execute();
  }
  await db.destroy();
  return now;
}

test("release 0.1.0's alerts stand, resolve or come back as their causes say, and none doubles", () =>
  withCleanUp(async (keep) => {
    const { path } = await keep(scratchFolder());
    await cp(fromRoot("e2e/released/versions/0.1.0/data"), path, { recursive: true });
    let now = await storeAsReleased(openSqlite(join(path, "records.sqlite")));
    const server = await openServer(readSettings({ DATA_DIR: path }), () => now);
    await keep(Promise.resolve({ stop: () => server.db.destroy() }));
    const alertsOf = (kind) =>
      server.db
        .selectFrom("alerts")
        .selectAll()
        .where("kind", "=", kind)
        .orderBy("recurrence")
        .execute();

    await sweepOnce(server);
    expect(await alertsOf("delivery_exception")).toMatchObject([{ resolution: null }]);
    expect(await alertsOf("job_late")).toMatchObject([{ message: "As raised", resolution: null }]);
    expect(await alertsOf("load_decided")).toMatchObject([{ resolution: "Delivered" }]);
    expect(await alertsOf("expiry")).toMatchObject([{ id: "silenced" }, { resolution: null }]);
    now += 2 * HOUR;
    await sweepOnce(server);
    expect(await alertsOf("job_late")).toHaveLength(2);
  }));
