import { licenceValidity } from "@tjd/core/compliance/licence";
import { HOUR } from "@tjd/core/time/units";
import { beforeEach, describe, expect, test } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { MIGRATIONS } from "../db/migrations/index";
import { uploadPhoto } from "../media/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { addLicence } from "./testing";

const server = await serverForFile();
beforeEach(() => server.clock.set("2027-03-10T09:00:00+10:00"));

const licenceOf = async (driver) =>
  licenceValidity((await driver.get("/me/workset")).documents, "2027-03-10");
const idsIn = async (office, query = "") =>
  (await office.list(`/compliance-items?${query}`)).map(({ id }) => id);
const openAlerts = (office, kind) => office.list(`/alerts?kind=${kind}&open=true`);
const withdraw = (person, { id }, reason = "Wrong driver") =>
  person.post("/compliance-withdrawals", { itemId: id, reason });
const sendRenewal = async (driver, date, details = {}) =>
  addLicence(driver, driver.id, date, { fileKeys: [await uploadPhoto(driver)], ...details });
const accept = (office, { id }) =>
  office.post("/renewal-decisions", { itemId: id, accepted: true });

describe("a new licence", () => {
  test("governs once accepted, even with an earlier date and a lower class", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const old = await addLicence(compliance, driver.id, "2031-01-01");
    const renewal = await sendRenewal(driver, "2028-01-01", { licenceClass: "MR" });
    await accept(compliance, renewal);
    expect(await licenceOf(driver)).toMatchObject({ expiresAt: "2028-01-01", licenceClass: "MR" });
    expect(await idsIn(compliance)).toEqual([renewal.id]);
    expect(await idsIn(compliance, "status=archived")).toEqual([old.id]);
  });

  test("for dangerous goods replaces only the one for dangerous goods", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const licence = await addLicence(compliance, driver.id, "2031-01-01");
    await addLicence(compliance, driver.id, "2027-03-01", { kind: "dangerous_goods" });
    const renewal = await sendRenewal(driver, "2030-01-01", { kind: "dangerous_goods" });
    await accept(compliance, renewal);
    expect(await idsIn(compliance)).toEqual([renewal.id, licence.id]);
  });

  test("entered by two people at once leaves one in force", async () => {
    const { admin, compliance, driver } = await staffedFirm(server);
    await Promise.all([
      addLicence(admin, driver.id, "2031-01-01"),
      addLicence(compliance, driver.id, "2030-01-01"),
    ]);
    expect(await idsIn(compliance)).toHaveLength(1);
  });
});

describe("next year's registration", () => {
  async function lapsed() {
    const firm = await staffedFirm(server);
    const truck = await addVehicle(firm.compliance);
    const add = (details) =>
      firm.compliance.post("/compliance-items", {
        subjectType: "vehicle",
        subjectId: truck.id,
        kind: "registration",
        expiresAt: "2028-03-01",
        ...details,
      });
    return { ...firm, add, old: await add({ expiresAt: "2027-03-01" }) };
  }

  test("takes the place of the one that it renews, until it is withdrawn", async () => {
    const { compliance, add, old } = await lapsed();
    const renewal = await add({ replacesId: old.id });
    expect(await idsIn(compliance)).toEqual([renewal.id]);
    expect(await openAlerts(compliance, "expiry")).toEqual([]);
    await withdraw(compliance, renewal, "Another truck's");
    expect(await idsIn(compliance, "due=true")).toEqual([old.id]);
    expect(await openAlerts(compliance, "expiry")).toMatchObject([{ refId: old.id }]);
  });

  test("renews only a current item of its own kind and owner", async () => {
    const { compliance, add, old } = await lapsed();
    const other = await addVehicle(compliance, { rego: "OTHER1" });
    const replacesId = old.id;
    await expect(add({ replacesId, kind: "insurance" })).rejects.toThrow("not_a_renewal");
    await expect(add({ replacesId, subjectId: other.id })).rejects.toThrow("not_a_renewal");
    await expect((await lapsed()).add({ replacesId })).rejects.toThrow("not_found");
    await add({ replacesId });
    await expect(add({ replacesId })).rejects.toThrow("document_not_current");
    expect(await idsIn(compliance)).toHaveLength(1);
  });
});

