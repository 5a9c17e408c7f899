import type { RefusalAnswer } from "@tjd/core/contracts/common";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import type { Answer } from "./answer";
import type { Write } from "./context";
import { hook } from "./hook";
import type { Evidence } from "./route";

export interface SentRequest {
  params?: unknown;
  body: unknown;
}

/** Stores a deactivated driver's request unapplied, as nothing shows that it is not back-dated. */
export const holdForOffice =
  hook<[write: Write, endpoint: Endpoint, evidence: Evidence, sent: SentRequest]>();

export const HELD: Answer = {
  status: 202,
  json: JSON.stringify({
    code: "held_for_office",
    reason: "This account is deactivated, so the record is held for the office to accept",
  } satisfies RefusalAnswer),
};
