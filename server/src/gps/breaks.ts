import { subtractSpans } from "@tjd/core/fatigue/spans";
import { fatigueRecordOf } from "../fatigue/records";
import type { Scope } from "../http/context";
import type { TrackedShift } from "./shift-queries";

export interface Rest {
  startAt: number;
  /** Null while it runs. */
  endAt: number | null;
}

/** The parts of a shift that the driver's log, as amended, does not count as work. */
export async function breaksIn({ db, now }: Scope, shift: TrackedShift): Promise<Rest[]> {
  const { work } = await fatigueRecordOf(db, shift.driverId, shift.startAt, shift.endAt ?? now);
  return subtractSpans([{ start: shift.startAt, end: shift.endAt ?? Infinity }], work).map(
    ({ start, end }) => ({ startAt: start, endAt: Number.isFinite(end) ? end : null }),
  );
}
