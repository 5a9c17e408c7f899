import { DOCUMENT_STATUSES } from "@tjd/core/compliance/kinds";
import { dateIn } from "@tjd/core/time/calendar";
import { MINUTE } from "@tjd/core/time/units";
import { sql } from "kysely";
import { documentStateOf } from "../../compliance/status-queries";
import { firmOf, nameOf, regoOf } from "../../db/names";
import type { Read } from "../../http/context";
import { recordStatusOf } from "../../inductions/status-queries";
import { column, columnsOf, whether, type Source } from "./source";

export function shifts({ caller }: Read): Source<"shifts"> {
  return {
    from: sql`shifts s`,
    scopes: [sql`s."orgId" = ${caller.orgId}`],
    key: [column("s.startAt"), column("s.id")],
    fields: {
      ...columnsOf("s", "startAt", "endAt", "status", "ending", "distanceKm"),
      driver: nameOf("s.driverId", "s.startAt", "s.receivedAt"),
      vehicle: regoOf("s.vehicleId", "s.startAt", "s.receivedAt"),
      lengthMin: sql`((s."endAt" - s."startAt") / ${sql.lit(MINUTE)})`,
      startOdometer: column("s.startKm"),
      endOdometer: column("s.endKm"),
      overridden: whether(sql`s.override is not null`),
      licenceExpired: whether(sql`s.flags like '%"licence_expired"%'`),
    },
  };
}

export function alerts({ caller }: Read): Source<"alerts"> {
  return {
    from: sql`alerts a`,
    scopes: [sql`a."orgId" = ${caller.orgId} and a.audience <> 'driver' and a.audience <> 'admin'`],
    key: [column("a.createdAt"), column("a.id")],
    fields: {
      ...columnsOf("a", "createdAt", "occurredAt", "kind", "message"),
      ...columnsOf("a", "acknowledgedAt", "resolution"),
      driver: nameOf("a.driverId", "a.occurredAt", "a.createdAt"),
      acknowledgedBy: nameOf("a.acknowledgedBy", "a.acknowledgedAt"),
      open: whether(sql`a."acknowledgedAt" is null and a."resolvedAt" is null`),
    },
  };
}

export function defects({ caller }: Read): Source<"defects"> {
  return {
    from: sql`defects d`,
    scopes: [sql`d."orgId" = ${caller.orgId}`],
    key: [column("d.openedAt"), column("d.id")],
    fields: {
      ...columnsOf("d", "openedAt", "note", "critical", "clearedAt", "clearedNote"),
      vehicle: regoOf("d.vehicleId", "d.openedAt", "d.receivedAt"),
      defect: column("d.text"),
      openedBy: nameOf("d.openedBy", "d.openedAt", "d.receivedAt"),
      clearedBy: nameOf("d.clearedBy", "d.clearedAt"),
      open: whether(sql`d."clearedAt" is null`),
    },
  };
}

export function inductions({ caller, now }: Read): Source<"inductions"> {
  const today = dateIn(caller.timezone, now);
  return {
    from: sql`"inductionRecords" r`,
    scopes: [sql`r."orgId" = ${caller.orgId}`],
    key: [column("r.completedAt"), column("r.id")],
    fields: {
      ...columnsOf("r", "score", "completedAt", "enteredByOffice"),
      driver: nameOf("r.userId", "r.completedAt", "r.receivedAt"),
      induction: sql`(select title from "inductionVersions" v
        where v."inductionId" = r."inductionId" and v.version = r."inductionVersion")`,
      version: column("r.inductionVersion"),
      status: recordStatusOf("r", today),
      expiresAt: sql`(case when r.stage = 'approved' then r."expiresAt" end)`,
      selfApproved: whether(sql`exists (select 1 from "inductionReviews" v
        where v."recordId" = r.id and v.approved = 1 and v."selfApproved" = 1)`),
    },
  };
}

export function complianceItems({ caller, now }: Read): Source<"complianceItems"> {
  const today = dateIn(caller.timezone, now);
  return {
    from: sql`"complianceItems" i`,
    scopes: DOCUMENT_STATUSES.map(
      (status) => sql`i."orgId" = ${caller.orgId} and i.status = ${status}`,
    ),
    key: [column("i.sortDate"), column("i.id")],
    byDate: true,
    fields: {
      ...columnsOf("i", "kind", "title", "number", "licenceClass", "licenceState", "expiresAt"),
      ...columnsOf("i", "dueOdometerKm", "status", "selfApproved", "createdAt"),
      subject: sql`coalesce(${nameOf("i.subjectId")}, ${regoOf("i.subjectId")}, ${firmOf("i.subjectId")})`,
      expiry: sql`(case when i.status = 'current' then ${documentStateOf("i", today)} end)`,
    },
  };
}
