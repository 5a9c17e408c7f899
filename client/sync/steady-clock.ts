import { CLOCK_TOLERANCE } from "@tjd/core/time/device-clock";
import { MINUTE } from "@tjd/core/time/units";

/** The two clocks may part by this much between readings without anyone having changed one. */
const JUMP_MS = MINUTE / 2;

interface ClockSources {
  wall(): number;
  /** Cannot be set, but stands still while the device sleeps and restarts with the app. */
  monotonic(): number;
  /** Whether the app has been off screen, where the device may sleep, since this was last asked. */
  mayHaveSlept(): boolean;
}

/** What the clock needs to carry on after a restart. */
export interface ClockMemory {
  lastReading: number;
  /** Added to the device's clock to cancel the changes made to it. */
  correction: number;
  /** This clock less the server's, when they were last compared. */
  offset: number | null;
  /** Time since then that was taken for sleep, but could have been the clock being put forward. */
  unwitnessed: number;
}

export interface SteadyClock {
  now(): number;
  /** Whether the device's clock has been changed under this one. */
  jumped(): boolean;
  observeServerTime(serverTime: number): void;
  /** Goes back to the device's own time, unless that is further from the server's. */
  release(): void;
  memory(): ClockMemory;
  restore(memory: ClockMemory): void;
}

/** The device's time with changes to its clock taken out, so that no countdown ever jumps. */
export function createSteadyClock(sources: ClockSources): SteadyClock {
  let last = { wall: sources.wall(), monotonic: sources.monotonic() };
  let correction = 0;
  let offset: number | null = null;
  let unwitnessed = 0;
  /** A sleep, a restart or a jump has left the time in doubt until the server is next heard. */
  let interrupted = false;

  function correctBy(amount: number): void {
    correction += amount;
    if (Math.abs(correction) < JUMP_MS) correction = 0;
  }

  function now(): number {
    const reading = { wall: sources.wall(), monotonic: sources.monotonic() };
    const drift = Math.round(reading.wall - last.wall - (reading.monotonic - last.monotonic));
    const slept = sources.mayHaveSlept();
    last = reading;
    if (Math.abs(drift) > JUMP_MS) {
      interrupted = true;
      if (drift > 0 && slept) unwitnessed += drift;
      else correctBy(-drift);
    }
    return reading.wall + correction;
  }

  return {
    now,
    jumped: () => correction !== 0,

    observeServerTime(serverTime) {
      const gained = offset === null ? 0 : now() - serverTime - offset;
      if (interrupted && Math.abs(gained) > CLOCK_TOLERANCE) {
        correctBy(-Math.min(gained, unwitnessed));
      }
      offset = now() - serverTime;
      unwitnessed = 0;
      interrupted = false;
    },

    release() {
      if (offset === null || interrupted) return;
      const deviceOffset = offset - correction;
      if (Math.abs(deviceOffset) > Math.max(Math.abs(offset), CLOCK_TOLERANCE)) return;
      offset = deviceOffset;
      correction = 0;
    },

    memory: () => ({ lastReading: now(), correction, offset, unwitnessed }),

    restore(memory) {
      ({ correction, offset, unwitnessed } = memory);
      const gap = now() - memory.lastReading;
      if (gap < -JUMP_MS) correctBy(-gap);
      else unwitnessed += Math.max(gap, 0);
      interrupted = true;
    },
  };
}
