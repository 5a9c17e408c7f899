import { aboutText, authorOf, changesOf, jobName, titleOf } from "@tjd/core/audit/entry-text";
import type { AuditEntry } from "@tjd/core/contracts/audit";
import { groupBy } from "@tjd/core/group-by";
import { setImmediate } from "node:timers/promises";
import type { Db, Row } from "../db/schema";
import { eachApart } from "../http/apart";
import type { Scope } from "../http/context";
import { searchable } from "../jobs/search-queries";
import { withNames } from "./naming";
import { entriesAfterLastText, insertTexts, parsed } from "./queries";
import type { PartyName } from "./subject-queries";

/** As many as can be named without holding up other requests. */
export const BATCH_ENTRIES = 200;
const BATCHES_IN_A_SWEEP = 25;
const JOB_NUMBER = /(?:\bjob\s*#?|(?<!\S)#)(\d{1,9})\b/i;

const wholeWords = (text: string): string => `${searchable(text)} `;

/** Without times, which would change with the firm's zone. */
function searchTextOf(entry: AuditEntry): string {
  const values = changesOf(entry, () => " ").flatMap(({ value, isInternal }) =>
    isInternal ? [] : value,
  );
  return wholeWords([titleOf(entry), authorOf(entry), aboutText(entry), ...values].join(" "));
}

function partiesIn({ userId, about, names }: AuditEntry): (string | null)[] {
  return [userId, ...about.map(({ id }) => id), ...Object.keys(names)];
}

export interface Search {
  /** A match's text holds a phrase from each of these lists. */
  phrases: string[][];
  matches: (entry: AuditEntry) => boolean;
}

/**
 * Each word must begin a word that the entry shows, or one in another name of a person or vehicle
 * that it shows. "job 12" and "#12" mean that job alone.
 */
export function parseSearch(typed: string, renamed: PartyName[]): Search {
  const number = JOB_NUMBER.exec(typed)?.[1];
  const jobs = number ? [jobName(Number(number))] : [];
  const words = typed.replace(JOB_NUMBER, "").split(/\s+/);
  const names = renamed.map(({ id, name }) => ({ id, text: searchable(name) }));
  const terms = [...jobs.map(wholeWords), ...words.map(searchable)].map((phrase) => ({
    phrase,
    partyIds: new Set<string | null>(
      names.filter(({ text }) => text.includes(phrase)).map(({ id }) => id),
    ),
  }));
  return {
    phrases: terms.map(({ phrase, partyIds }) => {
      const others = names.filter(({ id, text }) => partyIds.has(id) && !text.includes(phrase));
      return [phrase, ...new Set(others.map(({ text }) => text))];
    }),
    matches(entry) {
      if (!jobs.every((job) => entry.about.some(({ name }) => name === job))) return false;
      const text = searchTextOf(entry);
      return terms.every(
        ({ phrase, partyIds }) =>
          text.includes(phrase) || partiesIn(entry).some((id) => partyIds.has(id)),
      );
    },
  };
}

async function indexEntries(db: Db, rows: Row<"auditEntries">[]): Promise<void> {
  const entries: AuditEntry[] = [];
  for (const [orgId, own] of groupBy(rows.map(parsed), (entry) => entry.orgId)) {
    entries.push(...(await withNames(db, orgId, own)));
    await setImmediate();
  }
  // In one order, so that two processes cannot each wait for the other's row.
  entries.sort((one, other) => (one.id < other.id ? -1 : 1));
  await insertTexts(
    db,
    entries.map((entry) => ({ id: entry.id, searchText: searchTextOf(entry) })),
  );
}

async function* newBatches(db: Db): AsyncGenerator<Row<"auditEntries">[]> {
  let afterId = "";
  for (let batch = 0; batch < BATCHES_IN_A_SWEEP; batch++) {
    const rows = await entriesAfterLastText(db, afterId, BATCH_ENTRIES);
    if (rows.length === 0) return;
    yield rows;
    afterId = rows.at(-1)!.id;
  }
}

/** An entry that fails is left with no text, so no search rules it out. */
export function indexNewEntries({ db }: Scope): Promise<void> {
  return eachApart(newBatches(db), (rows) =>
    indexEntries(db, rows).catch(() => eachApart(rows, (row) => indexEntries(db, [row]))),
  );
}
