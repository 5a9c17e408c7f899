import { DAY } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { uploadPdf, uploadPhoto } from "../media/testing";
import { serverForFile } from "../testing/server-for-file";
import { addInduction, approve, attempt, someQuestions } from "./testing";

const server = await serverForFile();
beforeEach(() => server.clock.set("2027-01-31T09:00:00+10:00"));

const review = (office, record, body) =>
  office.send("PATCH", `/induction-records/${record.id}`, body);
const cellOf = async (office, driver) =>
  (await office.get("/induction-grid")).drivers.find(({ id }) => id === driver.id).cells[0];

describe("marking", () => {
  test("79% fails and cannot be approved; 80% passes", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance, { questions: someQuestions(100) });
    const failed = await attempt(driver, induction, { right: 79 });
    expect(failed).toMatchObject({ score: 79, status: "rejected", reason: "Score below 80%" });
    expect((await review(compliance, failed, { status: "approved" })).body.code).toBe(
      "induction_failed",
    );
    expect(await attempt(driver, induction, { right: 80 })).toMatchObject({
      score: 80,
      status: "pending",
    });
    expect(await compliance.list(`/induction-records?userId=${driver.id}`)).toHaveLength(2);
  });

  test("the score is rounded down, so 79.6% does not pass", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance, { questions: someQuestions(49) });
    expect(await attempt(driver, induction, { right: 39 })).toMatchObject({
      score: 79,
      status: "rejected",
    });
  });

  test("with no questions it passes on its uploads, which must fill each required slot", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance, { questions: [], uploadsRequired: 2 });
    const uploadKeys = [await uploadPdf(driver), await uploadPhoto(driver)];
    await expect(attempt(driver, induction, { uploadKeys: uploadKeys.slice(1) })).rejects.toThrow(
      "Document 2",
    );
    expect(await attempt(driver, induction, { uploadKeys })).toMatchObject({
      status: "pending",
      uploadKeys,
    });
  });

  test("an attempt under way is marked against the version that it started on", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const first = await addInduction(compliance);
    const questions = [{ text: "Changed?", options: ["No", "Yes"], answer: 0 }];
    expect(
      await compliance.patch(`/inductions/${first.id}`, { questions, validMonths: 1 }),
    ).toMatchObject({ version: 2 });
    expect(await attempt(driver, first, { inductionVersion: 1 })).toMatchObject({
      score: 100,
      inductionVersion: 1,
      expiresAt: "2028-01-31",
    });
    expect(await attempt(driver, first)).toMatchObject({ score: 0, inductionVersion: 2 });
  });

  test("no answer to a driver or dispatcher holds the key", async () => {
    const { compliance, dispatcher, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance);
    await attempt(driver, induction);
    for (const reader of [driver, dispatcher]) {
      for (const path of [
        "/inductions",
        `/inductions/${induction.id}`,
        "/me/firm",
        "/induction-records",
      ]) {
        expect(JSON.stringify(await reader.get(path))).not.toMatch(/"answer/);
      }
    }
    expect(induction.questions[0].answer).toBe(1);
  });
});

describe("expiry", () => {
  test("31 January plus one month is 28 February, in the firm's zone", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance, { validMonths: 1 });
    const record = await approve(
      compliance,
      await attempt(driver, induction, { completedAt: "2027-01-30T14:30:00Z" }),
    );
    expect(record).toMatchObject({ status: "approved", expiresAt: "2027-02-28" });
    server.clock.set("2027-02-28T23:59:00+10:00");
    expect((await cellOf(compliance, driver)).validity).toBe("due");
    server.clock.set("2027-03-01T00:00:00+10:00");
    expect((await driver.get(`/induction-records/${record.id}`)).status).toBe("expired");
  });

  test("an early renewal leaves the old approval standing, then resolves its alert", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance, { validMonths: 2 });
    await approve(compliance, await attempt(driver, induction));
    server.clock.advance(40 * DAY);
    await server.sweep();
    expect(await driver.list("/alerts?kind=expiry&open=true")).toMatchObject([
      { message: '"Depot safety" for Dana Driver expires on 31 Mar 2027' },
    ]);
    const renewal = await attempt(driver, induction);
    expect(await cellOf(compliance, driver)).toEqual({
      validity: "due",
      expiresAt: "2027-03-31",
      underWay: "pending",
    });
    await approve(compliance, renewal);
    expect(await cellOf(compliance, driver)).toEqual({
      validity: "current",
      expiresAt: "2027-05-12",
      underWay: null,
    });
    expect(await compliance.list("/alerts?kind=expiry&open=true")).toEqual([]);
  });

  test("a new version can make holders redo it, and otherwise leaves them current", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance);
    await approve(compliance, await attempt(driver, induction));
    await compliance.patch(`/inductions/${induction.id}`, { pages: ["A typo fixed"] });
    expect((await cellOf(compliance, driver)).validity).toBe("current");
    await compliance.patch(`/inductions/${induction.id}`, { pages: ["New rules"], mustRedo: true });
    expect((await cellOf(compliance, driver)).validity).toBe("redo");
  });
});

