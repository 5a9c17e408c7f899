import { SECOND } from "@tjd/core/time/units";
import { apiFor, credentials } from "@/config/api";
import { now } from "@/device/clock";
import { engineOf, reloadEngine, reportFault, useSyncState } from "./engine";
import { pointQueue, sentLog } from "./queues";
import { useSession } from "./session";
import { useTracking } from "./tracking-state";

// Just under a minute, so that a parked truck's point never waits for the next one.
const UPLOAD_EVERY_MS = 55 * SECOND;

let lastTriedAt = -Infinity;
let running: Promise<void> = Promise.resolve();
let following: Promise<void> | null = null;

async function upload(): Promise<void> {
  const { status, user } = useSession.getState();
  if (status === "expired" && user && useTracking.getState().state !== null) {
    // Nothing can be sent, but logging must stop if the driver has been deactivated since.
    lastTriedAt = now();
    await credentials.checkDeactivation(user.id);
    await reloadEngine();
  }
  const engine = user && engineOf(user.id);
  if (status !== "signedIn" || !engine) return;
  const api = apiFor(user.id);
  await pointQueue
    .upload(
      user.id,
      (batch) => {
        lastTriedAt = now();
        return engine.sendPoints(batch);
      },
      (sent) =>
        sentLog
          .keep("points", { userId: user.id, at: api.answeredAt() ?? now() }, sent)
          .catch(reportFault),
    )
    // Whatever the cause, the points are still queued and go with the next minute's.
    .catch(() => undefined);
}

/** Sends the signed-in driver's points once any upload under way has ended. It never rejects. */
export function uploadPoints(): Promise<void> {
  following ??= running.then(() => {
    following = null;
    running = upload();
    return running;
  });
  return following;
}

export async function uploadPointsEachMinute(): Promise<void> {
  if (Math.abs(now() - lastTriedAt) >= UPLOAD_EVERY_MS) await uploadPoints();
}

export function uploadPointsOnReconnecting(): void {
  useSyncState.subscribe(({ online }, before) => {
    if (online && !before.online) void uploadPoints();
  });
  useSession.subscribe(({ status }, before) => {
    if (status === "signedIn" && before.status !== status) void uploadPoints();
  });
}
