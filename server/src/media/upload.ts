import { Id, positionOf } from "@tjd/core/contracts/common";
import type { MissingFile, UploadedFile } from "@tjd/core/contracts/media";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import pLimit from "p-limit";
import { v5 as idFromName } from "uuid";
import type { z } from "zod";
import { newId } from "../db/ids";
import type { NewRow, Row } from "../db/schema";
import { toFlag } from "../db/table";
import type { Read } from "../http/context";
import { inspectFile } from "./inspect";
import { checkRoomFor } from "./loose-files";
import { filesByKey, saveFile } from "./queries";
import type { Received } from "./receive";
import { removeUnusedBytes, saveWithBytes } from "./shared-bytes";
import { storedName } from "./stored-names";

/** A file is held in memory only while it is in one of these lanes. */
const LARGE_FILE_BYTES = 1_000_000;
const smallFiles = pLimit(8);
const largeFiles = pLimit(2);

/** A device names its file with a UUID. Any other idempotency key maps to one, per user. */
export function keyFor(userId: string, idempotencyKey: string | undefined): string {
  if (idempotencyKey === undefined) return newId();
  return (
    Id.safeParse(idempotencyKey).data ?? idFromName(`${userId} ${idempotencyKey}`, idFromName.URL)
  );
}

function ownership(
  { caller, now }: Read,
  key: string,
): Pick<NewRow<"media">, "key" | "orgId" | "uploaderId" | "receivedAt" | "looseSince"> {
  return { key, orgId: caller.orgId, uploaderId: caller.id, receivedAt: now, looseSince: now };
}

async function storeFile(
  read: Read,
  key: string,
  { path, facts }: Received,
): Promise<UploadedFile | Refusal> {
  const bytes = await readFile(path);
  const inspected = await inspectFile(bytes);
  if (isRefusal(inspected)) return inspected;

  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const isAnother = (row: Row<"media">): boolean =>
    row.uploaderId !== read.caller.id || (row.sha256 ?? sha256) !== sha256;
  const [earlier] = await filesByKey(read.db, [key]);
  if (earlier && isAnother(earlier)) return refuse("key_reused");
  const noRoom = earlier?.sha256 ? null : await checkRoomFor(read, bytes.length);
  if (noRoom) return noRoom;

  const { type, thumbnail, passwordProtected } = inspected;
  const { name = "", takenAt = null, position, source } = facts;
  const file = {
    ...ownership(read, key),
    ...positionOf(position ?? {}),
    ...{ type, sha256, name, takenAt, source },
    bytes: bytes.length,
    passwordProtected: toFlag(passwordProtected),
  };
  const stored = await saveWithBytes(read, file, () =>
    Promise.all([
      read.env.files.put(storedName(sha256, "full"), bytes),
      thumbnail && read.env.files.put(storedName(sha256, "thumbnail"), thumbnail),
    ]),
  );
  if (isRefusal(stored)) return stored;
  if (!isAnother(stored)) return { key };
  // Another upload took the key meanwhile.
  await removeUnusedBytes(read, async () => sha256);
  return refuse("key_reused");
}

/** The bytes are kept exactly as sent, and are on disk before the row that names them. */
export async function storeUpload(
  read: Read,
  key: string,
  received: Received,
): Promise<UploadedFile | Refusal> {
  if (read.caller.deactivatedAt !== null) {
    // Filling a "File missing" placeholder would change a record with no word to the office.
    const isPlaceholder = (await filesByKey(read.db, [key]))[0]?.sha256 === null;
    if (isPlaceholder) return refuse("account_deactivated");
  }

  const lane = received.bytes > LARGE_FILE_BYTES ? largeFiles : smallFiles;
  return lane(() => storeFile(read, key, received));
}

/** Lets a record go without a file that the server will not take. */
export async function markMissing(
  read: Read,
  key: string,
  reason: string,
): Promise<z.infer<typeof MissingFile> | Refusal> {
  const [earlier] = await filesByKey(read.db, [key]);
  const noRoom = earlier ? null : await checkRoomFor(read, 0);
  if (noRoom) return noRoom;
  const blank = { name: "", source: "unknown", passwordProtected: 0 } as const;
  const stored = await saveFile(read.db, {
    ...ownership(read, key),
    ...blank,
    missingReason: reason,
  });
  return stored.uploaderId === read.caller.id
    ? { key, missing: stored.sha256 === null }
    : refuse("key_reused");
}
