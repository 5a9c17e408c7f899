import { z } from "zod";
import { READ_BACK_PURPOSES, parseReadBackCode, parseRequestNumber } from "../read-back/code";
import { SETTLED_OUTCOMES } from "../read-back/cover";
import { BLOCK_CAUSES } from "../shifts/gate";
import { MAX_TRAILERS } from "../shifts/states";
import { Id, IsoTime, parsedBy, Reason } from "./common";
import type { Endpoints } from "./endpoint";

/** What a device sends to show that a code was read back to it. */
export const ReadBackProof = z.object({
  round: z.int().min(0).max(1_000_000),
  code: parsedBy(parseReadBackCode),
});
export type ReadBackProof = z.infer<typeof ReadBackProof>;

export const ShiftBlock = z.object({
  cause: z.enum(BLOCK_CAUSES),
  text: z.string(),
  vehicleId: z.string().nullable(),
});

const UnitIds = z.array(Id).max(1 + MAX_TRAILERS);
const Request = z.object({ driverId: Id, requestNumber: parsedBy(parseRequestNumber) });
const Purpose = z.enum(READ_BACK_PURPOSES);

export const ReadBackRequestQuery = Request.extend({
  /** The vehicle and trailers that the driver names, for a shift check that has not arrived. */
  unitIds: z
    .string()
    .transform((ids) => ids.split(",").filter(Boolean))
    .pipe(UnitIds)
    .optional(),
});

/** What the office already knows of the check behind a request. */
const CheckFacts = z.object({
  settled: z
    .object({
      outcome: z.enum(SETTLED_OUTCOMES),
      byName: z.string().nullable(),
      note: z.string(),
      at: IsoTime.nullable(),
    })
    .optional(),
  /** The load check has a failure that the phone does not know of, which no code covers. */
  missesFailure: z.boolean().optional(),
  shift: z
    .object({
      hasArrived: z.boolean(),
      unitIds: z.array(z.string()),
      blocks: z.array(ShiftBlock),
      /** All that are open on those units. */
      defects: z.array(
        z.object({
          id: z.string(),
          vehicleId: z.string(),
          text: z.string(),
          note: z.string(),
          critical: z.boolean(),
        }),
      ),
    })
    .optional(),
});
export type CheckFacts = z.infer<typeof CheckFacts>;

export const ReadBackRequestFacts = CheckFacts.extend({ purpose: Purpose });
export type ReadBackRequestFacts = z.infer<typeof ReadBackRequestFacts>;

export const NewReadBackCode = Request.extend({
  note: Reason,
  /** The request's `shift` as the approver saw it. Without it, a code covers only the driver's own findings. */
  shown: z.object({ unitIds: UnitIds, blocks: z.array(ShiftBlock) }).optional(),
  /** The request's `settled.outcome` as the approver saw it, or null if it had none. */
  seenOutcome: z.enum(SETTLED_OUTCOMES).nullable().optional(),
});
export type NewReadBackCode = z.input<typeof NewReadBackCode>;

export const IssuedReadBackCode = z.object({
  purpose: Purpose,
  code: z.string(),
  issuedByName: z.string(),
  issuedAt: IsoTime,
});
export type IssuedReadBackCode = z.infer<typeof IssuedReadBackCode>;

export const readBackOwnWork = {
  /** Lets this driver's device verify a read-back code with no signal. */
  readBackKey: z.string(),
};

export const readBackApi = {
  getRequest: {
    method: "GET",
    path: "/code-requests",
    summary: "What a driver's request number asks for, and what is known of that check",
    query: ReadBackRequestQuery,
    fieldsSince: { unitIds: 2 },
    answer: ReadBackRequestFacts,
  },
  issueCode: {
    method: "POST",
    path: "/codes",
    summary: "Issue the read-back code for a driver's request number",
    body: NewReadBackCode,
    fieldsSince: { shown: 2, seenOutcome: 2 },
    answer: IssuedReadBackCode,
  },
} as const satisfies Endpoints;
