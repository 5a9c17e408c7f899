import { fail, ok } from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import type { Reading } from "./reader";

interface History {
  /** The field that lists a record's added entries. */
  entries: string;
  /** The fields that sum those up, and so may change along with a new one. */
  summary: string[];
}

/** Every other kind of record never changes at all. */
const HISTORIES: Partial<Record<keyof Reading, History>> = {
  proofs: { entries: "notes", summary: ["state"] },
  loadChecks: { entries: "decisions", summary: ["state", "awaitsReview"] },
};

type Fields = { id: string } & Record<string, unknown>;

function checkRecord(kind: string, before: Fields, after: Fields | undefined): void {
  ok(after, `One of the ${kind} is gone: ${JSON.stringify(before)}`);
  const history = HISTORIES[kind as keyof Reading];
  const mayChange: string[] = [];
  if (history) {
    const [had, has] = [before[history.entries], after[history.entries]] as [Fields[], Fields[]];
    checkList(history.entries, had, has);
    if (has.length > had.length) mayChange.push(history.entries, ...history.summary);
  }
  for (const field of Object.keys({ ...before, ...after })) {
    if (mayChange.includes(field) || isDeepStrictEqual(before[field], after[field])) continue;
    const was: string = JSON.stringify(before[field]);
    const is: string = JSON.stringify(after[field]);
    fail(`One of the ${kind} changed its story: ${field} was ${was}, and is now ${is}`);
  }
}

function checkList(kind: string, before: { id: string }[], after: { id: string }[]): void {
  const byId = new Map(after.map((record) => [record.id, record]));
  for (const record of before) checkRecord(kind, record, byId.get(record.id));
}

/** The parts of a reading that are final. A shift goes on, but its events and checks stand. */
function finalIn({ shifts, deliveredJobs, ...records }: Reading): Record<string, { id: string }[]> {
  return {
    ...records,
    // A check that nobody has decided gives way to the next attempt.
    loadChecks: records.loadChecks.map((check) =>
      check.state === "replaced" ? { ...check, state: "waiting" } : check,
    ),
    shiftEvents: shifts.flatMap(({ events }) => events),
    shiftChecks: shifts.flatMap(({ checklists }) => checklists),
    deliveredJobs: deliveredJobs.map(
      ({ hasConflict: _waits, onDriverPhone: _seen, version: _count, ...job }) => job,
    ),
  };
}

const shiftTimesIn = ({ shifts }: Reading): string =>
  shifts.map(({ startAt, endAt }) => `${startAt} ${endAt}`).join();

/** Throws unless all that was read before still reads the same, but for added entries. */
export function checkOnlyAddedTo(before: Reading, after: Reading): void {
  const acceptedIn = ({ proofs }: Reading, id: string): string | undefined =>
    proofs.find(({ jobId, state }) => jobId === id && state === "accepted")?.id;
  // Taking the driver's proof over a paper one is an added entry, which retells the delivery.
  const deliveredJobs = before.deliveredJobs.filter(
    ({ id }) => acceptedIn(before, id) === acceptedIn(after, id),
  );
  // So is a shift's start or end, which can put a step inside or outside it.
  const events = before.events.map((event) => {
    const { outsideShift } = after.events.find(({ id }) => id === event.id) ?? event;
    return shiftTimesIn(before) === shiftTimesIn(after) ? event : { ...event, outsideShift };
  });
  // A refused record can be applied later, but never unapplied.
  const refused = before.refused.map((record) => ({
    ...record,
    applied: record.applied || after.refused.some(({ id, applied }) => id === record.id && applied),
  }));
  const now = finalIn(after);
  for (const [kind, records] of Object.entries(
    finalIn({ ...before, deliveredJobs, events, refused }),
  ))
    checkList(kind, records, now[kind]!);
}
