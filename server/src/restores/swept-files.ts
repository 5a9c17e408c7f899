import type { Server } from "../http/context";
import { deleteIfLoose, looseFiles } from "../media/loose-queries";
import { storedName } from "../media/stored-names";

/**
 * A restore brings back the rows of files that were swept after its moment. Left there, one would
 * let a record in with no bytes, where `unknown_file` has the device send its own copy.
 */
export async function forgetSweptFiles({ db, env }: Server): Promise<void> {
  for (const { key, sha256 } of await looseFiles(db)) {
    const stored = await env.files.open(storedName(sha256, "full")).catch(() => "down" as const);
    // Shifts and fatigue alerts must not wait for the store.
    if (stored === "down") return;
    if (stored) stored.destroy();
    else await deleteIfLoose(db, key);
  }
}
