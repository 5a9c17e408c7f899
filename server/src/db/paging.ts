import type { Page } from "@tjd/core/contracts/common";
import { atField, refuse } from "@tjd/core/refusals";
import { sql, type SelectQueryBuilder } from "kysely";
import { RefusalError } from "../http/refusal-error";

export interface PageOrder {
  /** A selected column that is never null, as "table.column". That table's id breaks ties. */
  by: `${string}.${string}`;
  direction: "asc" | "desc";
  /** Default: a whole number, such as an instant. */
  isText?: boolean;
}

function readCursor(cursor: string, order: PageOrder): [id: string, value: string | number] {
  const [, id, value] =
    /^([\w-]+) ([^\0]*)$/.exec(Buffer.from(cursor, "base64url").toString()) ?? [];
  if (
    id === undefined ||
    value === undefined ||
    !(order.isText || Number.isSafeInteger(Number(value)))
  ) {
    throw new RefusalError(
      atField("cursor", refuse("invalid_input", "cursor: Not from this list")),
    );
  }
  return [id, order.isText ? value : Number(value)];
}

interface PageAsked {
  cursor?: string;
  limit: number;
}

/** Narrows a query to one page and one more row, so that a late page costs what the first one does. */
export function keyset<Tables, From extends keyof Tables, Found>(
  query: SelectQueryBuilder<Tables, From, Found>,
  order: PageOrder,
  page: PageAsked,
): SelectQueryBuilder<Tables, From, Found> {
  const [sortKey, idKey] = [sql.ref(order.by), sql.ref(`${order.by.split(".")[0]}.id`)];
  if (page.cursor) {
    const [id, value] = readCursor(page.cursor, order);
    const past = sql.raw(order.direction === "asc" ? ">" : "<");
    query = query.where(sql<boolean>`(${sortKey}, ${idKey}) ${past} (${value}, ${id})`);
  }
  return query
    .orderBy(sortKey, order.direction)
    .orderBy(idKey, order.direction)
    .limit(page.limit + 1);
}

export async function readPage<
  Tables,
  From extends keyof Tables,
  Found extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Tables, From, Found>,
  order: PageOrder,
  page: PageAsked,
  present: (row: Found) => Item,
): Promise<Page<Item>> {
  return pageFrom(await keyset(query, order, page).execute(), order, page, present);
}

/** One page of rows that were worked out in memory, by their text `order` and then their id. */
export function pageAmong<Found extends { id: string; order: string }>(
  rows: Found[],
  page: PageAsked,
): Page<Found> {
  const by: PageOrder = { by: "rows.order", direction: "asc", isText: true };
  const keyOf = ({ order, id }: Found): string => `${order} ${id}`;
  const after = page.cursor ? readCursor(page.cursor, by).toReversed().join(" ") : "";
  const rest = rows
    .filter((row) => keyOf(row) > after)
    .sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
  return pageFrom(rest, by, page, (row) => row);
}

/** The page among the rows that a `keyset` query found. */
export function pageFrom<Found extends { id: string }, Item>(
  rows: Found[],
  order: PageOrder,
  page: PageAsked,
  present: (row: Found) => Item,
): Page<Item> {
  const last = rows.length > page.limit ? rows[page.limit - 1] : undefined;
  const column = order.by.split(".")[1] as keyof Found;
  return {
    items: rows.slice(0, page.limit).map(present),
    nextCursor: last ? Buffer.from(`${last.id} ${last[column]}`).toString("base64url") : null,
  };
}
