import type { WorkRestEntry } from "@tjd/core/contracts/fatigue";
import { HISTORY_TO_CONFIRM } from "@tjd/core/fatigue/record";
import type { EntryKind } from "@tjd/core/fatigue/timeline";
import { iso } from "@tjd/core/time/iso";
import type { Person } from "../testing/person";

const switchTo =
  (kind: EntryKind) =>
  (driver: Person, at: number = driver.site.now()): Promise<WorkRestEntry> =>
    driver.post("/work-rest-entries", { kind, startAt: iso(at) });

export const startRest = switchTo("rest");
export const startWork = switchTo("work");

export function recordWork(driver: Person, startAt: number, endAt: number): Promise<WorkRestEntry> {
  return driver.post("/work-rest-entries", {
    kind: "work",
    startAt: iso(startAt),
    endAt: iso(endAt),
  });
}

/** Declares no other work in the last 14 days, so that the gauge can show green. */
export function confirmHistory(driver: Person): Promise<WorkRestEntry> {
  const now = driver.site.now();
  return driver.post("/rest-declarations", {
    startAt: iso(now - HISTORY_TO_CONFIRM),
    endAt: iso(now),
  });
}
