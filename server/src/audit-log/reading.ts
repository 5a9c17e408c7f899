import { can } from "@tjd/core/access/roles";
import type { AuditEntry, AuditQuery } from "@tjd/core/contracts/audit";
import type { Page } from "@tjd/core/contracts/common";
import { setImmediate } from "node:timers/promises";
import { pageFrom } from "../db/paging";
import type { Read } from "../http/context";
import { withNames } from "./naming";
import {
  candidateIds,
  entriesById,
  NEWEST_FIRST,
  storedEntries,
  type StoredEntry,
} from "./queries";
import { parseSearch } from "./search";
import { namesOfRenamed } from "./subject-queries";

// A write waits for the batch in hand at each of its steps.
const SIFTED_AT_ONCE = 1_000;
const NAMED_AT_ONCE = 60;

/** Compliance reads the log, but pricing is for dispatchers and admins alone. */
function present({ db, caller }: Read, entries: StoredEntry[]): Promise<AuditEntry[]> {
  if (!can(caller, "dispatch")) {
    for (const values of entries.flatMap(({ before, after }) => [before, after])) {
      delete values?.pricingNotes;
      delete values?.pricingReason;
    }
  }
  return withNames(db, caller.orgId, entries);
}

/** Other requests are served between pages. */
async function* pagesFrom<Item>(
  cursor: string | undefined,
  pageAt: (cursor?: string) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  do {
    const { items, nextCursor } = await pageAt(cursor);
    yield items;
    cursor = nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
}

/** All that match, newest first, a batch at a time. */
export async function* matchingEntries(
  read: Read,
  query: Omit<AuditQuery, "limit">,
): AsyncGenerator<AuditEntry[]> {
  if (!query.search) {
    const pages = pagesFrom(query.cursor, (cursor) =>
      storedEntries(read, { ...query, cursor, limit: NAMED_AT_ONCE }),
    );
    for await (const stored of pages) yield present(read, stored);
    return;
  }
  const renamed = await namesOfRenamed(read.db, read.caller.orgId);
  const { phrases, matches } = parseSearch(query.search, renamed);
  const pages = pagesFrom(query.cursor, (cursor) =>
    candidateIds(read, { ...query, cursor, limit: SIFTED_AT_ONCE }, phrases),
  );
  for await (const ids of pages) {
    while (ids.length > 0) {
      const stored = await entriesById(read.db, ids.splice(0, NAMED_AT_ONCE));
      yield (await present(read, stored)).filter(matches);
      await setImmediate();
    }
  }
}

export async function listEntries(read: Read, query: AuditQuery): Promise<Page<AuditEntry>> {
  if (!query.search) {
    const page = await storedEntries(read, query);
    return { ...page, items: await present(read, page.items) };
  }
  const found: AuditEntry[] = [];
  for await (const batch of matchingEntries(read, query)) {
    if (found.push(...batch) > query.limit) break;
  }
  const rows = found.map((entry) => ({ id: entry.id, at: Date.parse(entry.at), entry }));
  return pageFrom(rows, NEWEST_FIRST, query, ({ entry }) => entry);
}
