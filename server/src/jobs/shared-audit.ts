import { isSubcontracted } from "@tjd/core/partners/offers";
import { organisationOf } from "../accounts/organisation-queries";
import { audit, type Actor } from "../audit/audit";
import type { JobRow } from "./queries";

type Entry = Parameters<typeof audit>[1];

/** Writes to one firm's log, and names the other firm in the matter. */
async function auditFor(
  actor: Actor,
  orgId: string,
  partnerId: string,
  entry: Entry,
): Promise<void> {
  const { name } = await organisationOf(actor.db, partnerId);
  await audit(
    { ...actor, caller: { ...actor.caller, orgId } },
    { ...entry, after: { ...entry.after, partner: name } },
  );
}

/** What passes between two firms goes in the log of each. */
export async function auditForBoth(
  actor: Actor,
  { fromOrgId, toOrgId }: { fromOrgId: string; toOrgId: string },
  entry: Entry,
): Promise<void> {
  await auditFor(actor, fromOrgId, toOrgId, entry);
  await auditFor(actor, toOrgId, fromOrgId, entry);
}

const withoutPricing = (values?: object): object | undefined =>
  values && { ...values, pricingNotes: undefined };

/** Audits a change to a job. The firm that was carrying it also learns what its owner changed. */
export async function auditJobChange(actor: Actor, job: JobRow, entry: Entry): Promise<void> {
  await audit(actor, entry);
  if (!isSubcontracted(job) || actor.caller.orgId !== job.ownerOrgId) return;
  await auditFor(actor, job.assigneeOrgId, job.ownerOrgId, {
    ...entry,
    before: withoutPricing(entry.before),
    after: withoutPricing(entry.after),
  });
}
