import { createLocalLocks } from "@/sync/local-locks";

export const withLock = createLocalLocks();
