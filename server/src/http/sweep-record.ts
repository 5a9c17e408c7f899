import type { SweepHealth } from "@tjd/core/contracts/server";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";

const LATE_AFTER = MINUTE;
/** Longer than a failed item is put off for, so that the sweeps in between do not hide it. */
const FAULT_SHOWS_FOR = 2 * MINUTE;

/** How this process's sweeps have gone. */
export class SweepRecord {
  private finishedAt: number | null = null;
  private failedAt: number | null = null;

  constructor(private readonly openedAt: number) {}

  noteFinish(now: number): void {
    this.finishedAt = now;
  }

  noteFault(now: number): void {
    this.failedAt = now;
  }

  private stateAt(now: number): SweepHealth["state"] {
    if (now - (this.finishedAt ?? this.openedAt) > LATE_AFTER) return "late";
    if (this.failedAt !== null && now - this.failedAt < FAULT_SHOWS_FOR) return "failing";
    return this.finishedAt === null ? "starting" : "ok";
  }

  healthAt(now: number): SweepHealth {
    return {
      state: this.stateAt(now),
      finishedAt: iso(this.finishedAt),
      failedAt: iso(this.failedAt),
    };
  }
}
