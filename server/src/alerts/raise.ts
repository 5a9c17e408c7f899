import { isNews, type AlertAudience, type AlertKind, type KindAbout } from "@tjd/core/alerts/kinds";
import type { AlertDetail } from "@tjd/core/contracts/alerts";
import { newId } from "../db/ids";
import type { NewRow } from "../db/schema";
import { toJson } from "../db/table";
import type { Work } from "../http/context";
import { alertsNaming, insertAlert, resolveAlert } from "./write-queries";

export interface AlertContent {
  orgId: string;
  /** Tells apart several alerts of one kind about one record. */
  occasion?: string;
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

/** An alert about a state is never raised by hand: it declares a `Cause`. */
export interface NewAlert<Kind = KindAbout<"event" | "news">> extends AlertContent {
  kind: Kind;
  refId: string;
}

export function rowFor(alert: NewAlert<AlertKind>, now: number): NewRow<"alerts"> {
  const { occasion = "", audience = "office", detail = {}, occurredAt = now } = alert;
  return {
    ...alert,
    id: newId(),
    occasion,
    audience,
    detail: toJson(detail),
    occurredAt,
    createdAt: now,
  };
}

/** News overtakes what the same reader was last told about the same record. */
async function overtakeEarlier(work: Work, news: NewRow<"alerts">): Promise<void> {
  const { id, kind, orgId, audience, driverId, jobId, refId } = news;
  for (const told of await alertsNaming(work.db, jobId ? "jobId" : "refId", [jobId ?? refId])) {
    const isSameReader =
      told.orgId === orgId &&
      told.audience === audience &&
      (audience === "office" || told.driverId === driverId);
    if (isSameReader && told.kind === kind && told.id !== id && told.resolvedAt === null)
      await resolveAlert(work, told.id, "A later update follows");
  }
}

/** Tells of an event or news once, however often and from however many processes. True if it is new. */
export async function raiseAlert(work: Work, alert: NewAlert): Promise<boolean> {
  const row = rowFor(alert, work.now);
  const isNew = await insertAlert(work.db, row);
  if (isNew && isNews(alert.kind)) await overtakeEarlier(work, row);
  return isNew;
}
