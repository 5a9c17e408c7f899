import { isDeepStrictEqual } from "node:util";
import { newId } from "../db/ids";
import { toJson } from "../db/table";
import type { Scope } from "../http/context";
import { insertAuditEntry } from "./queries";

type Values = Record<string, unknown>;

interface Audited {
  /** What was done, in words: "created", "changed", "overridden", "exported". */
  action: string;
  subjectKind: string;
  subjectId: string;
  /** Records as the API shows them. When both are given, only what differs is kept. */
  before?: object;
  after?: object;
}

export interface Actor extends Scope {
  /** A null id is the server itself, or its operator. */
  caller: { id: string | null; orgId: string };
}

function differences(of: Values | undefined, from: Values | undefined): Values | undefined {
  if (!of || !from) return of;
  const changed = Object.entries(of).filter(
    ([field, value]) => field !== "version" && !isDeepStrictEqual(value, from[field]),
  );
  return Object.fromEntries(changed);
}

export async function audit({ db, now, caller }: Actor, entry: Audited): Promise<void> {
  const before = differences(entry.before as Values | undefined, entry.after as Values | undefined);
  const after = differences(entry.after as Values | undefined, entry.before as Values | undefined);
  await insertAuditEntry(db, {
    ...entry,
    id: newId(),
    orgId: caller.orgId,
    userId: caller.id,
    at: now,
    before: before ? toJson(before) : null,
    after: after ? toJson(after) : null,
  });
}
