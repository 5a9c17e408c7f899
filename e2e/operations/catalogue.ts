import type { Storage } from "@tjd/server/open-server";
import { sql } from "kysely";

const QUERIES = {
  sqlite: `
    with tables as (
      select * from pragma_table_list where schema = 'main' and name not like 'sqlite%'
    )
    select name as owner, concat_ws(' ', type, 'strict', strict, 'without rowid', wr) as fact
      from tables
    union all select t.name, concat_ws(' ', 'column', c.name, c.type, 'not null', c."notnull",
        'default', c.dflt_value, 'key', c.pk)
      from tables t, pragma_table_xinfo(t.name) c
    union all select t.name, concat_ws(' ', k."from", 'references', k."table", k."to", k.on_update,
        k.on_delete)
      from tables t, pragma_foreign_key_list(t.name) k
    union all select tbl_name, coalesce(sql, 'implicit index') from sqlite_schema where type <> 'table'`,
  postgres: `
    with tables as (
      select * from pg_class where relnamespace = 'public'::regnamespace and relkind <> 'i'
    )
    select relname::text as owner, concat_ws(' ', 'column', attname, format_type(atttypid, atttypmod),
        attcollation::regcollation, 'not null', attnotnull, 'default', pg_get_expr(adbin, adrelid)) as fact
      from tables t join pg_attribute on attrelid = t.oid and attnum > 0 and not attisdropped
      left join pg_attrdef on adrelid = attrelid and adnum = attnum
    union all select relname, pg_get_constraintdef(k.oid)
      from tables t join pg_constraint k on conrelid = t.oid
    union all select relname, pg_get_indexdef(indexrelid) from tables t join pg_index on indrelid = t.oid
    union all select relname, concat_ws(' ', pg_get_triggerdef(g.oid), tgenabled, pg_get_functiondef(tgfoid))
      from tables t join pg_trigger g on tgrelid = t.oid and not tgisinternal`,
};

/**
 * The schema as the database itself tells it, a line for each column, key, index and trigger. The
 * lines are sorted, as a column that a migration adds goes last, wherever it is described.
 */
export async function catalogueOf({ db, dialect }: Storage): Promise<string[]> {
  const { rows } = await sql.raw<{ owner: string; fact: string }>(QUERIES[dialect]).execute(db);
  return rows
    .filter(({ owner }) => !owner.startsWith("kysely_"))
    .map(({ owner, fact }) => `${owner}: ${fact.replace(/\s+/g, " ").trim()}`)
    .sort();
}
