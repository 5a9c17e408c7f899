import { JOB_STATUSES, type JobStatus } from "@tjd/core/jobs/states";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { parseDate } from "@tjd/core/fields/dates";
import type { TabsParams } from "../params";

export const VIEWS = ["unfinished", "needs_action", "finished_today", "all"] as const;
export type View = (typeof VIEWS)[number];

export interface Filters {
  view?: View;
  status?: JobStatus;
  search?: string;
  driverId?: string;
  from?: CalendarDate;
  to?: CalendarDate;
}

function dateOf(text: string): CalendarDate | undefined {
  const date = parseDate(text);
  return date.ok ? date.value : undefined;
}

/** Every filter lives in the address, so a link from a count replaces all of them. */
export function filtersIn({
  view,
  status,
  search,
  driverId,
  from = "",
  to = "",
}: TabsParams["Jobs"] = {}): Filters {
  return {
    view: VIEWS.find((known) => known === view),
    status: JOB_STATUSES.find((known) => known === status),
    search,
    driverId,
    from: dateOf(from),
    to: dateOf(to),
  };
}
