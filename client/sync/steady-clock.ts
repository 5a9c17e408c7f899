import { CLOCK_TOLERANCE } from "@tjd/core/time/device-clock";
import { MINUTE } from "@tjd/core/time/units";
import { clamp } from "@/utils/clamp";

/** Two clocks may part by this much without anyone having changed one. */
const JUMP_MS = MINUTE / 2;
/** Time enough to put a clock right in the settings, or by a restart of the phone. */
const LONGEST_SETTING_MS = 10 * MINUTE;

interface ClockSources {
  wall(): number;
  /** Cannot be set, but stands still while the device sleeps and restarts with the app. */
  monotonic(): number;
  /** Whether the app has been off screen, where the device may sleep, since this was last asked. */
  mayHaveSlept(): boolean;
}

/** A change to the device's clock that the app watched, or that it could only work out afterwards. */
type Change = "seen" | "inferred";

/** What the clock needs to carry on after a restart. */
export interface ClockMemory {
  lastReading: number;
  /** Added to the device's clock to give the server's time. */
  correction: number;
  /** This clock less the server's. Only a shift that release 0.1.0 began can have one. */
  offset: number | null;
  /** Since the server was last heard. */
  change?: Change;
}

export interface SteadyClock {
  now(): number;
  /** The device's own clock less this one. */
  lead(): number;
  /** How the device's clock has been changed since the server was last heard, if it has. */
  change(): Change | undefined;
  /** Call it as a request leaves, and what it gives with the time in the answer. */
  startExchange(): (serverTime: number) => void;
  /** Follows `lead` and `change`. Gives a function that stops. */
  subscribe(listener: () => void): () => void;
  /** Drops `ClockMemory.offset`, once no countdown depends on it. */
  release(): void;
  memory(): ClockMemory;
  restore(memory: ClockMemory): void;
}

/** Whether a `gap` that passed out of sight is best explained by a wrong clock being put right. */
function wasPutRight(gap: number, correction: number): boolean {
  if (Math.abs(correction) <= CLOCK_TOLERANCE) return false;
  const away = gap - correction;
  // Time cannot run backwards, but a gap forwards could be sleep, so it must match closely.
  const longest = gap < -JUMP_MS ? -gap : Math.min(correction / 20, LONGEST_SETTING_MS);
  return away >= -Math.min(longest, MINUTE) && away < longest;
}

/** The server's time, carried on between its answers by the device's clock less changes to it. */
export function createSteadyClock(sources: ClockSources): SteadyClock {
  const listeners = new Set<() => void>();
  let last = { wall: sources.wall(), monotonic: sources.monotonic() };
  let correction = 0;
  let offset = 0;
  let change: Change | undefined;

  function settle(corrected: number, changed: Change | undefined): void {
    const next = Math.abs(corrected) < JUMP_MS ? 0 : Math.round(corrected);
    if (next === correction && changed === change) return;
    correction = next;
    change = changed;
    // Not at once, since screens read the time as they draw.
    void Promise.resolve().then(() => listeners.forEach((listener) => listener()));
  }

  function passUnseen(gap: number): void {
    if (wasPutRight(gap, correction)) settle(0, "inferred");
    else if (gap < -JUMP_MS) settle(correction - gap, "inferred");
  }

  function now(): number {
    const reading = { wall: sources.wall(), monotonic: sources.monotonic() };
    const drift = reading.wall - last.wall - (reading.monotonic - last.monotonic);
    const slept = sources.mayHaveSlept();
    last = reading;
    if (Math.abs(drift) > JUMP_MS) {
      if (slept) passUnseen(drift);
      else settle(correction - drift, change ?? "seen");
    }
    return reading.wall + correction;
  }

  const memory = (): ClockMemory => ({ lastReading: now(), correction, offset, change });

  return {
    now,
    memory,
    lead: () => 0 - memory().correction,
    change: () => memory().change,

    startExchange() {
      now();
      const sent = last;
      return (serverTime) => {
        const at = now();
        // The server read its clock at some point of the exchange, which an upload or sleep draws out.
        const took = Math.max(last.wall - sent.wall, last.monotonic - sent.monotonic);
        if (Math.abs(at - serverTime) <= CLOCK_TOLERANCE) offset = 0;
        const error = at - clamp(at, serverTime + offset, serverTime + offset + took);
        const corrected = Math.abs(error) > JUMP_MS ? correction - error : correction;
        settle(corrected, took > CLOCK_TOLERANCE ? change : undefined);
      };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    release() {
      settle(correction - offset, change);
      offset = 0;
    },

    restore(saved) {
      settle(saved.correction, saved.change);
      offset = saved.offset ?? 0;
      passUnseen(now() - saved.lastReading);
    },
  };
}
