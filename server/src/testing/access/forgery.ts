import { z } from "zod";
import { TABLES, type Db, type Schema } from "../../db/schema";
import type { Route } from "../../http/route";
import type { Request } from "./writing";

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMES = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

export function fieldsTakenBy({ body }: Route): string[] {
  const schema = body && z.toJSONSchema(body, { io: "input", unrepresentable: "any" });
  return Object.keys(schema?.properties ?? {});
}

/** The request once for each id in it, with that id alone taken from another firm's like request. */
export function withForeignIds(
  request: Request,
  foreign: Request,
  inert: string[] = [],
): [label: string, Request][] {
  const forged: [string, Request][] = request.id
    ? [["the path", { ...request, id: foreign.id }]]
    : [];
  for (const [field, value] of Object.entries(request.body ?? {})) {
    if (inert.includes(field) || value === undefined) continue;
    const text = JSON.stringify(value);
    const theirs = JSON.stringify((foreign.body as Record<string, unknown>)[field]).match(UUIDS)!;
    for (const [place, id] of (text.match(UUIDS) ?? []).entries()) {
      const body = { ...request.body, [field]: JSON.parse(text.replace(id, theirs[place]!)) };
      forged.push([field, { ...request, body }]);
    }
  }
  return forged;
}

/** As if it had been made at that time. */
export function backdated(request: Request, at: string): Request {
  return request.body instanceof FormData
    ? request
    : JSON.parse(JSON.stringify(request).replace(TIMES, at));
}

/** A refusal may leave these behind, with the files of a refused record: they say that it happened. */
const TRACES = ["receipts", "refusedRecords", "throttles"];

/** Every stored row, as text, but for when each driver was last heard from. */
export async function storedRows(db: Db): Promise<Set<string>> {
  const rows = new Set<string>();
  for (const table of Object.keys(TABLES).filter((name) => !TRACES.includes(name))) {
    for (const row of await db
      .selectFrom(table as keyof Schema)
      .selectAll()
      .execute()) {
      const text = JSON.stringify({ ...row, lastContactAt: undefined });
      if (!text.includes('"refused_record"')) rows.add(`${table} ${text}`);
    }
  }
  return rows;
}
