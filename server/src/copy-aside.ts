import { sql } from "kysely";
import { open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { openSqlite } from "./db/sqlite";
import { flushFolder } from "./media/disk-store";

/**
 * Copies all that a SQLite database has committed, its log included, over any earlier copy. Call it
 * under the write lock, so that nothing commits meanwhile and no other process shares the draft.
 */
export async function copyAside(source: string, copy: string): Promise<void> {
  console.error(`Copying the records to ${copy}, then migrating them`);
  const draft = `${copy}.part`;
  // A connection of its own, as `vacuum` cannot run in a transaction.
  const reader = openSqlite(source);
  try {
    // This empties a draft that a crash has left.
    const file = await open(draft, "w", 0o600);
    await sql`vacuum into ${draft}`
      .execute(reader)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(draft, copy);
    await flushFolder(dirname(copy));
  } catch (error) {
    await rm(draft, { force: true });
    throw new Error(
      `copying them aside failed (${(error as Error).message}). They are unchanged. Make room for a copy of ${source} beside it, and start again`,
      { cause: error },
    );
  } finally {
    await reader.destroy();
  }
}
