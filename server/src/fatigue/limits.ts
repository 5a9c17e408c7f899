import type { FatigueLimits, FatigueLimitsPatch } from "@tjd/core/contracts/fatigue";
import { areLooserThanStandard } from "@tjd/core/fatigue/company-limits";
import { STANDARD_LIMITS } from "@tjd/core/fatigue/rules";
import { atField, checkVersion, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { toJson } from "../db/table";
import type { Read, Write } from "../http/context";
import { makeWorkingDriversDue } from "./driver-queries";
import { insertLimits, limitsChangesOf } from "./limit-queries";

const CHANGES_SHOWN = 20;

export async function limitsOf({ db, caller }: Read): Promise<FatigueLimits> {
  const changes = await limitsChangesOf(db, caller.orgId);
  const limits = changes.at(-1)?.limits ?? STANDARD_LIMITS;
  return {
    ...limits,
    custom: areLooserThanStandard(limits),
    version: changes.length,
    changes: changes.slice(-CHANGES_SHOWN).reverse(),
  };
}

export async function changeLimits(
  write: Write,
  { reason = "", version, ...values }: z.output<typeof FatigueLimitsPatch>,
): Promise<FatigueLimits | Refusal> {
  const { db, caller, now } = write;
  const current = await limitsOf(write);
  const stale = checkVersion(version, current);
  if (stale) return stale;
  const before = current.changes[0]?.limits ?? STANDARD_LIMITS;
  const limits = { ...before, ...values };
  if (areLooserThanStandard(limits) && !reason)
    return atField("reason", refuse("looser_limits_need_reason"));

  const { orgId } = caller;
  const row = { orgId, version: current.version + 1, fromAt: now, limits: toJson(limits), reason };
  if (!(await insertLimits(db, { ...row, byUserId: caller.id }))) return refuse("stale_edit");
  await makeWorkingDriversDue(db, orgId, now);
  await audit(write, {
    action: "changed",
    subjectKind: "fatigue limits",
    subjectId: orgId,
    before,
    after: { ...limits, reason },
  });
  return limitsOf(write);
}
