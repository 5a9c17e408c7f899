/** Raise this when a pull changes shape. It drops cached pulls, and never touches an outbox. */
const CACHE_FORMAT = 1;

export const OUTBOXES = "outbox/";
export const SIGN_OUTS = "sign-out/";
export const DRAFTS = "draft/";
export const CACHES = "cache/";

/** Everything that belongs to a person is stored under their id, as phones are shared. */
export const storageKeys = {
  outbox: (userId: string): string => `${OUTBOXES}${userId}/`,
  outboxRevision: (userId: string): string => `revision/${userId}`,
  outboxSequence: (userId: string): string => `sequence/${userId}`,
  epoch: (userId: string): string => `epoch/${userId}`,
  cache: (userId: string, part: string): string => `${CACHES}${CACHE_FORMAT}/${userId}/${part}`,
  draft: (userId: string, form: string): string => `${DRAFTS}${userId}/${form}`,
  draftsUpgraded: (userId: string): string => `drafts-upgraded/${userId}`,
  profile: (userId: string): string => `profile/${userId}`,
  signIn: (userId: string): string => `sign-in/${userId}`,
  deactivated: (userId: string): string => `deactivated/${userId}`,
  lastUser: "last-user",
  clock: "clock",
  unusedFiles: "unused-files",
} as const;

export const cacheOwner = (cacheKey: string): string => cacheKey.split("/")[2]!;
