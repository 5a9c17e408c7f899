import { MOVING_FOR_MS, movedDuring } from "@tjd/core/gps/movement";
import { faultOf, type GpsPoint } from "@tjd/core/gps/point";
import { NO_ANCHORS, checkDate, thin, type Anchors } from "@tjd/core/gps/thinning";
import {
  isSwitchedOff,
  SILENCE_MS,
  type TrackingChange,
  type TrackingState,
} from "@tjd/core/gps/tracking";
import type { PointQueue, ShiftOwner } from "./point-queue";

/** The open shift, as far as logging is concerned. */
export interface Duty extends ShiftOwner {
  startAt: number;
  breakSince: number | null;
  /** The latest change in this shift that the server has had from any device. */
  lastChange: (TrackingChange & { deviceId: string }) | null;
}

/** "elsewhere": another of the driver's devices is logging this shift. */
export type DeviceState = TrackingState | "elsewhere";

/** What a fresh launch needs in order to carry on. */
interface Progress {
  shiftId: string;
  state: DeviceState | null;
  changedAt: number;
  anchors: Anchors;
  /** The last few minutes' good points of the current break. */
  breakPoints: GpsPoint[];
  remindedBreak: number | null;
}

export interface TrackerParts {
  queue: PointQueue;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  now(): number;
  newId(): string;
}

const DEVICE_KEY = "gps:device";
const progressKey = (userId: string): string => `gps:progress:${userId}`;

export const isLogging = (state: DeviceState | null): boolean =>
  state === "logging" || state === "no_fix";

/** Decides what this device logs. It trusts only storage, and its calls must not overlap. */
export class Tracker {
  private reconciledAt = -Infinity;

  constructor(private readonly parts: TrackerParts) {}

  /**
   * Brings the device's state in line with what the driver allows, and queues any change for the
   * office. Call it often while the app is on screen: a long wait means that the app was stopped.
   */
  async reconcile(duty: Duty, allowed: TrackingState, takeOver = false): Promise<DeviceState> {
    const now = this.parts.now();
    const wasStopped = now - this.reconciledAt > SILENCE_MS;
    this.reconciledAt = now;
    const progress = await this.load(duty);

    const { lastChange } = duty;
    const fromOther = lastChange !== null && lastChange.deviceId !== (await this.deviceId());
    if (fromOther && lastChange.at > progress.changedAt) {
      if (!takeOver && !isSwitchedOff(lastChange.state)) {
        if (progress.state !== "elsewhere")
          await this.save(duty, { ...progress, state: "elsewhere" });
        return "elsewhere";
      }
      if (allowed !== "logging") return allowed;
      return this.report(duty, { ...progress, changedAt: lastChange.at }, [
        { at: now, state: allowed },
      ]);
    }

    if (allowed !== "logging" || !isLogging(progress.state)) {
      if (progress.state === allowed) return allowed;
      return this.report(duty, progress, [{ at: now, state: allowed }]);
    }

    const heardAt = Math.max(progress.changedAt, progress.anchors.good?.at ?? 0);
    if (progress.state === "no_fix") return "no_fix";
    if (now - heardAt <= SILENCE_MS) return "logging";
    if (!wasStopped) return this.report(duty, progress, [{ at: heardAt, state: "no_fix" }]);
    return this.report(duty, progress, [
      { at: heardAt, state: "app_stopped" },
      { at: now, state: "logging" },
    ]);
  }

  /** Stores the fixes that are due. `movingInBreak` is true at most once for each break. */
  async record(duty: Duty, fixes: GpsPoint[]): Promise<{ kept: number; movingInBreak: boolean }> {
    const now = this.parts.now();
    const progress = await this.load(duty);
    // The system's first fix can be a remembered one, from before the driver came to work.
    const onDuty = fixes.filter((fix) => fix.at >= duty.startAt || checkDate(fix, now).misdated);
    const { kept, anchors } = thin(onDuty, progress.anchors, now);
    if (!isLogging(progress.state) || kept.length === 0) return { kept: 0, movingInBreak: false };

    await this.parts.queue.add(duty, { points: kept, changes: [] });

    const good = kept.filter((point) => !faultOf(point));
    const { breakSince } = duty;
    const watched = breakSince !== null && breakSince !== progress.remindedBreak;
    const points = watched ? [...progress.breakPoints, ...good] : [];
    const movingInBreak =
      watched && movedDuring(points, { startAt: breakSince, endAt: null }) !== null;
    const next: Progress = {
      ...progress,
      anchors,
      breakPoints: points.filter(({ at }) => now - at <= 2 * MOVING_FOR_MS),
      remindedBreak: movingInBreak ? breakSince : progress.remindedBreak,
    };
    const found = progress.state === "no_fix" ? good[0] : undefined;
    if (found) await this.report(duty, next, [{ at: found.at, state: "logging" }]);
    else await this.save(duty, next);
    return { kept: kept.length, movingInBreak };
  }

  private async report(
    duty: Duty,
    progress: Progress,
    told: TrackingChange[],
  ): Promise<DeviceState> {
    const deviceId = await this.deviceId();
    let { changedAt } = progress;
    // The server orders changes by time alone, so each must be later than the one before.
    const changes = told.map(({ at, state }) => {
      changedAt = Math.max(at, changedAt + 1);
      return { at: changedAt, state, deviceId };
    });
    await this.parts.queue.add(duty, { points: [], changes });
    const { state } = told.at(-1)!;
    await this.save(duty, { ...progress, state, changedAt });
    return state;
  }

  private async deviceId(): Promise<string> {
    const known = await this.parts.storage.getItem(DEVICE_KEY);
    if (known) return known;
    const made = this.parts.newId();
    await this.parts.storage.setItem(DEVICE_KEY, made);
    return made;
  }

  private async load({ userId, shiftId }: Duty): Promise<Progress> {
    const text = await this.parts.storage.getItem(progressKey(userId));
    const saved = text ? (JSON.parse(text) as Progress) : null;
    if (saved?.shiftId === shiftId) return saved;
    return {
      shiftId,
      state: null,
      changedAt: 0,
      anchors: NO_ANCHORS,
      breakPoints: [],
      remindedBreak: null,
    };
  }

  private save({ userId }: Duty, progress: Progress): Promise<void> {
    return this.parts.storage.setItem(progressKey(userId), JSON.stringify(progress));
  }
}
