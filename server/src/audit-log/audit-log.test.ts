import { aboutText, titleOf } from "@tjd/core/audit/entry-text";
import { DAY, MINUTE } from "@tjd/core/time/units";
import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { addLicence } from "../compliance/testing";
import { addInduction, approve, attempt } from "../inductions/testing";
import { addJob } from "../jobs/testing";
import { firmAtPickup, loadJob } from "../loads/testing";
import { answerOffer, linkFirms, offerJob } from "../partners/testing";
import { firmWithTruck, overrideShift, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";

const server = await serverForFile({ now: "2027-03-10T23:59:00+10:00" });

const lineOf = (entry) => `${titleOf(entry)} | ${aboutText(entry)}`;
const log = async (reader, query = {}) =>
  (await reader.list(`/audit-entries?${new URLSearchParams(query)}`)).map(lineOf);
async function csv(reader, query = {}) {
  const { bytes } = await reader.send("GET", `/audit-entries.csv?${new URLSearchParams(query)}`);
  return parse(bytes, { bom: true, columns: true });
}

test("a date range holds both its days in the firm's zone, over every page", async () => {
  const admin = await signUpFirm(server);
  for (const [rego, wait] of [
    ["TENTH", MINUTE],
    ["EARLY", DAY - MINUTE],
    ["LATE", MINUTE],
    ["TWELFTH", 0],
  ]) {
    await addVehicle(admin, { rego });
    server.clock.advance(wait);
  }
  const path = "/audit-entries?from=2027-03-11&to=2027-03-11&limit=1";
  const first = await admin.get(path);
  const second = await admin.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(aboutText)).toEqual(["LATE", "EARLY"]);
  expect(second.nextCursor).toBeNull();
  const backwards = await admin.send("GET", "/audit-entries?from=2027-03-12&to=2027-03-11");
  expect(backwards).toMatchObject({ status: 400, body: { field: "to" } });
});

describe("an entry names", () => {
  test("its job, driver and truck as they were then called", async () => {
    const { admin, driver, vehicle: truck, job } = await firmAtPickup(server);
    await loadJob(driver, admin, job);
    server.clock.advance(MINUTE);
    await admin.patch(`/users/${driver.id}`, { name: "Dana Singh" });
    await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW001" });

    const [approval] = await admin.list("/audit-entries?subjectKind=load_check");
    expect(approval.about).toEqual([
      { kind: "job", id: job.id, name: `Job ${job.number}`, isOwn: true },
      { kind: "person", id: driver.id, name: "Dana Driver", isOwn: true },
      { kind: "vehicle", id: truck.id, name: truck.rego, isOwn: true },
    ]);
    expect(await log(admin)).toContain("User: changed | Dana Driver");
  });

  test("whose shift, defect, alert, trail, licence or induction it is about", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const shift = await startShift(driver, truck, { failing: ["brakes"] });
    const [alert] = await admin.list("/alerts");
    await admin.patch(`/alerts/${alert.id}`, {});
    await overrideShift(admin, shift);
    const [defect] = await admin.list("/defects");
    await admin.patch(`/defects/${defect.id}`, { clearedNote: "Relined" });
    await admin.get(`/shifts/${shift.id}/trail`);
    await addLicence(admin, driver.id, "2030-01-01");
    await approve(admin, await attempt(driver, await addInduction(admin, { title: "Yard" })));

    const lines = await log(admin);
    expect(lines).toEqual(
      expect.arrayContaining([
        "Alert: acknowledged | Dana Driver",
        `Shift: overridden | Dana Driver · ${truck.rego}`,
        `Defect: cleared | ${truck.rego}`,
        `Trail: viewed | Dana Driver · ${truck.rego}`,
        "Compliance item: created | Dana Driver",
        "Induction: created | Yard",
        "Induction record: approved | Dana Driver",
      ]),
    );
    expect(lines.filter((line) => line.endsWith("| "))).toEqual([]);
  });

  test("a job that has since been deleted, with no link", async () => {
    const admin = await signUpFirm(server);
    const { id, number } = await addJob(admin);
    await admin.patch(`/jobs/${id}`, { customer: "Moreton Steel" });
    await admin.send("DELETE", `/jobs/${id}`);
    const entry = { about: [{ name: `Job ${number}`, isOwn: false }] };
    expect(await admin.list(`/audit-entries?search=job ${number}`)).toMatchObject([
      entry,
      entry,
      entry,
    ]);
  });

  test("a partner's job with its owner", async () => {
    const [owner, carrier] = [await signUpFirm(server), await signUpFirm(server)];
    await linkFirms(owner, carrier);
    const job = await addJob(owner);
    await answerOffer(carrier, await offerJob(owner, job, carrier), "accepted");
    const [answer] = await carrier.list(`/audit-entries?subjectId=${job.id}`);
    expect(answer.about).toMatchObject([
      { name: `Job ${job.number}`, isOwn: true },
      { kind: "firm", id: owner.user.orgId, isOwn: false },
    ]);
  });
});

