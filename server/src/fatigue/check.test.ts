import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { signUpFirm } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";

const server = await serverForFile();
const admin = await signUpFirm(server);
const cases = JSON.parse(
  readFileSync(new URL("../../../core/src/fatigue/fatigue-cases.json", import.meta.url), "utf8"),
);

const roster = {
  timezone: "Australia/Sydney",
  work: [["2027-06-07T06:00:00+10:00", "2027-06-07T11:00:00+10:00"]],
  now: "2027-06-07T11:00:00+10:00",
  counting: "law",
};

it("answers every case under both counts", async () => {
  expect(cases).toHaveLength(40);
  for (const { name, input, expected, expectedSpec } of cases) {
    expect(await admin.post("/fatigue/check", { ...input, counting: "law" }), name).toEqual(
      expected,
    );
    expect(await admin.post("/fatigue/check", { ...input, counting: "spec" }), name).toEqual(
      expectedSpec ?? expected,
    );
  }
});

it.each([
  [{ timezone: "Mars/Olympus" }, /timezone.*Australian time zone/],
  [{ work: [["2027-06-07T11:00:00Z", "2027-06-07T06:00:00Z"]] }, /entry 1 ends before it starts/],
  [
    { work: [["2026-01-01T00:00:00Z", "2026-01-01T01:00:00Z"], ...roster.work] },
    /more than 400 days/,
  ],
  [{ work: [["yesterday", "today"]] }, /ISO 8601/],
])("refuses %j and names the cause", async (change, cause) => {
  const reply = await admin.send("POST", "/fatigue/check", { ...roster, ...change });
  expect(reply).toMatchObject({ status: 400, body: { reason: expect.stringMatching(cause) } });
});

it("finds a driver rested however long ago the roster ended", async () => {
  const reply = await admin.post("/fatigue/check", { ...roster, now: "2199-01-01T00:00:00Z" });
  expect(reply).toEqual({ breaches: [], workLeftMin: 315 });
});
