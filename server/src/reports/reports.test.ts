import { NOT_A_WORK_DIARY } from "@tjd/core/fatigue/explain";
import { LIMITS } from "@tjd/core/limits";
import { ENTITY_NAMES, fieldsOf } from "@tjd/core/reports/catalogue";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { parse } from "csv-parse/sync";
import { describe, expect, test, vi } from "vitest";
import { addLicence } from "../compliance/testing";
import { newId } from "../db/ids";
import { deliverJob } from "../deliveries/testing";
import { recordWork } from "../fatigue/testing";
import { addInduction, approve, attempt } from "../inductions/testing";
import { jobRowById, updateJob } from "../jobs/queries";
import { jobFirm } from "../jobs/test-firm";
import { transact } from "../http/transact";
import { reportDefect, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addReport, exportOf, pdfPages, pdfText } from "./testing";

const NOW = Date.parse("2027-03-10T09:00:00+10:00");
const WEEK = { from: "2027-03-04", to: "2027-03-10" };
const server = await serverForFile({ now: NOW });

const run = (reader, details) =>
  reader.post("/reports/run", { entity: "jobs", fields: ["customer"], ...details });
const column = async (reader, field, details) =>
  (await run(reader, { fields: [field], ...details })).items.map((row) => row[field]);
const csvOf = async (reader, details) =>
  (await exportOf(reader, await addReport(reader, details), "csv")).bytes;

