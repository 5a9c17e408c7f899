import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import type { Server } from "../http/context";
import { backupsIn } from "./folder";
import { hasOrganisations } from "./queries";
import { holdTurnUntil, takeTurn } from "./schedule-queries";

/** After midnight at Greenwich: 2 am in Brisbane, and midnight in Perth. */
const DUE_AT = 16 * HOUR;
/** How long the others wait for a process that was killed during its turn. */
const TURN_LASTS = 5 * MINUTE;
const RETRY_AFTER = HOUR;

async function isDue(folder: string, now: number): Promise<boolean> {
  const [newest] = await backupsIn(folder, now);
  return !newest || newest.at < now - ((now - DUE_AT) % DAY);
}

/** Runs `backUp` if the folder lacks the last night's backup, and no other process is taking it. */
export async function backUpIfDue(
  { db, env: { clock } }: Server,
  folder: string,
  backUp: () => Promise<unknown>,
): Promise<void> {
  if (!(await isDue(folder, clock())) || !(await hasOrganisations(db))) return;
  if (!(await takeTurn(db, clock(), clock() + TURN_LASTS))) return;
  const holdFor = (ms: number): Promise<void> => holdTurnUntil(db, clock() + ms);
  // Two backups at once would only waste work.
  const renewing = setInterval(() => void holdFor(TURN_LASTS).catch(() => undefined), MINUTE);
  let pause = RETRY_AFTER;
  try {
    // Another process may have finished since the first look.
    if (await isDue(folder, clock())) await backUp();
    pause = 0;
  } finally {
    clearInterval(renewing);
    await holdFor(pause);
  }
}
