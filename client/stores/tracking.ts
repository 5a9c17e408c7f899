import type { GpsPoint } from "@tjd/core/gps/point";
import type { TrackingState } from "@tjd/core/gps/tracking";
import { SECOND } from "@tjd/core/time/units";
import { AppState } from "react-native";
import { clock, now } from "@/device/clock";
import { newId } from "@/device/ids";
import { location } from "@/device/location";
import { forgetFixes, rememberFixes } from "@/device/location/last-position";
import type { LocationPermission } from "@/device/location/types";
import { notifications } from "@/device/notifications";
import { storage } from "@/device/storage";
import { withLock } from "@/device/storage/locks";
import { t } from "@/locales/en/tracking";
import { dutyOf, noticeAnswerOf } from "@/sync/gps/duty";
import { inServerTime } from "@/sync/gps/fix-times";
import { isLogging, Tracker, type DeviceState } from "@/sync/gps/tracker";
import { checkBreakWarnings } from "./break-warnings";
import { reportFault, runSync, useSyncState } from "./engine";
import { uploadPoints, uploadPointsEachMinute, uploadPointsOnReconnecting } from "./point-uploads";
import { pointQueue } from "./queues";
import { restoreSession, useSession } from "./session";
import { toast } from "./toast";
import { refreshPermission, useTracking } from "./tracking-state";
import { waitAtMost } from "./wait-at-most";
import { getActiveWorkset, onWorksetChange } from "./workset";

export { useTracking };

const CHECK_EVERY_MS = 10 * SECOND;
const SIGN_OUT_WAIT_MS = 3 * SECOND;
const LOCK = "gps";

const tracker = new Tracker({ queue: pointQueue, storage, now, newId });

// Unknown at launch: the system may still be running the last launch's stream.
let stream: "unknown" | "on" | "off" = "unknown";
let sentAPoint = false;

export const isAllowed = (permission: LocationPermission | null): boolean =>
  permission?.level === "always" || permission?.level === "while_using";

async function setStream(wanted: "on" | "off"): Promise<void> {
  if (stream === wanted) return;
  if (wanted === "on") {
    await location.start({ title: t("logging"), body: t("systemNotice") });
  } else {
    forgetFixes();
    await location.stop();
  }
  stream = wanted;
  sentAPoint = false;
  useTracking.setState({ faulty: false });
}

/** Records that could not be read are not proof that the shift is over. */
function isOffDuty(): boolean {
  const workset = getActiveWorkset();
  if (workset) return dutyOf(workset) === null;
  return useSession.getState().user === null || useSyncState.getState().shutOut;
}

function noteFault(error: unknown): void {
  reportFault(error);
  useTracking.setState({ faulty: true });
}

async function reconcile(takeOver: boolean): Promise<DeviceState | null> {
  const permission = await refreshPermission();
  const workset = getActiveWorkset();
  const duty = dutyOf(workset);
  if (!workset || !duty) return null;
  // Android refuses to start logging from the background, and a hidden tab gets no fixes.
  if (AppState.currentState === "background") return useTracking.getState().state;

  let allowed: TrackingState = isAllowed(permission) ? "logging" : "permission_off";
  if (noticeAnswerOf(workset) !== "accepted") allowed = "notice_not_accepted";
  return tracker.reconcile(duty, allowed, takeOver);
}

/** Starts or stops logging to suit the shift, the notice and the permission. It never rejects. */
export async function checkTracking({ takeOver = false } = {}): Promise<void> {
  try {
    await restoreSession();
    await withLock(LOCK, async () => {
      const state = await reconcile(takeOver);
      if (state !== useTracking.getState().state) void uploadPoints();
      useTracking.setState({ state });
      if (isLogging(state)) await setStream("on");
      else if (state !== null || isOffDuty()) await setStream("off");
    });
  } catch (error) {
    noteFault(error);
  }
}

function remindOfBreak(): Promise<void> {
  const reminder = { title: t("moving.title"), body: t("moving.body") };
  toast.warning(`${reminder.title}. ${reminder.body}`);
  return notifications.notifyNow(reminder);
}

/** Points tell the server that the phone is in touch, so an unsent break would read as none taken. */
async function sendOutboxInBackground(): Promise<void> {
  const isWaiting = useSyncState.getState().counts.pending > 0;
  if (isWaiting && AppState.currentState !== "active") await runSync(true);
}

/** Runs with no screen mounted too, so it takes the shift from storage and awaits its writes. */
async function logFixes(reported: GpsPoint[]): Promise<void> {
  await restoreSession();
  const fixes = inServerTime(reported, clock);
  const logged = await withLock(LOCK, async () => {
    const duty = dutyOf(getActiveWorkset());
    if (!duty) return null;
    rememberFixes(fixes);
    return tracker.record(duty, fixes);
  });
  if (!logged) return checkTracking();
  if (logged.kept === 0) return;

  useTracking.setState({ faulty: false });
  if (logged.movingInBreak) await remindOfBreak().catch(reportFault);
  // In the background, fixes are all that wakes the app.
  await checkBreakWarnings();
  // The first point goes at once, so that the truck appears on the office's map.
  const sending = sentAPoint ? uploadPointsEachMinute() : uploadPoints();
  sentAPoint = true;
  await Promise.all([sending, sendOutboxInBackground()]);
}

/** Tells the office, while there is still a token, that the open shift is losing its GPS. */
export async function flagSignOut(): Promise<void> {
  const duty = dutyOf(getActiveWorkset());
  if (!duty) return;
  await waitAtMost(
    SIGN_OUT_WAIT_MS,
    withLock(LOCK, async () => {
      await tracker.reconcile(duty, "signed_out");
      await uploadPoints();
    }).catch(reportFault),
  );
}

/** Call it once as the app loads, outside React: the background task must exist by then. */
export function startShiftTracking(): void {
  location.onFixes((fixes) => logFixes(fixes).catch(noteFault));
  onWorksetChange(() => void checkTracking());
  useTracking.subscribe(({ permission }, before) => {
    if (before.permission && permission !== before.permission) void checkTracking();
  });
  uploadPointsOnReconnecting();
  AppState.addEventListener("change", (appState) => {
    // The system may have ended the stream while the app was away.
    if (appState === "active" && stream === "on") stream = "unknown";
    void checkTracking();
  });
  setInterval(() => void checkTracking().then(uploadPointsEachMinute), CHECK_EVERY_MS);
  void checkTracking();
}
