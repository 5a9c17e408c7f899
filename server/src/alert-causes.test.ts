import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { addPerson } from "./accounts/testing";
import { CAUSES } from "./alert-causes";
import { resolutionsOf, storyOf } from "./alerts/testing";
import { deliverJob } from "./deliveries/testing";
import { transact } from "./http/transact";
import { jobFirm } from "./jobs/test-firm";
import { arriveAtDrop, arriveAtPickup } from "./jobs/testing";
import { approveLoad, checkLoad, loadJob, rejectLoad } from "./loads/testing";
import { serverForFile } from "./testing/server-for-file";

const server = await serverForFile({ now: "2027-03-10T06:00:00+10:00" });
const write = (run) => transact({ ...server, now: server.now() }, run);

describe("an alert about a state", () => {
  test("follows a write that knows nothing of alerts", async () => {
    const { dispatcher, jobAt } = await jobFirm(server);
    const { id } = await jobAt("draft");
    const endWindow = (windowEnd: number) =>
      write(({ db }) => db.updateTable("jobs").set({ windowEnd }).where("id", "=", id).execute());

    await endWindow(server.now() - 1);
    expect(await resolutionsOf(dispatcher, "job_late")).toEqual([null]);
    await endWindow(server.now() + MINUTE);
    expect(await resolutionsOf(dispatcher, "job_late")).toEqual(["New window set"]);
    server.clock.advance(2 * MINUTE);
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await resolutionsOf(dispatcher, "job_late")).toEqual(["New window set", null]);
  });

  test("whose check fails is reported and tried again, and holds up no other", async () => {
    const { alertsOn, jobAt } = await jobFirm(server);
    const [broken, sound] = [await jobAt("draft"), await jobAt("draft")];
    const [cause] = CAUSES.job_late;
    const find = cause.find.bind(cause);
    const faulty = vi.spyOn(cause, "find").mockImplementation((job, scope) => {
      if (job.id === broken.id) throw new Error("Unreadable job");
      return find(job, scope);
    });
    onTestFinished(() => faulty.mockRestore());

    server.clock.advance(9 * HOUR);
    await expect(server.sweep()).rejects.toThrow("Unreadable job");
    expect(await alertsOn(sound, "job_late")).toHaveLength(1);
    faulty.mockRestore();
    server.clock.advance(MINUTE);
    await server.sweep();
    expect(await alertsOn(broken, "job_late")).toHaveLength(1);
  });

  test("fails a write whose rows it cannot tell", async () => {
    const { admin, jobAt, read } = await jobFirm(server);
    const job = await jobAt("draft");
    await expect(
      write(({ db }) =>
        db
          .updateTable("jobs")
          .set({ windowEnd: 1 })
          .where("ownerOrgId", "=", admin.user.orgId)
          .execute(),
      ),
    ).rejects.toThrow("A write to jobs must name its rows by id");
    expect((await read(job)).windowEnd).toBe(job.windowEnd);
  });

  test("stays acknowledged while its cause lasts, and is raised again when that comes back", async () => {
    const { admin, driver, jobAt } = await jobFirm(server);
    await jobAt("scheduled");
    const setActive = (active: boolean) => admin.patch(`/users/${driver.id}`, { active });
    const open = () => admin.list("/alerts?open=true");

    await setActive(false);
    await admin.patch(`/alerts/${(await open())[0].id}`, {});
    await admin.patch(`/users/${driver.id}`, { name: "Dana Former" });
    expect(await open()).toEqual([]);
    await setActive(true);
    await setActive(false);
    expect(await resolutionsOf(admin, "job_driver_inactive")).toEqual([
      "Its driver was reactivated",
      null,
    ]);
    expect(await open()).toHaveLength(1);
  });

  test("tells of a job whose driver lost that role, until they have it back", async () => {
    const { admin, driver, jobAt } = await jobFirm(server);
    await jobAt("scheduled");
    await admin.patch(`/users/${driver.id}`, { role: "dispatcher" });
    expect(await resolutionsOf(admin, "job_driver_inactive")).toEqual([null]);
    await admin.patch(`/users/${driver.id}`, { extraRoles: ["driver"] });
    expect(await resolutionsOf(admin, "job_driver_inactive")).toEqual([
      "Its driver was reactivated",
    ]);
  });

  test("is not raised beside one that the first release stored under an occasion of its own", async () => {
    const { admin, driver, jobAt } = await jobFirm(server);
    const job = await jobAt("scheduled");
    await admin.patch(`/users/${driver.id}`, { active: false });
    const stored = server.db.updateTable("alerts").where("refId", "=", job.id);
    await stored.set({ occasion: randomUUID() }).execute();
    await admin.patch(`/users/${driver.id}`, { active: false });
    expect(await resolutionsOf(admin, "job_driver_inactive")).toEqual([null]);
  });

  test("costs a driver's steps and pulls no check, nor a sweep with nothing due", async () => {
    const { driver, jobAt } = await jobFirm(server);
    const [scheduled, loaded] = [await jobAt("scheduled"), await jobAt("loaded")];
    await server.sweep();
    const subjects = new Set(
      Object.values(CAUSES).flatMap((causes) => causes.flatMap(({ subject }) => subject ?? [])),
    );
    const reads = [...subjects].flatMap((subject) => [
      vi.spyOn(subject, "load"),
      ...Object.values(subject.watches).flatMap((watch) =>
        watch.bearsOn ? [vi.spyOn(watch, "bearsOn")] : [],
      ),
    ]);
    onTestFinished(() => void vi.restoreAllMocks());
    const readCount = () => reads.flatMap((read) => read.mock.calls).length;

    await arriveAtPickup(driver, scheduled);
    await arriveAtDrop(driver, loaded);
    await driver.get("/me/workset");
    await server.sweep();
    expect(readCount()).toBe(0);
    await deliverJob(driver, loaded);
    expect(readCount()).toBe(1);
  });

  test("that a load needs a new check follows the job to its next driver, and ends with it", async () => {
    const { admin, dispatcher, driver, jobAt } = await jobFirm(server);
    const job = await jobAt("loaded");
    const next = await addPerson(admin, "driver");
    await dispatcher.patch(`/jobs/${job.id}`, { weightKg: 9_000 });
    await dispatcher.patch(`/jobs/${job.id}`, {
      driverId: next.id,
      assignmentReason: "Dana is unwell",
    });
    expect(await resolutionsOf(driver, "load_recheck")).toEqual(["Assignment changed"]);
    expect(await resolutionsOf(next, "load_recheck")).toEqual([null]);
    await dispatcher.patch(`/jobs/${job.id}`, { status: "cancelled", reason: "Not needed" });
    expect(await resolutionsOf(next, "load_recheck")).toEqual(["Job cancelled"]);
  });
});

