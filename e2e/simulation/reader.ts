import type { RefusedRecord } from "@tjd/core/contracts/audit";
import type { Page } from "@tjd/core/contracts/common";
import type { FailedDelivery, Proof } from "@tjd/core/contracts/deliveries";
import type { DriverLog, ShiftAmendment, WorkRestEntry } from "@tjd/core/contracts/fatigue";
import type { Job, JobHistoryEntry } from "@tjd/core/contracts/jobs";
import type { LoadCheck, LoadHistory } from "@tjd/core/contracts/loads";
import type { Defect, ShiftDetail } from "@tjd/core/contracts/shifts";
import type { Person } from "@tjd/server/testing/person";
import { equal } from "node:assert/strict";
import type { ActionKind } from "./actions";
import type { Depot } from "./depot";
import type { Sight } from "./sight";

/** What the office can read of the driver's work at one moment. */
export interface Reading {
  shifts: ShiftDetail[];
  shiftAmendments: ShiftAmendment[];
  workRest: WorkRestEntry[];
  defects: Defect[];
  events: JobHistoryEntry[];
  /** The same history as a partner who owns the jobs sees it. */
  sharedEvents: JobHistoryEntry[];
  loadChecks: LoadCheck[];
  proofs: Proof[];
  failures: FailedDelivery[];
  refused: RefusedRecord[];
  deliveredJobs: Job[];
}

/** Null for a shift that has not arrived yet. */
async function find<Body>(reader: Person, path: string): Promise<Body | null> {
  const { status, body } = await reader.send<Body>("GET", path);
  if (status === 404) return null;
  equal(status, 200, `GET ${path} gave ${status}`);
  return body;
}

/**
 * Reads through the API, leaving out the lists that nothing done so far can be in. A job is read by
 * its owner, who never loses sight of it.
 */
export async function readRecords(
  { admin, owner, driver }: Depot,
  sights: Sight[],
  mayBeRefused: boolean,
): Promise<Reading> {
  const made = (...kinds: ActionKind[]): Sight[] =>
    sights.filter(({ action }) => kinds.includes(action.kind));
  const listIf = async <Item>(needed: boolean, path: string): Promise<Item[]> =>
    needed ? admin.list<Item>(path) : [];
  const perJob = <Body>(about: Sight[], pathOf: (jobId: string) => string): Promise<Body[]> =>
    inTurn([...new Set(about.flatMap(({ job }) => job?.id ?? []))], (id) => owner.get(pathOf(id)));

  const deliveries = made("delivery", "short delivery");
  const log =
    made("work or rest", "amendment", "entered start", "corrected end").length > 0
      ? await admin.get<DriverLog>(`/fatigue/drivers/${driver.id}`)
      : null;
  const shifts = await inTurn(made("start shift", "entered start"), ({ id }) =>
    find<ShiftDetail>(admin, `/shifts/${id}`),
  );
  const shared = await perJob<Page<JobHistoryEntry>>(
    owner === admin ? [] : sights,
    (id) => `/job-events?jobId=${id}`,
  );
  const loads = await perJob<LoadHistory>(made("load check"), (id) => `/jobs/${id}/load-history`);
  const jobs = await perJob<Job>(deliveries, (id) => `/jobs/${id}`);
  return {
    shifts: shifts.filter((shift) => shift !== null),
    shiftAmendments: log?.fatigue.shiftAmendments ?? [],
    workRest: log?.workRest ?? [],
    defects: await listIf(made("defect").length > 0, "/defects"),
    events: await admin.list("/job-events"),
    sharedEvents: shared.flatMap(({ items }) => items),
    loadChecks: loads.flatMap(({ checks }) => checks),
    proofs: await listIf(deliveries.length > 0, "/proofs-of-delivery"),
    failures: await listIf(made("could not deliver").length > 0, "/failed-deliveries"),
    refused: await listIf(mayBeRefused, "/refused-records"),
    deliveredJobs: jobs.filter(({ status }) => status === "delivered"),
  };
}

/** One at a time, since two calls on a lapsed token would each refresh it. */
async function inTurn<Item, Result>(
  items: Item[],
  read: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await read(item));
  return results;
}
