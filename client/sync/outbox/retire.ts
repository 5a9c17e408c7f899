import type { Api } from "../api/api";
import type { FileSource } from "../ports";
import type { OperationRegistry } from "../registry";
import type { SentLog } from "../restore/sent-log";
import type { Snapshot } from "../snapshot";
import { keysOf, type StoredFile } from "../stored-file";
import {
  filesOf,
  isAnswered,
  isHeldByServer,
  needsAttention,
  replacementsIn,
  type OutboxItem,
} from "./item";
import type { Queue } from "./queue";

export interface RetirePorts {
  userId: string;
  api: Api;
  queue: Queue;
  snapshot: Snapshot;
  sentLog: SentLog;
  files: FileSource;
  operations: OperationRegistry;
  now(): number;
  onFault(error: unknown): void;
}

/** Gives the files that the log now keeps. A device too full to log them must still drain. */
async function logAsSent(ports: RetirePorts, sent: OutboxItem[]): Promise<StoredFile[]> {
  if (sent.length === 0) return [];
  const { userId, api, operations, snapshot } = ports;
  const items = sent.map((item) => ({ ...item, pulledIn: snapshot.epoch() }));
  const files = items.flatMap((item) => [
    ...filesOf(item, operations),
    ...replacementsIn(item).map(([, file]) => file),
  ]);
  const at = api.answeredAt() ?? ports.now();
  try {
    await ports.sentLog.keep("items", { userId, at }, { items, files });
    return files;
  } catch (error) {
    ports.onFault(error);
    return [];
  }
}

/** Moves items to the sent log if the server holds them, and removes the files that nothing needs. */
export async function removeItems(
  ports: RetirePorts,
  matches: (item: OutboxItem) => boolean,
): Promise<void> {
  const { queue, files, operations } = ports;
  const keysIn = (items: readonly OutboxItem[]): string[] =>
    keysOf(items.flatMap((item) => filesOf(item, operations)));
  const leaving = queue.items().filter(matches);
  const kept = await logAsSent(ports, leaving.filter(isHeldByServer));
  const ids = new Set(leaving.map(({ id }) => id));
  const released = keysIn(await queue.remove((item) => ids.has(item.id) && matches(item)));
  if (released.length === 0) return;
  const stillNeeded = new Set([...keysIn(queue.items()), ...keysOf(kept)]);
  await files.remove(released.filter((key) => !stillNeeded.has(key)));
}

/** Answered, but not yet followed by a pull, or by the retirement that comes after one. */
export function awaitsPull(item: OutboxItem): boolean {
  return isAnswered(item) && !(item.pulled && needsAttention(item));
}

/**
 * Saves a pull and retires the items that were answered before it began. Any sooner, and a job
 * would flick back to its old status in between.
 */
export async function saveAndRetire(ports: RetirePorts, answered: OutboxItem[]): Promise<void> {
  const { queue, snapshot } = ports;
  const keyAnswered = new Map(answered.map((item) => [item.id, item.retryKey ?? item.id]));
  const wasAnswered = (item: OutboxItem): boolean =>
    isAnswered(item) && keyAnswered.get(item.id) === (item.retryKey ?? item.id);
  const retire = (): Promise<void> =>
    removeItems(ports, (item) => wasAnswered(item) && !needsAttention(item));

  await snapshot.save().catch(async () => {
    // On a full device, the room that the pull needs is held by items that the server now has.
    await retire();
    await snapshot.save();
  });
  for (const { id } of answered.filter(needsAttention)) {
    await queue.update(id, (item) =>
      wasAnswered(item) ? { ...item, pulled: true, pulledIn: snapshot.epoch() } : item,
    );
  }
  await retire();
}
