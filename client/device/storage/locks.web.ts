import { createLocalLocks } from "@/sync/local-locks";
import type { WithLock } from "@/sync/ports";

/** A page served over plain HTTP gets no Web Locks. Receipts still stop two tabs doubling a write. */
export const withLock: WithLock = isSecureContext
  ? async (name, task) => await navigator.locks.request(name, task)
  : createLocalLocks();
