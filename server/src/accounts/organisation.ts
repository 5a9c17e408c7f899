import type { Organisation, OrganisationPatch } from "@tjd/core/contracts/accounts";
import { checkVersion, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import { keepFormerName } from "../db/names";
import { fromJson, toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { presentOrganisation, updateOrganisation } from "./organisation-queries";

export async function changeOrganisation(
  write: Write,
  patch: z.output<typeof OrganisationPatch>,
): Promise<Organisation | Refusal> {
  const { orgId } = write.caller;
  const stored = (await lockRow(write, "organisations", orgId))!;
  const before = presentOrganisation(stored);
  const { version, loadAutoApprove = before.loadAutoApprove, ...details } = patch;
  const stale = checkVersion(version, before);
  if (stale) return stale;

  const switchedOff = before.loadAutoApprove &&
    !loadAutoApprove && { loadAutoApproveOffAt: write.now };
  const { timezone, formerZones } = stored;
  const moved = (details.timezone ?? timezone) !== timezone && {
    formerZones: toJson([
      ...(formerZones ? fromJson(formerZones) : []),
      { timezone, until: write.now },
    ]),
  };
  const change = { ...details, ...switchedOff, ...moved, loadAutoApprove: toFlag(loadAutoApprove) };
  const after = presentOrganisation(await updateOrganisation(write, orgId, change));
  await keepFormerName(write, orgId, before.name, after.name);
  await audit(write, {
    action: "changed",
    subjectKind: "organisation",
    subjectId: orgId,
    before,
    after,
  });
  return after;
}
