import { z } from "zod";
import { CODE_PURPOSES, parseReadBackCode, parseRequestNumber } from "../codes/read-back";
import { Id, IsoTime, Reason, parsedBy } from "./common";

/** What a device sends to show that a code was read back to it. */
export const ReadBackProof = z.object({
  round: z.int().min(0).max(1_000_000),
  code: parsedBy(parseReadBackCode),
});
export type ReadBackProof = z.infer<typeof ReadBackProof>;

export const CodeRequestQuery = z.object({
  driverId: Id,
  requestNumber: parsedBy(parseRequestNumber),
});

export const CodeRequestFacts = z.object({ purpose: z.enum(CODE_PURPOSES) });
export type CodeRequestFacts = z.infer<typeof CodeRequestFacts>;

export const NewCode = CodeRequestQuery.extend({ note: Reason });
export type NewCode = z.input<typeof NewCode>;

export const IssuedCode = CodeRequestFacts.extend({
  code: z.string(),
  issuedByName: z.string(),
  issuedAt: IsoTime,
});
export type IssuedCode = z.infer<typeof IssuedCode>;

export const codesOwnWork = {
  /** Lets this driver's device verify a read-back code with no signal. */
  readBackKey: z.string(),
};
