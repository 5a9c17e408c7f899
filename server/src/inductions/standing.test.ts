import { DAY } from "@tjd/core/time/units";
import { beforeEach, describe, expect, test } from "vitest";
import { addPerson, staffedFirm } from "../accounts/testing";
import { uploadPdf, uploadPhoto } from "../media/testing";
import { serverForFile } from "../testing/server-for-file";
import { addInduction, approve, attempt } from "./testing";

const server = await serverForFile();
beforeEach(() => server.clock.set("2027-03-10T09:00:00+10:00"));

async function firmWith(details = {}) {
  const firm = await staffedFirm(server);
  const { compliance, driver } = firm;
  const induction = await addInduction(compliance, details);
  return {
    ...firm,
    induction,
    edit: (change) => compliance.patch(`/inductions/${induction.id}`, change),
    records: (query) => compliance.list(`/induction-records?${query}`),
    alerts: (kind) => compliance.list(`/alerts?kind=${kind}&open=true`),
    cell: async () =>
      (await compliance.get("/induction-grid")).drivers.find(({ id }) => id === driver.id).cells[0],
    paper: async (completedOn) =>
      compliance.post("/paper-inductions", {
        inductionId: induction.id,
        userId: driver.id,
        completedOn,
        uploadKeys: [await uploadPdf(compliance)],
      }),
    withdraw: ({ id }, reason = "Wrong driver") =>
      compliance.post("/induction-withdrawals", { recordId: id, reason }),
  };
}

describe("a redo", () => {
  test("reads the same in the grid, the register and the driver's pull", async () => {
    const { compliance, driver, induction, edit, cell, records } = await firmWith();
    await approve(compliance, await attempt(driver, induction));
    await edit({ mustRedo: true });
    const progress = await cell();
    expect(progress.validity).toBe("redo");
    expect(await records("held=all")).toMatchObject([{ status: "redo", progress }]);
    expect(await records("held=due")).toHaveLength(1);
    expect(await records("status=approved")).toEqual([]);
    expect((await driver.get("/me/workset")).inductionRecords).toMatchObject([{ status: "redo" }]);
  });

  test.each(["before", "after"])("ends an old version's attempt sent %s it", async (when) => {
    const { compliance, driver, induction, edit, cell, records, alerts } = await firmWith();
    if (when === "after") await edit({ mustRedo: true });
    const old = await attempt(driver, induction, { inductionVersion: 1 });
    if (when === "before") await edit({ mustRedo: true });
    await expect(approve(compliance, old)).rejects.toThrow("induction_outdated");
    expect(await cell()).toEqual({ validity: "redo", expiresAt: null, underWay: null });
    expect(await records("status=redo")).toMatchObject([{ stage: "outdated", score: 100 }]);
    expect([await records("status=pending"), await alerts("review_waiting")]).toEqual([[], []]);

    const fresh = await approve(compliance, await attempt(driver, induction));
    expect(await records("held=all")).toMatchObject([{ id: fresh.id, status: "approved" }]);
  });

  test("that lasts less long than the old approval is listed alone", async () => {
    const { compliance, driver, induction, edit, records } = await firmWith();
    await approve(compliance, await attempt(driver, induction));
    await edit({ mustRedo: true, validMonths: 3 });
    await approve(compliance, await attempt(driver, induction));
    expect(await records("held=all")).toMatchObject([{ expiresAt: "2027-06-10" }]);
  });

  test("is not met by a paper dated before it was ordered", async () => {
    const { driver, edit, cell, paper, withdraw } = await firmWith();
    server.clock.advance(5 * DAY);
    await edit({ mustRedo: true });
    const early = await paper("2027-03-14");
    expect(early).toMatchObject({ inductionVersion: 1, status: "redo" });
    expect((await cell()).validity).toBe("redo");
    expect(await driver.list("/alerts?open=true")).toEqual([]);
    await withdraw(early, "Wrong date");
    await paper("2027-03-15");
    expect((await cell()).validity).toBe("current");
  });
});

test("an expired induction is listed only while its driver needs it", async () => {
  const { admin, driver, edit, paper, records } = await firmWith();
  await paper("2026-01-01");
  const listed = async () => [...(await records("held=due")), ...(await records("held=all"))];
  expect(await listed()).toMatchObject([{ status: "expired" }, { status: "expired" }]);
  await edit({ driverIds: [(await addPerson(admin, "driver")).id] });
  expect(await listed()).toEqual([]);
  await edit({ driverIds: null });
  await admin.patch(`/users/${driver.id}`, { role: "dispatcher" });
  expect(await listed()).toEqual([]);
});

