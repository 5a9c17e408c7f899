import type { Alert } from "../contracts/alerts";

/** It still waits for the office. */
export function isOpen({ acknowledgedAt, resolvedAt }: Alert): boolean {
  return acknowledgedAt === null && resolvedAt === null;
}

/** What a driver has read, which only their device knows. */
export interface AlertsRead {
  /** The `createdAt` of the newest alert that they have seen in the list. */
  alertsSeenTo?: string;
  /** Those that they have seen elsewhere. */
  alertIdsRead?: string[];
}

/** One that was resolved before the driver looked no longer calls for them. */
export function isUnread(
  { id, createdAt, resolvedAt }: Alert,
  { alertsSeenTo = "", alertIdsRead = [] }: AlertsRead,
): boolean {
  return resolvedAt === null && createdAt > alertsSeenTo && !alertIdsRead.includes(id);
}

/** Work met a limit and has not passed it, which is no breach. */
export function isLimitReached({ kind, detail }: Alert): boolean {
  return kind === "fatigue_breach" && detail.state === "reached";
}
