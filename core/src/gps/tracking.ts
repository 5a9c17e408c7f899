import { MINUTE } from "../time/units";

/** Raise it whenever the notice's wording changes: every driver is then asked again. */
export const NOTICE_VERSION = 1;

/** Over this long without a point is a gap in a trail, and turns a live marker grey. */
export const SILENCE_MS = 5 * MINUTE;

/** A record takes the last fix only while it is younger than this. */
export const FRESH_FIX_MS = 2 * MINUTE;

/** While one of these holds, the shift is flagged "no GPS". */
const SWITCHED_OFF = ["permission_off", "notice_not_accepted", "signed_out"] as const;
export const SILENCE_CAUSES = [...SWITCHED_OFF, "app_stopped", "no_fix"] as const;
export const TRACKING_STATES = ["logging", ...SILENCE_CAUSES] as const;

export type SilenceCause = (typeof SILENCE_CAUSES)[number];
export type TrackingState = (typeof TRACKING_STATES)[number];

/** The device's word on its own logging, which holds until its next change. */
export type TrackingChange = { at: number; state: TrackingState };

export type Outage = { startAt: number; endAt: number; cause: SilenceCause };

export function isSwitchedOff(state: TrackingState | null): boolean {
  return SWITCHED_OFF.some((off) => off === state);
}

/** The periods between `startAt` and `endAt` in which the device said that it was not logging. */
export function outagesOf(
  changesInOrder: readonly TrackingChange[],
  startAt: number,
  endAt: number,
): Outage[] {
  return changesInOrder.flatMap(({ at, state }, i) => {
    const from = Math.max(at, startAt);
    const to = Math.min(changesInOrder[i + 1]?.at ?? endAt, endAt);
    return state !== "logging" && from < to ? [{ startAt: from, endAt: to, cause: state }] : [];
  });
}

export type Signal =
  { kind: "live" } | { kind: "no_gps"; cause: SilenceCause } | { kind: "no_contact" };

type SignalFacts = {
  fixAt: number | null;
  contactAt: number | null;
  state: TrackingState | null;
};

/** Tells a phone that has no position ("no GPS") from one that is not heard from ("no contact"). */
export function signalOf({ fixAt, contactAt, state }: SignalFacts, now: number): Signal {
  const cause = state === null || state === "logging" ? "no_fix" : state;
  if (isSwitchedOff(state)) return { kind: "no_gps", cause };
  if (fixAt !== null && now - fixAt <= SILENCE_MS) return { kind: "live" };
  // A phone that lost reception was last heard a little after its last fix, so contact only
  // counts once it shows the phone being heard while it had no position to give.
  const heardLately = contactAt !== null && now - contactAt <= SILENCE_MS;
  const heardWithoutFix = heardLately && (fixAt === null || contactAt - fixAt > FRESH_FIX_MS);
  return heardWithoutFix ? { kind: "no_gps", cause } : { kind: "no_contact" };
}
