import { CLOCK_TOLERANCE, FURTHEST_AHEAD } from "../time/device-clock";
import { spanOf, type Entry } from "./timeline";

export interface ReceivedEntry extends Entry {
  id: string;
  receivedAt: number;
  clockOffsetMs: number | null;
}

function isMisdated(entry: ReceivedEntry): boolean {
  const { receivedAt, madeAt, kind } = entry;
  const { start, end } = spanOf(entry);
  const clockLead = Math.max(0, entry.clockOffsetMs ?? 0);
  // A phone with the wrong date still needs its own switches, to time its warnings.
  if (start === end) return start > receivedAt + clockLead + FURTHEST_AHEAD;
  if (kind === "work") return end > receivedAt + FURTHEST_AHEAD;
  // Rest that claims to have been entered later than it was would hide work still to come.
  return madeAt > receivedAt + Math.min(clockLead, FURTHEST_AHEAD) + CLOCK_TOLERANCE;
}

/** An entry dated too far ahead stays on file, but counts only as far as when it was received. */
export function withoutMisdated<Item extends ReceivedEntry>(entries: readonly Item[]): Item[] {
  return entries.flatMap((entry) => {
    if (!isMisdated(entry)) return entry;
    const { startAt, endAt, receivedAt } = entry;
    if (startAt >= receivedAt) return [];
    return {
      ...entry,
      madeAt: receivedAt,
      endAt: endAt === null ? null : Math.min(endAt, receivedAt),
    };
  });
}
