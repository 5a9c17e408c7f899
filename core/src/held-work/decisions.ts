import { atField, refuse, type Refusal } from "../refusals";

export const HELD_DECISIONS = ["accepted", "set_aside"] as const;
/** "refused": the office accepted it, and the usual rules did not. */
export const HELD_OUTCOMES = [...HELD_DECISIONS, "refused"] as const;
export type HeldOutcome = (typeof HELD_OUTCOMES)[number];

/** The kind of a held batch of points. Their order of arrival never matters. */
export const GPS_POINTS = "gps_points";

export interface HeldState {
  id: string;
  userId: string;
  kind: string;
  jobId: string | null;
  shiftId: string | null;
  outcome: HeldOutcome | null;
}

interface Choice {
  ids: string[];
  decision: (typeof HELD_DECISIONS)[number];
  reason?: string;
}

function threadsOf({ userId, kind, jobId, shiftId }: HeldState): string[] {
  if (kind === GPS_POINTS) return [];
  return [jobId, shiftId].flatMap((id) => (id ? `${userId} ${id}` : []));
}

/** `records` are all those of the drivers concerned, in order of arrival. */
export function checkHeldDecision(records: HeldState[], choice: Choice): Refusal | null {
  const isAccepting = choice.decision === "accepted";
  const unseen = new Set(choice.ids);
  const passedOver = new Set<string>();
  for (const record of records) {
    const threads = record.outcome ? [] : threadsOf(record);
    if (!unseen.delete(record.id)) {
      for (const thread of threads) passedOver.add(thread);
    } else if (record.outcome && (record.outcome === "set_aside") === isAccepting) {
      return refuse("held_record_decided");
    } else if (isAccepting && threads.some((thread) => passedOver.has(thread))) {
      return refuse("earlier_record_held");
    }
  }
  if (unseen.size > 0) return refuse("not_found", "Held record");
  return isAccepting || choice.reason ? null : atField("reason", refuse("reason_required"));
}
