import { z } from "zod";
import { READ_BACK_PURPOSES, parseReadBackCode, parseRequestNumber } from "../read-back/code";
import { Id, IsoTime, parsedBy, Reason } from "./common";
import type { Endpoints } from "./endpoint";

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

export const readBackApi = {
  getRequest: {
    method: "GET",
    path: "/code-requests",
    summary: "What a driver's request number asks for",
    query: ReadBackRequestQuery,
    answer: ReadBackRequestFacts,
  },
  issueCode: {
    method: "POST",
    path: "/codes",
    summary: "Issue the read-back code for a driver's request number",
    body: NewReadBackCode,
    answer: IssuedReadBackCode,
  },
} as const satisfies Endpoints;
