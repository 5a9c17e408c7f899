import type { LoadFailure } from "./failures";

/** Failures whose details are about the carrier's other freight or its licences. */
const TOLD_IN_OUTLINE: Partial<Record<LoadFailure["kind"], string>> = {
  over_payload: "Within the vehicle's payload limit",
  goods_licence: "The carrier's dangerous goods requirements",
};

function inOutline(failure: LoadFailure): LoadFailure {
  const text = TOLD_IN_OUTLINE[failure.kind];
  return text ? { kind: "item", itemId: failure.kind, text } : failure;
}

/** A partner's check as the job's owner sees it: every failure, and nothing of other jobs. */
export function asSharedWithOwner<
  Check extends { weightKg: number; onBoardKg: number; failures: LoadFailure[] },
>(check: Check): Check {
  return { ...check, onBoardKg: check.weightKg, failures: check.failures.map(inOutline) };
}