describe.each(["before", "after"])("a search %s the sweep", (when) => {
  async function find(reader, search) {
    if (when === "after") await server.sweep();
    return log(reader, { search });
  }

  test("matches the starts of words in any order, case and accent, and signs as themselves", async () => {
    const admin = await signUpFirm(server);
    await addPerson(admin, "driver", { name: "Linh Nguyễn" });
    await addVehicle(admin, { rego: "XYZ789", description: "100% electric" });
    expect(await find(admin, "NGUY creat")).toEqual(["User: created | Linh Nguyễn"]);
    for (const search of ["xyz789", "789", "%"])
      expect(await find(admin, search)).toEqual(["Vehicle: created | XYZ789"]);
    for (const search of ["guyen", "_", "!", "linh xyz"])
      expect(await find(admin, search)).toEqual([]);
    expect(await find(await signUpFirm(server), "linh")).toEqual([]);
  });

  test("for a job's number finds its load checks, and no other job", async () => {
    const { admin, driver, job } = await firmAtPickup(server);
    await loadJob(driver, admin, job);
    await addJob(admin, { loadDesc: `The rest of job ${job.number}` });
    const lines = await find(admin, `#${job.number}`);
    expect(lines[0]).toMatch(/^Load check: approved/);
    expect(new Set(lines.map((line) => /Job \d+/.exec(line)[0]))).toEqual(
      new Set([`Job ${job.number}`]),
    );
  });

  test("for any name that a person or truck has had finds all their entries", async () => {
    const { admin, driver, vehicle: truck, job } = await firmAtPickup(server);
    await loadJob(driver, admin, job);
    server.clock.advance(MINUTE);
    await admin.patch(`/users/${driver.id}`, { name: "Dana Singh" });
    await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW001" });
    server.clock.advance(MINUTE);
    await admin.patch(`/vehicles/${truck.id}`, { description: "Repainted" });
    await addPerson(admin, "driver", { name: "Dana Driver" });

    expect(await find(admin, "singh new001 approved")).toEqual([
      `Load check: approved | Job ${job.number} · Dana Driver · ${truck.rego}`,
    ]);
    expect(await find(admin, `${truck.rego} repainted`)).toEqual(["Vehicle: changed | NEW001"]);
    expect(await find(admin, "singh user created")).toHaveLength(1);
  });

  test("finds pricing only for those who may see it", async () => {
    const { admin, compliance } = await firmWithTruck(server);
    await addJob(admin, { pricingNotes: "Mates rates" });
    expect(await find(admin, "mates")).toHaveLength(1);
    expect(await find(compliance, "mates")).toEqual([]);
    expect(JSON.stringify(await csv(admin))).toContain("Mates rates");
    expect(JSON.stringify(await csv(compliance))).not.toContain("Mates rates");
  });
});

test("pages of a search and its export hold each match once, swept or not", async () => {
  const admin = await signUpFirm(server);
  const regos = Array.from({ length: 230 }, (_, index) => `UTE${index}`);
  for (const rego of regos) {
    await addVehicle(admin, { rego });
    if (rego === "UTE209") await server.sweep();
  }
  const swept = server.db
    .selectFrom("auditTexts")
    .select("id")
    .where("searchText", "like", "% ute %");
  expect(await swept.execute()).toHaveLength(210);

  const path = "/audit-entries?search=ute&limit=200";
  const first = await admin.get(path);
  const second = await admin.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(aboutText)).toEqual(regos.toReversed());
  for (const query of [{ search: "ute" }, { subjectKind: "vehicle" }]) {
    const rows = (await csv(admin, query)).filter(({ What }) => What === "Vehicle: created");
    expect(rows.map(({ About }) => About)).toEqual(regos.toReversed());
  }
});

describe("an export", () => {
  test("reads as the screen does, keeps a formula inert, and is logged", async () => {
    const admin = await signUpFirm(server);
    const { id } = await addPerson(admin, "driver", { name: "=Dana" });
    await admin.patch(`/users/${id}`, { name: 'Dana "D", Singh' });
    expect((await csv(admin, { subjectId: id }))[0]).toEqual({
      "Time (Australia/Brisbane)": expect.stringMatching(/^2027-03-\d\d \d\d:\d\d:00$/),
      Who: admin.user.name,
      What: "User: changed",
      About: "'=Dana",
      Details: 'Name: =Dana → Dana "D", Singh',
      "Record id": id,
    });
    expect(await admin.list("/audit-entries?subjectKind=audit log")).toMatchObject([
      { action: "exported", after: { subjectId: id } },
    ]);
  });

  test("filtered by a stranger's id does not put their name in the log", async () => {
    const stranger = await addPerson(await signUpFirm(server), "driver", { name: "Sam Stranger" });
    const admin = await signUpFirm(server);
    for (const field of ["subjectId", "userId"])
      expect(await csv(admin, { [field]: stranger.id })).toEqual([]);
    expect(JSON.stringify(await admin.list("/audit-entries"))).not.toContain("Stranger");
  });
});
