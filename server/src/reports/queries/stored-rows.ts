import type { EntityName } from "@tjd/core/reports/catalogue";
import type { Report } from "@tjd/core/reports/definition";
import type { CellValue } from "@tjd/core/reports/fields";
import { sql } from "kysely";
import { setTimeout as sleep } from "node:timers/promises";
import { oneOffRows } from "../../db/prepared";
import type { Read } from "../../http/context";
import type { ReportRow, RowKey, Rows } from "../rows";
import { allOf, conditionFor } from "./conditions";
import * as firmSources from "./firm-sources";
import * as jobSources from "./job-sources";
import type { Source, Sql } from "./source";

type StoredEntity = Exclude<EntityName, "workDays">;

const SOURCES: { [Name in StoredEntity]: (read: Read) => Source<Name> } = {
  ...firmSources,
  ...jobSources,
};

// A driver's write waits for the batch in hand at each of its steps, so batches are small, and
// the pause between them is long enough for several steps.
const BATCH_ROWS = 40;
const PAUSE_MS = 3;

interface Plan extends Pick<Source, "from" | "byDate"> {
  key: Sql[];
  columns: Sql[];
  /** Each scope with the report's filters. */
  parts: Sql[];
}

function planOf(read: Read, entity: StoredEntity, { columns, filters }: Report): Plan {
  const source = SOURCES[entity](read);
  const fields: Record<string, Sql> = source.fields;
  const key = source.key.filter((part) => part !== undefined);
  const conditions = filters.flatMap((filter) => {
    const indexed = source.rangeColumns?.[filter.field.key];
    if (indexed) key[0] = indexed;
    const values = [fields[filter.field.key]!, ...(indexed ? [indexed] : [])];
    return values.map((value) => conditionFor(read, filter, value));
  });
  return {
    ...source,
    key,
    columns: columns.map((field) => fields[field.key]!),
    parts: source.scopes.map((scope) => allOf([scope, ...conditions])),
  };
}

function pastKey({ key, byDate }: Plan, after: RowKey): Sql {
  const past = (operator: string, length: number): Sql =>
    sql`(${sql.join(key.slice(0, length))}) ${sql.raw(operator)} (${sql.join(after.slice(0, length))})`;
  const operator = byDate ? ">" : "<";
  // An index holds only the first two parts.
  return key.length > 2 ? allOf([past(`${operator}=`, 2), past(operator, 3)]) : past(operator, 2);
}

const unionOf = (selects: Sql[]): Sql =>
  sql.join(
    selects.map((select) => sql`select * from (${select}) part`),
    sql` union all `,
  );

async function readBatch({ db }: Read, plan: Plan, after?: RowKey): Promise<CellValue[][]> {
  const selected = [...plan.key, ...plan.columns].map(
    (value, place) => sql`${value} as ${sql.ref(`c${place}`)}`,
  );
  const direction = plan.byDate ? "asc" : "desc";
  const order = plan.key.map((_, place) => `c${place} ${direction}`).join();
  const firstInOrder = sql.raw(`order by ${order} limit ${BATCH_ROWS}`);
  const selects = plan.parts.map((part) => {
    // The key comes first: of two bounds on one column, SQLite seeks by the first.
    const where = allOf(after ? [pastKey(plan, after), part] : [part]);
    return sql`select ${sql.join(selected)} from ${plan.from} where ${where} ${firstInOrder}`;
  });
  const query = sql<Record<string, CellValue>>`${unionOf(selects)} ${firstInOrder}`;
  return (await oneOffRows(db, query)).map((row) => Object.values(row));
}

export function storedRows(read: Read, entity: StoredEntity, report: Report): Rows {
  const plan = planOf(read, entity, report);
  const keyLength = plan.key.length;
  const present = (values: CellValue[]): ReportRow => ({
    key: values.slice(0, keyLength) as RowKey,
    cells: report.columns.map(({ type }, place) => {
      const value = values[keyLength + place] ?? null;
      return type === "flag" && value !== null ? value === 1 : value;
    }),
  });
  const keyTypes: Rows["keyTypes"] = [plan.byDate ? "string" : "number", "string", "number"];
  return {
    keyTypes: keyTypes.slice(0, keyLength),
    async *batches(after) {
      for (;;) {
        const batch = (await readBatch(read, plan, after)).map(present);
        yield batch;
        if (batch.length < BATCH_ROWS) return;
        after = batch.at(-1)!.key;
        await sleep(PAUSE_MS);
      }
    },
    async count(most) {
      const selects = plan.parts.map(
        (part) => sql`select 1 as one from ${plan.from} where ${part}`,
      );
      const query = sql<{ count: number }>`select count(*) as count
        from (${unionOf(selects)} limit ${most}) counted`;
      return (await oneOffRows(read.db, query))[0]!.count;
    },
  };
}