async function allPages(reader, details) {
  const items = [];
  let cursor;
  do {
    const page = await run(reader, { ...details, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

async function firmWithJobs(count) {
  const firm = await jobFirm(server);
  const first = await jobRowById(server.db, (await firm.jobAt("draft")).id);
  for (let from = 2; from <= count; from += 500) {
    const copies = Array.from({ length: Math.min(500, count - from + 1) }, (_, index) => ({
      ...first,
      id: newId(),
      number: 1_000 + from + index,
    }));
    await server.db.insertInto("jobs").values(copies).execute();
  }
  return firm;
}

describe("running a report", () => {
  test("every field of every entity can be shown, paged, filtered by and exported", async () => {
    const firm = await jobFirm(server);
    const { admin, driver, truck } = firm;
    await addLicence(admin, driver.id, "2027-04-09");
    await recordWork(driver, NOW - 2 * DAY, NOW - 2 * DAY + 6 * HOUR);
    await startShift(driver, truck);
    await firm.jobAt("delivered", { pricingNotes: "$400" });
    await reportDefect(driver, truck);
    await approve(admin, await attempt(driver, await addInduction(admin, { uploadsRequired: 0 })));

    for (const entity of ENTITY_NAMES) {
      const known = fieldsOf(entity);
      const filters = entity === "workDays" ? { date: WEEK } : {};
      const report = { entity, fields: known.map(({ key }) => key), filters };
      const { items, rowCount } = await run(admin, report);
      expect(rowCount, entity).toBeGreaterThan(0);
      expect(await allPages(admin, { ...report, limit: 2 }), entity).toEqual(items);
      expect(parse(await csvOf(admin, report), { bom: true })).toHaveLength(rowCount + 1);

      for (const { key, type } of known.filter(({ right }) => !right)) {
        const row = items.find((one) => one[key] !== null && one[key] !== "");
        if (!row) continue;
        const value =
          type === "time" ? iso(Date.parse(row[key]) + 10 * HOUR).slice(0, 10) : row[key];
        const found = await run(admin, { ...report, filters: { ...filters, [key]: value } });
        expect(found.items, `${entity}.${key}`).toContainEqual(row);
      }
    }
    expect(await column(admin, "expiry", { entity: "complianceItems" })).toEqual(["due"]);
    expect(await column(admin, "status", { entity: "inductions" })).toEqual(["approved"]);
    expect(await column(admin, "decidedBy", { entity: "loadChecks" })).toEqual([
      firm.dispatcher.user.name,
    ]);
  }, 60_000);

  test("a date range includes both end days in the firm's zone, by the proof's own time", async () => {
    const firm = await jobFirm(server);
    const times = ["07T23:59:59", "08T00:00:00", "09T23:59:59", "10T00:00:00"];
    for (const time of times) {
      const job = await firm.jobAt("at_drop", { customer: time });
      await deliverJob(firm.driver, job, { at: `2027-03-${time}+10:00` });
    }
    await firm.jobAt("cancelled");
    const within = (deliveredAt) => column(firm.admin, "customer", { filters: { deliveredAt } });
    expect(await within({ from: "2027-03-08", to: "2027-03-09" })).toEqual([times[2], times[1]]);
    expect(await within({ from: "2027-03-10" })).toEqual([times[3]]);
  });

  test("text matches in any case and script, and no character is a wildcard", async () => {
    const firm = await jobFirm(server);
    const names = ["Nguyễn Fresh", "50% [off]* (a.b)\\", "Other"];
    for (const customer of names) await firm.jobAt("draft", { customer });
    const matching = (customer) => column(firm.admin, "customer", { filters: { customer } });
    expect(await matching("NGUYỄN")).toEqual([names[0]]);
    for (const text of ["%", "*", "[off]", ".", "(a.b)\\"])
      expect(await matching(text)).toEqual([names[1]]);
    for (const text of ["_", "?", "' or 1=1 --"]) expect(await matching(text)).toEqual([]);
  });

  test("daily totals split at midnight, and never count unknown time as rest", async () => {
    const { admin, driver } = await jobFirm(server);
    await recordWork(driver, NOW - DAY - 12 * HOUR, NOW - DAY - 6 * HOUR);
    const fields = ["date", "workMin", "unknownMin", "legalBreaches"];
    const report = { entity: "workDays", fields, filters: { date: WEEK, workMin: { from: 1 } } };
    expect((await run(admin, report)).items).toEqual([
      { date: "2027-03-08", workMin: 180, unknownMin: 21 * 60, legalBreaches: 0 },
      { date: "2027-03-09", workMin: 180, unknownMin: 0, legalBreaches: 1 },
    ]);
    expect(String(await csvOf(admin, report))).toContain(NOT_A_WORK_DIARY);
    const pdf = await exportOf(admin, await addReport(admin, report), "pdf");
    expect(pdfText(pdf.bytes)).toContain(NOT_A_WORK_DIARY);
  });

  test.each([
    [{ entity: "users" }, "unknown_entity", "users"],
    [{ fields: ["status", "constructor"] }, "unknown_field", "constructor"],
    [{ fields: [] }, "invalid_input", "at least one field"],
    [{ filters: { colour: "red" } }, "unknown_filter", "colour"],
    [{ filters: { pricingNotes: "4" } }, "unknown_filter", "pricingNotes"],
    [{ filters: { status: "lost" } }, "invalid_filter", "Status: Choose from draft"],
    [{ filters: { weightKg: { min: 1 } } }, "invalid_filter", "Weight"],
    [{ filters: { weightKg: { from: [[1]] } } }, "invalid_input", "filters"],
    [
      { filters: { deliveredAt: { from: WEEK.to, to: WEEK.from } } },
      "invalid_filter",
      "Delivered date: The range ends before",
    ],
    [{ entity: "workDays", fields: ["driver"] }, "invalid_filter", "first and a last day"],
    [{ cursor: "nonsense" }, "invalid_input", "cursor"],
  ])("%j is refused by name", async (details, code, named) => {
    const { admin } = await jobFirm(server);
    const asked = { entity: "jobs", fields: ["status"], ...details };
    const { status, body } = await admin.send("POST", "/reports/run", asked);
    expect({ status, ...body }).toMatchObject({
      status: 400,
      code,
      reason: expect.stringContaining(named),
    });
  });
});

describe("a saved report", () => {
  test("is shared within the firm, and runs with the rights of whoever runs it", async () => {
    const [firm, other] = [await jobFirm(server), await jobFirm(server)];
    await firm.jobAt("draft", { pricingNotes: "marker" });
    const saved = await addReport(firm.dispatcher, { fields: ["pricingNotes"] });
    expect(await firm.compliance.list("/reports")).toEqual([saved]);
    expect(String((await exportOf(firm.admin, saved, "csv")).bytes)).toContain("marker");
    expect((await exportOf(firm.compliance, saved, "csv")).body).toMatchObject({
      code: "field_not_allowed",
    });
    expect((await exportOf(firm.driver, saved, "csv")).status).toBe(403);
    expect((await exportOf(other.admin, saved, "csv")).status).toBe(404);
    expect(await other.admin.list("/reports")).toEqual([]);
  });

  test("lists a subcontracted job for both firms, and its pricing for the owner alone", async () => {
    const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
    const job = await owner.jobAt("draft", { pricingNotes: "marker" });
    await transact({ ...server, now: NOW }, (work) =>
      updateJob(work, job, { assigneeOrgId: carrier.admin.user.orgId }),
    );
    expect(await column(owner.admin, "pricingNotes")).toEqual(["marker"]);
    expect(await column(carrier.admin, "pricingNotes")).toEqual([null]);
  });

  test("refuses an edit made on an older copy, and its exports and deletion are audited", async () => {
    const { admin } = await jobFirm(server);
    const saved = await addReport(admin);
    const path = `/reports/${saved.id}`;
    await admin.patch(path, { name: "Weekly", version: saved.version });
    await expect(admin.patch(path, { name: "Daily", version: saved.version })).rejects.toThrow(
      "stale_edit",
    );
    await exportOf(admin, saved, "csv");
    await admin.delete(path);
    expect(await admin.list("/reports")).toEqual([]);
    const log = await admin.list(`/audit-entries?subjectId=${saved.id}`);
    expect(log.map(({ action }) => action)).toEqual(["deleted", "exported", "changed", "created"]);
  });
});

describe("an export", () => {
  test("as CSV has a byte-order mark, and reads back as the same text with formulas made inert", async () => {
    const firm = await jobFirm(server);
    const customer = 'Nguyễn "Fresh", Māori & Co';
    const job = await firm.jobAt("at_drop", { customer, reference: "=SUM(A1:A9)" });
    await deliverJob(firm.driver, job, { note: "First line\nSecond line" });
    const fields = ["customer", "deliveryNote", "reference", "weightKg", "deliveredAt"];
    const csv = await csvOf(firm.admin, { fields });
    expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(String(csv)).toContain('"First line\nSecond line"');
    expect(parse(csv, { bom: true })).toEqual([
      [
        "Customer",
        "Delivery note",
        "Reference",
        "Weight (kg)",
        "Delivered date (Australia/Brisbane)",
      ],
      [customer, "First line\nSecond line", "'=SUM(A1:A9)", "4200", "2027-03-10 09:00:00"],
    ]);
  });

  test("with no rows still has its header", async () => {
    const { admin } = await jobFirm(server);
    expect(String(await csvOf(admin, { fields: ["status"] }))).toBe("\uFEFFStatus\r\n");
  });

  test("as PDF draws names in any script, and a placeholder for what no font covers", async () => {
    const firm = await jobFirm(server);
    for (const receiverName of [
      "Trần Thị Ánh",
      "Παπαδόπουλος",
      "王伟",
      "ਸਿੰਘ",
      "김민준 สมชาย கமல",
    ]) {
      const job = await firm.jobAt("at_drop");
      await deliverJob(firm.driver, job, { receiverName, note: "Left at dock\nThanks 🚚" });
    }
    const details = { fields: ["receiverName", "deliveryNote"], filters: { status: "delivered" } };
    const { bytes } = await exportOf(firm.admin, await addReport(firm.admin, details), "pdf");
    const text = pdfText(bytes);
    for (const shown of ["Trần Thị Ánh", "Παπαδόπουλος", "王伟", "ਸ", "ਘ", "dock Thanks \uFFFD"])
      expect(text).toContain(shown);
    expect(text).toMatch(/김민준 +สมชาย +கமல/);
    expect(text).toMatch(/ABN .*Australia\/Brisbane.*Status: Delivered Rows 5/);
    expect(text).not.toContain("\0");
    expect(bytes.toString("latin1").match(/\/FontFile[23]/g)).toHaveLength(7);
  });

  test("as PDF repeats the header row, and carries a long note over the page", async () => {
    const firm = await firmWithJobs(80);
    const note = `${"line\n".repeat(150)}${"x".repeat(900)} end`;
    await deliverJob(firm.driver, await firm.jobAt("at_drop"), { note });
    const saved = await addReport(firm.admin, { fields: ["number", "deliveryNote"] });
    const pages = pdfPages((await exportOf(firm.admin, saved, "pdf")).bytes);
    expect(pages.length).toBeGreaterThan(3);
    for (const page of pages) expect(page).toMatch(/Job +number Delivery note/);
    expect(pages.join().match(/\bline\b|\bend\b/g)).toHaveLength(151);
    expect(pages.join().match(/x/g)).toHaveLength(900);
  });

  test("past the PDF's limit is refused, while the CSV holds every row once", async () => {
    const { admin } = await firmWithJobs(5_001);
    const saved = await addReport(admin, { fields: ["number"] });
    expect((await exportOf(admin, saved, "pdf")).body).toMatchObject({
      code: "too_many_rows",
      reason: expect.stringContaining("5,000"),
    });
    const rows = parse((await exportOf(admin, saved, "csv")).bytes, { from: 2 }).flat();
    expect([rows.length, new Set(rows).size]).toEqual([5_001, 5_001]);
  }, 30_000);

  test("holds every job once, though they are all rescheduled while it runs", async () => {
    const { admin } = await firmWithJobs(1_000);
    const saved = await addReport(admin, { fields: ["number"] });
    const exporting = exportOf(admin, saved, "csv");
    const begun = server.db
      .selectFrom("auditEntries")
      .selectAll()
      .where("subjectId", "=", saved.id);
    await vi.waitUntil(() => begun.where("action", "=", "exported").executeTakeFirst(), {
      interval: 10,
    });
    await server.db
      .updateTable("jobs")
      .set({ windowStart: NOW + 30 * DAY })
      .where("ownerOrgId", "=", admin.user.orgId)
      .execute();
    const rows = parse((await exporting).bytes, { from: 2 }).flat();
    expect([rows.length, new Set(rows).size]).toEqual([1_000, 1_000]);
  });

  test("is refused while too many others run, and taken again afterwards", async () => {
    const { admin } = await firmWithJobs(1_000);
    const saved = await addReport(admin, { fields: ["number"] });
    const start = () => exportOf(admin, saved, "csv");
    const replies = await Promise.all(Array.from({ length: LIMITS.exportsAtOnce + 1 }, start));
    expect(replies.flatMap(({ body }) => body?.code ?? [])).toEqual(["too_many_exports"]);
    expect((await start()).status).toBe(200);
  });

  test("by a filter holds and counts the same rows as paging does, however far apart they lie", async () => {
    const { admin } = await firmWithJobs(1_700);
    const numbers = [1_002, 1_003, ...Array.from({ length: 90 }, (_, n) => 2_160 + n), 2_700];
    await server.db
      .updateTable("jobs")
      .set({ customer: "Rare Earths" })
      .where("ownerOrgId", "=", admin.user.orgId)
      .where("number", "in", numbers)
      .execute();
    const report = { entity: "jobs", fields: ["number"], filters: { customer: "rare" } };
    const first = await admin.post("/reports/run", { ...report, limit: 50 });
    const rest = await admin.post("/reports/run", { ...report, cursor: first.nextCursor });
    const csv = await exportOf(admin, await addReport(admin, report), "csv");
    expect(first.rowCount).toBe(numbers.length);
    expect([...first.items, ...rest.items].map((row) => row.number)).toEqual(numbers.toReversed());
    expect(parse(csv.bytes, { from: 2 }).flat().map(Number)).toEqual(numbers.toReversed());
  });

  test("that is cancelled frees its place", async () => {
    const { admin } = await firmWithJobs(2_000);
    const saved = await addReport(admin, { fields: ["number"] });
    const url = `${await server.listen()}/api/reports/${saved.id}/export?format=csv`;
    const headers = { authorization: `Bearer ${admin.session.accessToken}` };
    for (let count = 0; count < LIMITS.exportsAtOnce; count++) {
      await (await fetch(url, { headers })).body.cancel();
    }
    await expect
      .poll(async () => (await exportOf(admin, saved, "csv")).status, { timeout: 10_000 })
      .toBe(200);
  });
});
