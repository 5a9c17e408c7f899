import type { Job } from "@tjd/core/contracts/jobs";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { jobFirm } from "../jobs/test-firm";
import { moveJob } from "../jobs/testing";
import { pdfText } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { deliverJob } from "./testing";

const NOW = Date.parse("2027-03-10T06:00:00+10:00");
const server = await serverForFile({ now: NOW });
const NEW_DROP = { drop: { address: "5 Depot Rd, Yatala QLD" } };
const TOMORROW = { windowEnd: iso(NOW + DAY) };

async function atDrop() {
  const firm = await jobFirm(server);
  const job = await firm.jobAt("at_drop");
  const tick = () => {
    server.clock.advance(MINUTE / 6);
    return iso(server.now());
  };
  return {
    ...firm,
    job,
    tick,
    edit: (change: object) => (tick(), firm.dispatcher.patch<Job>(`/jobs/${job.id}`, change)),
    fail: (details?: object) =>
      firm.driver.post("/failed-deliveries", {
        jobId: job.id,
        jobVersion: job.version,
        reason: "site_closed",
        at: tick(),
        ...details,
      }),
  };
}

describe("a failed delivery that is replanned", () => {
  test("is back in transit, keeps the drop that was tried, and records its new arrival", async () => {
    const { driver, admin, job, edit, fail, historyOf } = await atDrop();
    await fail();
    expect(await edit({ ...NEW_DROP, ...TOMORROW })).toMatchObject({
      status: "in_transit",
      deliveryProblem: null,
    });
    await moveJob(driver, job, "at_drop");
    expect(await deliverJob(driver, job)).toMatchObject({ state: "applied" });

    expect((await historyOf(job)).slice(-5).map(({ kind, status }) => `${kind} ${status}`)).toEqual(
      [
        "step at_drop",
        "not_delivered at_drop",
        "replanned in_transit",
        "step at_drop",
        "step delivered",
      ],
    );
    expect(await admin.list("/failed-deliveries")).toMatchObject([
      { consignment: { dropAddress: job.drop.address } },
    ]);
    const { bytes } = await admin.send("GET", `/jobs/${job.id}/evidence`);
    expect(pdfText(bytes).replace(/\s+/g, " ")).toContain(`closed Drop ${job.drop.address}`);
  });

  test("is back in transit when the same edit hands it to another driver", async () => {
    const { admin, edit, fail } = await atDrop();
    await fail();
    const driverId = (await addPerson(admin, "driver")).id;
    expect(await edit({ ...NEW_DROP, driverId })).toMatchObject({ status: "in_transit", driverId });
  });

  test("is completed by a phone that never heard of the new window", async () => {
    const { driver, job, edit, fail, read } = await atDrop();
    await fail();
    await edit(TOMORROW);
    await deliverJob(driver, job, { jobVersion: job.version });
    expect(await read(job)).toMatchObject({ status: "delivered", hasConflict: false });
  });
});

describe("a failed attempt that syncs after the office's change", () => {
  test.each([
    ["a new drop", NEW_DROP, {}],
    ["a new window", TOMORROW, {}],
    ["a later end on the same day", { windowEnd: iso(NOW + 12 * HOUR) }, {}],
    ["a new drop, from a phone that names no version", NEW_DROP, { jobVersion: undefined }],
  ])("reads as replanned by the office after %s", async (_, change, sent) => {
    const { dispatcher, job, tick, edit, fail, read, historyOf, alertsOn } = await atDrop();
    const at = tick();
    await edit(change);
    const changedAt = iso(server.now());
    expect(await fail({ at, ...sent })).toMatchObject({
      consignment: { dropAddress: job.drop.address },
    });

    expect(await read(job)).toMatchObject({ status: "in_transit", deliveryProblem: null });
    expect((await historyOf(job)).slice(-2)).toMatchObject([
      { kind: "not_delivered", at },
      { kind: "replanned", at: changedAt, byUserId: dispatcher.id },
    ]);
    expect(await alertsOn(job, "delivery_failed")).toEqual([]);
    const report = { entity: "jobs", fields: ["status", "deliveryProblem"] };
    expect(await dispatcher.post("/reports/run", report)).toMatchObject({
      items: [{ status: "in_transit", deliveryProblem: null }],
    });
  });

  test.each([
    ["a new drop", NEW_DROP, null],
    ["another day", TOMORROW, null],
    ["a window that the attempt still met", { windowEnd: iso(NOW + 12 * HOUR) }, "not_delivered"],
    ["new instructions", { instructions: "Ring first" }, "not_delivered"],
  ])("is judged by what the driver had not heard of: %s", async (_, change, deliveryProblem) => {
    const { job, edit, fail, read } = await atDrop();
    await edit(change);
    await fail();
    expect(await read(job)).toMatchObject({ deliveryProblem });
  });

  test("still waits when the change was taken back", async () => {
    const { job, tick, edit, fail, read } = await atDrop();
    const at = tick();
    await edit(NEW_DROP);
    await edit({ drop: job.drop });
    await fail({ at });
    expect(await read(job)).toMatchObject({ status: "at_drop", deliveryProblem: "not_delivered" });
  });

  test("undoes neither a later arrival nor a later failure", async () => {
    const { driver, job, tick, edit, fail, read } = await atDrop();
    const at = tick();
    await fail();
    const { version } = await edit(NEW_DROP);
    await moveJob(driver, job, "at_drop");
    await fail({ at });
    expect(await read(job)).toMatchObject({ status: "at_drop", deliveryProblem: null });

    expect(await fail({ jobVersion: version })).toMatchObject({
      consignment: { dropAddress: NEW_DROP.drop.address },
    });
    await fail({ at });
    expect(await read(job)).toMatchObject({ status: "at_drop", deliveryProblem: "not_delivered" });
  });
});
