import { licenceValidity } from "@tjd/core/compliance/licence";
import { beforeEach, expect, test } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { uploadPhoto } from "../media/testing";
import { serverForFile } from "../testing/server-for-file";
import { addLicence } from "./testing";

const server = await serverForFile();
beforeEach(() => server.clock.set("2027-03-10T09:00:00+11:00"));

const sydneyFirm = () => staffedFirm(server, { organisation: { timezone: "Australia/Sydney" } });
const licenceOf = async (driver) =>
  licenceValidity((await driver.get("/me/workset")).documents, "2027-03-10").state;
const expiryAlerts = async (office) =>
  (await office.list("/alerts?kind=expiry")).map(({ message }) => message).reverse();

test("31 days out, across a clock change, is not amber; alerts come once each at 30, 7 and expiry", async () => {
  const { compliance, driver } = await sydneyFirm();
  expect((await addLicence(compliance, driver.id, "10/4/2027")).state).toBe("current");
  const counts = [];
  for (const time of [
    "03-10T23:59+11:00",
    "03-11T00:00+11:00",
    "04-02T23:59+11:00",
    "04-03T00:00+11:00",
    "04-10T23:59+10:00",
    "04-11T00:00+10:00",
  ]) {
    server.clock.set(`2027-${time}`);
    await Promise.all([server.sweep(), server.sweep()]);
    counts.push((await expiryAlerts(compliance)).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2, 3]);
  expect(await compliance.list("/alerts?kind=expiry&open=true")).toMatchObject([
    { message: "Driver licence for Dana Driver expired on 10 Apr 2027" },
  ]);
});

test("maintenance falls due by odometer, amber from 1,000 km out", async () => {
  const { compliance } = await sydneyFirm();
  const truck = await compliance.post("/vehicles", {
    rego: "ABC123",
    type: "rigid",
    odometerKm: 98_999,
  });
  const { id } = await compliance.post("/compliance-items", {
    subjectType: "vehicle",
    subjectId: truck.id,
    kind: "maintenance",
    title: "B service",
    dueOdometerKm: 100_000,
  });
  const states = [];
  for (const odometerKm of [98_999, 99_000, 99_500, 100_000]) {
    await compliance.patch(`/vehicles/${truck.id}`, { odometerKm });
    await server.sweep();
    states.push((await compliance.get(`/compliance-items/${id}`)).state);
  }
  expect(states).toEqual(["current", "due", "due", "expired"]);
  expect(await expiryAlerts(compliance)).toEqual([
    "B service for ABC123 is due at 100,000 km",
    "B service for ABC123 was due at 100,000 km",
  ]);
  expect(await compliance.list("/compliance-items?due=true")).toHaveLength(1);
});

test("a service that the odometer has made due is listed among the due dates, across pages", async () => {
  const { compliance, driver } = await sydneyFirm();
  const truck = await compliance.post("/vehicles", {
    rego: "ABC123",
    type: "rigid",
    odometerKm: 100_000,
  });
  const addService = (dueOdometerKm: number, expiresAt?: string) =>
    compliance.post("/compliance-items", {
      subjectType: "vehicle",
      subjectId: truck.id,
      kind: "maintenance",
      title: "Service",
      dueOdometerKm,
      expiresAt,
    });
  const inOrder = [
    await addService(99_000),
    await addService(100_500, "2027-03-01"),
    await addService(100_500, "2028-01-01"),
    await addLicence(compliance, driver.id, "2027-03-30"),
    await addService(150_000, "2027-09-01"),
    await addService(150_000),
  ];
  const first = await compliance.get("/compliance-items?limit=1");
  const rest = await compliance.list(`/compliance-items?cursor=${first.nextCursor}`);
  const listed = [...first.items, ...rest];
  expect(listed.map(({ id }) => id)).toEqual(inOrder.map(({ id }) => id));
  expect(listed.map(({ state }) => state).join()).toBe("expired,expired,due,due,current,current");
  expect(listed[0]).not.toHaveProperty("dueOrder");
});

test("deleting needs a reason, archives the item, and does not lift an expired licence's block", async () => {
  const { compliance, driver } = await sydneyFirm();
  const { id } = await addLicence(compliance, driver.id, "2027-03-09");
  expect((await compliance.send("DELETE", `/compliance-items/${id}`)).body.code).toBe(
    "reason_required",
  );
  await compliance.delete(`/compliance-items/${id}`, { reason: "Tidying up" });
  expect(await compliance.list("/compliance-items")).toEqual([]);
  expect(await compliance.list("/compliance-items?status=archived")).toMatchObject([
    { id, reason: "Tidying up" },
  ]);
  expect(await licenceOf(driver)).toBe("expired");
  await addLicence(compliance, driver.id, "2030-01-01");
  expect(await licenceOf(driver)).toBe("current");
});

test("the old date governs until compliance accepts a driver's renewal", async () => {
  const { compliance, dispatcher, driver } = await sydneyFirm();
  await addLicence(compliance, driver.id, "2027-03-09");
  await expect(addLicence(driver, driver.id, "2032-03-09")).rejects.toThrow(
    "licence_photo_required",
  );
  const fileKeys = [await uploadPhoto(driver)];
  const renewal = await addLicence(driver, driver.id, "2032-03-09", { fileKeys });
  expect([renewal.status, await licenceOf(driver)]).toEqual(["pending", "expired"]);
  expect((await dispatcher.send("GET", `/media/${fileKeys[0]}`)).status).toBe(404);
  await compliance.post("/renewal-decisions", { itemId: renewal.id, accepted: true });
  expect(await licenceOf(driver)).toBe("current");
  expect(await dispatcher.list("/compliance-items")).toMatchObject([
    { id: renewal.id, fileKeys: [] },
  ]);
});

test("an edit keeps the earlier values in the audit log", async () => {
  const { compliance, driver } = await sydneyFirm();
  const { id } = await addLicence(compliance, driver.id, "2028-01-01");
  await compliance.patch(`/compliance-items/${id}`, { expiresAt: "2029-01-01" });
  const [entry] = await compliance.list(`/audit-entries?subjectId=${id}`);
  expect(entry).toMatchObject({
    before: { expiresAt: "2028-01-01" },
    after: { expiresAt: "2029-01-01" },
  });
});

test("a driver enters nothing but their own licence, and nobody names another firm's people", async () => {
  const { admin, driver } = await sydneyFirm();
  await expect(addLicence(driver, admin.id, "2030-01-01")).rejects.toThrow("not_allowed");
  await expect(addLicence(await signUpFirm(server), driver.id, "2030-01-01")).rejects.toThrow(
    "not_found",
  );
});

test("an owner-driver's own licence is self-approved until someone else can review it", async () => {
  const owner = await signUpFirm(server, { drives: true });
  const licence = await addLicence(owner, owner.id, "2028-01-01");
  expect(licence).toMatchObject({ status: "current", selfApproved: true });
  await addPerson(owner, "compliance");
  expect(
    (await owner.send("PATCH", `/compliance-items/${licence.id}`, { expiresAt: "2040-01-01" })).body
      .code,
  ).toBe("own_approval");
});
