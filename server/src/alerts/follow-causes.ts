import { groupBy } from "@tjd/core/group-by";
import { MINUTE } from "@tjd/core/time/units";
import { isDeepStrictEqual } from "node:util";
import { idsOf, tableOf, touches, type Change } from "../db/changes";
import { lockNames } from "../db/lock";
import type { Row } from "../db/schema";
import { fromJson } from "../db/table";
import { eachApart } from "../http/apart";
import type { Scope, Work } from "../http/context";
import type { Feature } from "../http/feature";
import { beforeCommit, transact } from "../http/transact";
import type { Cause, Ending, EveryCause, Identified, StoredAlert, Subject, Watch } from "./causes";
import { matchAlerts } from "./match";
import {
  alertsNaming,
  deleteChecks,
  dueChecks,
  resolveAlert,
  scheduleChecks,
} from "./write-queries";

/** Checked with one read of their facts and one of their alerts. */
const SUBJECTS_AT_A_TIME = 50;
const RETRY_AFTER = MINUTE;

interface Followed {
  subject: Subject;
  rules: (Cause | Ending)[];
}

/** Gives when time alone may next change its alerts. */
async function checkOne(
  work: Work,
  { subject, rules }: Followed,
  facts: Identified | undefined,
  known: StoredAlert[],
): Promise<number> {
  let dueAt = Infinity;
  for (const rule of rules) {
    if (facts && "find" in rule) {
      dueAt = Math.min(dueAt, await matchAlerts(work, rule, facts, known));
      continue;
    }
    for (const alert of known.filter(
      ({ kind, resolvedAt }) => kind === rule.kind && resolvedAt === null,
    )) {
      const resolution =
        facts && "resolution" in rule ? rule.resolution(facts, alert) : subject.whenDeleted;
      if (resolution) await resolveAlert(work, alert.id, resolution);
    }
  }
  return dueAt;
}

async function checkSome(work: Work, followed: Followed, ids: string[]): Promise<void> {
  const { subject } = followed;
  const { name, namedBy = "refId" } = subject;
  const found = new Map((await subject.load(work.db, ids)).map((facts) => [facts.id, facts]));
  const alerts = await alertsNaming(work.db, namedBy, ids);
  const owned = alerts.filter(({ detail }) => subject.owns?.(fromJson(detail)) ?? true);
  const known = groupBy(owned, (alert) => alert[namedBy]);
  const checks = [];
  for (const id of ids) {
    const dueAt = await checkOne(work, followed, found.get(id), known.get(id) ?? []);
    // Never now, or the sweep would not end.
    if (dueAt < Infinity)
      checks.push({ subject: name, subjectId: id, dueAt: Math.max(dueAt, work.now + 1) });
  }
  await scheduleChecks(work.db, checks);
}

/** A transaction that waited for its lock must not undo what a later one found to be due. */
const atPresent = (work: Work): Work => ({ ...work, now: Math.max(work.now, work.env.clock()) });

async function idsTouched(
  work: Work,
  { watches }: Subject,
  byTable: Map<unknown, Change[]>,
): Promise<string[]> {
  const ids = new Set<string>();
  for (const [table, changes] of byTable) {
    const watch: Watch | undefined = watches[table as keyof typeof watches];
    const rowIds = watch ? changes.filter((one) => touches(one, watch.columns)).flatMap(idsOf) : [];
    if (rowIds.length === 0) continue;
    const others = await watch!.bearsOn?.(work.db, [...new Set(rowIds)]);
    for (const id of others?.map((other) => other.id) ?? rowIds) ids.add(id);
  }
  return [...ids];
}

async function checkChanged(work: Work, all: Followed[], changes: Change[]): Promise<void> {
  const byTable = groupBy(changes, tableOf);
  const touched = new Map<Followed, string[]>();
  for (const followed of all) {
    const ids = await idsTouched(work, followed.subject, byTable);
    if (ids.length > 0) touched.set(followed, ids);
  }
  if (touched.size === 0) return;
  // Of two transactions that bear on one subject, the second then sees what both wrote.
  await lockNames(work, [...touched.values()].flat());
  for (const [followed, ids] of touched) {
    while (ids.length > 0)
      await checkSome(atPresent(work), followed, ids.splice(0, SUBJECTS_AT_A_TIME));
  }
}

async function recheck(scope: Scope, all: Followed[], name: string, ids: string[]): Promise<void> {
  const followed = all.find(({ subject }) => subject.name === name);
  if (!followed) throw new Error(`No alert is about "${name}"`);
  await transact(scope, async (work) => {
    await lockNames(work, ids);
    await deleteChecks(work.db, name, ids);
    await checkSome(atPresent(work), followed, ids);
  });
}

/** It ends if a whole batch comes round again, as when nothing can be written. */
async function* dueBatches(scope: Scope): AsyncGenerator<[subject: string, ids: string[]]> {
  let due: Row<"alertChecks">[] = [];
  do {
    const earlier = due;
    due = await dueChecks(scope, SUBJECTS_AT_A_TIME);
    if (isDeepStrictEqual(due, earlier)) return;
    for (const [subject, checks] of groupBy(due, (check) => check.subject))
      yield [subject, checks.map((check) => check.subjectId)];
  } while (due.length === SUBJECTS_AT_A_TIME);
}

/** A subject whose check fails is put off, so that it holds up no other. */
function checkDue(scope: Scope, all: Followed[]): Promise<void> {
  const recheckAlone = (subject: string, subjectId: string): Promise<void> =>
    recheck(scope, all, subject, [subjectId]).catch(async (fault) => {
      await scheduleChecks(scope.db, [{ subject, subjectId, dueAt: scope.now + RETRY_AFTER }]);
      throw fault;
    });
  return eachApart(dueBatches(scope), ([subject, ids]) =>
    recheck(scope, all, subject, ids).catch(() =>
      eachApart(ids, (id) => recheckAlone(subject, id)),
    ),
  );
}

/** Keeps alerts in line with what is declared: after each write, and as time passes. */
export function followCauses(causes: EveryCause, endings: Ending[]): Feature {
  const declared = [...Object.values<Cause[]>(causes).flat(), ...endings];
  const all = [...groupBy(declared, (rule) => rule.subject)].flatMap(([subject, rules]) =>
    subject ? { subject, rules } : [],
  );
  return {
    routes: [],
    sweep: (scope) => checkDue(scope, all),
    hooks: [beforeCommit.register((work, changes) => checkChanged(work, all, changes))],
  };
}
