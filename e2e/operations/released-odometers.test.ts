import { migrate } from "@tjd/server/db/migrate";
import { expect, test } from "vitest";
import { inspectStorage, withCleanUp } from "../server-rig/rig";
import { bothDatabases, sqlite } from "./databases";

const [organisations, users, vehicles, [model]] = await withCleanUp(async (keep) =>
  inspectStorage(await sqlite.releasedData(keep, "0.1.0"), ({ db }) =>
    Promise.all(
      ["organisations", "users", "vehicles", "shifts"].map((table) =>
        db.selectFrom(table).selectAll().execute(),
      ),
    ),
  ),
);

test.each(await bothDatabases())(
  "a reading that the first release rejected or queried counts for nothing on $database",
  ({ emptyData }) =>
    withCleanUp(async (keep) =>
      inspectStorage(await emptyData(keep), async ({ db, dialect }) => {
        await migrate(db, dialect, { upTo: "0001-first-release" });
        for (const [table, rows] of Object.entries({ organisations, users, vehicles }))
          await db.insertInto(table).values(rows).execute();
        const shifts = [
          { id: "ordinary", startOdometer: 120_005, flags: "[]" },
          { id: "queried", startOdometer: 12_005, flags: '["start_odometer"]' },
          { id: "rejected", startOdometer: 12_005, flags: "[]" },
        ].map((shift) => ({ ...model, ...shift, endOdometer: 120_100 }));
        await db.insertInto("shifts").values(shifts).execute();
        const event = { id: "review", shiftId: "rejected", at: 0, receivedAt: 0, note: "" };
        const summary = "Odometer reading of 12,005 km rejected";
        await db
          .insertInto("shiftEvents")
          .values({ ...event, kind: "odometer_rejected", summary })
          .execute();

        await migrate(db, dialect);
        const ids = shifts.map(({ id }) => id);
        const rows = db.selectFrom("shifts").where("id", "in", ids).orderBy("id");
        expect(await rows.select(["distanceKm", "endKm", "wrongReadings"]).execute()).toEqual([
          { distanceKm: 95, endKm: 120_100, wrongReadings: "[]" },
          { distanceKm: null, endKm: 120_100, wrongReadings: "[]" },
          { distanceKm: null, endKm: 120_100, wrongReadings: '["start_odometer"]' },
        ]);
      }),
    ),
);
