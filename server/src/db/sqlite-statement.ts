import type Database from "better-sqlite3";
import type { SqliteStatement } from "kysely";

type Row = Record<string, unknown>;

function rowMaker(names: string[]): (values: unknown[]) => Row {
  const blank: Row = { ...Object.fromEntries(names.map((name) => [name, null])) };
  return (values) => {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]!] = values[column];
    return row;
  };
}

/** Builds rows in JavaScript. The library's own take twice as long to make, and again to read. */
export function withQuickRows(statement: Database.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let makeRow = rowMaker(names);
  function named(values: unknown[]): Row {
    // A migration can widen `select *` under a kept statement.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      makeRow = rowMaker(names);
    }
    return makeRow(values);
  }
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => (statement.all(parameters) as unknown[][]).map(named),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield named(values as unknown[]);
    },
  };
}
