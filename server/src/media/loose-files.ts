// A file is loose until a record attaches it. A device keeps its own copy until then, and sends it
// again when the record is answered `unknown_file`, so sweeping one loses nothing.
import { LIMITS } from "@tjd/core/limits";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { DAY } from "@tjd/core/time/units";
import type { Read, Scope } from "../http/context";
import {
  bytesSentBy,
  deleteIfLoose,
  LEAST_COUNTED_BYTES,
  removalsBefore,
  settleAttached,
  staleKeys,
  takeRemoval,
  type Staleness,
} from "./loose-queries";
import { removeUnusedBytes } from "./shared-bytes";

const KEPT_FOR = 30 * DAY;
/** So that nobody's uploads are held up for longer. */
const KEPT_AT_THE_LIMIT = DAY;
/** Few, as the alerts' sweep waits behind this one. */
const REMOVED_AT_A_TIME = 50;
const SETTLED_AT_A_TIME = 500;

/** A store's fault ends the round, as each could take half a minute. Its file is not met again. */
async function sweepStale(scope: Scope, staleness: Staleness): Promise<void> {
  for (const key of await staleKeys(scope.db, staleness, REMOVED_AT_A_TIME))
    await removeUnusedBytes(scope, ({ db }) => deleteIfLoose(db, key));
}

/** Forgets those that no upload can still overlap, and starts again any that failed. */
async function closeRemovals(scope: Scope): Promise<void> {
  for (const removal of await removalsBefore(scope.db, scope.now - DAY, REMOVED_AT_A_TIME)) {
    await removeUnusedBytes(scope, async ({ db }) =>
      (await takeRemoval(db, removal)) && !removal.isDone ? removal.sha256 : null,
    );
  }
}

export async function sweepLooseFiles(scope: Scope): Promise<void> {
  while ((await settleAttached(scope.db, SETTLED_AT_A_TIME)) === SETTLED_AT_A_TIME);
  await sweepStale(scope, { before: scope.now - KEPT_FOR });
  await closeRemovals(scope);
}

export async function checkRoomFor(read: Read, bytes: number): Promise<Refusal | null> {
  const { id, deactivatedAt } = read.caller;
  const room = LIMITS.looseBytes - Math.max(bytes, LEAST_COUNTED_BYTES);
  const fits = async (since: number | null): Promise<boolean> =>
    (await bytesSentBy(read.db, id, since)) <= room;
  const megabytes = LIMITS.looseBytes / 1e6;
  // They have only a backlog to send, so attaching it makes no more room.
  if (deactivatedAt !== null && !(await fits(deactivatedAt)))
    return refuse("backlog_too_large", megabytes);
  if (await fits(null)) return null;
  await sweepStale(read, { before: read.now - KEPT_AT_THE_LIMIT, uploaderId: id });
  return (await fits(null)) ? null : refuse("too_many_loose_files", megabytes);
}
