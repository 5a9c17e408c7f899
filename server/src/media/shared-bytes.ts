// Files with one hash share their bytes, and no transaction reaches the file store. So an upload
// and a removal each look for the other under the hash's lock, and the later one gives way.
import { refuse, type Refusal } from "@tjd/core/refusals";
import { MINUTE } from "@tjd/core/time/units";
import { lockNames } from "../db/lock";
import type { NewRow, Row } from "../db/schema";
import type { Scope, Work } from "../http/context";
import { savepoint, transact } from "../http/transact";
import { findRemoval, isHashInUse, saveRemoval } from "./loose-queries";
import { saveFile } from "./queries";
import { storedName } from "./stored-names";

/** Far beyond the store's deadlines: a removal that is unfinished after this has died. */
const LONGEST_REMOVAL = 10 * MINUTE;

/** Commits the row only once `put` has stored bytes that no removal can have taken. */
export async function saveWithBytes(
  scope: Scope,
  file: NewRow<"media"> & { sha256: string },
  put: () => Promise<unknown>,
): Promise<Row<"media"> | Refusal> {
  const earlier = await findRemoval(scope.db, file.sha256);
  if (earlier?.isDone === 0 && scope.now < earlier.startedAt + LONGEST_REMOVAL)
    return refuse("too_many_requests");
  await put();
  return transact(scope, async (work) => {
    const undo = await savepoint(work);
    const stored = await saveFile(work.db, file);
    await lockNames(work, [file.sha256]);
    const latest = await findRemoval(work.db, file.sha256);
    if (!latest || latest.startedAt === earlier?.startedAt) return stored;
    await undo();
    return refuse("too_many_requests");
  });
}

/** Runs `release`, and removes the bytes of the hash that it gives unless a row still has it. */
export async function removeUnusedBytes(
  scope: Scope,
  release: (work: Work) => Promise<string | null | undefined>,
): Promise<void> {
  const removal = await transact(scope, async (work) => {
    const sha256 = await release(work);
    if (!sha256) return null;
    await lockNames(work, [sha256]);
    if (await isHashInUse(work.db, sha256)) return null;
    // Its own process, or a later sweep, will finish it.
    if ((await findRemoval(work.db, sha256))?.isDone === 0) return null;
    const started = { sha256, startedAt: work.env.clock(), isDone: 0 } as const;
    await saveRemoval(work.db, started);
    return started;
  });
  if (!removal) return;
  for (const size of ["thumbnail", "full"] as const)
    await scope.env.files.remove(storedName(removal.sha256, size));
  await saveRemoval(scope.db, { ...removal, isDone: 1 });
}