describe("withdrawing a licence", () => {
  test.each([
    ["still on file", false],
    ["already deleted", true],
  ])("of the wrong driver, %s, brings back their own", async (_, isDeleted) => {
    const { compliance, driver } = await staffedFirm(server);
    const real = await addLicence(compliance, driver.id, "2030-01-01");
    const fileKeys = [await uploadPhoto(compliance)];
    const wrong = await addLicence(compliance, driver.id, "2027-01-01", { fileKeys });
    if (isDeleted) await compliance.delete(`/compliance-items/${wrong.id}`, { reason: "Oops" });
    await expect(withdraw(compliance, wrong, " ")).rejects.toThrow("reason");
    await withdraw(compliance, wrong);

    expect(await compliance.list("/compliance-items")).toMatchObject([{ id: real.id, reason: "" }]);
    expect(await openAlerts(compliance, "expiry")).toEqual([]);
    expect((await startShift(driver, await addVehicle(compliance))).flags).toEqual([]);
    expect((await driver.send("GET", `/media/${fileKeys[0]}`)).status).toBe(404);
    expect(await compliance.list(`/audit-entries?subjectId=${wrong.id}`)).toContainEqual(
      expect.objectContaining({
        action: "withdrawn",
        after: expect.objectContaining({ reason: "Wrong driver" }),
      }),
    );
    await expect(withdraw(compliance, wrong)).rejects.toThrow("document_not_current");
  });

  test("leaves a driver who had none unblocked, and one whose own had expired blocked", async () => {
    const { compliance, driver } = await staffedFirm(server);
    await withdraw(compliance, await addLicence(compliance, driver.id, "2027-01-01"));
    expect((await licenceOf(driver)).state).toBe("missing");
    await addLicence(compliance, driver.id, "2027-02-01");
    await withdraw(compliance, await addLicence(compliance, driver.id, "2030-01-01"));
    expect(await licenceOf(driver)).toMatchObject({ state: "expired", expiresAt: "2027-02-01" });
  });

  test.each([
    ["replaced", false],
    ["deleted", true],
  ])("that was %s before a later one came leaves the later one in force", async (_, isDeleted) => {
    const { compliance, driver } = await staffedFirm(server);
    const first = await addLicence(compliance, driver.id, "2029-01-01");
    const wrong = await addLicence(compliance, driver.id, "2030-01-01");
    if (isDeleted) await compliance.delete(`/compliance-items/${wrong.id}`, { reason: "Oops" });
    const last = await addLicence(compliance, driver.id, "2031-01-01");
    await withdraw(compliance, wrong);
    expect(await idsIn(compliance)).toEqual([last.id]);
    await withdraw(compliance, last);
    expect(await idsIn(compliance)).toEqual([first.id]);
  });

  test.each([
    ["clears", "2030-01-01", []],
    ["keeps", "2027-03-01", ["licence_expired"]],
  ])("%s a shift's flag when the driver's own runs to %s", async (_, ownDate, flags) => {
    const { compliance, driver } = await staffedFirm(server);
    await addLicence(compliance, driver.id, ownDate);
    server.clock.advance(HOUR);
    const wrong = await addLicence(compliance, driver.id, "2027-03-05");
    await expect(startShift(driver, await addVehicle(compliance))).rejects.toThrow("unlicensed");
    await withdraw(compliance, wrong);
    expect((await driver.get("/me/workset")).shifts).toMatchObject([{ flags }]);
    expect(await openAlerts(compliance, "unlicensed_shift")).toHaveLength(flags.length);
  });

  test("with a past date is open to its driver while it waits, and to the office after", async () => {
    const { admin, compliance, driver } = await staffedFirm(server);
    await addLicence(compliance, driver.id, "2027-06-01");
    const typo = await sendRenewal(driver, "2023-06-01");
    await expect(withdraw(await addPerson(admin, "driver"), typo)).rejects.toThrow("not_found");
    await withdraw(driver, typo, "Wrong date");
    expect(await openAlerts(compliance, "review_waiting")).toEqual([]);
    await expect(accept(compliance, typo)).rejects.toThrow("renewal_withdrawn");

    const again = await accept(compliance, await sendRenewal(driver, "2023-06-01"));
    expect((await licenceOf(driver)).state).toBe("expired");
    await expect(withdraw(driver, again)).rejects.toThrow("renewal_decided");
    await withdraw(compliance, again, "Wrong date");
    expect((await licenceOf(driver)).expiresAt).toBe("2027-06-01");
    expect(await openAlerts(driver, "review_decided")).toMatchObject([
      { message: "Driver licence to 1 Jun 2023 was withdrawn: Wrong date" },
    ]);
  });

  test("of one's own is refused while someone else could", async () => {
    const owner = await signUpFirm(server, { drives: true });
    const expired = await addLicence(owner, owner.id, "2027-01-01");
    await addPerson(owner, "compliance");
    await expect(withdraw(owner, expired)).rejects.toThrow("own_approval");
  });
});

test("an upgrade finds in the audit log which licence replaced each archived one", async () => {
  const { compliance, driver } = await staffedFirm(server);
  await addLicence(compliance, driver.id, "2029-01-01");
  const second = await accept(compliance, await sendRenewal(driver, "2030-01-01"));
  const third = await addLicence(compliance, driver.id, "2031-01-01");
  const { db } = server;
  await db.updateTable("complianceItems").set({ replacedById: null }).execute();
  const [, load] = Object.entries(MIGRATIONS).find(([name]) => name.endsWith("-withdrawals"));
  await (await load()).up({ db, addColumn: async () => {} });
  expect(await compliance.list("/compliance-items?status=archived")).toMatchObject([
    { replacedById: second.id },
    { replacedById: third.id },
  ]);
});
