import { DAY, MINUTE } from "../time/units";
import { metresBetween } from "./geometry";
import { faultOf, type GpsPoint } from "./point";

const LOG_EVERY_MS = MINUTE;
const LOG_EVERY_M = 200;

// The system may hold fixes back for hours, but it never delivers one from the future.
const OLDEST_BELIEVABLE_MS = DAY;
const NEWEST_BELIEVABLE_MS = 10 * MINUTE;

/** Where thinning has got to. Faulty fixes keep their own pace and never displace a good one. */
export type Anchors = { good: GpsPoint | null; faultyAt: number | null };

export const NO_ANCHORS: Anchors = { good: null, faultyAt: null };

/** The fix, marked if it is dated far from the device's clock, as after a GPS week rollover. */
export function checkDate(fix: GpsPoint, now: number): GpsPoint {
  const believable = fix.at >= now - OLDEST_BELIEVABLE_MS && fix.at <= now + NEWEST_BELIEVABLE_MS;
  return believable ? fix : { ...fix, misdated: true };
}

function isDue(last: GpsPoint | null, fix: GpsPoint): boolean {
  if (!last) return true;
  if (fix.at <= last.at) return false;
  return fix.at - last.at >= LOG_EVERY_MS || metresBetween(last, fix) >= LOG_EVERY_M;
}

/** Keeps a fix every 60 s or 200 m, whichever comes first, which no platform option can express. */
export function thin(
  fixes: readonly GpsPoint[],
  anchors: Anchors,
  now: number,
): { kept: GpsPoint[]; anchors: Anchors } {
  let { good, faultyAt } = anchors;
  // The clock has been set back: waiting for it to catch up would log nothing meanwhile.
  if (good && good.at > now + NEWEST_BELIEVABLE_MS) good = null;

  const kept: GpsPoint[] = [];
  for (const reported of fixes) {
    const fix = checkDate(reported, now);
    if (faultOf(fix)) {
      if (faultyAt !== null && Math.abs(fix.at - faultyAt) < LOG_EVERY_MS) continue;
      faultyAt = fix.at;
    } else {
      if (!isDue(good, fix)) continue;
      good = fix;
    }
    kept.push(fix);
  }
  return { kept, anchors: { good, faultyAt } };
}
