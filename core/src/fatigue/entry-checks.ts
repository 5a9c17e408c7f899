import { atField, refuse, type Refusal } from "../refusals";
import { CLOCK_TOLERANCE } from "../time/device-clock";
import { DAY } from "../time/units";
import { HISTORY_NEEDED } from "./record";

const DRIVER_AMENDS_DAYS = 7;
export const MOST_DECLARED_SPANS = 200;

interface TypedSpan {
  startAt: number;
  /** Null when it is still going. */
  endAt: number | null;
}

export function checkRunsForwards({ startAt, endAt }: TypedSpan): Refusal | null {
  return endAt !== null && endAt <= startAt ? atField("endAt", refuse("span_backwards")) : null;
}

/** For a span that a person typed at `madeAt`. */
function checkTypedSpan({ startAt, endAt }: TypedSpan, madeAt: number): Refusal | null {
  if (startAt > madeAt) return atField("startAt", refuse("span_in_future"));
  const backwards = checkRunsForwards({ startAt, endAt });
  if (backwards) return backwards;
  const end = endAt ?? madeAt;
  if (end > madeAt + CLOCK_TOLERANCE) return atField("endAt", refuse("span_in_future"));
  return end - startAt > HISTORY_NEEDED
    ? atField("startAt", refuse("span_too_long", HISTORY_NEEDED / DAY))
    : null;
}

/** A driver may amend their last seven days; compliance may amend any. */
export function checkAmendment(
  span: TypedSpan,
  madeAt: number,
  anyPeriod: boolean,
): Refusal | null {
  const tooOld = !anyPeriod && span.startAt < madeAt - DRIVER_AMENDS_DAYS * DAY;
  return (
    checkTypedSpan(span, madeAt) ??
    (tooOld ? atField("startAt", refuse("amendment_too_old", DRIVER_AMENDS_DAYS)) : null)
  );
}

type PastSpan = TypedSpan & { endAt: number };

function checkDeclaredWork(work: PastSpan, declared: PastSpan): Refusal | null {
  const backwards = checkRunsForwards(work);
  if (backwards) return backwards;
  if (work.startAt < declared.startAt)
    return atField("startAt", refuse("work_outside_declaration"));
  return work.endAt > declared.endAt ? atField("endAt", refuse("work_outside_declaration")) : null;
}

export function checkDeclaration(declared: PastSpan, work: readonly PastSpan[]): Refusal | null {
  for (const [index, span] of work.entries()) {
    const refusal = checkDeclaredWork(span, declared);
    if (refusal) return atField(`work.${index}.${refusal.field}`, refusal);
  }
  return checkTypedSpan(declared, declared.endAt);
}
