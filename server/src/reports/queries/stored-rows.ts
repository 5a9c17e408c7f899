import type { EntityName } from "@tjd/core/reports/catalogue";
import type { Report } from "@tjd/core/reports/definition";
import type { CellValue } from "@tjd/core/reports/fields";
import { sql } from "kysely";
import { setImmediate as letOthersRun, setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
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
/** No query looks at more rows than this, however few of them pass the filters. */
export const STRETCH_ROWS = 500;

interface Plan extends Pick<Source, "from" | "byDate"> {
  key: Sql[];
  columns: Sql[];
  /** Each scope with any range of the sort key, which is all that its index can seek by. */
  parts: Sql[];
  /** The other filters, which are put to each row. */
  tests: Sql[];
}

/** The rows past one key, up to and including another. With no key, that end is open. */
interface Stretch {
  after?: RowKey;
  last?: RowKey;
}

const isSameSql = (one: Sql, other: Sql): boolean =>
  isDeepStrictEqual(one.toOperationNode(), other.toOperationNode());

function planOf(read: Read, entity: StoredEntity, { columns, filters }: Report): Plan {
  const source = SOURCES[entity](read);
  const fields: Record<string, Sql> = source.fields;
  const key = source.key.filter((part) => part !== undefined);
  const conditions = filters.flatMap((filter) => {
    const indexed = source.rangeColumns?.[filter.field.key];
    if (indexed) key[0] = indexed;
    const values = [fields[filter.field.key]!, ...(indexed ? [indexed] : [])];
    return values.map((value) => ({ value, test: conditionFor(read, filter, value) }));
  });
  const ranges = conditions
    .filter(({ value }) => isSameSql(value, key[0]!))
    .map(({ test }) => test);
  return {
    ...source,
    key,
    columns: columns.map((field) => fields[field.key]!),
    parts: source.scopes.map((scope) => allOf([scope, ...ranges])),
    tests: conditions.map(({ test }) => test).filter((test) => !ranges.includes(test)),
  };
}

function boundsOf({ key, byDate }: Plan, { after, last }: Stretch): Sql[] {
  const [past, before] = byDate ? [">", "<"] : ["<", ">"];
  const compared = (operator: string, to: RowKey): Sql =>
    sql`(${sql.join(key.slice(0, to.length))}) ${sql.raw(operator)} (${sql.join(to)})`;
  return [
    // An index holds only the first two parts.
    ...(after && after.length > 2 ? [compared(`${past}=`, after.slice(0, 2))] : []),
    ...(after ? [compared(past, after)] : []),
    ...(last ? [compared(`${before}=`, last)] : []),
  ];
}

const unionOf = (selects: Sql[]): Sql =>
  sql.join(
    selects.map((select) => sql`select * from (${select}) part`),
    sql` union all `,
  );

/** Each part's first rows in a stretch that pass the tests, in order: keys, then columns. */
function firstOf(plan: Plan, stretch: Stretch, most: number): Sql {
  const selected = [...plan.key, ...plan.columns].map(
    (value, place) => sql`${value} as ${sql.ref(`c${place}`)}`,
  );
  const direction = plan.byDate ? "asc" : "desc";
  const order = plan.key.map((_, place) => `c${place} ${direction}`).join();
  const firstInOrder = sql.raw(`order by ${order} limit ${most}`);
  const selects = plan.parts.map((part) => {
    // The key comes first: of two bounds on one column, SQLite seeks by the first.
    const where = allOf([...boundsOf(plan, stretch), part, ...plan.tests]);
    return sql`select ${sql.join(selected)} from ${plan.from} where ${where} ${firstInOrder}`;
  });
  return sql`${unionOf(selects)} order by ${sql.raw(order)}`;
}

async function valuesOf({ db }: Read, query: Sql): Promise<CellValue[][]> {
  return (await oneOffRows(db, query)).map((row) => Object.values(row as object));
}

/** Cuts the rows into stretches by their keys alone. Other requests are served between them. */
async function* stretchesOf(read: Read, plan: Plan, after?: RowKey): AsyncGenerator<Stretch> {
  const keysOnly = { ...plan, key: plan.key.slice(0, 2), columns: [], tests: [] };
  do {
    const keys = firstOf(keysOnly, { after }, STRETCH_ROWS);
    const [last] = (await valuesOf(
      read,
      sql`${keys} limit 1 offset ${sql.lit(STRETCH_ROWS - 1)}`,
    )) as RowKey[];
    yield { after, last };
    after = last;
    await letOthersRun();
  } while (after);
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
    async *batches(start) {
      const stretches: AsyncIterable<Stretch> | Stretch[] =
        plan.tests.length > 0 ? stretchesOf(read, plan, start) : [{ after: start }];
      for await (const stretch of stretches) {
        for (let { after } = stretch; ; await sleep(PAUSE_MS)) {
          const rows = firstOf(plan, { ...stretch, after }, BATCH_ROWS);
          const batch = (await valuesOf(read, sql`${rows} limit ${sql.lit(BATCH_ROWS)}`)).map(
            present,
          );
          yield batch;
          if (batch.length < BATCH_ROWS) break;
          after = batch.at(-1)!.key;
        }
      }
    },
    async count(most) {
      let count = 0;
      for await (const stretch of stretchesOf(read, plan)) {
        const rows = firstOf({ ...plan, columns: [] }, stretch, most);
        const [counted] = await valuesOf(read, sql`select count(*) from (${rows}) counted`);
        if ((count += Number(counted![0])) >= most) return most;
      }
      return count;
    },
  };
}
