import { sql, type RawBuilder } from "kysely";
import { insertIfNew } from "../db/insert";
import type { Db, Row } from "../db/schema";
import { searchable, wordsOf } from "./search-queries";

/** With more jobs than this, reading the list in its order fills a page sooner than the index. */
const RARE_UP_TO = 200;
const MOST_WORDS_TRIED = 6;
/** Well inside the size of an index entry. A search is narrowed by this much of a word. */
const INDEXED_LETTERS = 24;
const AFTER_EVERY_LETTER = "\u{10ffff}";

const indexedWordsOf = (searchText: string): string[] =>
  wordsOf(searchText).map((word) => [...word].slice(0, INDEXED_LETTERS).join(""));

/** Words that a job has lost stay, as a search checks every job that the index offers. */
export async function indexWords(
  db: Db,
  job: Pick<Row<"jobs">, "id" | "ownerOrgId" | "assigneeOrgId" | "searchText">,
): Promise<void> {
  const rows = [...new Set([job.ownerOrgId, job.assigneeOrgId])].flatMap((orgId) =>
    indexedWordsOf(job.searchText).map((word) => ({ orgId, word, jobId: job.id })),
  );
  if (rows.length > 0) await insertIfNew(db, "jobWords", rows);
}

/** The ids of the firm's jobs that have a word which begins so. */
export function jobsWithWord(orgId: string, word: string): RawBuilder<string> {
  return sql`select "jobId" from "jobWords"
    where "orgId" = ${orgId} and word >= ${word} and word < ${word + AFTER_EVERY_LETTER}`;
}

/** A word of the search that few of the firm's jobs have, or none. */
export async function rareWordIn(
  db: Db,
  orgId: string,
  search: string,
): Promise<string | undefined> {
  const longestFirst = indexedWordsOf(searchable(search)).sort((a, b) => b.length - a.length);
  for (const word of longestFirst.slice(0, MOST_WORDS_TRIED)) {
    const beyond = sql`${jobsWithWord(orgId, word)} limit 1 offset ${sql.lit(RARE_UP_TO)}`;
    if ((await beyond.execute(db)).rows.length === 0) return word;
  }
  return undefined;
}
