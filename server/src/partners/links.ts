import type { NewPartnerLink, PartnerLink } from "@tjd/core/contracts/partners";
import { LIMITS } from "@tjd/core/limits";
import { checkLinkAnswer, refuseSecondLink, type LinkAnswer } from "@tjd/core/partners/links";
import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import { HOUR } from "@tjd/core/time/units";
import { organisationOf } from "../accounts/organisation-queries";
import { raiseAlert } from "../alerts/raise";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { spendTry } from "../db/throttle";
import type { Write } from "../http/context";
import { auditForBoth } from "../jobs/shared-audit";
import { endOffersOver } from "./endings";
import {
  countPartners,
  findLink,
  firmWithCode,
  insertLink,
  liveLinkBetween,
  pairOf,
  setLinkStatus,
} from "./link-queries";

const DEEDS: Record<LinkAnswer, string> = {
  active: "accepted",
  rejected: "rejected",
  revoked: "revoked",
};

async function checkRoom({ db }: Write, orgIds: string[]): Promise<Refusal | null> {
  for (const orgId of orgIds) {
    if ((await countPartners(db, orgId)) >= LIMITS.partners) {
      return refuse("limit_reached", `${LIMITS.partners} partners`);
    }
  }
  return null;
}

/** Every code counts, right or wrong, so that nobody can list the server's firms by guessing. */
async function checkTries(write: Write): Promise<Refusal | null> {
  const tries = write.env.settings.PARTNER_CODE_TRIES;
  const { waitMin } = await spendTry(write, `partner codes ${write.caller.orgId}`, {
    tries,
    withinMs: HOUR,
  });
  return waitMin > 0 ? refuse("partner_codes_paused", tries, waitMin) : null;
}

export async function requestLink(
  write: Write,
  { id = newId(), code }: NewPartnerLink,
): Promise<PartnerLink | Refusal | undefined> {
  const { db, now } = write;
  const { orgId } = write.caller;
  const refusal = (await checkTries(write)) ?? (await checkRoom(write, [orgId]));
  if (refusal) return refusal;
  const partner = await firmWithCode(db, code);
  if (!partner) return atField("code", refuse("partner_code_unknown"));
  if (partner.id === orgId) return atField("code", refuse("partner_code_own"));

  const between = { fromOrgId: orgId, toOrgId: partner.id, pair: pairOf(orgId, partner.id) };
  if (
    !(await insertLink(db, { ...between, id, status: "pending", createdAt: now, changedAt: now }))
  ) {
    const live = await liveLinkBetween(db, orgId, partner.id);
    return live ? atField("code", refuseSecondLink(live, orgId, partner.name)) : refuse("id_taken");
  }
  await auditForBoth(write, between, {
    action: "requested",
    subjectKind: "partner link",
    subjectId: id,
  });
  return findLink(write, id);
}

export async function answerLink(
  write: Write,
  id: string,
  status: LinkAnswer,
): Promise<PartnerLink | Refusal | undefined> {
  const { orgId } = write.caller;
  await lockRow(write, "partnerLinks", id);
  const link = await findLink(write, id);
  if (!link) return refuse("not_found", "Partner link");
  const { partner } = link;
  const refusal =
    checkLinkAnswer(link, orgId, status) ??
    (status === "active" ? await checkRoom(write, [orgId, partner.id]) : null);
  if (refusal) return refusal;

  await setLinkStatus(write, id, status);
  if (status === "revoked") await endOffersOver(write, id);
  const deed = DEEDS[status];
  const { name } = await organisationOf(write.db, orgId);
  await raiseAlert(write, {
    kind: "partner_changed",
    orgId: partner.id,
    refId: id,
    occasion: status,
    message: `${name} ${deed} the link with you.`,
  });
  await auditForBoth(write, link, {
    action: deed,
    subjectKind: "partner link",
    subjectId: id,
    before: { status: link.status },
    after: { status },
  });
  return findLink(write, id);
}
