interface Coalesced {
  (): Promise<void>;
  /** Waits for the run in progress, if there is one, without asking for another. */
  idle(): Promise<void>;
}

/** Runs `task` one at a time. All the calls made during a run are served by one further run. */
export function coalesce(task: () => Promise<void>): Coalesced {
  let running: Promise<void> | null = null;
  let wanted = false;

  async function runWhileWanted(): Promise<void> {
    try {
      while (wanted) {
        wanted = false;
        await task();
      }
    } finally {
      running = null;
    }
  }

  function request(): Promise<void> {
    wanted = true;
    running ??= Promise.resolve().then(runWhileWanted);
    return running;
  }

  return Object.assign(request, { idle: () => running ?? Promise.resolve() });
}
