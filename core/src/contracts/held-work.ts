import { z } from "zod";
import { HELD_DECISIONS, HELD_OUTCOMES } from "../held-work/decisions";
import { LIMITS } from "../limits";
import { RefusedRecord } from "./audit";
import { Id, IsoTime, pageOf, PageQuery, Reason } from "./common";
import type { Endpoints } from "./endpoint";

const Outcome = z.enum(HELD_OUTCOMES);

/** What a deactivated driver sent. It has no effect until the office accepts it. */
export const HeldRecord = RefusedRecord.omit({ code: true, reason: true, applied: true }).extend({
  /** It is waiting, and is dated after the deactivation, which a phone may not have heard of. */
  afterAccessEnded: z.boolean(),
  decision: z
    .object({ outcome: Outcome, reason: z.string(), byName: z.string(), at: IsoTime })
    .nullable(),
});
export type HeldRecord = z.infer<typeof HeldRecord>;

export const HeldRecordQuery = PageQuery.extend({
  userId: Id.optional(),
  waiting: z.stringbool().optional(),
});
export type HeldRecordQuery = z.output<typeof HeldRecordQuery>;

export const NewHeldDecision = z.object({
  ids: z.array(Id).min(1).max(LIMITS.pageItems),
  decision: z.enum(HELD_DECISIONS),
  /** Needed to set aside. */
  reason: Reason.optional(),
});
export type NewHeldDecision = z.output<typeof NewHeldDecision>;

export const HeldOutcomes = z.object({
  items: z.array(z.object({ id: z.string(), outcome: Outcome })),
});
export type HeldOutcomes = z.infer<typeof HeldOutcomes>;

export const heldWorkApi = {
  list: {
    method: "GET",
    path: "/held-records",
    summary: "What deactivated drivers sent: oldest first when `waiting`, otherwise newest first",
    query: HeldRecordQuery,
    answer: pageOf(HeldRecord),
    since: 2,
  },
  decide: {
    method: "POST",
    path: "/held-record-decisions",
    summary: "Accept held records, which applies them in order of arrival, or set them aside",
    body: NewHeldDecision,
    answer: HeldOutcomes,
    since: 2,
  },
} as const satisfies Endpoints;
