import { restore } from "@tjd/server/backup/restore";
import { MIGRATIONS } from "@tjd/server/db/migrations/index";
import { namesOf } from "@tjd/server/db/names";
import { presentJob } from "@tjd/server/jobs/present";
import { jobRowById } from "@tjd/server/jobs/queries";
import { versionsOf } from "@tjd/server/jobs/version-queries";
import { jobAtVersion } from "@tjd/server/jobs/versions";
import { sql } from "kysely";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { inspectStorage, withCleanUp } from "../../server-rig/rig";
import { bothDatabases } from "../databases";
import answers from "./answers.json";

const BOOKING_AND_PLAN = `version customer reference pickup drop pickupContactName
  pickupContactPhone dropContactName dropContactPhone timezone windowStart pickupBy deliverFrom
  windowEnd loadDesc weightKg expectedItemCount dangerousGoods instructions assigneeOrgId driverId
  vehicleId trailerIds plannedStart workMinutes`.split(/\s+/);

const termsOf = (job) => Object.fromEntries(BOOKING_AND_PLAN.map((field) => [field, job[field]]));
const idOf = (customer) => answers.versions.find(({ job }) => job.customer === customer).job.id;
const keptOf = async (db, customer) => versionsOf(db, await jobRowById(db, idOf(customer)));

/** Runs a statement on the release's data, just before it gets its versions. */
function beforeVersions(statement) {
  const name = "0005-job-versions";
  const load = MIGRATIONS[name];
  MIGRATIONS[name] = async () => ({
    up: (schema) => statement.execute(schema.db).then(async () => (await load()).up(schema)),
  });
  onTestFinished(() => void (MIGRATIONS[name] = load));
}

describe.each(await bothDatabases())("release 0.1.0's data, on $database", ({ emptyData }) => {
  const upgraded = (look) =>
    withCleanUp(async (keep) =>
      inspectStorage(await emptyData(keep), async (storage) => {
        await restore(storage, join(import.meta.dirname, "backup.tar"));
        await look(storage.db);
      }),
    );

  test("gets back each version as the release showed it, with who and when, and no other", () =>
    upgraded(async (db) => {
      for (const { job, at, byUserId } of answers.versions) {
        const today = await jobRowById(db, job.id);
        const then = await jobAtVersion(db, today, job.version);
        expect(termsOf(await presentJob({ db, caller: {} }, then))).toEqual(termsOf(job));
        expect((await versionsOf(db, today))[job.version - 1]).toMatchObject({ at, byUserId });
      }
      const all = await db.selectFrom("jobVersions").select("version").execute();
      expect(all).toHaveLength(answers.versions.length);
    }));

  test("gives each record the version that its maker had, marked as inferred", () =>
    upgraded(async (db) => {
      const recordsOf = (table, customer) =>
        db
          .selectFrom(table)
          .select(["jobVersion", "jobVersionInferred"])
          .where("jobId", "=", idOf(customer));
      const on = (jobVersion) => [{ jobVersion, jobVersionInferred: 1 }];
      expect(await recordsOf("proofs", "Redirected").execute()).toEqual(on(1));
      expect(await recordsOf("loadChecks", "Redirected").execute()).toEqual(on(1));
      // Dated by a slow clock to before the job was this driver's.
      const acceptance = recordsOf("jobEvents", "Recrewed").where("status", "=", "accepted");
      expect(await acceptance.execute()).toEqual(on(3));
      // Made after the job was taken off them.
      expect(await recordsOf("proofs", "Recrewed").execute()).toEqual(on(4));
    }));

  test.each([
    ["a value", sql`"weightKg" = 99`, { version: 3, weightKg: 99 }],
    ["a version", sql`version = 4`, { version: 4 }],
  ])("keeps only the first booking and today's where the log misses %s", (_, change, today) => {
    beforeVersions(sql`update jobs set ${change} where customer = 'Redirected'`);
    return upgraded(async (db) =>
      expect(await keptOf(db, "Redirected")).toMatchObject([
        { version: 1, expectedItemCount: 6 },
        { ...today, expectedItemCount: 8, byUserId: null },
      ]),
    );
  });

  test("keeps only today's booking of a job that the log does not know", () => {
    beforeVersions(sql`update jobs set id = 'unlogged', version = 3 where customer = 'Reused id'`);
    return upgraded(async (db) =>
      expect(await versionsOf(db, await jobRowById(db, "unlogged"))).toMatchObject([
        { version: 3, customer: "Reused id", byUserId: null },
      ]),
    );
  });

  test("gets back each former name and rego, and no other", () =>
    upgraded(async (db) => {
      const kept = db.selectFrom("formerNames").select(["partyId", "formerName", "usedUntil"]);
      expect(await kept.orderBy("usedUntil").execute()).toEqual(answers.names);
      const [{ partyId, usedUntil }] = answers.names;
      const names = await namesOf(db, [partyId]);
      expect([usedUntil - 1, usedUntil + 1, null].map((at) => names(partyId, at))).toEqual([
        "Dana Driver",
        "Dana Second",
        "Dana Third",
      ]);
    }));
});