describe("files", () => {
  async function submitted() {
    const firm = await staffedFirm(server);
    const induction = await addInduction(firm.compliance, {
      slots: [{ name: "Licence" }, { name: "Medical" }],
    });
    const keys = [await uploadPhoto(firm.driver), await uploadPdf(firm.driver)];
    return {
      ...firm,
      induction,
      keys,
      record: await attempt(firm.driver, induction, { uploadKeys: keys }),
    };
  }

  test("a rejected file reopens only its slot, and replacing it keeps the rest", async () => {
    const { compliance, driver, induction, keys, record } = await submitted();
    const files = [
      { key: keys[0], accepted: true },
      { key: keys[1], accepted: false, reason: "Out of date" },
    ];
    expect((await review(compliance, record, { status: "approved", files })).body.code).toBe(
      "induction_file_rejected",
    );
    expect((await review(compliance, record, { status: "rejected", files })).body).toMatchObject({
      status: "rejected",
      reason: "Out of date",
    });

    server.clock.advance(DAY);
    const key = await uploadPdf(driver, "Newer");
    const replace = (slot) =>
      driver.send("POST", "/induction-replacements", {
        recordId: record.id,
        uploads: [{ slotId: induction.slots[slot].id, key }],
      });
    expect((await replace(0)).body.code).toBe("induction_slot_closed");
    const { body } = await replace(1);
    expect(body).toMatchObject({
      status: "pending",
      score: 100,
      completedAt: record.completedAt,
      uploadKeys: [keys[0], key],
    });
    expect(body.files.map(({ status }) => status)).toEqual(["accepted", "replaced", "pending"]);
    expect((await approve(compliance, record)).files.map(({ status }) => status)).toEqual([
      "accepted",
      "replaced",
      "accepted",
    ]);
  });

  test("a file that never arrived keeps the attempt out of the queue", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const induction = await addInduction(compliance, { uploadsRequired: 1 });
    const { key } = await driver.post("/missing-media", { key: randomUUID() });
    expect(await attempt(driver, induction, { uploadKeys: [key] })).toMatchObject({
      stage: "files_rejected",
      reason: "File missing",
    });
    expect(await compliance.list("/induction-records?status=pending")).toEqual([]);
  });

  test("only the driver, compliance and admins can open them, and each opening is logged", async () => {
    const { admin, compliance, dispatcher, driver, keys, record } = await submitted();
    const colleague = await addPerson(admin, "driver");
    const opens = async (person) => (await person.send("GET", `/media/${keys[1]}`)).status;
    expect([
      await opens(driver),
      await opens(compliance),
      await opens(dispatcher),
      await opens(colleague),
    ]).toEqual([200, 200, 404, 404]);
    expect((await dispatcher.get(`/induction-records/${record.id}`)).files).toEqual([]);
    expect((await colleague.send("GET", `/induction-records/${record.id}`)).status).toBe(404);
    expect(await admin.list(`/audit-entries?userId=${compliance.id}`)).toContainEqual(
      expect.objectContaining({ action: expect.stringContaining("opened") }),
    );
  });

  test("two reviewers at once give one decision", async () => {
    const { admin, compliance, record } = await submitted();
    const replies = await Promise.all([
      review(admin, record, { status: "approved" }),
      review(compliance, record, { status: "rejected", reason: "No" }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe("who must do it", () => {
  test("it reaches future drivers, or only those named", async () => {
    const { admin, compliance, driver } = await staffedFirm(server);
    await addInduction(compliance, { title: "All" });
    await addInduction(compliance, { title: "Named", driverIds: [driver.id] });
    const newcomer = await addPerson(admin, "driver");
    const titles = async (person) =>
      (await person.get("/me/firm")).inductions.map(({ title }) => title);
    expect([await titles(driver), await titles(newcomer)]).toEqual([["All", "Named"], ["All"]]);
  });

  test("an owner-driver approves their own only while nobody else can", async () => {
    const owner = await signUpFirm(server, { drives: true });
    const induction = await addInduction(owner);
    expect((await approve(owner, await attempt(owner, induction))).reviews).toMatchObject([
      { selfApproved: true },
    ]);
    await addPerson(owner, "compliance");
    await expect(approve(owner, await attempt(owner, induction))).rejects.toThrow("own_approval");
  });

  test("one done on paper is entered with its date and scan", async () => {
    const { compliance, driver } = await staffedFirm(server);
    const { id: inductionId } = await addInduction(compliance);
    const enter = async (completedOn) =>
      compliance.post("/paper-inductions", {
        inductionId,
        userId: driver.id,
        completedOn,
        uploadKeys: [await uploadPdf(compliance)],
      });
    await expect(enter("1/2/2027")).rejects.toThrow("induction_in_future");
    expect(await enter("15/12/2026")).toMatchObject({
      status: "approved",
      enteredByOffice: true,
      score: null,
      expiresAt: "2027-12-15",
    });
  });
});
