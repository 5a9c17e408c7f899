import { can } from "@tjd/core/access/roles";
import type { Alert, AlertQuery } from "@tjd/core/contracts/alerts";
import type { Page } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read, Write } from "../http/context";

type AlertRow = Row<"alerts"> & { acknowledgedByName: string | null };

// Literals, so that the database can match its partial indexes without planning each call afresh.
const DRIVER_ONLY = sql.lit("driver" as const);
const ADMIN_ONLY = sql.lit("admin" as const);
const OFFICE_ONLY = sql.lit("office" as const);

function presentAlert(row: AlertRow): Alert {
  return {
    ...row,
    detail: fromJson(row.detail),
    occurredAt: iso(row.occurredAt),
    createdAt: iso(row.createdAt),
    acknowledgedAt: iso(row.acknowledgedAt),
    resolvedAt: iso(row.resolvedAt),
  };
}

type Alerts = SelectQueryBuilder<Schema, "alerts", AlertRow>;

const namedAlerts = (db: Db): Alerts =>
  db
    .selectFrom("alerts")
    .selectAll()
    .select(nameOf<string | null>("acknowledgedBy", "acknowledgedAt").as("acknowledgedByName"));

const officeAlerts = ({ db, caller }: Read): Alerts =>
  namedAlerts(db)
    .where("orgId", "=", caller.orgId)
    .where("audience", "<>", DRIVER_ONLY)
    .$if(!can(caller, "administer"), (alerts) => alerts.where("audience", "<>", ADMIN_ONLY));

const driverAlerts = (db: Db, driverId: string): Alerts =>
  namedAlerts(db).where("driverId", "=", driverId).where("audience", "<>", OFFICE_ONLY);

export function listAlerts(read: Read, query: z.output<typeof AlertQuery>): Promise<Page<Alert>> {
  let alerts = can(read.caller, "watch")
    ? officeAlerts(read)
    : driverAlerts(read.db, read.caller.id);
  if (query.open)
    alerts = alerts.where("acknowledgedAt", "is", null).where("resolvedAt", "is", null);
  if (query.kind) alerts = alerts.where("kind", "in", query.kind);
  for (const field of ["refId", "driverId", "jobId", "shiftId"] as const) {
    if (query[field]) alerts = alerts.where(field, "=", query[field]);
  }
  return readPage(alerts, { by: "alerts.createdAt", direction: "desc" }, query, presentAlert);
}

const driverAlertsSince = prepared((db, { driverId, since }: { driverId: string; since: number }) =>
  driverAlerts(db, driverId)
    .where("createdAt", ">", since)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(100),
);

export async function recentDriverAlerts({ db, caller, now }: Read): Promise<Alert[]> {
  const rows = await driverAlertsSince.rows(db, { driverId: caller.id, since: now - 7 * DAY });
  return rows.map(presentAlert);
}

export async function findOfficeAlert(read: Read, id: string): Promise<Alert | undefined> {
  const row = await officeAlerts(read).where("id", "=", id).executeTakeFirst();
  return row && presentAlert(row);
}

/** False when someone else acknowledged it first. */
export async function markAcknowledged({ db, caller, now }: Write, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("alerts")
    .set({ acknowledgedBy: caller.id, acknowledgedAt: now })
    .where("id", "=", id)
    .where("acknowledgedAt", "is", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
