import type { OperationRegistry } from "../registry";
import { isAnswered, type OutboxItem } from "./item";

/**
 * Walks the unanswered items, oldest first, saying which earlier item holds each one back, if any.
 * An item is held only by one about the same subject, or about a subject that it comes after.
 */
export function* inSendingOrder(
  items: readonly OutboxItem[],
  operations: OperationRegistry,
): Generator<{ item: OutboxItem; heldBy: OutboxItem | undefined }> {
  const oldestAbout = new Map<string, OutboxItem>();
  for (const item of items) {
    const operation = operations.get(item.op);
    if (!operation || isAnswered(item)) continue;
    const subject = operation.subject(item.payload);
    const heldBy = [subject, ...(operation.after?.(item.payload) ?? [])]
      .map((awaited) => oldestAbout.get(awaited))
      .find(Boolean);
    if (!oldestAbout.has(subject)) oldestAbout.set(subject, item);
    yield { item, heldBy };
  }
}
