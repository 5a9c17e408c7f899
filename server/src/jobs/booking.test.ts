import type { Page } from "@tjd/core/contracts/common";
import type { Job, JobSummary, Place } from "@tjd/core/contracts/jobs";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { describe, expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import { jobFirm } from "./test-firm";
import { addJob, jobRequest, moveJob, scheduleJob } from "./testing";

const NOW = Date.parse("2027-03-10T06:00:00+10:00");
const server = await serverForFile({ now: NOW });
const numbersOf = (jobs: JobSummary[]) => jobs.map(({ number }) => number);

describe("creating", () => {
  test("numbers run in sequence within a firm, without gaps or reuse", async () => {
    const { dispatcher } = await jobFirm(server);
    const together = await Promise.all([1, 2, 3, 4].map(() => addJob(dispatcher)));
    expect(numbersOf(together).sort()).toEqual([1, 2, 3, 4]);
    await dispatcher.send("POST", "/jobs", jobRequest(NOW, { windowEnd: iso(NOW) }));
    await dispatcher.delete(`/jobs/${together.find(({ number }) => number === 4)!.id}`);
    expect((await addJob(dispatcher)).number).toBe(5);
    expect((await addJob((await jobFirm(server)).admin)).number).toBe(1);
  });

  test("a job is scheduled only with both a driver and a vehicle, and is then the driver's", async () => {
    const { dispatcher, driver, truck } = await jobFirm(server);
    const job = await addJob(dispatcher, { driverId: driver.id });
    expect(job.status).toBe("draft");
    expect((await driver.send("GET", `/jobs/${job.id}`)).status).toBe(404);
    expect(await driver.list("/jobs")).toEqual([]);
    await dispatcher.patch(`/jobs/${job.id}`, { vehicleId: truck.id });
    expect(await driver.list("/jobs")).toMatchObject([
      { status: "scheduled", vehicleRego: truck.rego },
    ]);
  });

  test.each([
    [{ weightKg: 0 }, "weightKg"],
    [{ windowEnd: iso(NOW) }, "windowEnd"],
    [{ pickupBy: iso(NOW - HOUR) }, "pickupBy"],
    [{ customer: "  " }, "customer"],
    [{ drop: { address: "" } }, "drop.address"],
    [{ drop: { address: "Wharf", lat: -27 } }, "drop.lng"],
  ])("%j is refused at its field", async (details, field) => {
    const { dispatcher } = await jobFirm(server);
    const reply = await dispatcher.send("POST", "/jobs", jobRequest(NOW, details));
    expect(reply).toMatchObject({ status: 400, body: { field } });
  });

  test("a job names only its own firm's driver, powered vehicle and trailers", async () => {
    const { admin, compliance, truck } = await jobFirm(server);
    const stranger = await jobFirm(server);
    const trailer = await addTrailer(admin);
    const codeFor = async (details: object) =>
      (await admin.send("POST", "/jobs", jobRequest(NOW, details))).body.code;
    expect(await codeFor({ driverId: stranger.driver.id })).toBe("not_found");
    expect(await codeFor({ vehicleId: stranger.truck.id })).toBe("not_found");
    expect(await codeFor({ trailerIds: [(await addTrailer(stranger.admin)).id] })).toBe(
      "not_found",
    );
    expect(await codeFor({ driverId: compliance.id })).toBe("driver_unavailable");
    expect(await codeFor({ vehicleId: trailer.id })).toBe("job_vehicle_unpowered");
    expect(await codeFor({ trailerIds: [truck.id] })).toBe("job_trailer_powered");
    expect((await addJob(admin, { trailerIds: [trailer.id] })).trailerRegos).toEqual([
      trailer.rego,
    ]);
  });

  test("a driver's hundred and first job in a day is refused by name", async () => {
    const { admin, driver } = await jobFirm(server);
    for (let made = 0; made < 100; made++) await addJob(admin, { driverId: driver.id });
    const reply = await admin.send("POST", "/jobs", jobRequest(NOW, { driverId: driver.id }));
    expect(reply.body.reason).toBe("The limit of 100 jobs per driver a day is reached");
    await admin.post("/jobs", jobRequest(NOW + DAY, { driverId: driver.id }));
  });

  test("an address is offered again with its coordinates, and none are guessed", async () => {
    const { dispatcher } = await jobFirm(server);
    const { pickup } = await addJob(dispatcher);
    const again = await addJob(dispatcher, { pickup: { address: pickup.address } });
    expect(again.pickup).toEqual({ address: pickup.address, lat: null, lng: null });
    expect(await dispatcher.list<Place>("/job-places?search=rocklea 12")).toEqual([pickup]);
    expect(await (await jobFirm(server)).admin.list("/job-places?search=rocklea")).toEqual([]);
  });
});

describe("editing", () => {
  test("an edit made on an old copy is refused with the newer values", async () => {
    const { dispatcher, admin, driver, jobAt } = await jobFirm(server);
    const { id, version } = await jobAt("scheduled");
    await moveJob(driver, { id }, "accepted");
    await admin.patch(`/jobs/${id}`, { version, customer: "Newer" });
    const reply = await dispatcher.send("PATCH", `/jobs/${id}`, { version, weightKg: 5 });
    expect(reply).toMatchObject({
      status: 409,
      body: {
        code: "stale_edit",
        current: { customer: "Newer", weightKg: 4_200, status: "accepted" },
      },
    });
  });

  test("an edit cannot set the status or the load approval", async () => {
    const { dispatcher, jobAt, read } = await jobFirm(server);
    const job = await jobAt("scheduled");
    await dispatcher.send("PATCH", `/jobs/${job.id}`, { loadApproval: "approved", number: 9 });
    const reply = await dispatcher.send("PATCH", `/jobs/${job.id}`, { status: "in_transit" });
    expect(reply).toMatchObject({ status: 409, body: { reason: "Load not approved" } });
    expect(await read(job)).toEqual(job);
  });

  test("the planned start follows the window until it is set apart", async () => {
    const { dispatcher } = await jobFirm(server);
    const path = `/jobs/${(await addJob(dispatcher)).id}`;
    const startAfter = async (edit: object) =>
      (await dispatcher.patch<Job>(path, edit)).plannedStart;
    expect(await startAfter({ windowStart: iso(NOW + HOUR) })).toBe(iso(NOW + HOUR));
    expect(await startAfter({ plannedStart: iso(NOW + 3 * HOUR) })).toBe(iso(NOW + 3 * HOUR));
    expect(await startAfter({ windowStart: iso(NOW) })).toBe(iso(NOW + 3 * HOUR));
    expect(await startAfter({ plannedStart: null })).toBe(iso(NOW));
  });

  test("a new driver accepts afresh, but loaded freight is handed over as it stands", async () => {
    const { admin, driver, jobAt, historyOf } = await jobFirm(server);
    const relief = await addPerson(admin, "driver", { name: "Rel Relief" });
    const [early, onBoard] = [await jobAt("accepted"), await jobAt("in_transit")];
    const give = (job: Job, driverId: string | null) =>
      admin.send<Job>("PATCH", `/jobs/${job.id}`, { driverId });
    expect((await give(early, relief.id)).body.status).toBe("scheduled");
    expect((await give(onBoard, null)).body).toMatchObject({ code: "freight_on_board" });
    expect((await give(onBoard, relief.id)).body).toMatchObject({
      status: "in_transit",
      loadApproval: "approved",
    });
    expect((await historyOf(onBoard)).at(-1)).toMatchObject({
      kind: "handover",
      driverName: "Rel Relief",
    });
    expect(await driver.list("/jobs")).toEqual([]);
    await moveJob(relief, onBoard, "at_drop");
  });

  test("changing the vehicle of loaded freight sends it back to the pickup", async () => {
    const { admin, jobAt } = await jobFirm(server);
    const job = await jobAt("loaded");
    const edited = await admin.patch(`/jobs/${job.id}`, {
      vehicleId: (await addVehicle(admin)).id,
    });
    expect(edited).toMatchObject({ status: "at_pickup", loadApproval: "none" });
  });

  test("a finished job takes only a change to its pricing notes", async () => {
    const { admin, jobAt } = await jobFirm(server);
    const path = `/jobs/${(await jobAt("delivered")).id}`;
    expect((await admin.send("PATCH", path, { weightKg: 1 })).body.code).toBe("job_delivered");
    expect(await admin.patch(path, { pricingNotes: "$480" })).toMatchObject({
      pricingNotes: "$480",
    });
  });

  test("only a draft that was never scheduled is deleted", async () => {
    const { dispatcher, jobAt } = await jobFirm(server);
    const [draft, scheduled] = [await jobAt("draft"), await jobAt("scheduled")];
    await dispatcher.delete(`/jobs/${draft.id}`);
    expect((await dispatcher.send("GET", `/jobs/${draft.id}`)).status).toBe(404);
    expect((await dispatcher.send("DELETE", `/jobs/${scheduled.id}`)).status).toBe(409);
    expect(await dispatcher.patch(`/jobs/${scheduled.id}`, { driverId: null })).toMatchObject({
      status: "draft",
    });
    expect((await dispatcher.send("DELETE", `/jobs/${scheduled.id}`)).body.code).toBe(
      "job_not_deletable",
    );
  });
});

describe("listing", () => {
  test("pricing notes reach only dispatchers and admins, and are not searched", async () => {
    const { admin, dispatcher, compliance, driver, truck } = await jobFirm(server);
    const { id } = await scheduleJob(admin, driver, truck, { pricingNotes: "marker" });
    await admin.patch(`/jobs/${id}`, { pricingNotes: "marker two" });
    expect(await dispatcher.list("/jobs")).toMatchObject([{ pricingNotes: "marker two" }]);
    expect(await dispatcher.list("/jobs?search=marker")).toEqual([]);
    const paths = ["/jobs", `/jobs/${id}`, `/job-events?jobId=${id}`, "/alerts"];
    const answers = await Promise.all([
      ...[...paths, "/me/workset"].map((path) => driver.get(path)),
      ...[...paths, "/audit-entries"].map((path) => compliance.get(path)),
    ]);
    expect(JSON.stringify(answers)).not.toMatch(/marker|pricingNotes/);
  });

  test("pages, filters and search narrow the firm's own jobs", async () => {
    const { dispatcher, driver, jobAt } = await jobFirm(server);
    const onDay = (day: number) => jobRequest(NOW + day * DAY);
    await jobAt("draft", { ...onDay(0), customer: "Nguyễn & Co" });
    await jobAt("scheduled", { ...onDay(1), reference: "PO 100%" });
    await jobAt("cancelled", onDay(1));
    await jobAt("draft", onDay(2));
    const found = async (query: string) => numbersOf(await dispatcher.list(`/jobs?${query}`));

    const first = await dispatcher.get<Page<JobSummary>>("/jobs?limit=2");
    expect([...numbersOf(first.items), ...(await found(`cursor=${first.nextCursor}`))]).toEqual([
      4, 3, 2, 1,
    ]);
    expect(await found("view=unfinished&order=earliest")).toEqual([1, 2, 4]);
    expect(await found("status=cancelled")).toEqual([3]);
    expect(await found(`driverId=${driver.id}`)).toEqual([3, 2]);
    expect(await found(`from=${iso(NOW + DAY)}&to=${iso(NOW + 2 * DAY)}`)).toEqual([3, 2]);
    expect(await found("search=ROCKLEA nguyen")).toEqual([1]);
    expect(await found("search=%25")).toEqual([2]);
    expect(await found("search=%234")).toEqual([4]);
    expect(await (await jobFirm(server)).admin.list(`/jobs?driverId=${driver.id}`)).toEqual([]);
  });
});
