import type { ReadBackPurpose } from "@tjd/core/read-back/code";
import type { Shown } from "@tjd/core/read-back/cover";
import { instant, json, nullable, ref, table, text } from "../table";

export const readBackTables = {
  /** The code itself is not stored, as it follows from the driver's key and the request number. */
  issuedCodes: table({
    id: text(),
    orgId: ref("organisations"),
    driverId: ref("users"),
    requestNumber: text(),
    purpose: text<ReadBackPurpose>(),
    issuedBy: ref("users"),
    note: text(),
    issuedAt: instant(),
    shown: nullable(json<Shown>()),
    /** The load check or shift check that it was spent on. */
    usedFor: nullable(text()),
  }).unique("byRequest", ["driverId", "requestNumber"]),
};