describe("a driver's news", () => {
  test("of a load is overtaken by the next check, a voiding and the delivery", async () => {
    const { dispatcher, driver, jobAt, read } = await jobFirm(server);
    const job = await jobAt("at_pickup");
    await checkLoad(driver, job);
    await rejectLoad(dispatcher, job);
    await checkLoad(driver, job);
    await approveLoad(dispatcher, job);
    expect(await resolutionsOf(driver, "load_decided")).toEqual(["A new check was sent", null]);

    await dispatcher.patch(`/jobs/${job.id}`, { weightKg: 5_000 });
    await loadJob(driver, dispatcher, await read(job));
    await arriveAtDrop(driver, job);
    server.clock.advance(HOUR);
    await deliverJob(driver, job);
    expect((await resolutionsOf(driver, "load_decided")).slice(1)).toEqual([
      "The load needs a new check",
      "Delivered",
    ]);
    expect(await driver.list("/alerts?open=true")).toEqual([]);
  });

  test("of a job is overtaken by their own later news, and not by another driver's", async () => {
    const { admin, dispatcher, driver, jobAt } = await jobFirm(server);
    const job = await jobAt("scheduled");
    const next = await addPerson(admin, "driver");
    await dispatcher.patch(`/jobs/${job.id}`, { driverId: next.id });
    await dispatcher.patch(`/jobs/${job.id}`, { windowEnd: iso(server.now() + 9 * HOUR) });
    expect(await storyOf(driver, "job_changed")).toEqual([
      [expect.stringContaining("is yours today"), "A later update follows"],
      [expect.stringContaining("is no longer yours"), null],
    ]);
  });
});
