import type { CheckFacts } from "@tjd/core/contracts/read-back";
import { failuresAtDock } from "@tjd/core/loads/failures";
import { inWords } from "@tjd/core/reports/values";
import { DAY } from "@tjd/core/time/units";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import type { AskedAbout } from "../read-back/service";
import { decisionsOf, lastChecksBy } from "./queries";

const LOOK_BACK = 14 * DAY;

/** What the office already knows of the load check that a code is asked for, if it has arrived. */
export async function describeLoadRequest(
  { db, caller, now }: Read,
  { driverId, purpose, isAbout }: AskedAbout,
): Promise<CheckFacts | null> {
  if (purpose === "shift") return null;
  const checks = await lastChecksBy(db, { orgId: caller.orgId, driverId }, now - LOOK_BACK);
  const check = checks.find(({ id }) => isAbout(id));
  if (!check) return null;
  const { id, jobId, state: outcome } = check;
  const missesFailure = purpose === "load" && failuresAtDock(fromJson(check.failures)).length > 0;
  if (outcome === "waiting") return { missesFailure };
  const decisions = await decisionsOf(db, [jobId]);
  const decision = decisions.findLast((one) => one.checkId === id && one.outcome === outcome);
  const { byName = null, reason, changes = [], at = null } = decision ?? {};
  const note = reason || changes.map(inWords).join(", ");
  return {
    settled: { outcome, byName, note, at },
    missesFailure: missesFailure && outcome === "voided",
  };
}
