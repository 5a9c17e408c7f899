import type { AlertAudience, AlertKind } from "@tjd/core/alerts/kinds";
import type { AlertDetail } from "@tjd/core/contracts/alerts";
import { instant, integer, json, nullable, ref, table, text, withDefault } from "../table";

const OPEN = `"acknowledgedAt" is null and "resolvedAt" is null and "audience" <> 'driver'`;

export const alertsTables = {
  alerts: table({
    id: text(),
    orgId: ref("organisations"),
    kind: text<AlertKind>(),
    refId: text(),
    /** Tells apart several alerts of one kind about one record. */
    occasion: text(),
    audience: text<AlertAudience>(),
    message: text(),
    driverId: nullable(text()),
    jobId: nullable(text()),
    shiftId: nullable(text()),
    detail: json<AlertDetail>(),
    occurredAt: instant(),
    createdAt: instant(),
    acknowledgedBy: nullable(ref("users")),
    acknowledgedAt: nullable(instant()),
    resolution: nullable(text()),
    resolvedAt: nullable(instant()),
    /** How often the same cause had come and gone before. */
    recurrence: withDefault(integer(), 0),
  })
    .unique("byOccasion", ["refId", "kind", "occasion", "orgId", "recurrence"])
    .index("byTime", ["orgId", "createdAt", "id"])
    .index("open", ["orgId", "createdAt", "id"], OPEN)
    .index("byKind", ["orgId", "kind", "createdAt", "id"])
    .index("openByKind", ["orgId", "kind", "createdAt", "id"], OPEN)
    .index("byDriver", ["driverId", "createdAt", "id"], '"driverId" is not null')
    .index(
      "officeByDriver",
      ["driverId", "orgId", "createdAt", "id"],
      `"driverId" is not null and "audience" <> 'driver'`,
    )
    .index("byRef", ["refId", "orgId", "createdAt", "id"])
    .index("byJob", ["jobId", "orgId", "createdAt", "id"], '"jobId" is not null')
    .index("byShift", ["shiftId", "orgId", "createdAt", "id"], '"shiftId" is not null'),
  /** When the passing of time next changes the alerts about a record. */
  alertChecks: table({ subject: text(), subjectId: text(), dueAt: instant() })
    .keyedBy("subject", "subjectId")
    .index("byDue", ["dueAt"]),
};
