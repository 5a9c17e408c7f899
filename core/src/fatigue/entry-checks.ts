import { atField, refuse, type Refusal } from "../refusals";
import { CLOCK_TOLERANCE, FURTHEST_AHEAD } from "../time/device-clock";
import { DAY } from "../time/units";
import { HISTORY_NEEDED } from "./record";
import type { Span } from "./spans";

const DRIVER_AMENDS_DAYS = 7;
export const MOST_DECLARED_SPANS = 200;

interface TypedSpan {
  startAt: number;
  /** Null when it is still going. */
  endAt: number | null;
}

function checkRunsForwards({ startAt, endAt }: TypedSpan): Refusal | null {
  return endAt !== null && endAt <= startAt ? atField("endAt", refuse("span_backwards")) : null;
}

function checkLength(startAt: number, endAt: number): Refusal | null {
  return endAt - startAt > HISTORY_NEEDED
    ? atField("startAt", refuse("span_too_long", HISTORY_NEEDED / DAY))
    : null;
}

/** `now` is the server's: a request's other times are only as good as its sender's clock. */
export function checkNotFarAhead(field: string, at: number, now: number): Refusal | null {
  return at > now + FURTHEST_AHEAD ? atField(field, refuse("span_in_future")) : null;
}

/** A switch is stamped by a device, so it is kept whatever its time. */
export function checkLogged({ startAt, endAt }: TypedSpan, now: number): Refusal | null {
  if (endAt === null) return null;
  return (
    checkRunsForwards({ startAt, endAt }) ??
    checkNotFarAhead("endAt", endAt, now) ??
    checkLength(startAt, endAt)
  );
}

/** For a span that a person typed at `madeAt`. */
function checkTypedSpan({ startAt, endAt }: TypedSpan, madeAt: number): Refusal | null {
  if (startAt > madeAt) return atField("startAt", refuse("span_in_future"));
  const backwards = checkRunsForwards({ startAt, endAt });
  if (backwards) return backwards;
  const end = endAt ?? madeAt;
  if (end > madeAt + CLOCK_TOLERANCE) return atField("endAt", refuse("span_in_future"));
  return checkLength(startAt, end);
}

export function checkDriverMayAmend({ startAt }: TypedSpan, at: number): Refusal | null {
  return startAt < at - DRIVER_AMENDS_DAYS * DAY
    ? atField("startAt", refuse("amendment_too_old", DRIVER_AMENDS_DAYS))
    : null;
}

/** A driver may amend their last seven days; compliance may amend any. */
export function checkAmendment(
  span: TypedSpan,
  madeAt: number,
  anyPeriod: boolean,
): Refusal | null {
  return checkTypedSpan(span, madeAt) ?? (anyPeriod ? null : checkDriverMayAmend(span, madeAt));
}

type PastSpan = TypedSpan & { endAt: number };

/** What a device says that an amendment replaced must cover its time exactly, in order. */
export function checkOriginal(parts: readonly PastSpan[], { start, end }: Span): Refusal | null {
  const joins = [start, ...parts.map(({ endAt }) => endAt)];
  const isUnbroken = parts.every(
    ({ startAt, endAt }, index) => startAt === joins[index] && startAt < endAt,
  );
  return isUnbroken && joins.at(-1) === end
    ? null
    : atField("original", refuse("original_misfits"));
}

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
