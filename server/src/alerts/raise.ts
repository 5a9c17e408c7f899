import type { AlertAudience, AlertKind } from "@tjd/core/alerts/kinds";
import type { AlertDetail } from "@tjd/core/contracts/alerts";
import { newId } from "../db/ids";
import { toJson } from "../db/table";
import type { Work } from "../http/context";
import { insertAlert, setAlerts } from "./queries";

interface AlertIdentity {
  kind: AlertKind;
  refId: string;
  /** Tells apart several alerts of one kind about one record. */
  occasion?: string;
}

export interface NewAlert extends AlertIdentity {
  orgId: string;
  /** A whole sentence, safe for every office role and for the driver if they get it. */
  message: string;
  /** Default: the office. */
  audience?: AlertAudience;
  driverId?: string | null;
  jobId?: string | null;
  shiftId?: string | null;
  detail?: AlertDetail;
  /** Default: now. */
  occurredAt?: number;
}

/** Raises an alert once, however often and from however many processes. True if it is new. */
export function raiseAlert(work: Work, alert: NewAlert): Promise<boolean> {
  const { occasion = "", audience = "office", detail = {}, occurredAt = work.now } = alert;
  return insertAlert(work.db, {
    ...alert,
    id: newId(),
    occasion,
    audience,
    detail: toJson(detail),
    occurredAt,
    createdAt: work.now,
  });
}

/** Records that the cause has gone. With no occasion, it covers every alert of that kind and record. */
export function resolveAlerts(
  work: Work,
  identity: AlertIdentity,
  resolution: string,
): Promise<void> {
  return setAlerts(work.db, identity, { resolution, resolvedAt: work.now });
}

/** Updates an alert whose facts have firmed up; `reopen` puts it before the office again. */
export function reviseAlert(
  work: Work,
  identity: AlertIdentity,
  { message, detail, reopen }: { message: string; detail: AlertDetail; reopen?: boolean },
): Promise<void> {
  const reopened = reopen && {
    resolution: null,
    resolvedAt: null,
    acknowledgedBy: null,
    acknowledgedAt: null,
  };
  return setAlerts(work.db, identity, { message, detail: toJson(detail), ...reopened });
}
