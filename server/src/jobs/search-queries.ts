import type { Place } from "@tjd/core/contracts/jobs";
import { sql, type RawBuilder } from "kysely";
import type { Read, Write } from "../http/context";

const PLACES_OFFERED = 4;

const WORD = /\p{Script=Han}|[^\P{L}\p{Script=Han}]+|\p{N}+/gu;
const WORD_OR_SIGN = new RegExp(`${WORD.source}|\\S`, "gu");

/**
 * Lower case and without accents, so that "nguyen" finds "Nguyễn" on both databases, and with a
 * space before each word, number and sign, so that "4521" finds "PO4521".
 */
export function searchable(text: string): string {
  const folded = text
    .normalize("NFD")
    .replace(/\p{Diacritic}/gu, "")
    .toLowerCase();
  return ` ${(folded.match(WORD_OR_SIGN) ?? []).join(" ")}`;
}

/** The distinct words and numbers of a `searchable` text. */
export function wordsOf(searchText: string): string[] {
  return [...new Set(searchText.match(WORD))];
}

/** True of a row whose `searchText` has a word that begins with each of these, in any order. */
export function holdsWords(search: string): RawBuilder<boolean> {
  return holdsPhrases(search.split(" ").map(searchable));
}

/** The same, of pieces that are already `searchable`. */
export function holdsPhrases(phrases: string[]): RawBuilder<boolean> {
  const tests = phrases.map((phrase) => {
    const pattern = `%${phrase.replace(/[!%_]/g, "!$&")}%`;
    return sql`"searchText" like ${pattern} escape '!'`;
  });
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** An address keeps the coordinates that it last had. */
export async function rememberPlaces({ db, caller, now }: Write, places: Place[]): Promise<void> {
  const byText = new Map(places.map((place) => [searchable(place.address), place]));
  // Sorted, so that two transactions never wait on each other's rows.
  const rows = [...byText.keys()].sort().map((searchText) => ({
    ...byText.get(searchText)!,
    searchText,
    orgId: caller.orgId,
    usedAt: now,
  }));
  await db
    .insertInto("jobPlaces")
    .values(rows)
    .onConflict((clash) =>
      clash.columns(["orgId", "searchText"]).doUpdateSet(({ fn, ref }) => ({
        address: ref("excluded.address"),
        lat: fn.coalesce("excluded.lat", "jobPlaces.lat"),
        lng: fn.coalesce("excluded.lng", "jobPlaces.lng"),
        usedAt: now,
      })),
    )
    .execute();
}

export function findPlaces({ db, caller }: Read, search: string): Promise<Place[]> {
  return db
    .selectFrom("jobPlaces")
    .select(["address", "lat", "lng"])
    .where("orgId", "=", caller.orgId)
    .where(holdsWords(search))
    .orderBy("usedAt", "desc")
    .limit(PLACES_OFFERED)
    .execute();
}
