// A file is loose until a record attaches it. A device keeps its own copy until then, and sends it
// again when the record is answered `unknown_file`, so sweeping one loses nothing.
import { LIMITS } from "@tjd/core/limits";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { DAY, SECOND } from "@tjd/core/time/units";
import { eachApart, stepsApart } from "../http/apart";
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
const REMOVED_AT_A_TIME = 50;
const SETTLED_AT_A_TIME = 500;
/** The alerts' sweep waits behind this one, and a silent store takes half a minute over each file. */
const LONGEST_TURN = 2 * SECOND;

interface Turn extends Scope {
  endsAt: number;
}

const turnFrom = (scope: Scope): Turn => ({ ...scope, endsAt: scope.env.clock() + LONGEST_TURN });

/** What the turn has no time for waits for the next. */
function eachInTurn<Item>(
  { env, endsAt }: Turn,
  items: Item[],
  run: (item: Item) => Promise<void>,
): Promise<void> {
  return eachApart(items, async (item) => env.clock() < endsAt && run(item));
}

async function sweepStale(turn: Turn, staleness: Staleness): Promise<void> {
  await eachInTurn(turn, await staleKeys(turn.db, staleness, REMOVED_AT_A_TIME), (key) =>
    removeUnusedBytes(turn, ({ db }) => deleteIfLoose(db, key)),
  );
}

/** Forgets those that no upload can still overlap, and starts again any that failed. */
async function closeRemovals(turn: Turn): Promise<void> {
  const removals = await removalsBefore(turn.db, turn.now - DAY, REMOVED_AT_A_TIME);
  await eachInTurn(turn, removals, (removal) =>
    removeUnusedBytes(turn, async ({ db }) =>
      (await takeRemoval(db, removal)) && !removal.isDone ? removal.sha256 : null,
    ),
  );
}

async function settleAllAttached({ db }: Scope): Promise<void> {
  while ((await settleAttached(db, SETTLED_AT_A_TIME)) === SETTLED_AT_A_TIME);
}

export function sweepLooseFiles(scope: Scope): Promise<void> {
  return stepsApart<Turn>(
    settleAllAttached,
    (turn) => sweepStale(turn, { before: turn.now - KEPT_FOR }),
    closeRemovals,
  )(turnFrom(scope));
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
  await sweepStale(turnFrom(read), { before: read.now - KEPT_AT_THE_LIMIT, uploaderId: id });
  return (await fits(null)) ? null : refuse("too_many_loose_files", megabytes);
}
