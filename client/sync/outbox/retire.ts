import type { FileSource } from "../ports";
import type { OperationRegistry } from "../registry";
import type { Snapshot } from "../snapshot";
import { keysOf } from "../stored-file";
import { filesOf, isAnswered, needsAttention, type OutboxItem } from "./item";
import type { Queue } from "./queue";

export interface RetirePorts {
  queue: Queue;
  snapshot: Snapshot;
  files: FileSource;
  operations: OperationRegistry;
}

/** Removes items, then the files that no remaining item needs. */
export async function removeItems(
  { queue, files, operations }: RetirePorts,
  matches: (item: OutboxItem) => boolean,
): Promise<void> {
  const keysIn = (items: readonly OutboxItem[]): string[] =>
    keysOf(items.flatMap((item) => filesOf(item, operations)));
  const released = keysIn(await queue.remove(matches));
  if (released.length === 0) return;
  const stillNeeded = new Set(keysIn(queue.items()));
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
    await queue.update(id, (item) => (wasAnswered(item) ? { ...item, pulled: true } : item));
  }
  await retire();
}
