import { DAY } from "@tjd/core/time/units";
import type { Records } from "./records";
import type { SentLog } from "./restore/sent-log";
import { CACHES, DRAFTS, OUTBOXES, storageKeys } from "./storage-keys";

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
/** A photo that was just taken is named by nothing until its form is next saved. */
const GRACE_MS = DAY;
/** Sent files give way before a day's new photos could run short of room. */
const KEEP_FREE_BYTES = 300_000_000;
/** All that they get in a browser that does not say how much room it has. */
const UNMEASURED_BYTES = 50_000_000;

interface SweepPorts {
  records: Records;
  files: {
    keys(): Promise<string[]>;
    remove(keys: string[]): Promise<void>;
    freeBytes(): Promise<number | null>;
  };
  sentLog: SentLog;
  now(): number;
}

/** Null when something cannot be read, as it might name any file. */
async function idsInUse(records: Records): Promise<Set<string> | null> {
  const found = await Promise.all([OUTBOXES, DRAFTS, CACHES].map((area) => records.readAll(area)));
  if (found.some(({ unreadable }) => unreadable > 0)) return null;
  return new Set(found.flatMap(({ values }) => JSON.stringify(values).match(UUID) ?? []));
}

/** Of the files that only the sent log needs, deletes the oldest until there is room. Gives all their keys. */
async function trimSentFiles(
  { sentLog, files }: SweepPorts,
  spare: Set<string>,
): Promise<string[]> {
  const sent = (await sentLog.read("items")).flatMap((entry) => entry.files);
  const sizes = new Map(
    sent.filter(({ key }) => spare.has(key)).map(({ key, bytes }) => [key, bytes]),
  );
  const free = await files.freeBytes();
  const held = [...sizes.values()].reduce((sum, bytes) => sum + bytes, 0);
  let excess = free === null ? held - UNMEASURED_BYTES : KEEP_FREE_BYTES - free;
  const doomed: string[] = [];
  for (const [key, bytes] of sizes) {
    if (excess <= 0) break;
    doomed.push(key);
    excess -= bytes;
  }
  await files.remove(doomed);
  return [...sizes.keys()];
}

/** Deletes the files that no user's outbox, drafts, cached pull or sent log has named for a day. */
export async function sweepFiles(ports: SweepPorts): Promise<void> {
  const { records, files, sentLog, now } = ports;
  await sentLog.dropExpired(now());
  const stored = await files.keys();
  const inUse = stored.length > 0 && (await idsInUse(records));
  if (!inUse) return;
  const spare = new Set(stored.filter((key) => !inUse.has(key)));
  for (const key of await trimSentFiles(ports, spare)) spare.delete(key);
  const before = (await records.read<Record<string, number>>(storageKeys.unusedFiles)) ?? {};
  const unused = [...spare].map((key) => [key, before[key] ?? now()] as const);
  const isDue = (since: number): boolean => now() - since >= GRACE_MS;
  await files.remove(unused.filter(([, since]) => isDue(since)).map(([key]) => key));
  const stillInGrace = unused.filter(([, since]) => !isDue(since));
  await records.write(storageKeys.unusedFiles, Object.fromEntries(stillInGrace));
}
