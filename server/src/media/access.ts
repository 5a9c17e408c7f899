import type { Row } from "../db/schema";
import type { Read } from "../http/context";
import { hook, type Registration } from "../http/hook";
import type { FileSubject } from "./attachments";
import { attachmentsOf, filesByKey } from "./queries";

/** "personal" is a yes, for a document whose opening goes in the audit log. */
export type FileAccess = boolean | "personal";

interface ReadableFile {
  file: Row<"media">;
  /** Set when the caller may read it only as this record's personal document. */
  personalTo: FileSubject | null;
}

const mayReadFiles = hook<[read: Read, subject: FileSubject], FileAccess>();

/** For a feature's hooks: may the caller read the files of this record, which is of that kind? */
export function fileReader(
  kind: string,
  mayRead: (read: Read, subjectId: string) => Promise<FileAccess>,
): Registration {
  return mayReadFiles.register(async (read, of) => of.kind === kind && mayRead(read, of.id));
}

async function accessTo(read: Read, subject: FileSubject): Promise<FileAccess> {
  return (await mayReadFiles(read, subject)).find(Boolean) ?? false;
}

/** A file is its uploader's alone until it is attached, and then follows its records. */
export async function readableFiles(read: Read, keys: string[]): Promise<ReadableFile[]> {
  const attachments = await attachmentsOf(read.db, keys);
  // A record's files are asked for together, so each record is judged once.
  const judged = new Map<string, FileAccess>();
  async function judge(subject: FileSubject): Promise<FileAccess> {
    const name = `${subject.kind} ${subject.id}`;
    if (!judged.has(name)) judged.set(name, await accessTo(read, subject));
    return judged.get(name) ?? false;
  }

  async function readable(file: Row<"media">): Promise<ReadableFile | null> {
    const held = attachments.filter(({ key }) => key === file.key);
    if (held.length === 0)
      return file.uploaderId === read.caller.id ? { file, personalTo: null } : null;
    let personalTo: FileSubject | null = null;
    for (const { subjectKind: kind, subjectId: id } of held) {
      const access = await judge({ kind, id });
      if (access === true) return { file, personalTo: null };
      if (access === "personal") personalTo = { kind, id };
    }
    return personalTo && { file, personalTo };
  }

  const found: ReadableFile[] = [];
  for (const file of await filesByKey(read.db, keys)) {
    const one = await readable(file);
    if (one) found.push(one);
  }
  return found;
}
