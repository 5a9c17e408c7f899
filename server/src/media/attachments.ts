import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Write } from "../http/context";
import { RefusalError } from "../http/refusal-error";
import { filesByKey, insertAttachments, keysHeldBy } from "./queries";

/** The record that a file belongs to. A feature's `fileReader` says who may read each kind. */
export interface FileSubject {
  kind: string;
  id: string;
}

/** Of these keys, the ones that the caller uploaded or that the record already holds. */
export function usableKeys(
  { db, caller }: Write,
  keys: string[],
  subject: FileSubject,
): Promise<string[]> {
  return keysHeldBy(db, keys, caller.id, { subjectKind: subject.kind, subjectId: subject.id });
}

/** Attaches all of the files or none. Call it before writing the record, as a refusal commits. */
export async function attachFiles(
  write: Write,
  keys: string[],
  subject: FileSubject,
): Promise<Refusal | null> {
  const usable = await usableKeys(write, keys, subject);
  if (usable.length < new Set(keys).size) return refuse("unknown_file");
  await insertAttachments(
    write.db,
    usable.map((key) => ({ key, subjectKind: subject.kind, subjectId: subject.id })),
  );
  return null;
}

/**
 * For a record that is kept whatever it says: attaches those that the caller may use, and gives
 * them. A file that is gone undoes the write, so that the device sends it again first.
 */
export async function attachOwnFiles(
  write: Write,
  keys: string[],
  subject: FileSubject,
): Promise<string[]> {
  const stored = await filesByKey(write.db, keys);
  const own = stored.filter((file) => file.uploaderId === write.caller.id).map(({ key }) => key);
  const gone =
    stored.length < new Set(keys).size
      ? refuse("unknown_file")
      : await attachFiles(write, own, subject);
  if (gone) throw new RefusalError(gone);
  return own;
}
