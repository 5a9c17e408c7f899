import type { Refusal } from "@tjd/core/refusals";

/** Thrown where a refusal must roll back what was written, or cannot be returned. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}
