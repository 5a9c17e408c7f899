import type { WithLock } from "./ports";

/** Locks within one JavaScript runtime. */
export function createLocalLocks(): WithLock {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
    const release = (): void => {
      if (lastInLine.get(name) === finished) lastInLine.delete(name);
    };
    const finished = result.then(release, release);
    lastInLine.set(name, finished);
    return result;
  };
}
