import { DAY } from "@tjd/core/time/units";

const UPLOAD_GRACE = 30 * DAY;

/** For 30 days a deactivated user may still send what they captured before. */
export function mayStillUpload(
  { deactivatedAt }: { deactivatedAt: number | null },
  now: number,
): boolean {
  return deactivatedAt === null || now < deactivatedAt + UPLOAD_GRACE;
}
