import { checkUnfinished } from "../jobs/moves";
import { hasReached } from "../jobs/states";
import { LIMITS } from "../limits";
import { refuse, type Refusal } from "../refusals";
import type { LoadStanding } from "./states";

interface Photographed {
  /** Of the whole load. Each answer may add its own. */
  photoKeys: readonly string[];
  answers: readonly { photoKeys?: readonly string[] | undefined }[];
}

export function photosOf({ photoKeys, answers }: Photographed): string[] {
  return [...new Set([...photoKeys, ...answers.flatMap((answer) => answer.photoKeys ?? [])])];
}

/** A check is due at the pickup, and again after departure once a change has voided it. */
export function checkLoadIsDue({ status, loadApproval }: LoadStanding): Refusal | null {
  const finished = checkUnfinished(status);
  if (finished) return finished;
  if (!hasReached(status, "at_pickup")) return refuse("load_not_due");
  return loadApproval === "approved" ? refuse("load_already_approved") : null;
}

/** Earlier attempts' photos may be kept, but they do not show the load as it is now. */
export function checkLoadPhotos(
  keys: readonly string[],
  earlier: readonly { photoKeys: readonly string[] }[],
): Refusal | null {
  if (keys.length === 0) return refuse("load_photo_needed");
  if (keys.length > LIMITS.photosPerRecord)
    return refuse("load_photo_limit", LIMITS.photosPerRecord);
  const outdated = new Set(earlier.flatMap((check) => check.photoKeys));
  return keys.every((key) => outdated.has(key)) ? refuse("load_new_photo_needed") : null;
}
