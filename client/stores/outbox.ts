import type { Operation } from "@/sync/operation";
import type { OutboxCounts, OutboxItem } from "@/sync/outbox/item";
import type { StoredFile } from "@/sync/stored-file";
import { currentEngine, runSync, useSyncState, useUploads } from "./engine";
import { useShownSync } from "./screen-sync";

async function thenSend(change: Promise<void>): Promise<void> {
  await change;
  void runSync(false);
}

/**
 * Saves something that the driver did. When this resolves it is on the device and on screen; the
 * sending follows by itself. `label` is its line on the Outbox screen.
 */
export async function enqueue<Payload>(
  operation: Operation<Payload>,
  payload: Payload,
  label: string,
): Promise<void> {
  await thenSend(currentEngine().enqueue(operation, payload, label));
}

export function retryItem(id: string): Promise<void> {
  return thenSend(currentEngine().retry(id));
}

export async function retryFailedItems(): Promise<void> {
  const failed = useSyncState.getState().items.filter((item) => item.state === "failed");
  await Promise.all(failed.map(({ id }) => retryItem(id)));
}

export function replaceItemFile(id: string, key: string, replacement: StoredFile): Promise<void> {
  return thenSend(currentEngine().replaceFile(id, key, replacement));
}

export function dismissItem(id: string): Promise<void> {
  return currentEngine().dismiss(id);
}

/** Sends what is waiting and pulls. */
export function syncNow(): Promise<void> {
  return runSync(true);
}

type QueuedItem<Payload> = OutboxItem & { payload: Payload };

/** The items of one operation that are still in the outbox, oldest first. */
export function useQueued<Payload>({ name }: Operation<Payload>): QueuedItem<Payload>[] {
  return useShownSync(({ items }) =>
    items.filter((item): item is QueuedItem<Payload> => item.op === name),
  );
}

/** From 0 to 1 while the outbox is uploading this file. */
export function useUploadProgress(key: string): number | undefined {
  return useUploads((uploads) => uploads[key]);
}

export interface SyncStatus extends OutboxCounts {
  online: boolean;
  pulledAt: number | null;
  pullUnsaved: boolean;
  serverBehind: boolean;
}

export function useSyncStatus(): SyncStatus {
  return useShownSync(({ counts, online, pulledAt, pullUnsaved, awaitingUpgrade }) => ({
    ...counts,
    online,
    pulledAt,
    pullUnsaved,
    serverBehind: awaitingUpgrade.length > 0,
  }));
}
