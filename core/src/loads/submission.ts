import { checkUnfinished } from "../jobs/moves";
import { hasReached, type JobStatus } from "../jobs/states";
import { LIMITS } from "../limits";
import { refuse, type Refusal } from "../refusals";
import type { CheckState } from "./states";
import { loadChanges, type LoadChange, type LoadFacts } from "./voiding";

interface Photographed {
  /** Of the whole load. Each answer may add its own. */
  photoKeys: readonly string[];
  answers: readonly { photoKeys?: readonly string[] | undefined }[];
}

export function photosOf({ photoKeys, answers }: Photographed): string[] {
  return [...new Set([...photoKeys, ...answers.flatMap((answer) => answer.photoKeys ?? [])])];
}

/** A check is due from arrival at the pickup until the job ends. */
export function checkLoadIsDue(status: JobStatus): Refusal | null {
  return (
    checkUnfinished(status) ?? (hasReached(status, "at_pickup") ? null : refuse("load_not_due"))
  );
}

/** An approved load is checked again only to report a change, which voids the approval. */
export function changesReported(
  latest: (LoadFacts & { state: CheckState }) | undefined,
  next: LoadFacts,
): LoadChange[] | Refusal {
  if (latest?.state !== "approved") return [];
  const changes = loadChanges(latest, next);
  return changes.length > 0 ? changes : refuse("load_already_approved");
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
