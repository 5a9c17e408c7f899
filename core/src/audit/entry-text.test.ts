import { expect, test } from "vitest";
import type { AuditEntry } from "../contracts/audit";
import { formatDateTime } from "../time/format";
import { changesOf } from "./entry-text";

const linesOf = (entry: Partial<AuditEntry>): string[] =>
  changesOf(entry as AuditEntry, (at) => formatDateTime("Australia/Brisbane", at)).map(
    ({ label, value }) => `${label}: ${value}`,
  );

test("codes, amounts and dates read as they do elsewhere, and ids come last", () => {
  expect(
    linesOf({
      before: { driverId: null, status: "at_pickup", weightKg: 4_200 },
      after: {
        driverId: "d1",
        status: "in_transit",
        weightKg: 950,
        workIn8hMin: 450,
        expiresAt: "2027-09-26",
        createdAt: Date.UTC(2027, 2, 10),
      },
    }),
  ).toEqual([
    "Status: At pickup → In transit",
    "Weight: 4,200 kg → 950 kg",
    "Work in 8h: 7 h 30 min",
    "Expires at: 26 Sep 2027",
    "Created at: 10 Mar 2027, 10:00",
    "Driver id: (none) → d1",
  ]);
});

test("an id reads as its name, once", () => {
  expect(
    linesOf({
      before: { driverId: "d1", driverName: "Dana", trailerIds: [] },
      after: { driverId: "d2", driverName: "Sam", trailerIds: ["t1"], note: "d1" },
      names: { d1: "Dana", d2: "Sam", t1: "TRL001" },
    }),
  ).toEqual(["Driver: Dana → Sam", "Trailers: (none) → TRL001", "Note: d1"]);
});

test("an entry does not repeat whose it is, or what it is about", () => {
  expect(
    linesOf({
      about: [{ kind: "job", id: "j1", name: "Job 1", isOwn: true }],
      after: { jobId: "j1", ownerOrgId: "o1", assigneeOrgId: "o2" },
      names: { j1: "Job 1", o1: "Test Freight", o2: "Bush Haulage" },
    }),
  ).toEqual(["Carrier: Bush Haulage"]);
});

test("what somebody typed is left as it is", () => {
  expect(
    linesOf({ after: { reason: "at_pickup", reference: "2027-09-26", note: "2027-09-26T00:00Z" } }),
  ).toEqual(["Reason: at_pickup", "Reference: 2027-09-26", "Note: 2027-09-26T00:00Z"]);
});