test("held inductions page in order, most pressing first", async () => {
  const { compliance, driver, paper } = await firmWith();
  const inOrder = [await paper("2026-01-01")];
  for (const validMonths of [1, 6, 6]) {
    const induction = await addInduction(compliance, { validMonths });
    inOrder.push(await approve(compliance, await attempt(driver, induction)));
  }
  server.clock.advance(DAY);
  const first = await compliance.get("/induction-records?held=all&limit=3");
  const rest = await compliance.list(`/induction-records?held=all&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest].map(({ id }) => id)).toEqual(inOrder.map(({ id }) => id));
  expect(await compliance.list("/induction-records?held=due")).toHaveLength(2);
});

describe("withdrawing a paper induction", () => {
  test("brings back the approval that it overtook, with its alert", async () => {
    const { compliance, driver, cell, paper, withdraw, alerts, records } = await firmWith();
    const real = await paper("2026-03-20");
    const wrong = await paper("2027-03-09");
    await expect(withdraw(wrong, "")).rejects.toThrow("reason");
    expect(await withdraw(wrong)).toMatchObject({
      status: "withdrawn",
      reviews: [{ approved: true }, { approved: false, reason: "Wrong driver" }],
    });
    expect(await cell()).toEqual({ validity: "due", expiresAt: "2027-03-20", underWay: null });
    expect(await records("held=all")).toMatchObject([{ id: real.id }]);
    expect(await alerts("expiry")).toMatchObject([{ refId: real.id }]);
    expect((await driver.get("/me/workset")).inductionRecords).toMatchObject([{ id: real.id }]);
    const opens = async (who) => (await who.send("GET", `/media/${wrong.uploadKeys[0]}`)).status;
    expect([await opens(driver), await opens(compliance)]).toEqual([404, 200]);
    await expect(withdraw(wrong)).rejects.toThrow("induction_not_approved");
  });

  test("leaves one of two others of the same day standing", async () => {
    const { cell, paper, withdraw } = await firmWith();
    const [first, second] = [await paper("2027-01-05"), await paper("2027-01-05")];
    await withdraw(await paper("2027-03-09"));
    expect((await cell()).expiresAt).toBe("2028-01-05");
    await withdraw(second);
    await withdraw(first);
    expect(await cell()).toEqual({ validity: "missing", expiresAt: null, underWay: null });
  });
});

describe("a rejected file", () => {
  async function sentBack(place) {
    const firm = await firmWith({
      slots: [{ name: "Licence" }, { name: "Ticket", required: false }],
    });
    const { compliance, driver, induction } = firm;
    const keys = [await uploadPhoto(driver), await uploadPdf(driver)];
    const record = await attempt(driver, induction, { uploadKeys: keys });
    await compliance.patch(`/induction-records/${record.id}`, {
      status: "rejected",
      files: [{ key: keys[place], accepted: false, reason: "Out of date" }],
    });
    const drop = (key) =>
      driver.post("/induction-replacements", {
        recordId: record.id,
        dropped: [{ key, reason: "I no longer hold one" }],
      });
    return { ...firm, keys, record, drop };
  }

  test("in an optional slot can be dropped, and stays in the history", async () => {
    const { compliance, keys, record, drop } = await sentBack(1);
    await expect(drop(keys[0])).rejects.toThrow("induction_slot_closed");
    expect(await drop(keys[1])).toMatchObject({ status: "pending", uploadKeys: [keys[0]] });
    expect((await approve(compliance, record)).files).toMatchObject([
      { status: "accepted" },
      { status: "dropped", reason: "Out of date", droppedReason: "I no longer hold one" },
    ]);
  });

  test("that a required slot needs cannot be dropped", async () => {
    const { keys, drop } = await sentBack(0);
    await expect(drop(keys[0])).rejects.toThrow("induction_slot_empty");
  });

  test("replaced by a phone that had not heard of a redo is kept, outside the queue", async () => {
    const { driver, induction, record, edit } = await sentBack(0);
    await edit({ mustRedo: true });
    const uploads = [{ slotId: induction.slots[0].id, key: await uploadPhoto(driver) }];
    expect(
      await driver.post("/induction-replacements", { recordId: record.id, uploads }),
    ).toMatchObject({ status: "redo", uploadKeys: expect.arrayContaining([uploads[0].key]) });
  });
});

test("an induction with nothing to read, answer or upload does not publish", async () => {
  const { compliance, edit } = await firmWith();
  const empty = { pages: [" "], questions: [] };
  await expect(addInduction(compliance, empty)).rejects.toThrow("induction_empty");
  await expect(edit(empty)).rejects.toThrow("induction_empty");
  const pageFileKeys = [[await uploadPdf(compliance)]];
  expect((await edit({ ...empty, pageFileKeys })).version).toBe(2);
});
