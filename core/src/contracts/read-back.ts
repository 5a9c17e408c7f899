import { z } from "zod";
import { READ_BACK_PURPOSES, parseReadBackCode, parseRequestNumber } from "../read-back/code";
import { Id, IsoTime, Reason, parsedBy } from "./common";

/** What a device sends to show that a code was read back to it. */
export const ReadBackProof = z.object({
  round: z.int().min(0).max(1_000_000),
  code: parsedBy(parseReadBackCode),
});
export type ReadBackProof = z.infer<typeof ReadBackProof>;

export const ReadBackRequestQuery = z.object({
  driverId: Id,
  requestNumber: parsedBy(parseRequestNumber),
});

export const ReadBackRequestFacts = z.object({ purpose: z.enum(READ_BACK_PURPOSES) });
export type ReadBackRequestFacts = z.infer<typeof ReadBackRequestFacts>;

export const NewReadBackCode = ReadBackRequestQuery.extend({ note: Reason });
export type NewReadBackCode = z.input<typeof NewReadBackCode>;

export const IssuedReadBackCode = ReadBackRequestFacts.extend({
  code: z.string(),
  issuedByName: z.string(),
  issuedAt: IsoTime,
});
export type IssuedReadBackCode = z.infer<typeof IssuedReadBackCode>;

export const readBackOwnWork = {
  /** Lets this driver's device verify a read-back code with no signal. */
  readBackKey: z.string(),
};
