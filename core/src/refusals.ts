import { accountRefusals } from "./accounts/refusals";
import { checklistRefusals } from "./checklists/refusals";
import { readBackRefusals } from "./read-back/refusals";
import { complianceRefusals } from "./compliance/refusals";
import { deliveryRefusals } from "./deliveries/refusals";
import { fatigueRefusals } from "./fatigue/refusals";
import { heldWorkRefusals } from "./held-work/refusals";
import { inductionRefusals } from "./inductions/refusals";
import { jobRefusals } from "./jobs/refusals";
import { loadRefusals } from "./loads/refusals";
import { mediaRefusals } from "./media/refusals";
import { partnerRefusals } from "./partners/refusals";
import { reportRefusals } from "./reports/refusals";
import { schedulerRefusals } from "./scheduler/refusals";
import { shiftRefusals } from "./shifts/refusals";
import { vehicleRefusals } from "./vehicles/refusals";
import type { RefusalEntries } from "./refusal-entry";

const generalRefusals = {
  invalid_input: { status: 400, reason: (problem: string) => problem },
  not_signed_in: { status: 401, reason: "Sign in to continue" },
  not_allowed: { status: 403, reason: "Your role does not allow this" },
  not_found: { status: 404, reason: (thing: string) => `${thing} not found` },
  request_too_large: { status: 413, reason: "The request is too large" },
  unsupported_request: { status: 415, reason: "The request's content type is not accepted here" },
  too_many_requests: { status: 429, reason: "Too many requests. Try again in a minute" },
  key_reused: { status: 409, reason: "This key was already used for a different request" },
  id_taken: { status: 409, reason: "Another record already has this id" },
  stale_edit: { status: 409, reason: "Someone else changed this. Check the newer values" },
  limit_reached: { status: 409, reason: (limit: string) => `The limit of ${limit} is reached` },
  reason_required: { status: 400, reason: "Give a reason" },
  own_approval: { status: 403, reason: "Someone else must approve this, as it is your own" },
  unknown_file: { status: 409, reason: "A file named here has not been uploaded" },
  server_restored: { status: 412, reason: "The server has been restored from a backup" },
} satisfies RefusalEntries;

const catalogue = {
  ...generalRefusals,
  ...accountRefusals,
  ...checklistRefusals,
  ...readBackRefusals,
  ...complianceRefusals,
  ...deliveryRefusals,
  ...fatigueRefusals,
  ...heldWorkRefusals,
  ...inductionRefusals,
  ...jobRefusals,
  ...loadRefusals,
  ...mediaRefusals,
  ...partnerRefusals,
  ...reportRefusals,
  ...schedulerRefusals,
  ...shiftRefusals,
  ...vehicleRefusals,
};

export type RefusalCode = keyof typeof catalogue;

type DetailsOf<Code extends RefusalCode> = (typeof catalogue)[Code]["reason"] extends (
  ...details: infer Details
) => string
  ? Details
  : [];

/** A rule's "no". It is returned, never thrown, so that it commits with its evidence. */
export interface Refusal {
  refused: true;
  code: RefusalCode;
  status: number;
  reason: string;
  /** The form field at fault, as a dotted path. */
  field?: string;
  /** What the caller needs to try again, such as the newer values after a stale edit. */
  current?: unknown;
  kept?: boolean;
}

export function refuse<Code extends RefusalCode>(code: Code, ...details: DetailsOf<Code>): Refusal {
  const { status, reason } = (catalogue as RefusalEntries)[code]!;
  const sentence = typeof reason === "string" ? reason : reason(...(details as never[]));
  return { refused: true, code, status, reason: sentence };
}

export function atField(field: string, refusal: Refusal): Refusal {
  return { ...refusal, field };
}

export function isRefusal(outcome: unknown): outcome is Refusal {
  return (
    typeof outcome === "object" &&
    outcome !== null &&
    "refused" in outcome &&
    outcome.refused === true
  );
}

/** Refuses an edit made on an older copy. A caller who names no version skips the check. */
export function checkVersion(
  seen: number | undefined,
  current: { version: number },
): Refusal | null {
  return seen === undefined || seen === current.version
    ? null
    : { ...refuse("stale_edit"), current };
}
