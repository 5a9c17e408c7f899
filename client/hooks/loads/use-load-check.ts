import type { OwnLoadCheck } from "@tjd/core/contracts/loads";
import type { CheckState } from "@tjd/core/loads/states";
import { useQueued } from "@/stores/outbox";
import { useWorkset } from "@/stores/workset";
import {
  approveByCode,
  approveOwnLoad,
  currentCheckOf,
  submitLoadCheck,
} from "@/sync/operations/loads";

/** "unsent" is a waiting check that is still in the outbox. */
export type ShownState = CheckState | "unsent";

interface LatestLoadCheck {
  /** The job's latest check, with the one state that the driver sees. */
  latest?: { check: OwnLoadCheck; state: ShownState; unsent: boolean };
  /** Why the server refused the last check or approval that this device sent. */
  refusal?: string;
}

export function useLoadCheck(jobId: string): LatestLoadCheck {
  const check = useWorkset((workset) => currentCheckOf(workset, jobId));
  const submitted = useQueued(submitLoadCheck).findLast(
    ({ payload }) => payload.check.jobId === jobId,
  );
  const approval = [...useQueued(approveByCode), ...useQueued(approveOwnLoad)].findLast(
    ({ payload }) => payload.checkId === check?.id,
  );

  const isNewest = (submitted?.payload.check.attempt ?? 0) >= (check?.attempt ?? 0);
  const queued = [isNewest ? submitted : undefined, approval];
  const refused = queued.find((item) => item?.state === "refused");
  const refusal =
    check?.state === "approved" && refused === approval
      ? undefined
      : (refused?.reason ?? undefined);
  if (!check) return { refusal };

  const unsent = queued.some((item) => item?.state === "waiting" || item?.state === "failed");
  const state = check.state === "waiting" && unsent ? "unsent" : check.state;
  return { latest: { check, state, unsent }, refusal };
}
