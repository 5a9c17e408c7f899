import { Id, positionOf } from "@tjd/core/contracts/common";
import type { MissingFile, UploadedFile } from "@tjd/core/contracts/media";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import pLimit from "p-limit";
import { v5 as idFromName } from "uuid";
import type { z } from "zod";
import { newId } from "../db/ids";
import type { NewRow } from "../db/schema";
import { toFlag } from "../db/table";
import type { Read } from "../http/context";
import { inspectFile } from "./inspect";
import { filesByKey, saveFile } from "./queries";
import type { Received } from "./receive";
import { storedName } from "./stored-names";

/** A file is held in memory only while it is in one of these lanes. */
const LARGE_FILE_BYTES = 1_000_000;
const smallFiles = pLimit(8);
const largeFiles = pLimit(2);

type Content = Pick<NewRow<"media">, "type" | "bytes" | "sha256" | "passwordProtected">;

/** A device names its file with a UUID. Any other idempotency key maps to one, per user. */
export function keyFor(userId: string, idempotencyKey: string | undefined): string {
  if (idempotencyKey === undefined) return newId();
  return (
    Id.safeParse(idempotencyKey).data ?? idFromName(`${userId} ${idempotencyKey}`, idFromName.URL)
  );
}

async function storeContent({ env }: Read, path: string): Promise<Content | Refusal> {
  const bytes = await readFile(path);
  const inspected = await inspectFile(bytes);
  if (isRefusal(inspected)) return inspected;

  const { type, thumbnail, passwordProtected } = inspected;
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  await Promise.all([
    env.files.put(storedName(sha256, "full"), bytes),
    thumbnail && env.files.put(storedName(sha256, "thumbnail"), thumbnail),
  ]);
  return { type, bytes: bytes.length, sha256, passwordProtected: toFlag(passwordProtected) };
}

function ownership(
  { caller, now }: Read,
  key: string,
): Pick<NewRow<"media">, "key" | "orgId" | "uploaderId" | "receivedAt"> {
  return { key, orgId: caller.orgId, uploaderId: caller.id, receivedAt: now };
}

/** The bytes are kept exactly as sent, and are on disk before the row that names them. */
export async function storeUpload(
  read: Read,
  key: string,
  { path, bytes, facts }: Received,
): Promise<UploadedFile | Refusal> {
  const { name = "", takenAt = null, position, source } = facts;
  const { id, deactivatedAt } = read.caller;
  if (deactivatedAt !== null) {
    // Filling a "File missing" placeholder would change a record with no word to the office.
    const isPlaceholder = (await filesByKey(read.db, [key]))[0]?.sha256 === null;
    if (isPlaceholder || (takenAt ?? 0) > deactivatedAt) return refuse("account_deactivated");
  }

  const lane = bytes > LARGE_FILE_BYTES ? largeFiles : smallFiles;
  const content = await lane(() => storeContent(read, path));
  if (isRefusal(content)) return content;
  const stored = await saveFile(read.db, {
    ...ownership(read, key),
    ...content,
    ...positionOf(position ?? {}),
    name,
    takenAt,
    source,
  });
  return stored.uploaderId === id && stored.sha256 === content.sha256
    ? { key }
    : refuse("key_reused");
}

/** Lets a record go without a file that the server will not take. */
export async function markMissing(
  read: Read,
  key: string,
  reason: string,
): Promise<z.infer<typeof MissingFile> | Refusal> {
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
