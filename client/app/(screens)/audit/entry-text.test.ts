import type { AuditEntry } from "@tjd/core/contracts/audit";
import { expect, test } from "vitest";
import { changesOf } from "./entry-text";

const linesOf = (entry: Partial<AuditEntry>): string[] =>
  changesOf(entry as AuditEntry, (time) => `at ${time}`).map(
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
        createdAt: 0,
      },
    }),
  ).toEqual([
    "Status: At pickup → In transit",
    "Weight: 4,200 kg → 950 kg",
    "Work in 8h: 7 h 30 min",
    "Expires at: 26 Sep 2027",
    "Created at: at 1970-01-01T00:00:00.000Z",
    "Driver id: (none) → d1",
  ]);
});

test("what somebody typed is left as it is", () => {
  expect(linesOf({ after: { reason: "at_pickup", reference: "2027-09-26" } })).toEqual([
    "Reason: at_pickup",
    "Reference: 2027-09-26",
  ]);
});
