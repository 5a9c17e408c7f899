/** Ways in which goods can be delivered, but not cleanly. */
export const DELIVERY_EXCEPTIONS = ["short", "damaged", "part_refused"] as const;
export type DeliveryException = (typeof DELIVERY_EXCEPTIONS)[number];

export const FAILED_DELIVERY_REASONS = [
  "site_closed",
  "nobody_to_receive",
  "refused",
  "no_access",
  "wrong_address",
  "out_of_time",
  "other",
] as const;
export type FailedDeliveryReason = (typeof FAILED_DELIVERY_REASONS)[number];

export const DELIVERY_PROBLEMS = [...DELIVERY_EXCEPTIONS, "not_delivered"] as const;
export type DeliveryProblem = (typeof DELIVERY_PROBLEMS)[number];

/** A proof that could not complete its job is a conflict until a dispatcher settles it. */
export const PROOF_STATES = ["applied", "conflict", "accepted", "set_aside"] as const;
export type ProofState = (typeof PROOF_STATES)[number];

/** Whether this is the one proof that completed its job. */
export function stands({ state }: { state: ProofState }): boolean {
  return state === "applied" || state === "accepted";
}

/** A count below the booked one is a short delivery, whether or not the driver says so. */
export function exceptionOf(
  proof: { exception?: DeliveryException | null; itemCount?: number | null },
  expectedItemCount: number | null,
): DeliveryException | null {
  if (proof.exception) return proof.exception;
  const isShort = (proof.itemCount ?? Infinity) < (expectedItemCount ?? 0);
  return isShort ? "short" : null;
}

/** Over twice the booked count is likely a slip of the thumb. It is queried, and never refused. */
export function isCountDoubtful(itemCount: number, expectedItemCount: number): boolean {
  return itemCount > expectedItemCount * 2;
}

/** How each outcome reads inside a sentence. */
export const EXCEPTION_PHRASES: Record<DeliveryException, string> = {
  short: "short",
  damaged: "damaged",
  part_refused: "in part, and the rest was refused",
};

export const FAILURE_PHRASES: Record<FailedDeliveryReason, string> = {
  site_closed: "the site was closed",
  nobody_to_receive: "nobody was there to receive it",
  refused: "the receiver refused it",
  no_access: "there was no safe access",
  wrong_address: "the address was wrong",
  out_of_time: "the driver ran out of time or hours",
  other: "see the driver's note",
};
