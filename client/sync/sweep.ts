import { DAY } from "@tjd/core/time/units";
import type { Records } from "./records";
import { CACHES, DRAFTS, OUTBOXES, storageKeys } from "./storage-keys";

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
/** A photo that was just taken is named by nothing until its form is next saved. */
const GRACE_MS = DAY;

interface SweepPorts {
  records: Records;
  files: { keys(): Promise<string[]>; remove(keys: string[]): Promise<void> };
  now(): number;
}

/** Null when something cannot be read, as it might name any file. */
async function idsInUse(records: Records): Promise<Set<string> | null> {
  const found = await Promise.all([OUTBOXES, DRAFTS, CACHES].map((area) => records.readAll(area)));
  if (found.some(({ unreadable }) => unreadable > 0)) return null;
  return new Set(found.flatMap(({ values }) => JSON.stringify(values).match(UUID) ?? []));
}

/** Deletes the files that no user's outbox, drafts or cached pull has named for a day. */
export async function sweepFiles({ records, files, now }: SweepPorts): Promise<void> {
  const stored = await files.keys();
  const inUse = stored.length > 0 && (await idsInUse(records));
  if (!inUse) return;
  const before = (await records.read<Record<string, number>>(storageKeys.unusedFiles)) ?? {};
  const unused = stored
    .filter((key) => !inUse.has(key))
    .map((key) => [key, before[key] ?? now()] as const);
  const isDue = (since: number): boolean => now() - since >= GRACE_MS;
  await files.remove(unused.filter(([, since]) => isDue(since)).map(([key]) => key));
  const stillInGrace = unused.filter(([, since]) => !isDue(since));
  await records.write(storageKeys.unusedFiles, Object.fromEntries(stillInGrace));
}
