import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Write } from "../http/context";

/** The record that a file belongs to. A feature's `fileReaders` says who may read each kind. */
export interface FileSubject {
  kind: string;
  id: string;
}

/** Of these keys, the ones that the caller uploaded or that the record already holds. */
export async function usableKeys(
  write: Write,
  keys: string[],
  subject: FileSubject,
): Promise<string[]> {
  if (keys.length === 0) return [];
  const rows = await write.db
    .selectFrom("media")
    .select("key")
    .where("key", "in", keys)
    .where((where) =>
      where.or([
        where("uploaderId", "=", write.caller.id),
        where.exists(
          where
            .selectFrom("attachments")
            .select("attachments.key")
            .whereRef("attachments.key", "=", "media.key")
            .where("subjectKind", "=", subject.kind)
            .where("subjectId", "=", subject.id),
        ),
      ]),
    )
    .execute();
  return rows.map((row) => row.key);
}

/** Attaches all of the files or none. Returned from a write route, the refusal undoes the write. */
export async function attachFiles(
  write: Write,
  keys: string[],
  subject: FileSubject,
): Promise<Refusal | null> {
  const usable = await usableKeys(write, keys, subject);
  if (usable.length < new Set(keys).size) return refuse("unknown_file");
  if (usable.length === 0) return null;
  await write.db
    .insertInto("attachments")
    .values(usable.map((key) => ({ key, subjectKind: subject.kind, subjectId: subject.id })))
    .onConflict((clash) => clash.doNothing())
    .execute();
  return null;
}
