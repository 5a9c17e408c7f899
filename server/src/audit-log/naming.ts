import { idsIn, jobName } from "@tjd/core/audit/entry-text";
import type { AuditEntry, Mention } from "@tjd/core/contracts/audit";
import { groupBy } from "@tjd/core/group-by";
import { iso } from "@tjd/core/time/iso";
import { namesOf } from "../db/names";
import type { Db, Schema } from "../db/schema";
import type { StoredEntry } from "./queries";
import { columnsById, editsOf, partiesById, type Columns, type Party } from "./subject-queries";

type Source = {
  [Table in keyof Schema]: [Table, ...(keyof Schema[Table] & string)[]];
}[keyof Schema];

/**
 * Where a kind of record says whose it is, in columns that never change. Any other subject is
 * itself a job, person, vehicle or firm, or belongs to none.
 */
const PARTIES_OF: Record<string, Source> = {
  alert: ["alerts", "jobId", "driverId"],
  compliance_item: ["complianceItems", "subjectId"],
  defect: ["defects", "vehicleId"],
  induction_record: ["inductionRecords", "userId"],
  load_check: ["loadChecks", "jobId", "driverId", "vehicleId"],
  "partner link": ["partnerLinks", "fromOrgId", "toOrgId"],
  read_back_code: ["issuedCodes", "driverId"],
  shift: ["shifts", "driverId", "vehicleId"],
  trail: ["shifts", "driverId", "vehicleId"],
};

/** The field in which the log itself names a subject that nothing else does, such as a deleted job. */
const NAMED_BY: Record<string, string> = { job: "number", induction: "title", report: "name" };

async function subjectParties(
  db: Db,
  entries: StoredEntry[],
): Promise<(entry: StoredEntry) => string[]> {
  const byKind = new Map<string, Map<string, Columns>>();
  for (const [kind, ofKind] of groupBy(entries, (entry) => entry.subjectKind)) {
    if (!PARTIES_OF[kind]) continue;
    const [table, ...columns] = PARTIES_OF[kind];
    const ids = ofKind.map(({ subjectId }) => subjectId);
    byKind.set(kind, await columnsById(db, table, columns, ids));
  }
  return ({ subjectKind, subjectId }) =>
    Object.values(byKind.get(subjectKind)?.get(subjectId) ?? { subjectId }).filter(
      (id) => id !== null,
    );
}

async function loggedNames(
  db: Db,
  orgId: string,
  entries: StoredEntry[],
): Promise<Map<StoredEntry, Mention>> {
  const ownName = ({ subjectKind, before, after }: StoredEntry): unknown =>
    ({ ...after, ...before })[NAMED_BY[subjectKind]!];
  const unnamed = entries.filter((entry) => !ownName(entry)).map(({ subjectId }) => subjectId);
  const edits = groupBy(await editsOf(db, orgId, unnamed), (edit) => edit.subjectId);

  const mentions = new Map<StoredEntry, Mention>();
  for (const entry of entries) {
    const { subjectKind, subjectId: id } = entry;
    const field = NAMED_BY[subjectKind]!;
    const logged =
      ownName(entry) ??
      edits.get(id)?.findLast(({ at, after }) => at <= entry.at && after[field])?.after[field];
    if (!logged) continue;
    const name = subjectKind === "job" ? jobName(Number(logged)) : String(logged);
    mentions.set(entry, { kind: "other", id, name, isOwn: false });
  }
  return mentions;
}

const firmsOf = (party: Party): string[] =>
  party.kind === "job" ? [party.ownerOrgId, party.orgId] : [party.orgId];

/** Says what each entry is about, and what its ids were called at the time, in a few queries. */
export async function withNames(
  db: Db,
  orgId: string,
  entries: StoredEntry[],
): Promise<AuditEntry[]> {
  const subjectsOf = await subjectParties(db, entries);
  const idsOf = (entry: StoredEntry): string[] => [...subjectsOf(entry), ...idsIn(entry)];
  const parties = await partiesById(db, entries.flatMap(idsOf));
  const nameAt = await namesOf(db, [
    ...entries.map(({ userId }) => userId),
    ...[...parties.values()].map((party) => (party.kind === "job" ? party.ownerOrgId : party.id)),
  ]);
  const logged = await loggedNames(
    db,
    orgId,
    entries.filter(
      ({ subjectKind, subjectId }) => NAMED_BY[subjectKind] && !parties.has(subjectId),
    ),
  );

  function mentions(id: string, at: number): Mention[] {
    const party = parties.get(id);
    if (!party) return [];
    const mention = { kind: party.kind, id, isOwn: firmsOf(party).includes(orgId) };
    if (party.kind !== "job") return [{ ...mention, name: nameAt(id, at)! }];
    // Each firm numbers its own jobs, so a partner's needs its owner beside it.
    const { number, ownerOrgId } = party;
    const owner: Mention = {
      kind: "firm",
      id: ownerOrgId,
      name: nameAt(ownerOrgId, at)!,
      isOwn: false,
    };
    return [{ ...mention, name: jobName(number) }, ...(ownerOrgId === orgId ? [] : [owner])];
  }

  return entries.map((entry) => {
    const { at, userId } = entry;
    const named = idsIn(entry).flatMap((id) => mentions(id, at));
    const subject = logged.get(entry);
    return {
      ...entry,
      at: iso(at),
      userName: nameAt(userId, at),
      about: subject ? [subject] : subjectsOf(entry).flatMap((id) => mentions(id, at)),
      names: Object.fromEntries(named.map(({ id, name }) => [id, name])),
    };
  });
}
