import type { Page } from "@tjd/core/contracts/common";
import { LIMITS } from "@tjd/core/limits";

/** The same lists as the screens read, so that the file shows no more than they do. */
export async function everyPage<Item>(
  list: (page: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit: LIMITS.pageItems });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
