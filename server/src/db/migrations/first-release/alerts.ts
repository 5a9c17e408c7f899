import type { AlertAudience, AlertKind } from "@tjd/core/alerts/kinds";
import type { AlertDetail } from "@tjd/core/contracts/alerts";
import { instant, json, nullable, ref, table, text } from "../../table";

const OPEN = `"acknowledgedAt" is null and "resolvedAt" is null and "audience" <> 'driver'`;

export const alertsTables = {
  alerts: table(
    {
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
    },
    {
      indexes: [
        { on: ["refId", "kind", "occasion", "orgId"], unique: true },
        ["orgId", "createdAt", "id"],
        { on: ["orgId", "createdAt", "id"], where: OPEN },
        ["orgId", "kind", "createdAt", "id"],
        { on: ["orgId", "kind", "createdAt", "id"], where: OPEN },
        { on: ["driverId", "createdAt", "id"], where: '"driverId" is not null' },
        {
          on: ["driverId", "orgId", "createdAt", "id"],
          where: `"driverId" is not null and "audience" <> 'driver'`,
        },
        ["refId", "orgId", "createdAt", "id"],
        { on: ["jobId", "orgId", "createdAt", "id"], where: '"jobId" is not null' },
        { on: ["shiftId", "orgId", "createdAt", "id"], where: '"shiftId" is not null' },
      ],
    },
  ),
};
